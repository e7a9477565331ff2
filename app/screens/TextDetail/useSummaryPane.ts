import { useWindowDimensions } from 'react-native';

import { useLayout, useScreenInsets } from '@/design-system';

/** In a narrower pane, five score bars beside the ring would be smaller than a touch target. */
const PREFERRED_WIDTH = 358;

/** Sizes the pane that holds the title, the scores and the tabs. */
export function useSummaryPane(): { width: number; isNarrow: boolean } {
  const { isTwoPane, sidePaneWidth, hasLargeText } = useLayout();
  const insets = useScreenInsets();
  const contentWidth = useWindowDimensions().width - insets.left - insets.right;
  const width = isTwoPane
    ? Math.min(Math.max(sidePaneWidth, PREFERRED_WIDTH), contentWidth / 2)
    : contentWidth;
  return { width, isNarrow: width < PREFERRED_WIDTH || hasLargeText };
}

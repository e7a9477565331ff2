import { useWindowDimensions } from 'react-native';

import { spacing } from '../tokens/scale';

const MIN_TWO_PANE_WIDTH = 740;
const MIN_TABLET_SIDE = 600;
const MAX_NARROW_WIDTH = 360;
const MAX_SHORT_HEIGHT = 600;
const MIN_LARGE_FONT_SCALE = 1.3;
const SIDE_PANE = { windowShare: 0.38, minWidth: 320, maxWidth: 400 };

/** Classifies the window. Layouts follow the window, not the device, so split screen works. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  return {
    isTablet,
    /** A tablet in either orientation, or a phone in landscape. */
    isTwoPane: width >= MIN_TWO_PANE_WIDTH || width > height,
    isNarrow: width < MAX_NARROW_WIDTH,
    isShort: height < MAX_SHORT_HEIGHT,
    /** The system text size is large enough that controls in a row should stack. */
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    /** The width of the narrower pane of a two-pane screen. */
    sidePaneWidth: Math.min(
      Math.max(width * SIDE_PANE.windowShare, SIDE_PANE.minWidth),
      SIDE_PANE.maxWidth,
      width / 2,
    ),
    gutter: isTablet ? spacing.xxl : spacing.lg,
  };
}

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from './useLayout';
import { size, spacing } from '../tokens/scale';

/** Returns the distances that keep content clear of the window edges and the system bars. */
export function useScreenInsets() {
  const safeArea = useSafeAreaInsets();
  const { gutter, isShort } = useLayout();
  const verticalMargin = isShort ? spacing.sm : gutter;
  const bottom = Math.max(safeArea.bottom + spacing.xs, verticalMargin);
  return {
    top: Math.max(safeArea.top + spacing.sm, verticalMargin),
    left: Math.max(safeArea.left, gutter),
    right: Math.max(safeArea.right, gutter),
    bottom,
    /** The bottom padding that lets scrolling content clear the floating tab bar. */
    tabBar: bottom + size.capsule + spacing.lg,
  };
}

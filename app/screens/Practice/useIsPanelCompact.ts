import { useWindowDimensions } from 'react-native';

/** In a shorter window, the full-size panel with four choices would have to scroll. */
const MIN_FULL_PANEL_WINDOW_HEIGHT = 800;

export function useIsPanelCompact(): boolean {
  return useWindowDimensions().height < MIN_FULL_PANEL_WINDOW_HEIGHT;
}

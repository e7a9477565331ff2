import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { typography } from '@/design-system';
import type { Settings } from '@/domain/records/settings';
import { useSettingsStore } from '@/stores/StoresContext';

const SIZE_FACTORS: Record<Settings['passageTextSize'], number> = {
  small: 0.85,
  medium: 1,
  large: 1.2,
  extraLarge: 1.45,
};
/** In a narrower window, the passage pane is about as wide as a phone. */
const MIN_WIDE_WINDOW_WIDTH = 1000;
const WIDE_WINDOW_SIZE_FACTOR = 1.15;

export interface PassageTextStyle {
  fontSize: number;
  lineHeight: number;
}

export function usePassageTextStyle(): PassageTextStyle {
  const passageTextSize = useSettingsStore((state) => state.settings.passageTextSize);
  const { width } = useWindowDimensions();
  const sizeFactor =
    SIZE_FACTORS[passageTextSize] * (width >= MIN_WIDE_WINDOW_WIDTH ? WIDE_WINDOW_SIZE_FACTOR : 1);
  return useMemo(
    () => ({
      fontSize: Math.round(typography.passage.fontSize * sizeFactor),
      lineHeight: Math.round(typography.passage.lineHeight * sizeFactor),
    }),
    [sizeFactor],
  );
}

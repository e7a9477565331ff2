import { useMemo } from 'react';

import { typography, useLayout } from '@/design-system';
import type { Settings } from '@/domain/records/settings';
import { useSettingsStore } from '@/stores/StoresContext';

const SIZE_FACTORS: Record<Settings['passageTextSize'], number> = {
  small: 0.85,
  medium: 1,
  large: 1.2,
  extraLarge: 1.45,
};
const TABLET_SIZE_FACTOR = 1.2;

export interface PassageTextStyle {
  fontSize: number;
  lineHeight: number;
}

export function usePassageTextStyle(): PassageTextStyle {
  const passageTextSize = useSettingsStore((state) => state.settings.passageTextSize);
  const { isTablet } = useLayout();
  const sizeFactor = SIZE_FACTORS[passageTextSize] * (isTablet ? TABLET_SIZE_FACTOR : 1);
  return useMemo(
    () => ({
      fontSize: Math.round(typography.passage.fontSize * sizeFactor),
      lineHeight: Math.round(typography.passage.lineHeight * sizeFactor),
    }),
    [sizeFactor],
  );
}

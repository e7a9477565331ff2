import { View } from 'react-native';

import { type FillColor, ProgressRing, Text, useLayout } from '@/design-system';

const MIN_SUCCESS_PCT = 90;

const RING_SIZES = {
  small: { diameter: 60, strokeWidth: 6, textVariant: 'label' },
  medium: { diameter: 72, strokeWidth: 6, textVariant: 'section' },
  large: { diameter: 100, strokeWidth: 10, textVariant: 'cardTitle' },
} as const;

export function getScoreFill(scorePct: number): FillColor {
  return scorePct >= MIN_SUCCESS_PCT ? 'success' : 'primary';
}

interface ScoreRingProps {
  /** Null shows "—". */
  valuePct: number | null;
  /** What the percentage measures, for a screen reader: "Readiness", "Score". */
  label: string;
  /** `small` fits a list card, and `large` a summary card. */
  size: 'small' | 'large';
  /** Shown under the percentage. */
  caption?: string;
  /** Drawn instead of `valuePct` during a count-up. The colour and the label keep `valuePct`. */
  displayedPct?: number | null;
}

export function ScoreRing({
  valuePct,
  label,
  size,
  caption,
  displayedPct = valuePct,
}: ScoreRingProps) {
  const { hasLargeText } = useLayout();
  const ringSize = size === 'small' && hasLargeText ? 'medium' : size;
  const { textVariant, ...dimensions } = RING_SIZES[ringSize];
  return (
    <View
      accessible
      role="img"
      aria-label={valuePct === null ? `${label} not measured yet` : `${label} ${valuePct}%`}
    >
      <ProgressRing
        {...dimensions}
        progress={(displayedPct ?? 0) / 100}
        fill={getScoreFill(valuePct ?? 0)}
      >
        {/* The ring has a fixed diameter, so its text cannot follow the system size. */}
        <Text variant={textVariant} allowFontScaling={false} isTabular>
          {displayedPct === null ? '—' : `${displayedPct}%`}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="secondary" allowFontScaling={false}>
            {caption}
          </Text>
        )}
      </ProgressRing>
    </View>
  );
}

import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/design-system';

const BAR_HEIGHT = 13;
const ROW_HEIGHT = 17;

/** The bars of assets/logo.svg, in its 100 × 98 view box. */
const BARS = [
  { row: 0, x: 10, width: 32 },
  { row: 0, x: 58, width: 32 },
  { row: 1, x: 0, width: 58 },
  { row: 1, x: 62, width: 38 },
  { row: 2, x: 2, width: 26 },
  { row: 2, x: 32, width: 38, isHighlighted: true },
  { row: 2, x: 74, width: 24 },
  { row: 3, x: 15, width: 44 },
  { row: 3, x: 63, width: 22, isHighlighted: true },
  { row: 4, x: 30, width: 40 },
  { row: 5, x: 43, width: 14 },
];

interface HeartLogoProps {
  size: number;
  /** `muted` illustrates an empty state, and `onPrimary` belongs on an orange surface. */
  variant?: 'brand' | 'muted' | 'onPrimary';
}

export function HeartLogo({ size, variant = 'brand' }: HeartLogoProps) {
  const colors = useColors();
  const { barColor, highlightColor } = {
    brand: { barColor: colors.fill.primary, highlightColor: colors.text.primary },
    muted: { barColor: colors.hiddenWord, highlightColor: colors.fill.primary },
    onPrimary: { barColor: colors.text.primary, highlightColor: colors.accentTint },
  }[variant];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 98">
        {BARS.map(({ row, x, width, isHighlighted }, index) => (
          <Path
            key={index}
            d={`M ${x + BAR_HEIGHT / 2} ${row * ROW_HEIGHT + BAR_HEIGHT / 2} h ${width - BAR_HEIGHT}`}
            stroke={isHighlighted ? highlightColor : barColor}
            strokeWidth={BAR_HEIGHT}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { TextColor } from '../theme/ColorRoles';
import { useColors } from '../theme/ThemeContext';
import { type TextVariant, typography } from '../tokens/typography';

export const MAX_FONT_SCALE = 2;
/** Headings are already large, so they stop scaling at this size, as the system's own do. */
const MAX_SCALED_FONT_SIZE = 46;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  align = 'left',
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const variantStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      {...props}
      style={[
        styles.text,
        variantStyle,
        { color: colors.text[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Without flexShrink, Yoga lets text in a row overflow instead of wrapping.
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});

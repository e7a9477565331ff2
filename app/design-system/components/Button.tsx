import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { type ControlVariant, getControlColors } from './getControlColors';
import { useColors } from '../theme/ThemeContext';
import type { IconName } from '../tokens/icons';
import { opacity, radius, size, spacing } from '../tokens/scale';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ControlVariant;
  /** 44 points high instead of 56. */
  isCompact?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  isCompact,
  icon,
  trailingIcon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { backgroundColor, textColor } = getControlColors(colors, variant, disabled === true);
  const iconSize = isCompact ? size.iconSmall : size.icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      disabled={isLoading || disabled}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      <Row gap="sm" justify="center" style={disabled && styles.disabled}>
        {isLoading && <ActivityIndicator aria-hidden color={colors.text[textColor]} />}
        {icon && !isLoading && <Icon name={icon} size={iconSize} color={textColor} />}
        <Text variant={isCompact ? 'smallStrong' : 'bodyStrong'} color={textColor} align="center">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={size.iconSmall} color={textColor} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: size.control,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: spacing.lg },
  disabled: { opacity: opacity.disabled },
});

import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { type ControlVariant, getControlColors } from './getControlColors';
import { useColors } from '../theme/ThemeContext';
import type { IconName } from '../tokens/icons';
import { opacity, radius, size } from '../tokens/scale';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: ControlVariant;
  diameter?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  diameter = size.touchTarget,
  style,
  ...props
}: IconButtonProps) {
  const { backgroundColor, textColor } = getControlColors(
    useColors(),
    variant,
    props.disabled === true,
  );
  const iconSize = diameter > size.touchTarget ? size.iconLarge : size.icon;
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, { width: diameter, height: diameter, backgroundColor }, style]}
    >
      <View style={props.disabled && styles.disabled}>
        <Icon name={icon} size={iconSize} color={textColor} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disabled: { opacity: opacity.disabled },
});

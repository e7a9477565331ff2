import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { TextColor } from '../theme/ColorRoles';
import { useColors } from '../theme/ThemeContext';
import { type IconName, icons } from '../tokens/icons';
import { size as sizes } from '../tokens/scale';

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
  /** A resolved colour value that replaces the `color` role. */
  tint?: string;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ name, size = sizes.icon, color = 'primary', tint }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="0 0 24 24">${icons[name].body}</svg>`}
        width={size}
        height={size}
        color={tint ?? colors.text[color]}
      />
    </View>
  );
}

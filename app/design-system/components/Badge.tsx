import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import type { FillColor } from '../theme/ColorRoles';
import { useColors } from '../theme/ThemeContext';
import type { IconName } from '../tokens/icons';
import { radius, size, spacing } from '../tokens/scale';

interface BadgeProps {
  label: string;
  /** Without a fill the badge is neutral. */
  fill?: FillColor;
  icon?: IconName;
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A pill that shows a fact and cannot be pressed. */
export function Badge({ label, fill, icon, isLarge, style }: BadgeProps) {
  const colors = useColors();
  const backgroundColor = fill ? colors.fill[fill] : colors.control;
  const textColor = fill ? 'onFill' : 'primary';
  return (
    <Row gap="xs" style={[styles.badge, isLarge && styles.large, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={size.iconSmall} color={textColor} />}
      <Text variant={isLarge ? 'smallStrong' : 'label'} color={textColor}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  large: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

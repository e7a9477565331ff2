import type { Colors, TextColor } from '../theme/ColorRoles';

export type ControlVariant = 'primary' | 'secondary' | 'danger' | 'plain';

export function getControlColors(
  colors: Colors,
  variant: ControlVariant,
  isDisabled: boolean,
): { backgroundColor: string; textColor: TextColor } {
  if (variant === 'plain') return { backgroundColor: 'transparent', textColor: 'primary' };
  if (variant === 'secondary' || isDisabled)
    return { backgroundColor: colors.control, textColor: 'primary' };
  return { backgroundColor: colors.fill[variant], textColor: 'onFill' };
}

import { Button, type ButtonProps } from './Button';

interface ChipProps extends Omit<ButtonProps, 'variant' | 'isCompact' | 'role'> {
  /** `radio` and `tab` choose one of a group; `checkbox` toggles on its own. */
  role: 'radio' | 'tab' | 'checkbox';
  isSelected: boolean;
}

export function Chip({ role, isSelected, ...props }: ChipProps) {
  const state = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <Button
      {...props}
      {...state}
      role={role}
      variant={isSelected ? 'primary' : 'secondary'}
      isCompact
    />
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, TouchArea, type TouchableProps } from './Touchable';
import { useColors } from '../theme/ThemeContext';
import { radius, size, spacing } from '../tokens/scale';

interface RowTextProps {
  title: string;
  /** Truncates a title that the user wrote. By default the title wraps freely. */
  maxTitleLineCount?: number;
  subtitle?: string;
}

function RowText({ title, maxTitleLineCount, subtitle }: RowTextProps) {
  return (
    <Stack flex={1}>
      <Text variant="bodyStrong" numberOfLines={maxTitleLineCount}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="small" color="secondary">
          {subtitle}
        </Text>
      )}
    </Stack>
  );
}

interface ListRowProps extends RowTextProps, Omit<TouchableProps, 'children'> {
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** A pressable row. Its accessible name is the title, a comma and the subtitle. */
export function ListRow({
  title,
  maxTitleLineCount,
  subtitle,
  leading,
  trailing,
  style,
  ...props
}: ListRowProps) {
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      {...props}
      style={[styles.row, style]}
    >
      {leading}
      <RowText title={title} maxTitleLineCount={maxTitleLineCount} subtitle={subtitle} />
      {trailing === undefined ? <Icon name="chevronRight" color="secondary" /> : trailing}
    </Touchable>
  );
}

export function RadioRow({
  isSelected,
  trailing = null,
  style,
  ...props
}: ListRowProps & { isSelected: boolean }) {
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      leading={<RadioMark isSelected={isSelected} />}
      trailing={trailing}
      style={[styles.radioRow, style]}
    />
  );
}

export function RadioMark({ isSelected }: { isSelected: boolean }) {
  const colors = useColors();
  const borderStyle = isSelected
    ? { borderWidth: 7, borderColor: colors.fill.primary }
    : { borderWidth: 2, borderColor: colors.text.secondary };
  return <View style={[styles.radioMark, borderStyle]} />;
}

interface SwitchRowProps extends RowTextProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onValueChange }: SwitchRowProps) {
  const colors = useColors();
  // The switch alone is smaller than a touch target, so the whole row takes a tap.
  return (
    <TouchArea onPress={() => onValueChange(!value)} style={styles.row}>
      <RowText title={title} subtitle={subtitle} />
      {/* The iOS Switch sets alignSelf to flex-start, so a wrapper centres it. */}
      <View>
        <Switch
          // Switch passes aria-* props to its native view untranslated, which ignores them.
          accessible
          accessibilityLabel={title}
          accessibilityState={{ checked: value }}
          value={value}
          onValueChange={onValueChange}
          trackColor={{ true: colors.fill.primary, false: colors.switchTrack }}
          thumbColor={colors.switchThumb}
          ios_backgroundColor={colors.switchTrack}
        />
      </View>
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.listRow,
    paddingVertical: spacing.sm,
  },
  radioRow: { minHeight: size.control },
  radioMark: { width: 22, height: 22, borderRadius: radius.pill },
});

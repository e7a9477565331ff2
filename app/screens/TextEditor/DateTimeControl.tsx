import { StyleSheet, View } from 'react-native';

import { formatClockTime } from '@/components/formatClockTime';
import { formatDay } from '@/components/formatDay';
import { IconTile, ListRow, spacing, useColors, useSchemeName } from '@/design-system';
import { toLocalDate } from '@/domain/scheduling/localDate';
import { useNow } from '@/hooks/useNow';
import type { DatePickerOptions } from '@/services/DatePicker';
import { useServices } from '@/services/ServicesContext';

/** Shows the platform's inline picker, or a row that opens its dialog. */
export function DateTimeControl({
  onChange,
  ...options
}: DatePickerOptions & { onChange: (value: Date) => void }) {
  const { datePicker } = useServices();
  const colors = useColors();
  const schemeName = useSchemeName();
  const now = useNow();

  if (datePicker.kind === 'inline') {
    return (
      <View style={styles.inlinePicker}>
        <datePicker.Control
          {...options}
          accentColor={colors.text.accent}
          schemeName={schemeName}
          onChange={onChange}
        />
      </View>
    );
  }

  const openDialog = async () => {
    const pickedValue = await datePicker.open(options);
    if (pickedValue) onChange(pickedValue);
  };
  const isDate = options.mode === 'date';
  return (
    <ListRow
      title={isDate ? 'Date' : 'Time'}
      subtitle={
        isDate ? formatDay(toLocalDate(options.value), now) : formatClockTime(options.value)
      }
      leading={<IconTile icon={isDate ? 'calendar' : 'clock'} color="blue" />}
      onPress={() => void openDialog()}
    />
  );
}

const styles = StyleSheet.create({
  // The iOS calendar is 320 points wide, so it needs the sheet's padding on a small phone.
  inlinePicker: { alignItems: 'center', marginHorizontal: -spacing.xl },
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerOptions, InlineDatePickerProps } from '../DatePicker';

export function InlineDatePicker({ schemeName, onChange, ...props }: InlineDatePickerProps) {
  return (
    <DateTimePicker
      {...props}
      display={props.mode === 'date' ? 'inline' : 'compact'}
      themeVariant={schemeName}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

export function openDatePickerDialog(options: DatePickerOptions): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

export function createDeviceDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { kind: 'dialog', open: openDatePickerDialog }
    : { kind: 'inline', Control: InlineDatePicker };
}

import type { InlineDatePickerProps } from '@/services/DatePicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the native picker, which has no browser form. */
export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  schemeName,
  onChange,
}: InlineDatePickerProps) {
  const inputFormat = INPUT_FORMATS[mode];
  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      defaultValue={format(value, inputFormat)}
      min={minimumDate && format(minimumDate, inputFormat)}
      onChange={({ target }) => {
        if (target.value !== '' && target.validity.valid)
          onChange(parse(target.value, inputFormat, value));
      }}
      style={{
        colorScheme: schemeName,
        font: '18px Inter_400Regular',
        padding: 16,
        border: 0,
        borderRadius: 16,
      }}
    />
  );
}

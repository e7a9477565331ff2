import type { DatePickerOptions } from '@/services/DatePicker';

/** A dialog picker that answers at once. */
export class FakeDatePicker {
  readonly kind = 'dialog';
  /** The value that each dialog returns. Null dismisses it. */
  readonly pickedValues: Record<DatePickerOptions['mode'], Date | null> = {
    date: null,
    time: null,
  };

  open = ({ mode }: DatePickerOptions) => Promise.resolve(this.pickedValues[mode]);
}

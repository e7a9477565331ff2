import type { ComponentType } from 'react';

export interface DatePickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
}

export interface InlineDatePickerProps extends DatePickerOptions {
  accentColor: string;
  schemeName: 'light' | 'dark';
  onChange: (value: Date) => void;
}

/** The platform's own picker: a view to place in a sheet on iOS, and a dialog on Android. */
export type DatePicker =
  | { kind: 'inline'; Control: ComponentType<InlineDatePickerProps> }
  /** `open` resolves to null when the dialog is dismissed or fails to open. */
  | { kind: 'dialog'; open: (options: DatePickerOptions) => Promise<Date | null> };

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  createDeviceDatePicker,
  InlineDatePicker,
  openDatePickerDialog,
} from '../createDeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 0, 8);
const PICKED_DATE = new Date(2027, 0, 18);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };

it('is a dialog on Android and inline on iOS', () => {
  expect(createDeviceDatePicker().kind).toBe(Platform.select({ android: 'dialog', ios: 'inline' }));
});

it('resolves the dialog to the picked date', async () => {
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onValueChange }) => onValueChange?.(CHANGE_EVENT, PICKED_DATE));

  await expect(openDatePickerDialog({ mode: 'date', value: INITIAL_DATE })).resolves.toBe(
    PICKED_DATE,
  );
});

it('resolves a dismissed dialog to null', async () => {
  jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ onDismiss }) => onDismiss?.());

  await expect(openDatePickerDialog({ mode: 'date', value: INITIAL_DATE })).resolves.toBeNull();
});

it('resolves a dialog that fails to open to null', async () => {
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onError }) => onError?.(new Error('E_NO_ACTIVITY')));

  await expect(openDatePickerDialog({ mode: 'date', value: INITIAL_DATE })).resolves.toBeNull();
});

it('reports the date picked in the inline control', () => {
  const onChange = jest.fn();
  render(
    <InlineDatePicker
      mode="date"
      value={INITIAL_DATE}
      accentColor="#FF9040"
      schemeName="dark"
      onChange={onChange}
    />,
  );

  jest.mocked(DateTimePicker).mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

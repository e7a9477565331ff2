import { formatRelativeDay } from '../formatDay';

it.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-20', 'Wed 20 Jan'],
  ['2026-12-30', 'Wed 30 Dec 2026'],
])('formats %s as "%s" on 8 January 2027', (date, expectedLabel) => {
  expect(formatRelativeDay(date, new Date(2027, 0, 8, 23, 59))).toBe(expectedLabel);
});

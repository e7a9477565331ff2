import { getLastScheduleChangeMs } from '../getLastScheduleChangeMs';

const NOW = new Date(2027, 0, 8, 15, 30);
const START_OF_DAY = new Date(2027, 0, 8);

it.each([
  ['has no date', null],
  ['is today without a time', { date: '2027-01-08', time: null }],
  ['is later today', { date: '2027-01-08', time: '15:31' }],
  ['was yesterday', { date: '2027-01-07', time: '09:00' }],
  ['is tomorrow morning', { date: '2027-01-09', time: '09:00' }],
])('returns the start of the day when the talk %s', (_description, talkAt) => {
  expect(getLastScheduleChangeMs([talkAt], NOW)).toBe(START_OF_DAY.getTime());
});

it('returns the time of the latest talk that has begun today', () => {
  const talks = ['15:30', '09:00', '18:00'].map((time) => ({ date: '2027-01-08', time }));

  expect(getLastScheduleChangeMs(talks, NOW)).toBe(new Date(2027, 0, 8, 15, 30).getTime());
});

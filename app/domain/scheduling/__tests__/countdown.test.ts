import { buildTalkAt } from './builders';
import { formatCountdown, getCountdown } from '../countdown';

describe('the countdown', () => {
  it.each([
    ['2026-03-01T09:00', null, 'in 10 days'],
    ['2026-03-09T23:59', '00:30', 'in 2 days'],
    ['2026-03-10T23:59', '00:30', 'tomorrow'],
    ['2026-03-11T00:00', null, 'today'],
    ['2026-03-11T23:59:59', null, 'today'],
    ['2026-03-12T00:00', null, 'Done'],
    ['2026-03-11T14:59', '15:00', 'today'],
    ['2026-03-11T15:01', '15:00', 'Done'],
  ])('at %s, for a talk on 2026-03-11 at %s, reads "%s"', (localTime, talkTime, expectedLabel) => {
    const countdown = getCountdown(buildTalkAt('2026-03-11', talkTime), new Date(localTime));

    expect(formatCountdown(countdown)).toBe(expectedLabel);
  });

  it('reads "No date" without a talk date', () => {
    expect(formatCountdown(getCountdown(null, new Date('2026-03-01T09:00')))).toBe('No date');
  });
});

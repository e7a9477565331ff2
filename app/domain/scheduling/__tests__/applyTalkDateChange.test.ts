import { applyScores, buildSchedule, buildTalkAt } from './builders';
import { applyTalkDateChange } from '../applyTalkDateChange';

const now = new Date('2026-03-05T12:00');
const previousTalkAt = buildTalkAt('2026-03-10');
/** Its interval ends on 2026-03-21. */
const cappedSchedule = buildSchedule({ reps: 4, intervalDays: 20, dueAt: '2026-03-09' });

describe('applyTalkDateChange', () => {
  it('caps dueAt when a talk date is set', () => {
    const schedule = { ...cappedSchedule, dueAt: '2026-03-21' };
    const change = { previousTalkAt: null, talkAt: buildTalkAt('2026-03-10'), now };

    expect(applyTalkDateChange(schedule, change).dueAt).toBe('2026-03-09');
  });

  it.each([
    ['2026-03-08', '2026-03-07'],
    ['2026-03-15', '2026-03-14'],
    ['2026-06-01', '2026-03-21'],
    ['2026-03-05', '2026-03-05'],
  ])('follows a talk that moves to %s with dueAt %s', (talkDate, expectedDueAt) => {
    const change = { previousTalkAt, talkAt: buildTalkAt(talkDate), now };

    expect(applyTalkDateChange(cappedSchedule, change).dueAt).toBe(expectedDueAt);
  });

  it('removes the cap when the date is cleared', () => {
    const change = { previousTalkAt, talkAt: null, now };

    expect(applyTalkDateChange(cappedSchedule, change).dueAt).toBe('2026-03-21');
  });

  it('keeps an overdue review overdue', () => {
    const change = { previousTalkAt, talkAt: buildTalkAt('2026-06-01'), now };

    expect(applyTalkDateChange(buildSchedule(), change).dueAt).toBe('2026-03-01');
  });

  it('does not make a text due again on the day of its review', () => {
    const schedule = applyScores(cappedSchedule, { '2026-03-05T10:00': 95 }, previousTalkAt);
    const change = { previousTalkAt, talkAt: buildTalkAt('2026-03-06'), now };

    expect(applyTalkDateChange(schedule, change).dueAt).toBe('2026-03-06');
  });

  it.each([
    ['2026-03-11', '2026-03-21'],
    ['2026-08-01', '2026-08-01'],
  ])('resumes reviews after "Keep it fresh" on %s with dueAt %s', (today, expectedDueAt) => {
    const change = { previousTalkAt, talkAt: null, now: new Date(`${today}T12:00`) };

    expect(applyTalkDateChange(cappedSchedule, change).dueAt).toBe(expectedDueAt);
  });
});

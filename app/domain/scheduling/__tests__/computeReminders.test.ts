import { buildScheduledText, buildTalkAt } from './builders';
import { computeReminders } from '../computeReminders';
import { addDays, toLocalDate } from '../localDate';

const morning = { reminderHour: 18, now: new Date('2026-03-01T09:00') };
const evening = { reminderHour: 18, now: new Date('2026-03-01T20:00') };
const talkAt = buildTalkAt('2026-03-11', '09:00');

function listReminderDates(item: ReturnType<typeof buildScheduledText>, options = morning) {
  return computeReminders([item], options).map(({ triggerAt }) => toLocalDate(triggerAt));
}

describe('computeReminders', () => {
  it('describes a review reminder at reminderHour', () => {
    expect(computeReminders([buildScheduledText('2026-03-03')], morning)[0]).toEqual({
      id: 'text-1:2026-03-03',
      textId: 'text-1',
      triggerAt: new Date('2026-03-03T18:00'),
      title: 'Counting',
      body: 'Time for a review. A few minutes will keep it fresh.',
    });
  });

  it('reminds 7, 3 and 1 days before the talk', () => {
    const item = buildScheduledText('2026-03-10', { talkAt });

    expect(listReminderDates(item)).toEqual(['2026-03-04', '2026-03-08', '2026-03-10']);
  });

  it('sends one reminder on a day that is both a due day and a countdown day', () => {
    const dates = listReminderDates(buildScheduledText('2026-03-08', { talkAt }));

    expect(dates).toEqual(['2026-03-04', '2026-03-08', '2026-03-09', '2026-03-10']);
  });

  it('words each reminder for the day on which it arrives', () => {
    const reminders = computeReminders([buildScheduledText('2026-03-10', { talkAt })], morning);

    expect(reminders.map(({ body }) => body)).toEqual([
      'Your talk is in 7 days. Got time for a run-through?',
      'Your talk is in 3 days. Got time for a run-through?',
      'Your talk is tomorrow. Time for a review.',
    ]);
  });

  it('repeats a review reminder on each of the next 7 days', () => {
    const reminders = computeReminders([buildScheduledText('2026-03-03')], morning);

    expect(reminders.map(({ triggerAt }) => triggerAt.getDate())).toEqual([
      3, 4, 5, 6, 7, 8, 9, 10,
    ]);
  });

  it('repeats only for the nearest talk when several texts are overdue', () => {
    const items = [
      buildScheduledText('2026-03-01', { id: 'poem' }),
      buildScheduledText('2026-03-01', { id: 'talk', talkAt }),
    ];

    const ids = computeReminders(items, morning).map(({ id }) => id);

    expect(ids.filter((id) => id.endsWith('2026-03-02'))).toEqual(['talk:2026-03-02']);
  });

  it('reminds of an overdue review today', () => {
    expect(listReminderDates(buildScheduledText('2026-02-20'))[0]).toBe('2026-03-01');
  });

  it('reminds of a due review tomorrow when reminderHour has passed', () => {
    expect(listReminderDates(buildScheduledText('2026-03-01'), evening)[0]).toBe('2026-03-02');
  });

  it('omits countdown reminders in the past', () => {
    const item = buildScheduledText('2026-03-03', { talkAt: buildTalkAt('2026-03-04', '09:00') });

    expect(listReminderDates(item, evening)).toEqual(['2026-03-03']);
  });

  it.each([
    ['reminders are off', { remindersOn: false }],
    ['the talk is done', { talkAt: buildTalkAt('2026-02-28') }],
    ['the talk is before reminderHour', { talkAt: buildTalkAt('2026-03-01', '15:00') }],
  ])('returns nothing when %s', (_description, overrides) => {
    expect(listReminderDates(buildScheduledText('2026-03-01', overrides))).toEqual([]);
  });

  it('keeps the id when reminderHour changes', () => {
    const reminders = computeReminders([buildScheduledText('2026-03-03')], {
      ...morning,
      reminderHour: 7,
    });

    expect(reminders[0]).toMatchObject({
      id: 'text-1:2026-03-03',
      triggerAt: new Date('2026-03-03T07:00'),
    });
  });

  it('keeps the soonest 60', () => {
    const items = Array.from({ length: 100 }, (_, index) =>
      buildScheduledText(addDays('2026-03-01', index), { id: `text-${index}` }),
    );

    const reminders = computeReminders(items.reverse(), morning);

    expect(reminders).toHaveLength(60);
    expect(reminders.at(-1)?.id).toBe('text-59:2026-04-29');
  });
});

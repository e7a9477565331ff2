import { applyScores, buildScheduledText, buildTalkAt } from './builders';
import { computeReminders } from '../computeReminders';
import { getCountdown } from '../countdown';
import { createSchedule } from '../createSchedule';
import { addDays, countDaysBetween, toLocalDate } from '../localDate';
import { isReviewDue } from '../reviewQueue';

declare function setTimeZone(timeZone: string): void;

const TIME_ZONES = [
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

function listTriggerTimes(item: ReturnType<typeof buildScheduledText>, reminderHour: number) {
  const reminders = computeReminders([item], { reminderHour, now: new Date('2026-01-01T12:00') });
  return reminders.map(({ triggerAt }) => triggerAt.toISOString());
}

describe('setTimeZone', () => {
  it.each([
    ['America/New_York', 300],
    ['Asia/Kathmandu', -345],
  ])('gives Date the offset of %s', (timeZone, expectedOffsetMinutes) => {
    setTimeZone(timeZone);

    expect(new Date('2026-01-15T12:00Z').getTimezoneOffset()).toBe(expectedOffsetMinutes);
  });
});

describe('toLocalDate', () => {
  it.each([
    ['Pacific/Pago_Pago', '2026-02-28'],
    ['Europe/Berlin', '2026-03-01'],
    ['Pacific/Kiritimati', '2026-03-02'],
  ])('reads 2026-03-01T10:30Z in %s as %s', (timeZone, expectedDate) => {
    setTimeZone(timeZone);

    expect(toLocalDate('2026-03-01T10:30:00.000Z')).toBe(expectedDate);
  });
});

describe('travel to a time zone where it is still yesterday', () => {
  it('lowers ease only once for two failing runs', () => {
    setTimeZone('Asia/Tokyo');
    const schedule = applyScores(createSchedule('text-1', '2026-03-02'), {
      '2026-03-02T00:30': 40,
    });
    setTimeZone('Pacific/Honolulu');

    expect(applyScores(schedule, { '2026-03-01T20:00': 40 }).ease).toBe(1.96);
  });
});

describe('a daylight-saving change', () => {
  it('keeps reminders at the local hour', () => {
    setTimeZone('America/New_York');
    const item = buildScheduledText('2026-03-09', { talkAt: buildTalkAt('2026-03-10', '09:00') });

    expect(listTriggerTimes(item, 18)).toEqual([
      '2026-03-03T23:00:00.000Z',
      '2026-03-07T23:00:00.000Z',
      '2026-03-09T22:00:00.000Z',
    ]);
  });

  it.each([
    ['America/New_York', '2026-03-08', 2, '2026-03-08T07:00:00.000Z'],
    ['America/Santiago', '2026-09-06', 0, '2026-09-06T04:00:00.000Z'],
  ])(
    'moves a reminder in the hour that %s skips to the next hour',
    (timeZone, dueAt, hour, expectedTime) => {
      setTimeZone(timeZone);

      expect(listTriggerTimes(buildScheduledText(dueAt), hour)[0]).toBe(expectedTime);
    },
  );

  it.each([
    ['2026-10-25', '2026-10-25T23:30', 'today'],
    ['2026-03-29', '2026-03-30T00:30', 'done'],
  ])('ends a talk day of 25 or 23 hours (%s) at midnight', (talkDate, localTime, expectedKind) => {
    setTimeZone('Europe/Berlin');

    expect(getCountdown(buildTalkAt(talkDate), new Date(localTime)).kind).toBe(expectedKind);
  });
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['2026-03-01', 40, '2026-04-10'],
    ['2026-09-01', 70, '2026-11-10'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('%s plus %d days is %s', (startDate, dayCount, endDate) => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });

  it.each(['00:01', '23:59'])('counts calendar days to the talk at %s', (time) => {
    const countdown = getCountdown(buildTalkAt('2026-04-10'), new Date(`2026-03-01T${time}`));

    expect(countdown).toEqual({ kind: 'inDays', dayCount: 40 });
  });

  describe('a toast added the evening before the wedding', () => {
    const talkAt = buildTalkAt('2026-03-08');
    const { text } = buildScheduledText('2026-03-07', { talkAt });

    function addToast() {
      const now = new Date('2026-03-07T21:00');
      return { now, schedule: createSchedule(text.id, toLocalDate(now)) };
    }

    it('is due that evening', () => {
      const { now, schedule } = addToast();

      expect(isReviewDue({ text, schedule }, now)).toBe(true);
    });

    it('leaves the queue after a good run', () => {
      const schedule = applyScores(addToast().schedule, { '2026-03-07T21:30': 92 }, talkAt);

      expect(isReviewDue({ text, schedule }, new Date('2026-03-07T21:35'))).toBe(false);
    });

    it('gets no reminder in the past', () => {
      const { now, schedule } = addToast();

      expect(computeReminders([{ text, schedule }], { reminderHour: 9, now })).toMatchObject([
        { triggerAt: new Date('2026-03-08T09:00'), body: 'Your talk is today. Time for a review.' },
      ]);
    });

    it('says "today" the next morning', () => {
      expect(getCountdown(talkAt, new Date('2026-03-08T08:00')).kind).toBe('today');
    });
  });
});

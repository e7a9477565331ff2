import { buildScheduledText, buildTalkAt } from './builders';
import { getNextReviewDate, getReviewQueue, getWeekAhead, isReviewDue } from '../reviewQueue';

const now = new Date('2026-03-05T12:00');

function listQueuedIds(items: ReturnType<typeof buildScheduledText>[]) {
  return getReviewQueue(items, now).map(({ text }) => text.id);
}

describe('isReviewDue', () => {
  it.each([
    ['2026-03-01', true],
    ['2026-03-05', true],
    ['2026-03-06', false],
  ])('with dueAt %s is %s on 2026-03-05', (dueAt, expectedIsDue) => {
    expect(isReviewDue(buildScheduledText(dueAt), now)).toBe(expectedIsDue);
  });
});

describe('getNextReviewDate', () => {
  it('returns today for an overdue review', () => {
    expect(getNextReviewDate(buildScheduledText('2026-03-01'), now)).toBe('2026-03-05');
  });

  it('returns null when dueAt is after the talk', () => {
    const item = buildScheduledText('2026-03-06', { talkAt: buildTalkAt('2026-03-05') });

    expect(getNextReviewDate(item, now)).toBeNull();
  });
});

describe('getReviewQueue', () => {
  it('sorts by talk date and time, undated texts last', () => {
    const items = [
      buildScheduledText('2026-03-01', { id: 'undated' }),
      buildScheduledText('2026-03-05', { id: 'later', talkAt: buildTalkAt('2026-03-20') }),
      buildScheduledText('2026-03-05', { id: 'all-day', talkAt: buildTalkAt('2026-03-08') }),
      buildScheduledText('2026-03-05', {
        id: 'morning',
        talkAt: buildTalkAt('2026-03-08', '09:00'),
      }),
    ];

    expect(listQueuedIds(items)).toEqual(['morning', 'all-day', 'later', 'undated']);
  });

  it('puts the longest overdue first among undated texts', () => {
    const items = [
      buildScheduledText('2026-03-05', { id: 'due' }),
      buildScheduledText('2026-03-01', { id: 'overdue' }),
    ];

    expect(listQueuedIds(items)).toEqual(['overdue', 'due']);
  });

  it('excludes a text whose talk is done', () => {
    const item = buildScheduledText('2026-03-05', { talkAt: buildTalkAt('2026-03-05', '11:00') });

    expect(listQueuedIds([item])).toEqual([]);
  });
});

describe('getWeekAhead', () => {
  it('counts reviews and upcoming talks for seven days', () => {
    const items = [
      buildScheduledText('2026-03-01'),
      buildScheduledText('2026-03-05', { talkAt: buildTalkAt('2026-03-08') }),
      buildScheduledText('2026-03-05', { talkAt: buildTalkAt('2026-03-05', '09:00') }),
      buildScheduledText('2026-03-11'),
      buildScheduledText('2026-03-12'),
    ];

    expect(getWeekAhead(items, now)).toEqual([
      { date: '2026-03-05', reviewCount: 2, talkCount: 0 },
      { date: '2026-03-06', reviewCount: 0, talkCount: 0 },
      { date: '2026-03-07', reviewCount: 0, talkCount: 0 },
      { date: '2026-03-08', reviewCount: 0, talkCount: 1 },
      { date: '2026-03-09', reviewCount: 0, talkCount: 0 },
      { date: '2026-03-10', reviewCount: 0, talkCount: 0 },
      { date: '2026-03-11', reviewCount: 1, talkCount: 0 },
    ]);
  });
});

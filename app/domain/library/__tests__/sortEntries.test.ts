import { buildEntry, buildText } from '@tests/support/builders';

import type { TextRecord } from '../../records/text';
import type { LibraryEntry } from '../LibraryEntry';
import { sortForLibrary, sortForStudy } from '../sortEntries';

const NOW = new Date(2026, 2, 10, 12);

function buildTalk(id: string, date: string | null, overrides: Partial<TextRecord> = {}) {
  const talkAt = date === null ? null : { date, time: null };
  return buildEntry({ text: buildText({ id, talkAt, ...overrides }) });
}

function postponeReview(entry: LibraryEntry): LibraryEntry {
  return { ...entry, schedule: { ...entry.schedule, dueAt: '2026-03-12' } };
}

function listIds(entries: LibraryEntry[]): string[] {
  return entries.map(({ text }) => text.id);
}

describe('sortForLibrary', () => {
  it('lists upcoming talks soonest first, then undated texts, then done talks', () => {
    const entries = [
      buildTalk('done', '2026-03-09'),
      buildTalk('undated', null),
      buildTalk('later', '2026-03-20'),
      buildTalk('today', '2026-03-10'),
    ];

    expect(listIds(sortForLibrary(entries, NOW))).toEqual(['today', 'later', 'undated', 'done']);
  });

  it('lists undated texts newest first', () => {
    const entries = [
      buildTalk('older', null),
      buildTalk('newer', null, { createdAt: '2026-03-05T12:00:00.000Z' }),
    ];

    expect(listIds(sortForLibrary(entries, NOW))).toEqual(['newer', 'older']);
  });

  it('lists done talks latest first', () => {
    const entries = [buildTalk('earlier', '2026-03-02'), buildTalk('latest', '2026-03-09')];

    expect(listIds(sortForLibrary(entries, NOW))).toEqual(['latest', 'earlier']);
  });
});

describe('sortForStudy', () => {
  it('leaves out done talks', () => {
    expect(sortForStudy([buildTalk('done', '2026-03-09')], NOW)).toEqual([]);
  });

  it('lists dated talks, then due texts, then the others', () => {
    const entries = [
      postponeReview(buildTalk('notDue', null)),
      buildTalk('due', null),
      postponeReview(buildTalk('dated', '2026-03-20')),
    ];

    expect(listIds(sortForStudy(entries, NOW))).toEqual(['dated', 'due', 'notDue']);
  });
});

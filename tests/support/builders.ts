import { serializeBackup } from '@/domain/backup/serializeBackup';
import type { LibraryEntry, TextArchive } from '@/domain/library/LibraryEntry';
import { createEntry } from '@/domain/library/createEntry';
import type { Recitation, RecitationDetail } from '@/domain/records/recitation';
import type { TimedRun } from '@/domain/records/rehearsal';
import type { TextRecord } from '@/domain/records/text';

/** The defaults of all builders describe one consistent four-word text. */
export function buildText(overrides: Partial<TextRecord> = {}): TextRecord {
  return {
    id: 'text-1',
    title: 'Counting',
    body: 'one two three four',
    revisionId: 'revision-1',
    wordCount: 4,
    locale: 'en-US',
    createdAt: '2026-03-01T12:00:00.000Z',
    updatedAt: '2026-03-01T12:00:00.000Z',
    talkAt: null,
    slotSeconds: null,
    remindersOn: false,
    isSample: false,
    acceptedSpellings: [],
    lastHidingMode: null,
    ...overrides,
  };
}

export function buildRecitation(overrides: Partial<Recitation> = {}): Recitation {
  return {
    id: 'recitation-1',
    textId: 'text-1',
    revisionId: 'revision-1',
    startedAt: '2026-03-02T12:00:00.000Z',
    durationSec: 5,
    mode: 'none',
    sectionRange: null,
    wordRange: { start: 0, end: 4 },
    scorePct: 75,
    reachedLastLine: true,
    counted: true,
    isAdjusted: false,
    ...overrides,
  };
}

export function buildRecitationDetail(overrides: Partial<RecitationDetail> = {}): RecitationDetail {
  return {
    id: 'recitation-1',
    textId: 'text-1',
    ops: [{ index: 2, type: 'drop', heard: null }],
    heardWords: ['one', 'two', 'four'],
    notReachedIndex: null,
    hintedIndexes: [],
    correctedIndexes: [],
    ...overrides,
  };
}

export function buildTimedRun(overrides: Partial<TimedRun> = {}): TimedRun {
  return {
    id: 'timed-run-1',
    textId: 'text-1',
    revisionId: 'revision-1',
    durationSec: 70,
    endedAt: '2026-03-02T13:00:00.000Z',
    ...overrides,
  };
}

/** The schedule and the mastery default to those of a new text. */
export function buildEntry(overrides: Partial<LibraryEntry> = {}): LibraryEntry {
  return { ...createEntry(overrides.text ?? buildText()), ...overrides };
}

/** Defaults to one recitation, with a detail for each recitation and the text's own revision. */
export function buildArchive(overrides: Partial<TextArchive> = {}): TextArchive {
  const text = overrides.text ?? buildText();
  const { id: textId, revisionId, body } = text;
  const recitations = overrides.recitations ?? [buildRecitation({ textId, revisionId })];
  return {
    ...buildEntry({ text, recitations }),
    revisions: [{ id: revisionId, textId, body }],
    recitationDetails: recitations.map(({ id }) => buildRecitationDetail({ id, textId })),
    practiceSessions: [],
    ...overrides,
  };
}

/** Returns the content of a backup file. Importing it seeds a library without using the counter. */
export function buildBackup(archives: readonly TextArchive[] = [buildArchive()]): string {
  return serializeBackup(archives, { includeHeardWords: true, now: new Date() }).content;
}

import {
  buildArchive,
  buildBackup,
  buildRecitation,
  buildRecitationDetail,
  buildText,
  buildTimedRun,
} from '@tests/support/builders';

import type { TextArchive } from '../../library/LibraryEntry';
import type { Recitation, RecitationDetail } from '../../records/recitation';
import type { TextRecord } from '../../records/text';
import { BackupError } from '../BackupError';
import { parseBackup } from '../parseBackup';

const ARCHIVE = buildArchive({ text: buildText({ title: 'Café', body: 'one two\r\nthree four' }) });
const CONTENT = buildBackup([ARCHIVE]);
const INDENTED_CONTENT = JSON.stringify(JSON.parse(CONTENT), null, 2);

function getRefusal(content: string): BackupError | null {
  try {
    parseBackup(content);
    return null;
  } catch (error) {
    if (error instanceof BackupError) return error;
    throw error;
  }
}

function stringifyArchives(...texts: TextArchive[]): string {
  return JSON.stringify({ format: 'heartsay-backup', version: 1, texts });
}

const overrideText = (fields: Partial<TextRecord>) => ({ text: buildText(fields) });
const overrideRun = (fields: Partial<Recitation>) => ({ recitations: [buildRecitation(fields)] });
const overrideDetail = (fields: Partial<RecitationDetail>) => ({
  recitationDetails: [buildRecitationDetail(fields)],
});

describe('parseBackup', () => {
  it.each([
    ['as exported', CONTENT],
    ['with a byte-order mark', `\uFEFF${CONTENT}`],
    ['indented', INDENTED_CONTENT],
    ['with CRLF line endings', `${INDENTED_CONTENT}\n`.replaceAll('\n', '\r\n')],
    ['with CR line endings', INDENTED_CONTENT.replaceAll('\n', '\r')],
    ['with timestamps at another offset', CONTENT.replaceAll('12:00:00.000Z', '17:30:00+05:30')],
    ['with escaped non-ASCII characters', CONTENT.replace('é', '\\u00e9')],
    ['with unknown keys', CONTENT.replace(/"(id|version)":/g, '"note":[1],"__proto__":{"x":1},$&')],
  ])('reads a backup %s', (_, content) => {
    expect(parseBackup(content)).toEqual([ARCHIVE]);
  });

  it('keeps a replacement character that the user pasted', () => {
    const archive = buildArchive(overrideText({ title: 'Caf\uFFFD' }));

    expect(parseBackup(buildBackup([archive]))).toEqual([archive]);
  });

  it('derives wordCount from the body', () => {
    const content = buildBackup([buildArchive(overrideText({ wordCount: 999 }))]);

    expect(parseBackup(content)[0]?.text.wordCount).toBe(4);
  });

  it.each([
    ['a blank file', 'empty', ' \n'],
    ['plain text', 'foreign', 'Four score and seven years ago'],
    ['the JSON of another app', 'foreign', '{"version":1,"texts":[]}'],
    ['binary data', 'foreign', '%PDF-1.7\0\uFFFD'],
    ['a truncated file', 'malformed', CONTENT.slice(0, -40)],
    ['a file cut inside a character', 'malformed', `${CONTENT.slice(0, -40)}\uFFFD`],
    ['UTF-16', 'wrongEncoding', Buffer.from(`\uFEFF${CONTENT}`, 'utf16le').toString()],
    ['Latin-1', 'wrongEncoding', Buffer.from(CONTENT, 'latin1').toString()],
    [
      'a newer version of another shape',
      'newerVersion',
      '{"format":"heartsay-backup","version":2}',
    ],
    ['a missing version', 'invalid', '{"format":"heartsay-backup","texts":[]}'],
    ['two texts with one id', 'invalid', stringifyArchives(ARCHIVE, ARCHIVE)],
  ])('refuses %s as %s', (_, expectedReason, content) => {
    expect(getRefusal(content)?.reason).toBe(expectedReason);
  });

  it.each<[string, Partial<TextArchive>]>([
    ['an id with the key separator', overrideText({ id: 'a:b' })],
    ['a malformed locale', overrideText({ locale: 'en_US!' })],
    ['a body without words', { ...overrideText({ body: '…' }), recitations: [] }],
    ['an impossible talk date', overrideText({ talkAt: { date: '2026-02-30', time: null } })],
    ['a talk date in year 0', overrideText({ talkAt: { date: '0000-01-01', time: null } })],
    ['a duration that overflows a date', overrideRun({ durationSec: 9e15 })],
    ['a wordRange beyond the body', overrideRun({ wordRange: { start: 0, end: 5 } })],
    ['an empty wordRange', overrideRun({ wordRange: { start: 2, end: 2 } })],
    ['a sectionRange beyond the body', overrideRun({ sectionRange: { start: 0, end: 2 } })],
    ['a run without its revision', { revisions: [] }],
    ['a run without its detail', { recitationDetails: [] }],
    ['a detail without its run', { recitations: [], ...overrideDetail({}) }],
    ['an op outside the run', overrideDetail({ ops: [{ index: 4, type: 'drop', heard: null }] })],
    [
      'two ops for one word',
      overrideDetail({
        ops: [
          { index: 1, type: 'drop', heard: null },
          { index: 1, type: 'sub', heard: 'to' },
        ],
      }),
    ],
    ['a hint outside the run', overrideDetail({ hintedIndexes: [9] })],
    ['a notReachedIndex outside the run', overrideDetail({ notReachedIndex: 9 })],
    ['a correction of a dropped word', overrideDetail({ correctedIndexes: [2] })],
    ['a record of another text', { timedRuns: [buildTimedRun({ textId: 'text-2' })] }],
    ['two records with one id', { timedRuns: [buildTimedRun(), buildTimedRun()] }],
    [
      'two bodies for one revision',
      { revisions: [{ id: 'revision-1', textId: 'text-1', body: 'a b c d' }] },
    ],
  ])('refuses %s', (_, overrides) => {
    expect(getRefusal(stringifyArchives(buildArchive(overrides)))?.reason).toBe('invalid');
  });

  it.each<[string, Partial<TextArchive>]>([
    ['fails its schema', overrideRun({ scorePct: 101 })],
    ['lacks a record', { revisions: [] }],
  ])('names a text that %s', (_, overrides) => {
    expect(getRefusal(stringifyArchives(buildArchive(overrides)))?.userMessage).toBe(
      'Part of “Counting” in this backup is missing or damaged. Try another copy.',
    );
  });

  it('names no text when its title is damaged', () => {
    const content = stringifyArchives(buildArchive(overrideText({ title: '' })));

    expect(getRefusal(content)?.userMessage).toBe(
      'Part of this backup is missing or damaged. Try another copy.',
    );
  });

  it('refuses heardWords that hold a number', () => {
    expect(getRefusal(CONTENT.replace('["one",', '[1,'))?.reason).toBe('invalid');
  });

  it('accepts an extra word after the last word', () => {
    const archive = buildArchive(
      overrideDetail({ ops: [{ index: 4, type: 'extra', heard: 'five' }] }),
    );

    expect(getRefusal(stringifyArchives(archive))).toBeNull();
  });
});

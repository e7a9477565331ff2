import { BackupError } from './BackupError';
import type { TextArchive } from '../library/LibraryEntry';
import type { Recitation, RecitationDetail } from '../records/recitation';
import { parseText } from '../text/parseText';
import type { IndexRange, ParsedText } from '../text/types';

function assertValid(condition: boolean, problem: string): asserts condition {
  if (!condition) throw new BackupError('invalid', problem);
}

function areUnique(values: readonly (string | number)[]): boolean {
  return new Set(values).size === values.length;
}

function isRangeWithin({ start, end }: IndexRange, length: number): boolean {
  return start < end && end <= length;
}

function validateRanges({ id, wordRange, sectionRange }: Recitation, parsedText: ParsedText): void {
  assertValid(
    isRangeWithin(wordRange, parsedText.words.length) &&
      (sectionRange === null || isRangeWithin(sectionRange, parsedText.sections.length)),
    `recitation ${id} has a range outside its revision`,
  );
}

function validateDetail(detail: RecitationDetail, { start, end }: IndexRange): void {
  const { id, ops, hintedIndexes, correctedIndexes, notReachedIndex } = detail;
  const isInRange = (index: number) => start <= index && index < end;
  assertValid(
    ops.every(({ type, index }) => isInRange(index) || (type === 'extra' && index === end)) &&
      hintedIndexes.every(isInRange) &&
      (notReachedIndex === null || isInRange(notReachedIndex)),
    `recitation ${id} has a word index outside its wordRange`,
  );

  const wordOps = ops.filter(({ type }) => type !== 'extra');
  assertValid(
    areUnique(wordOps.map(({ index }) => index)),
    `recitation ${id} has two ops for one word`,
  );

  const substitutions = ops.filter(({ type, heard }) => type === 'sub' && heard);
  const substitutedIndexes = new Set(substitutions.map(({ index }) => index));
  assertValid(
    areUnique(correctedIndexes) && correctedIndexes.every((index) => substitutedIndexes.has(index)),
    `recitation ${id} has a correction without a substitution`,
  );
}

function validateIds(archive: TextArchive): void {
  const { text, schedule, mastery, ...histories } = archive;
  const recordLists = Object.values<readonly { id: string; textId: string }[]>(histories);
  assertValid(
    recordLists.every((records) => areUnique(records.map(({ id }) => id))),
    `text ${text.id} has two records with one id`,
  );
  assertValid(
    [schedule, mastery, ...recordLists.flat()].every(({ textId }) => textId === text.id),
    `text ${text.id} has a record with another textId`,
  );
}

/** Throws unless each revision id stands for one body in all of `archives`. */
export function validateRevisionBodies(archives: readonly TextArchive[]): void {
  const bodiesById = new Map<string, string>();
  for (const { text, revisions } of archives) {
    for (const { id, body } of [...revisions, { id: text.revisionId, body: text.body }]) {
      if ((bodiesById.get(id) ?? body) !== body) {
        throw new BackupError('invalid', `revision ${id} has two bodies`, text.title);
      }
      bodiesById.set(id, body);
    }
  }
}

/** Checks the references between records, which their schemas cannot, and derives `wordCount`. */
export function validateArchive(archive: TextArchive): TextArchive {
  const { text } = archive;
  validateIds(archive);
  validateRevisionBodies([archive]);

  const parsedText = parseText(text.body);
  assertValid(parsedText.words.length > 0, `text ${text.id} has no word`);

  const parsedRevisions = new Map(
    archive.revisions.map(({ id, body }) => [
      id,
      id === text.revisionId ? parsedText : parseText(body),
    ]),
  );
  const detailsById = new Map(archive.recitationDetails.map((detail) => [detail.id, detail]));
  for (const recitation of archive.recitations) {
    const parsedRevision = parsedRevisions.get(recitation.revisionId);
    const detail = detailsById.get(recitation.id);
    assertValid(parsedRevision !== undefined, `recitation ${recitation.id} has no revision`);
    assertValid(detail !== undefined, `recitation ${recitation.id} has no detail`);
    validateRanges(recitation, parsedRevision);
    validateDetail(detail, recitation.wordRange);
  }
  assertValid(
    detailsById.size === archive.recitations.length,
    `text ${text.id} has a detail without a recitation`,
  );

  return { ...archive, text: { ...text, wordCount: parsedText.words.length } };
}

export function validateTextIds(archives: readonly TextArchive[]): void {
  assertValid(areUnique(archives.map(({ text }) => text.id)), 'two texts have one id');
}

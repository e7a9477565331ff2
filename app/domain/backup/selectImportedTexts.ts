import { createConflictCopy } from './mergeTexts';
import type { LibraryEntry, TextArchive } from '../library/LibraryEntry';
import { createEntry } from '../library/createEntry';
import { compareTalkDates, isTalkDone } from '../scheduling/countdown';
import { compareIsoValues } from '../scheduling/localDate';

interface ImportContext {
  entries: ReadonlyMap<string, LibraryEntry>;
  remainingTextCount: number;
  now: Date;
}

function reassignTextId(archive: TextArchive, textId: string): TextArchive {
  const reassignRecord = <T>(record: T) => ({ ...record, textId });
  return {
    text: { ...archive.text, id: textId },
    schedule: reassignRecord(archive.schedule),
    mastery: reassignRecord(archive.mastery),
    recitations: archive.recitations.map(reassignRecord),
    timedRuns: archive.timedRuns.map(reassignRecord),
    revisions: archive.revisions.map(reassignRecord),
    recitationDetails: archive.recitationDetails.map(reassignRecord),
    practiceSessions: archive.practiceSessions.map(reassignRecord),
  };
}

/** The sample has another id on each device. It takes the local id, so that the two merge. */
function matchSample(archives: readonly TextArchive[], { entries }: ImportContext) {
  const localId = [...entries.values()].find(({ text }) => text.isSample)?.text.id;
  if (localId === undefined || archives.some(({ text }) => text.id === localId)) return archives;
  const sample = archives.find(({ text }) => text.isSample && !entries.has(text.id));
  return archives.map((archive) =>
    archive === sample ? reassignTextId(archive, localId) : archive,
  );
}

/** Orders upcoming talks by date, then undated texts, then finished talks; last edited first. */
function comparePriority({ text: first }: TextArchive, { text: second }: TextArchive, now: Date) {
  const isFirstDone = isTalkDone(first.talkAt, now);
  if (isFirstDone !== isTalkDone(second.talkAt, now)) return isFirstDone ? 1 : -1;
  const dateOrder = isFirstDone ? 0 : compareTalkDates(first.talkAt, second.talkAt);
  return dateOrder || compareIsoValues(second.updatedAt, first.updatedAt);
}

/** Lists the texts whose body was edited on both sides, unless the library has their copy. */
function listConflicts(archives: readonly TextArchive[], { entries, now }: ImportContext) {
  return archives.flatMap((archive) => {
    const localText = entries.get(archive.text.id)?.text;
    const copyText = localText && createConflictCopy(localText, archive.text, now);
    if (!copyText || entries.has(copyText.id)) return [];
    const emptyHistory = { revisions: [], recitationDetails: [], practiceSessions: [] };
    const exportedCopy = archives.find(({ text }) => text.id === copyText.id);
    return { archive, copy: exportedCopy ?? { ...createEntry(copyText), ...emptyHistory } };
  });
}

/**
 * Applies the text limit. A text that is already in the library uses no slot, but it is skipped
 * when its conflict copy gets none, because merging it would discard a body.
 */
export function selectImportedTexts(
  backupArchives: readonly TextArchive[],
  context: ImportContext,
): { accepted: TextArchive[]; skipped: TextArchive[] } {
  const { entries, remainingTextCount, now } = context;
  const archives = matchSample(backupArchives, context);
  const existingArchives = archives.filter(({ text }) => entries.has(text.id));
  const newArchives = archives
    .filter(({ text }) => !entries.has(text.id))
    .sort((first, second) => comparePriority(first, second, now));

  const conflicts = listConflicts(archives, context);
  const candidates = new Set([...conflicts.map(({ copy }) => copy), ...newArchives]);
  const added = [...candidates].slice(0, remainingTextCount);
  const blocked = conflicts
    .filter(({ copy }) => !added.includes(copy))
    .map(({ archive }) => archive);
  return {
    accepted: [...added, ...existingArchives.filter((archive) => !blocked.includes(archive))],
    skipped: [...blocked, ...newArchives.filter((archive) => !added.includes(archive))],
  };
}

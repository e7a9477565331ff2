import type { LibraryEntry, TextArchive } from '../library/LibraryEntry';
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

/** Applies the text limit. A text that is already in the library uses no slot. */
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
  return {
    accepted: [...existingArchives, ...newArchives.slice(0, remainingTextCount)],
    skipped: newArchives.slice(remainingTextCount),
  };
}

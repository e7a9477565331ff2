import { mergeTexts } from './mergeTexts';
import { validateRevisionBodies } from './validateArchives';
import type { TextArchive } from '../library/LibraryEntry';
import { rescheduleForTalk } from '../library/editText';
import { isSameRecord } from '../library/isSameRecord';
import { mergeMastery } from '../mastery/mergeMastery';
import { mergeSchedules } from '../scheduling/mergeSchedules';

/** Returns the imported records that are new, and the merged ones that differ from the local. */
function selectChangedRecords<T extends { id: string }>(
  localRecords: readonly T[],
  importedRecords: readonly T[],
  mergeRecords: (localRecord: T, importedRecord: T) => T,
): T[] {
  const localRecordsById = new Map(localRecords.map((record) => [record.id, record]));
  return importedRecords.flatMap((importedRecord) => {
    const localRecord = localRecordsById.get(importedRecord.id);
    if (!localRecord) return [importedRecord];
    const mergedRecord = mergeRecords(localRecord, importedRecord);
    return isSameRecord(mergedRecord, localRecord) ? [] : [mergedRecord];
  });
}

function selectLocal<T>(localRecord: T): T {
  return localRecord;
}

/** Of two copies of one run, the one with more corrections wins, and `local` on a tie. */
function selectChangedRuns(local: TextArchive, imported: TextArchive) {
  const localCorrectionCounts = new Map(
    local.recitationDetails.map(({ id, correctedIndexes }) => [id, correctedIndexes.length]),
  );
  const rescoredIds = new Set(
    imported.recitationDetails
      .filter(
        ({ id, correctedIndexes }) =>
          correctedIndexes.length > (localCorrectionCounts.get(id) ?? 0),
      )
      .map(({ id }) => id),
  );
  const selectWinner = <T extends { id: string }>(localRecord: T, importedRecord: T) =>
    rescoredIds.has(importedRecord.id) ? importedRecord : localRecord;

  return {
    recitations: selectChangedRecords(local.recitations, imported.recitations, selectWinner),
    recitationDetails: selectChangedRecords(
      local.recitationDetails,
      imported.recitationDetails,
      (localDetail, importedDetail) => ({
        ...selectWinner(localDetail, importedDetail),
        heardWords: localDetail.heardWords ?? importedDetail.heardWords,
      }),
    ),
  };
}

/**
 * Merges two copies of one text. `changes` has the merged text, schedule and mastery, and the part
 * of the history that has to be written.
 */
export function mergeArchives(
  local: TextArchive,
  imported: TextArchive,
  now: Date,
): { changes: TextArchive; isChanged: boolean } {
  validateRevisionBodies([local, imported]);
  const text = mergeTexts(local.text, imported.text);
  const schedule = mergeSchedules(
    rescheduleForTalk(local, text.talkAt, now),
    rescheduleForTalk(imported, text.talkAt, now),
  );
  const mastery = mergeMastery(local.mastery, imported.mastery);
  const histories = {
    ...selectChangedRuns(local, imported),
    timedRuns: selectChangedRecords(local.timedRuns, imported.timedRuns, selectLocal),
    revisions: selectChangedRecords(local.revisions, imported.revisions, selectLocal),
    practiceSessions: selectChangedRecords(
      local.practiceSessions,
      imported.practiceSessions,
      selectLocal,
    ),
  };

  const isChanged =
    !isSameRecord(text, local.text) ||
    !isSameRecord(schedule, local.schedule) ||
    !isSameRecord(mastery, local.mastery) ||
    Object.values(histories).some((records) => records.length > 0);
  return { changes: { text, schedule, mastery, ...histories }, isChanged };
}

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

/**
 * Merges two copies of one text: the newer `updatedAt` wins, `local` on a tie, and the histories
 * are united. `changes` has the merged text, schedule and mastery, and the history to be written.
 */
export function mergeArchives(
  local: TextArchive,
  imported: TextArchive,
  now: Date,
): { changes: TextArchive; isChanged: boolean } {
  validateRevisionBodies([local, imported]);
  const isImportedNewer = Date.parse(imported.text.updatedAt) > Date.parse(local.text.updatedAt);
  const selectNewer = <T>(localValue: T, importedValue: T) =>
    isImportedNewer ? importedValue : localValue;

  const text = selectNewer(local.text, imported.text);
  const schedule = mergeSchedules(
    rescheduleForTalk(local, text.talkAt, now),
    rescheduleForTalk(imported, text.talkAt, now),
  );
  const mastery = mergeMastery(local.mastery, imported.mastery);
  const histories = {
    recitations: selectChangedRecords(local.recitations, imported.recitations, selectNewer),
    timedRuns: selectChangedRecords(local.timedRuns, imported.timedRuns, selectNewer),
    revisions: selectChangedRecords(local.revisions, imported.revisions, selectNewer),
    practiceSessions: selectChangedRecords(
      local.practiceSessions,
      imported.practiceSessions,
      selectNewer,
    ),
    recitationDetails: selectChangedRecords(
      local.recitationDetails,
      imported.recitationDetails,
      (localDetail, importedDetail) => ({
        ...selectNewer(localDetail, importedDetail),
        heardWords: localDetail.heardWords ?? importedDetail.heardWords,
      }),
    ),
  };

  const isChanged =
    isImportedNewer ||
    !isSameRecord(schedule, local.schedule) ||
    !isSameRecord(mastery, local.mastery) ||
    Object.values(histories).some((records) => records.length > 0);
  return { changes: { text, schedule, mastery, ...histories }, isChanged };
}

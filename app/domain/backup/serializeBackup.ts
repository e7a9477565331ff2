import { BackupError } from './BackupError';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES } from './backupFormat';
import type { TextArchive } from '../library/LibraryEntry';
import { toLocalDate } from '../scheduling/localDate';

/** Leaves out the runs with an unreadable part, because import would refuse the whole file. */
function selectExportedRecords(archive: TextArchive, includeHeardWords: boolean): TextArchive {
  const detailIds = new Set(archive.recitationDetails.map(({ id }) => id));
  const revisionIds = new Set(archive.revisions.map(({ id }) => id));
  const recitations = archive.recitations.filter(
    ({ id, revisionId }) => detailIds.has(id) && revisionIds.has(revisionId),
  );
  const recitationIds = new Set(recitations.map(({ id }) => id));
  const recitationDetails = archive.recitationDetails
    .filter(({ id }) => recitationIds.has(id))
    .map((detail) => (includeHeardWords ? detail : { ...detail, heardWords: null }));
  return { ...archive, recitations, recitationDetails };
}

export function serializeBackup(
  archives: readonly TextArchive[],
  { includeHeardWords, now }: { includeHeardWords: boolean; now: Date },
): { name: string; content: string } {
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    texts: archives.map((archive) => selectExportedRecords(archive, includeHeardWords)),
  };
  // Import treats an unescaped replacement character as a decoding error.
  const content = JSON.stringify(backup).replaceAll('\uFFFD', '\\ufffd');
  const sizeBytes = new TextEncoder().encode(content).length;
  if (sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('exportTooLarge', `${sizeBytes} bytes`);
  return { name: `heartsay-backup-${toLocalDate(now)}.json`, content };
}

import { BackupError } from './BackupError';
import { MAX_BACKUP_BYTES } from './backupFormat';

/** Returns the content of a picked file. An oversized file is refused before it is read. */
export async function readBackupFile(file: {
  sizeBytes: number;
  readText: () => Promise<string>;
}): Promise<string> {
  if (file.sizeBytes > MAX_BACKUP_BYTES)
    throw new BackupError('tooLarge', `${file.sizeBytes} bytes`);
  try {
    return await file.readText();
  } catch (error) {
    throw new BackupError('unreadable', String(error));
  }
}

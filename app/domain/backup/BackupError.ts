import { MAX_BACKUP_MEGABYTES } from './backupFormat';

const USER_MESSAGES = {
  tooLarge: `This file is over ${MAX_BACKUP_MEGABYTES} MB, too big to be a Heartsay backup.`,
  unreadable: "This file couldn't be opened as text. Choose the file that Heartsay exported.",
  empty: 'This file is empty. It may not have finished downloading.',
  foreign: "This file isn't a Heartsay backup. Choose the file that Heartsay exported.",
  wrongEncoding:
    'This backup was saved again in another text encoding. Use the original, or save it as UTF-8.',
  malformed: 'This backup is cut short or was changed after export. Try another copy.',
  newerVersion: 'This backup is from a newer version of Heartsay. Update the app, then try again.',
  invalid: 'Part of this backup is missing or damaged. Try another copy.',
  exportTooLarge: `This backup would be over ${MAX_BACKUP_MEGABYTES} MB. Leave out the heard words, or delete a text you no longer need.`,
};

/** A refused backup. Nothing has been written when it is thrown. */
export class BackupError extends Error {
  readonly userMessage: string;

  constructor(
    readonly reason: keyof typeof USER_MESSAGES,
    readonly detail?: string,
    /** The title of the text that is `invalid`, if it is known. */
    textTitle?: string,
  ) {
    super(`Backup refused with reason ${reason}${detail ? `: ${detail}` : ''}`);
    this.userMessage = textTitle
      ? `Part of “${textTitle}” in this backup is missing or damaged. Try another copy.`
      : USER_MESSAGES[reason];
  }
}

import { z } from 'zod';

import { BackupError } from './BackupError';
import {
  archiveSchema,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSchema,
} from './backupFormat';
import { validateArchive, validateTextIds } from './validateArchives';
import type { TextArchive } from '../library/LibraryEntry';
import { textSchema } from '../records/text';

const archiveTitleSchema = z.object({ text: textSchema.pick({ title: true }) });

function parseJson(content: string): unknown {
  try {
    return JSON.parse(content);
  } catch (error) {
    throw new BackupError('malformed', String(error));
  }
}

function parseWithSchema<T>(schema: z.ZodType<T>, json: unknown): T {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new BackupError('invalid', issue && `${issue.path.join('.')}: ${issue.message}`);
}

function parseArchive(json: unknown): TextArchive {
  try {
    return validateArchive(parseWithSchema(archiveSchema, json));
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    const title = archiveTitleSchema.safeParse(json).data?.text.title;
    throw new BackupError('invalid', error.detail, title);
  }
}

/** Returns the texts of a backup file, or throws a `BackupError` that names the cause. */
export function parseBackup(rawContent: string): TextArchive[] {
  // `trim` also removes a byte-order mark.
  const content = rawContent.trim();
  if (content === '') throw new BackupError('empty');

  const formatMarker = JSON.stringify(BACKUP_FORMAT);
  if (!content.includes(formatMarker)) {
    // UTF-16 that is decoded as UTF-8 has a NUL beside each ASCII character.
    const isUtf16 = content.replaceAll('\0', '').includes(formatMarker);
    throw new BackupError(isUtf16 ? 'wrongEncoding' : 'foreign');
  }

  const json = parseJson(content);
  if (content.includes('\uFFFD')) throw new BackupError('wrongEncoding');

  const { version } = parseWithSchema(backupHeaderSchema, json);
  if (version > BACKUP_VERSION) throw new BackupError('newerVersion', `version ${version}`);
  const archives = parseWithSchema(backupSchema, json).texts.map(parseArchive);
  validateTextIds(archives);
  return archives;
}

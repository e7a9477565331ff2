import { mergeArchives } from '@/domain/backup/mergeArchives';
import { parseBackup } from '@/domain/backup/parseBackup';
import { selectImportedTexts } from '@/domain/backup/selectImportedTexts';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import type { TextArchive } from '@/domain/library/LibraryEntry';
import { applyRecordChanges } from '@/domain/library/applyRecordChanges';
import type { SharedFile } from '@/services/BackupFiles';

import { countRemainingTexts, type LibraryContext } from './LibraryContext';

export interface ImportReport {
  addedTitles: string[];
  updatedTitles: string[];
  unchangedTitles: string[];
  /** The new texts that the free plan has no slot for. */
  skippedTitles: string[];
}

export async function exportBackup(
  context: LibraryContext,
  { includeHeardWords }: { includeHeardWords: boolean },
): Promise<SharedFile> {
  const archives = await context.storage.library.readArchives([...context.getEntries().values()]);
  return serializeBackup(archives, { includeHeardWords, now: new Date() });
}

/** A new text is merged too: the history of an unreadable text may be stored under its id. */
async function mergeWithStored(context: LibraryContext, archives: TextArchive[], now: Date) {
  const localEntries = archives.map(
    (archive) => context.getEntries().get(archive.text.id) ?? archive,
  );
  const localArchives = await context.storage.library.readArchives(localEntries);
  return archives.flatMap((imported, index) => {
    const local = localArchives[index];
    return local ? { local, ...mergeArchives(local, imported, now) } : [];
  });
}

export async function importBackup(
  context: LibraryContext,
  content: string,
): Promise<ImportReport> {
  const now = new Date();
  const entries = new Map(context.getEntries());
  const remainingTextCount = countRemainingTexts(context);
  const { accepted, skipped } = selectImportedTexts(parseBackup(content), {
    entries,
    remainingTextCount,
    now,
  });

  // The remains of an interrupted deletion or import must not become children of an imported text.
  await context.storage.library.removeOrphans();
  const merges = await mergeWithStored(context, accepted, now);
  const added = merges.filter(({ local }) => !entries.has(local.text.id));
  const existing = merges.filter(({ local }) => entries.has(local.text.id));
  const updated = existing.filter(({ isChanged }) => isChanged);
  const unchanged = existing.filter(({ isChanged }) => !isChanged);

  try {
    // A conflict copy is added before the update that replaces its body.
    for (const { local, changes } of [...added, ...updated]) {
      await context.storage.library.writeImport(local, changes);
      entries.set(local.text.id, applyRecordChanges(local, changes));
    }
  } finally {
    context.setEntries(entries);
  }

  return {
    addedTitles: added.map(({ changes }) => changes.text.title),
    updatedTitles: updated.map(({ changes }) => changes.text.title),
    unchangedTitles: unchanged.map(({ changes }) => changes.text.title),
    skippedTitles: skipped.map(({ text }) => text.title),
  };
}

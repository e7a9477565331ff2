import { parseBackup } from '@/domain/backup/parseBackup';

import type { LaunchedStores } from './launchStores';

function mapById<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/**
 * Returns every stored record of the library in a form that ignores order. Rejects unless every
 * run opens and the records are consistent with each other.
 */
export async function readLibrary({ actions, getEntries }: LaunchedStores) {
  for (const { recitations } of getEntries().values()) {
    for (const { textId, id } of recitations) await actions.loadRecitationDetail(textId, id);
  }
  const { content } = await actions.exportBackup({ includeHeardWords: true });
  return mapById(
    parseBackup(content).map((archive) => ({
      ...archive,
      id: archive.text.id,
      recitations: mapById(archive.recitations),
      timedRuns: mapById(archive.timedRuns),
      revisions: mapById(archive.revisions),
      recitationDetails: mapById(archive.recitationDetails),
      practiceSessions: mapById(archive.practiceSessions),
    })),
  );
}

import type { LibraryEntry, RecitationResult, TextArchive } from '@/domain/library/LibraryEntry';
import { applyRecordChanges } from '@/domain/library/applyRecordChanges';
import { createEntry } from '@/domain/library/createEntry';
import type { Recitation } from '@/domain/records/recitation';
import type { TextRecord } from '@/domain/records/text';

import type { RecordDatabase } from './RecordDatabase';
import { encodeChanges, type StoredChanges } from './encodeChanges';
import { findOrphanKeys } from './findOrphanKeys';
import { encodeValidatedRecord, type RecordType } from './recordCodec';
import { buildKey, parseKey } from './recordKeys';
import * as types from './recordTypes';

function selectKeys(keys: readonly string[], type: { kind: string }): string[] {
  const prefix = buildKey(type, '');
  return keys.filter((key) => key.startsWith(prefix));
}

/** The stored texts with their history. Calls must not overlap. */
export class LibraryStorage {
  constructor(private readonly database: RecordDatabase) {}

  /** The launch read. It reads no word detail, revision or practice session. */
  async readEntries(): Promise<LibraryEntry[]> {
    const keys = await this.database.listKeys();
    const texts = await this.database.readRecords(types.TEXT, selectKeys(keys, types.TEXT));
    return this.addStoredChildren(texts.map(createEntry), keys);
  }

  /** Reads all stored children of each text. `entries` supply a missing schedule or mastery. */
  async readArchives(entries: readonly LibraryEntry[]): Promise<TextArchive[]> {
    const textIds = new Set(entries.map(({ text }) => text.id));
    const keys = (await this.database.listKeys()).filter((key) =>
      textIds.has(parseKey(key).textId),
    );
    const revisions = await this.readByTextId(types.REVISION, keys);
    const details = await this.readByTextId(types.RECITATION_DETAIL, keys);
    const sessions = await this.readByTextId(types.PRACTICE_SESSION, keys);
    const emptyEntries = entries.map((entry) => ({ ...entry, recitations: [], timedRuns: [] }));
    return (await this.addStoredChildren(emptyEntries, keys)).map((entry) => ({
      ...entry,
      revisions: revisions.get(entry.text.id) ?? [],
      recitationDetails: details.get(entry.text.id) ?? [],
      practiceSessions: sessions.get(entry.text.id) ?? [],
    }));
  }

  /** Resolves to null when the detail or the revision of `recitation` is unreadable. */
  async readResult(text: TextRecord, recitation: Recitation): Promise<RecitationResult | null> {
    const { id, revisionId } = recitation;
    const detail = await this.database.readRecord(types.RECITATION_DETAIL, text.id, id);
    const revision =
      revisionId === text.revisionId
        ? text
        : await this.database.readRecord(types.REVISION, text.id, revisionId);
    return detail && revision && { recitation, detail, body: revision.body };
  }

  /** Stores all of `changes`, or rejects and stores none. */
  async writeChanges(textId: string, changes: StoredChanges): Promise<void> {
    // Launch reads no revision, so an unreadable one under the same key has to be detected here.
    for (const { id } of changes.revisions ?? [])
      await this.database.readRecord(types.REVISION, textId, id);
    await this.database.writeItems(encodeChanges(textId, changes));
  }

  /**
   * An imported history can exceed the size of one value, so it cannot be one transaction. Each
   * record is written after those that it refers to, and the text last. The history in `changes`
   * must come from `parseBackup`, because it is not validated again.
   */
  async writeImport(local: TextArchive, changes: TextArchive): Promise<void> {
    const { text, schedule, mastery, revisions, timedRuns, practiceSessions } = changes;
    const localIds = new Set(local.recitations.map(({ id }) => id));
    const rescoredRuns = changes.recitations.filter(({ id }) => localIds.has(id));
    const rescoredIds = new Set(rescoredRuns.map(({ id }) => id));

    await this.writeUnordered(text.id, {
      revisions,
      recitationDetails: changes.recitationDetails.filter(({ id }) => !rescoredIds.has(id)),
    });
    await this.writeUnordered(text.id, {
      recitations: changes.recitations.filter(({ id }) => !rescoredIds.has(id)),
      timedRuns,
      practiceSessions,
    });
    await this.writeChanges(text.id, {
      recitations: rescoredRuns,
      recitationDetails: changes.recitationDetails.filter(({ id }) => rescoredIds.has(id)),
      schedule,
      mastery,
      text,
    });
  }

  /** The deletion is committed once the text's own record is gone. Its children are then orphans. */
  async deleteText(textId: string): Promise<void> {
    await this.database.removeRecords([buildKey(types.TEXT, textId)]);
    await this.tryRemoveOrphans();
  }

  async removeOrphans(): Promise<void> {
    await this.database.removeRecords(findOrphanKeys(await this.database.listKeys()));
  }

  async tryRemoveOrphans(): Promise<void> {
    try {
      await this.removeOrphans();
    } catch {
      // No screen shows an orphan, and the next launch removes it.
    }
  }

  private async writeUnordered(textId: string, changes: StoredChanges): Promise<void> {
    const items = encodeChanges(textId, changes, encodeValidatedRecord);
    await Promise.all(items.map((item) => this.database.writeItems([item])));
  }

  private async addStoredChildren(entries: readonly LibraryEntry[], keys: readonly string[]) {
    const schedules = await this.readByTextId(types.SCHEDULE, keys);
    const masteries = await this.readByTextId(types.MASTERY, keys);
    const recitations = await this.readByTextId(types.RECITATION, keys);
    const timedRuns = await this.readByTextId(types.TIMED_RUN, keys);
    return entries.map((entry) =>
      applyRecordChanges(entry, {
        schedule: schedules.get(entry.text.id)?.[0],
        mastery: masteries.get(entry.text.id)?.[0],
        recitations: recitations.get(entry.text.id),
        timedRuns: timedRuns.get(entry.text.id),
      }),
    );
  }

  private async readByTextId<T extends { textId: string }>(
    type: RecordType<T>,
    keys: readonly string[],
  ) {
    const recordsByTextId = new Map<string, T[]>();
    for (const record of await this.database.readRecords(type, selectKeys(keys, type))) {
      const records = recordsByTextId.get(record.textId) ?? [];
      records.push(record);
      recordsByTextId.set(record.textId, records);
    }
    return recordsByTextId;
  }
}

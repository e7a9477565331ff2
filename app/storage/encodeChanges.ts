import type { RecordChanges } from '@/domain/library/LibraryEntry';
import type { Usage } from '@/domain/records/usage';

import type { StorageItem } from './JournaledStore';
import { encodeRecord, type RecordType } from './recordCodec';
import { buildKey } from './recordKeys';
import * as types from './recordTypes';

export interface StoredChanges extends RecordChanges {
  usage?: Usage;
}

export function encodeChanges(
  textId: string,
  changes: StoredChanges,
  encodeValue = encodeRecord,
): StorageItem[] {
  const encodeOne = <T>(
    type: RecordType<T>,
    record: T | undefined,
    ...ids: string[]
  ): StorageItem[] =>
    record === undefined ? [] : [[buildKey(type, ...ids), encodeValue(type, record)]];
  const encodeMany = <T extends { id: string }>(type: RecordType<T>, records: readonly T[] = []) =>
    records.flatMap((record) => encodeOne(type, record, textId, record.id));

  return [
    ...encodeMany(types.REVISION, changes.revisions),
    ...encodeMany(types.RECITATION_DETAIL, changes.recitationDetails),
    ...encodeMany(types.RECITATION, changes.recitations),
    ...encodeMany(types.PRACTICE_SESSION, changes.practiceSessions),
    ...encodeMany(types.TIMED_RUN, changes.timedRuns),
    ...encodeOne(types.USAGE, changes.usage),
    ...encodeOne(types.SCHEDULE, changes.schedule, textId),
    ...encodeOne(types.MASTERY, changes.mastery, textId),
    ...encodeOne(types.TEXT, changes.text, textId),
  ];
}

import { buildKey, parseKey } from './recordKeys';
import { CHILD_TYPES, RECITATION, RECITATION_DETAIL, TEXT } from './recordTypes';

const CHILD_KINDS = new Set(CHILD_TYPES.map(({ kind }) => kind));

/**
 * Returns the keys whose parent key does not exist. No value is read, so an unreadable parent keeps
 * its children. A key of an unknown kind may belong to a newer version and is never an orphan.
 */
export function findOrphanKeys(keys: readonly string[]): string[] {
  const existingKeys = new Set(keys);
  return keys.filter((key) => {
    const { kind, textId, id } = parseKey(key);
    if (!CHILD_KINDS.has(kind)) return false;
    if (!existingKeys.has(buildKey(TEXT, textId))) return true;
    return kind === RECITATION_DETAIL.kind && !existingKeys.has(buildKey(RECITATION, textId, id));
  });
}

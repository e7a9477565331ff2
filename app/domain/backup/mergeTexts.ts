import { isSameRecord } from '../library/isSameRecord';
import { MAX_TITLE_LENGTH, type TextRecord, textSchema } from '../records/text';

const COPY_TITLE_SUFFIX = ' (other version)';

function isEditedFrom(text: TextRecord, other: TextRecord): boolean {
  return text.earlierRevisionIds?.includes(other.revisionId) ?? false;
}

/** `local` is the newer on a tie. */
function orderByUpdatedAt(local: TextRecord, imported: TextRecord) {
  return imported.updatedAt > local.updatedAt
    ? { newer: imported, older: local }
    : { newer: local, older: imported };
}

/** The newer text wins, but its body never replaces a body that was edited from it. */
export function mergeTexts(local: TextRecord, imported: TextRecord): TextRecord {
  const { newer, older } = orderByUpdatedAt(local, imported);
  const bodySource = isEditedFrom(older, newer) ? older : newer;
  const { body, revisionId, earlierRevisionIds, wordCount, isSample } = bodySource;
  const newSpellings = imported.acceptedSpellings.filter(
    (spelling) => !local.acceptedSpellings.some((other) => isSameRecord(other, spelling)),
  );
  return textSchema.parse({
    ...newer,
    body,
    revisionId,
    earlierRevisionIds,
    wordCount,
    isSample,
    acceptedSpellings: [...local.acceptedSpellings, ...newSpellings],
  });
}

/**
 * When both bodies were edited, returns the one that `mergeTexts` discards as a separate text. Its
 * id is its revision id, so every import on every device creates the same copy.
 */
export function createConflictCopy(
  local: TextRecord,
  imported: TextRecord,
  now: Date,
): TextRecord | null {
  const { newer, older } = orderByUpdatedAt(local, imported);
  if (older.body === newer.body || isEditedFrom(newer, older) || isEditedFrom(older, newer)) {
    return null;
  }
  return {
    ...older,
    id: older.revisionId,
    title: older.title.slice(0, MAX_TITLE_LENGTH - COPY_TITLE_SUFFIX.length) + COPY_TITLE_SUFFIX,
    createdAt: now.toISOString(),
    talkAt: null,
    remindersOn: false,
  };
}

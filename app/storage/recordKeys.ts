const SEPARATOR = ':';
const REPLACEMENT_SUFFIX = '~';

/** Builds `kind`, `kind:textId` or `kind:textId:id`. */
export function buildKey(type: { kind: string }, ...ids: string[]): string {
  return [type.kind, ...ids].join(SEPARATOR);
}

/** Returns the key that receives the writes to `key` while the value of `key` is unreadable. */
export function toReplacementKey(key: string): string {
  return key + REPLACEMENT_SUFFIX;
}

export function toPrimaryKey(key: string): string {
  return key.endsWith(REPLACEMENT_SUFFIX) ? key.slice(0, -1) : key;
}

/** A segment that `key` does not have is the empty string. */
export function parseKey(key: string): { kind: string; textId: string; id: string } {
  const [kind = '', textId = '', id = ''] = toPrimaryKey(key).split(SEPARATOR);
  return { kind, textId, id };
}

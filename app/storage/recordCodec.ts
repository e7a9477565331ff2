import { z } from 'zod';

export interface RecordType<T> {
  /** The first segment of the keys of this type. */
  kind: string;
  schema: z.ZodType<T>;
  /** The function at index n converts the data of version n + 1 to version n + 2. */
  migrations?: readonly ((data: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

function getCurrentVersion({ migrations = [] }: RecordType<unknown>): number {
  return migrations.length + 1;
}

/** For a `record` that is the output of `type.schema`. */
export function encodeValidatedRecord<T>(type: RecordType<T>, record: T): string {
  return JSON.stringify({ version: getCurrentVersion(type), data: record });
}

/** Throws for an invalid `record`, so that nothing is stored that cannot be read back. */
export function encodeRecord<T>(type: RecordType<T>, record: T): string {
  return encodeValidatedRecord(type, type.schema.parse(record));
}

/** Returns null when `value` is malformed, fails the schema or has a newer version. */
export function decodeRecord<T>(type: RecordType<T>, value: string): T | null {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(value));
    if (version > getCurrentVersion(type)) return null;
    const migrations = type.migrations?.slice(version - 1) ?? [];
    return type.schema.parse(migrations.reduce((result, migrate) => migrate(result), data));
  } catch {
    return null;
  }
}

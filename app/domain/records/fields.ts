import { z } from 'zod';

/** Ids become part of storage keys, so they exclude the key separator. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

/** The years 1000 to 8999, so that date arithmetic on a stored value keeps a four-digit year. */
const SUPPORTED_YEAR_PATTERN = /^[1-8]/;
/** Bounded so that a start time plus a duration is a valid date. */
const MAX_DURATION_SEC = 365 * 24 * 60 * 60;

/**
 * An instant in UTC, as `Date.toISOString` writes it, so that values compare as strings. Another
 * offset or precision, as some programs write when they re-save a backup, is converted.
 */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value).toISOString())
  .pipe(z.string().regex(SUPPORTED_YEAR_PATTERN));

/** A calendar day in the device's time zone, as `YYYY-MM-DD`. Values compare as strings. */
export const localDateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN);
export type LocalDate = z.infer<typeof localDateSchema>;

export const countSchema = z.int().min(0);

export const durationSchema = countSchema.max(MAX_DURATION_SEC);

/** A BCP 47 language with an optional script and region. `Intl` throws on a malformed tag. */
export const localeSchema = z.string().regex(/^[a-z]{2,3}(-[a-z]{4})?(-[a-z]{2}|-\d{3})?$/i);

export const indexRangeSchema = z.object({ start: countSchema, end: countSchema });

export const HIDING_MODES = [
  'firstLetter',
  'randomWords',
  'wholeLines',
  'fillBlanks',
  'progressive',
] as const;
export const hidingModeSchema = z.enum(HIDING_MODES);
export type HidingMode = z.infer<typeof hidingModeSchema>;

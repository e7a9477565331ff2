import { z } from 'zod';

/** Ids become part of storage keys, so they exclude the key separator. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

/** An instant in UTC, as `Date.toISOString` writes it. */
export const timestampSchema = z.iso.datetime();

/** A calendar day in the device's time zone, as `YYYY-MM-DD`. Values compare as strings. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

export const countSchema = z.int().min(0);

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

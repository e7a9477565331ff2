import { z } from 'zod';

import { countSchema, idSchema, localDateSchema } from './fields';

/** `corrected` is a miss that "I said this" turned into a recall. */
export const WORD_OUTCOME = { untested: '-', recalled: 'r', missed: 'm', corrected: 'c' } as const;

/** One pass over a line: one `WORD_OUTCOME` character per word. */
const attemptSchema = z.string().regex(/^[-rmc]+$/);

const missedWordSchema = z.object({
  /** The word's index within its line. */
  offset: countSchema,
  /** Incremented by a miss and decremented by a recall. */
  missCount: z.int().min(1),
  /** Whether the word was missed the last time that it was tested. */
  isUnresolved: z.boolean(),
});
export type MissedWord = z.infer<typeof missedWordSchema>;

const lineStateSchema = z.object({
  practicedOn: localDateSchema,
  /** The latest days with a clean recall, in ascending order. */
  cleanDates: z.array(localDateSchema),
  missedWords: z.array(missedWordSchema),
});
export type LineState = z.infer<typeof lineStateSchema>;

/**
 * Replaying `attempts` over `startState` gives the current state. They are stored apart because
 * the study plan reads the state at the start of the day, and a correction rewrites an attempt.
 */
const lineMasterySchema = z.object({
  /** The first day on which the line was studied in a short passage or mostly recalled. */
  learnedOn: localDateSchema.nullable(),
  /** The day of `attempts`. */
  practicedOn: localDateSchema,
  attempts: z.array(attemptSchema).min(1),
  /** Null when the line was first practiced on `practicedOn`. */
  startState: lineStateSchema.nullable(),
});
export type LineMastery = z.infer<typeof lineMasterySchema>;

/** `<hash of the folded words>.<number of earlier lines with that hash>` */
const lineKeySchema = z.string().regex(/^[0-9a-z]{1,7}\.\d{1,5}$/);

export const masterySchema = z.object({
  textId: idSchema,
  lines: z.record(lineKeySchema, lineMasterySchema),
});
export type Mastery = z.infer<typeof masterySchema>;

import { z } from 'zod';

import {
  countSchema,
  durationSchema,
  HIDING_MODES,
  idSchema,
  indexRangeSchema,
  timestampSchema,
} from './fields';

/** `none` is the blank view, which shows no passage. */
const reciteModeSchema = z.enum(['none', ...HIDING_MODES]);
export type ReciteMode = z.infer<typeof reciteModeSchema>;

const wordOpSchema = z.object({
  /** The word's index in the whole text. An `extra` has the index of the word that follows it. */
  index: countSchema,
  type: z.enum(['match', 'drop', 'sub', 'extra']),
  /** The transcribed word or words, or null for a `drop`. */
  heard: z.string().nullable(),
});
export type WordOp = z.infer<typeof wordOpSchema>;

/** `z.array` allocates for each element, which would dominate the time to read or write a long run. */
const wordListSchema = z.custom<string[]>(
  (value) => Array.isArray(value) && value.every((word) => typeof word === 'string'),
);

/** The summary of a scored run. Silent, failed and discarded runs are not stored. */
export const recitationSchema = z.object({
  id: idSchema,
  textId: idSchema,
  revisionId: idSchema,
  startedAt: timestampSchema,
  durationSec: durationSchema,
  mode: reciteModeSchema,
  /** Null for a whole-text run. */
  sectionRange: indexRangeSchema.nullable(),
  wordRange: indexRangeSchema,
  scorePct: z.int().min(0).max(100),
  reachedLastLine: z.boolean(),
  /** Whether the run used a free recitation. */
  counted: z.boolean(),
  /** Whether "I said this" corrected at least one word. */
  isAdjusted: z.boolean(),
});
export type Recitation = z.infer<typeof recitationSchema>;

/** The word detail of a run. It has the id of its `Recitation` and is loaded on demand. */
export const recitationDetailSchema = z.object({
  id: idSchema,
  textId: idSchema,
  /** Every op except matches, as scored. Corrections do not change them. */
  ops: z.array(wordOpSchema),
  /** Null when imported from a backup without heard words. */
  heardWords: wordListSchema.nullable(),
  /** The first word of the stretch that the speaker did not reach, if there is one. */
  notReachedIndex: countSchema.nullable(),
  hintedIndexes: z.array(countSchema),
  /** The `sub` ops that "I said this" turned into matches. */
  correctedIndexes: z.array(countSchema),
});
export type RecitationDetail = z.infer<typeof recitationDetailSchema>;

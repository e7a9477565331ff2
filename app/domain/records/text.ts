import { z } from 'zod';

import {
  countSchema,
  hidingModeSchema,
  idSchema,
  localDateSchema,
  localeSchema,
  timestampSchema,
} from './fields';

export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 20_000;
export const MIN_SLOT_SECONDS = 30;
export const MAX_SLOT_SECONDS = 180 * 60;

const bodySchema = z.string().min(1).max(MAX_BODY_LENGTH);

/** Wall-clock values, so a talk keeps its day and hour when the speaker changes time zone. */
const talkAtSchema = z.object({
  date: localDateSchema,
  /** `HH:mm`, or null when the talk lasts to the end of `date`. */
  time: z.iso.time({ precision: -1 }).nullable(),
});
export type TalkAt = z.infer<typeof talkAtSchema>;

/** A transcription that the user confirmed for a word with "I said this". */
const acceptedSpellingSchema = z.object({ word: z.string(), heard: z.string() });
export type AcceptedSpelling = z.infer<typeof acceptedSpellingSchema>;

export const textSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  body: bodySchema,
  /** Changes whenever `body` does. */
  revisionId: idSchema,
  /** The revisions that `body` was edited from, oldest first. Absent until its first edit. */
  earlierRevisionIds: z.array(idSchema).optional(),
  /** Derived from `body`, and stored so that lists need not parse every text. */
  wordCount: countSchema,
  locale: localeSchema,
  createdAt: timestampSchema,
  /** The last edit. Changes to `acceptedSpellings` and `lastHidingMode` are not edits. */
  updatedAt: timestampSchema,
  talkAt: talkAtSchema.nullable(),
  slotSeconds: z.int().min(MIN_SLOT_SECONDS).max(MAX_SLOT_SECONDS).nullable(),
  remindersOn: z.boolean(),
  isSample: z.boolean(),
  acceptedSpellings: z.array(acceptedSpellingSchema),
  /** The mode that Practice last used. */
  lastHidingMode: hidingModeSchema.nullable(),
});
export type TextRecord = z.infer<typeof textSchema>;

/** The body that the recitations with this `revisionId` were scored against. */
export const textRevisionSchema = z.object({ id: idSchema, textId: idSchema, body: bodySchema });
export type TextRevision = z.infer<typeof textRevisionSchema>;

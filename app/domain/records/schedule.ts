import { z } from 'zod';

import { countSchema, idSchema, localDateSchema } from './fields';

export const MIN_EASE = 1.3;
export const MAX_EASE = 2.8;
/** Keeps `dueAt` a valid date however often the interval is multiplied. */
export const MAX_INTERVAL_DAYS = 3650;

const reviewStateSchema = z.object({
  intervalDays: countSchema.max(MAX_INTERVAL_DAYS),
  /** The day from which `intervalDays` counts. */
  intervalStart: localDateSchema,
  ease: z.number().min(MIN_EASE).max(MAX_EASE),
  /** The number of consecutive passed reviews. */
  reps: countSchema,
  /** The end of the interval, or an earlier day when the talk date caps it. */
  dueAt: localDateSchema,
});
export type ReviewState = z.infer<typeof reviewStateSchema>;

/** One graded day. Replaying its grades over `startState` gives the state after that day. */
const reviewLogSchema = z.object({
  date: localDateSchema,
  startState: reviewStateSchema,
  /** The day's whole-text recitations in order. Empty when the day has only the practice grade. */
  recitationGrades: z.array(z.object({ recitationId: idSchema, grade: z.int().min(1).max(5) })),
});
export type ReviewLog = z.infer<typeof reviewLogSchema>;

/** The log is part of the record, so grading is one atomic write. */
export const reviewScheduleSchema = reviewStateSchema.extend({
  textId: idSchema,
  log: z.array(reviewLogSchema),
});
export type ReviewSchedule = z.infer<typeof reviewScheduleSchema>;

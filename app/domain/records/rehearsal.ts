import { z } from 'zod';

import { durationSchema, hidingModeSchema, idSchema, timestampSchema } from './fields';

/** A finished Practice round. */
export const practiceSessionSchema = z.object({
  id: idSchema,
  textId: idSchema,
  mode: hidingModeSchema,
  density: z.int().min(10).max(90),
  round: z.int().min(1),
  endedAt: timestampSchema,
});
export type PracticeSession = z.infer<typeof practiceSessionSchema>;

/** A Timer run that ended with Finish or passed its slot. */
export const timedRunSchema = z.object({
  id: idSchema,
  textId: idSchema,
  revisionId: idSchema,
  durationSec: durationSchema,
  endedAt: timestampSchema,
});
export type TimedRun = z.infer<typeof timedRunSchema>;

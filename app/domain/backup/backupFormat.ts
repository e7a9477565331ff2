import { z } from 'zod';

import { masterySchema } from '../records/mastery';
import { recitationDetailSchema, recitationSchema } from '../records/recitation';
import { practiceSessionSchema, timedRunSchema } from '../records/rehearsal';
import { reviewScheduleSchema } from '../records/schedule';
import { textRevisionSchema, textSchema } from '../records/text';

export const BACKUP_FORMAT = 'heartsay-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** The fields that every version of the format has. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

/** Each text is parsed apart, by `archiveSchema`, so that a refusal can name it. */
export const backupSchema = backupHeaderSchema.extend({ texts: z.array(z.unknown()) });

export const archiveSchema = z.object({
  text: textSchema,
  schedule: reviewScheduleSchema,
  mastery: masterySchema,
  recitations: z.array(recitationSchema),
  timedRuns: z.array(timedRunSchema),
  revisions: z.array(textRevisionSchema),
  recitationDetails: z.array(recitationDetailSchema),
  practiceSessions: z.array(practiceSessionSchema),
});

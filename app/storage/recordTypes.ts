import { entitlementSchema } from '@/domain/records/entitlement';
import { masterySchema } from '@/domain/records/mastery';
import { recitationDetailSchema, recitationSchema } from '@/domain/records/recitation';
import { practiceSessionSchema, timedRunSchema } from '@/domain/records/rehearsal';
import { reviewScheduleSchema } from '@/domain/records/schedule';
import { settingsSchema } from '@/domain/records/settings';
import { textRevisionSchema, textSchema } from '@/domain/records/text';
import { usageSchema } from '@/domain/records/usage';

// Keyed by `kind`.
export const SETTINGS = { kind: 'settings', schema: settingsSchema };
export const USAGE = { kind: 'usage', schema: usageSchema };
export const ENTITLEMENT = { kind: 'entitlement', schema: entitlementSchema };

// Keyed by `kind:textId`.
export const TEXT = { kind: 'text', schema: textSchema };
export const SCHEDULE = { kind: 'schedule', schema: reviewScheduleSchema };
export const MASTERY = { kind: 'mastery', schema: masterySchema };

// Keyed by `kind:textId:id`.
export const REVISION = { kind: 'revision', schema: textRevisionSchema };
export const RECITATION = { kind: 'recitation', schema: recitationSchema };
export const RECITATION_DETAIL = { kind: 'recitationDetail', schema: recitationDetailSchema };
export const PRACTICE_SESSION = { kind: 'practiceSession', schema: practiceSessionSchema };
export const TIMED_RUN = { kind: 'timedRun', schema: timedRunSchema };

/** The types whose records belong to a text and are deleted with it. */
export const CHILD_TYPES = [
  SCHEDULE,
  MASTERY,
  REVISION,
  RECITATION,
  RECITATION_DETAIL,
  PRACTICE_SESSION,
  TIMED_RUN,
];

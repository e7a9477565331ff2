import { buildRecitation, buildText } from '@tests/support/builders';

import type { LocalDate } from '../../records/fields';
import type { Recitation } from '../../records/recitation';
import type { ReviewSchedule } from '../../records/schedule';
import type { TalkAt, TextRecord } from '../../records/text';
import { applyRecitationGrade } from '../applyGrade';
import { createSchedule } from '../createSchedule';

export function buildTalkAt(date: LocalDate, time: string | null = null): TalkAt {
  return { date, time };
}

/** By default the schedule was created, and is due, on 2026-03-01. */
export function buildSchedule(overrides: Partial<ReviewSchedule> = {}): ReviewSchedule {
  return { ...createSchedule('text-1', '2026-03-01'), ...overrides };
}

export function buildScheduledText(dueAt: LocalDate, overrides: Partial<TextRecord> = {}) {
  return {
    text: buildText({ remindersOn: true, ...overrides }),
    schedule: buildSchedule({ dueAt }),
  };
}

/** `localTime` (`YYYY-MM-DDTHH:mm`) is the start of the run and also determines its id. */
export function buildRun(localTime: string, overrides: Partial<Recitation> = {}): Recitation {
  const startedAt = new Date(localTime).toISOString();
  return buildRecitation({ id: localTime.replace(':', '-'), startedAt, ...overrides });
}

/** Applies one whole-text recitation per entry of `scorePctByLocalTime`, in order. */
export function applyScores(
  schedule: ReviewSchedule,
  scorePctByLocalTime: Record<string, number>,
  talkAt: TalkAt | null = null,
): ReviewSchedule {
  return Object.entries(scorePctByLocalTime)
    .map(([localTime, scorePct]) => buildRun(localTime, { scorePct }))
    .reduce(
      (current, recitation) => applyRecitationGrade(current, { recitation, talkAt }),
      schedule,
    );
}

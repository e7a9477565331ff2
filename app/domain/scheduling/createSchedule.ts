import type { LocalDate } from '../records/fields';
import type { ReviewSchedule } from '../records/schedule';

const INITIAL_EASE = 2.5;

export function createSchedule(textId: string, today: LocalDate): ReviewSchedule {
  return {
    textId,
    intervalDays: 0,
    intervalStart: today,
    ease: INITIAL_EASE,
    reps: 0,
    dueAt: today,
    log: [],
  };
}

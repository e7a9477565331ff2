import { addDays, getEarlierDate, getLaterDate } from './localDate';
import type { LocalDate } from '../records/fields';
import {
  MAX_EASE,
  MAX_INTERVAL_DAYS,
  MIN_EASE,
  type ReviewLog,
  type ReviewState,
} from '../records/schedule';
import type { TalkAt } from '../records/text';

const MIN_PASSING_GRADE = 3;
const PRACTICE_GRADE = 3;
const INITIAL_INTERVALS_DAYS = [1, 3];

/** The SM-2 ease formula, rounded to two decimals and clamped. */
function adjustEase(ease: number, grade: number): number {
  const adjustedEase = ease + 0.1 - (5 - grade) * (0.08 + (5 - grade) * 0.02);
  return Math.min(MAX_EASE, Math.max(MIN_EASE, Math.round(adjustedEase * 100) / 100));
}

function advanceInterval(state: ReviewState, grade: number, date: LocalDate): ReviewState {
  const intervalDays =
    INITIAL_INTERVALS_DAYS[state.reps] ?? Math.round(state.intervalDays * state.ease);
  return {
    ...state,
    intervalDays: Math.min(intervalDays, MAX_INTERVAL_DAYS),
    intervalStart: date,
    ease: adjustEase(state.ease, grade),
    reps: state.reps + 1,
  };
}

function resetInterval(state: ReviewState, grade: number, date: LocalDate): ReviewState {
  const ease = adjustEase(state.ease, grade);
  return { ...state, intervalDays: 1, intervalStart: date, ease, reps: 0 };
}

/**
 * Returns the end of the interval, capped at the day before an upcoming talk. The result is never
 * before `today`, and never before tomorrow when `isGradedToday`.
 */
export function computeDueAt(
  state: ReviewState,
  {
    talkAt,
    today,
    isGradedToday,
  }: { talkAt: TalkAt | null; today: LocalDate; isGradedToday: boolean },
): LocalDate {
  const intervalEnd = addDays(state.intervalStart, state.intervalDays);
  const isTalkUpcoming = talkAt !== null && talkAt.date >= today;
  const dueAt = isTalkUpcoming
    ? getEarlierDate(intervalEnd, addDays(talkAt.date, -1))
    : intervalEnd;
  return getLaterDate(dueAt, isGradedToday ? addDays(today, 1) : today);
}

/**
 * Returns the state after the grades of one day. Any grade ends the text's due status, so only
 * the first can advance the interval. Only the first failing grade lowers the ease.
 */
export function replayDay(entry: ReviewLog, talkAt: TalkAt | null): ReviewState {
  const { date, startState } = entry;
  const grades = entry.recitationGrades.map(({ grade }) => grade);
  const firstGrade = grades[0] ?? PRACTICE_GRADE;
  const failingGrade = grades.find((grade) => grade < MIN_PASSING_GRADE);

  let state = startState;
  if (startState.dueAt <= date && firstGrade >= MIN_PASSING_GRADE) {
    state = advanceInterval(state, firstGrade, date);
  }
  if (failingGrade !== undefined) state = resetInterval(state, failingGrade, date);
  return { ...state, dueAt: computeDueAt(state, { talkAt, today: date, isGradedToday: true }) };
}

import { getEarlierDate } from './localDate';
import { listTimedRuns, listWholeTextRecitations, type RunHistory } from './wholeTextRuns';
import type { LocalDate } from '../records/fields';
import type { ReviewSchedule } from '../records/schedule';
import type { TextRecord } from '../records/text';
import { sumBy } from '../sumBy';

const RECENT_SCORE_COUNT = 3;
const WEIGHTS = { scores: 60, timing: 25, reviews: 15 };

interface ReadinessInput extends RunHistory {
  text: RunHistory['text'] & Pick<TextRecord, 'slotSeconds' | 'talkAt'>;
  schedule: ReviewSchedule;
  today: LocalDate;
}

interface ReadinessPart {
  valuePct: number;
  /** The part's share of the total, rescaled over the parts that have data. */
  weightPct: number;
}

/** A part is null while it has no data. Every percentage is an integer. */
export interface Readiness {
  readinessPct: number;
  scores: ReadinessPart & { runCount: number };
  timing: (ReadinessPart & { durationSec: number; slotSeconds: number }) | null;
  reviews: (ReadinessPart & { onTimeCount: number; reviewCount: number }) | null;
}

function measureScores(input: ReadinessInput) {
  const runs = listWholeTextRecitations(input).slice(-RECENT_SCORE_COUNT);
  if (runs.length === 0) return null;
  const value = sumBy(runs, ({ scorePct }) => scorePct) / runs.length;
  return { value, weight: WEIGHTS.scores, detail: { runCount: runs.length } };
}

function measureTiming(input: ReadinessInput) {
  const { slotSeconds } = input.text;
  const durationSec = listTimedRuns(input).at(-1)?.durationSec;
  if (slotSeconds === null || durationSec === undefined) return null;
  const overtimePct = (100 * Math.max(0, durationSec - slotSeconds)) / slotSeconds;
  const value = Math.max(0, 100 - overtimePct);
  return { value, weight: WEIGHTS.timing, detail: { durationSec, slotSeconds } };
}

function measureReviews({ text, schedule, today }: ReadinessInput) {
  const doneReviews = schedule.log.filter(({ date, startState }) => startState.dueAt <= date);
  const onTimeCount = doneReviews.filter(
    ({ date, startState }) => startState.dueAt === date,
  ).length;
  // Reviews pause at the talk, so none becomes overdue after its date.
  const isOverdue = schedule.dueAt < getEarlierDate(today, text.talkAt?.date ?? today);
  const reviewCount = doneReviews.length + (isOverdue ? 1 : 0);
  if (reviewCount === 0) return null;
  const value = (100 * onTimeCount) / reviewCount;
  return { value, weight: WEIGHTS.reviews, detail: { onTimeCount, reviewCount } };
}

/** Returns null until the current revision has a whole-text recitation. */
export function computeReadiness(input: ReadinessInput): Readiness | null {
  const scores = measureScores(input);
  if (!scores) return null;
  const timing = measureTiming(input);
  const reviews = measureReviews(input);

  const measures = [scores, timing, reviews].filter((measure) => measure !== null);
  const totalWeight = sumBy(measures, ({ weight }) => weight);
  const toPart = <Detail>(measure: { value: number; weight: number; detail: Detail }) => ({
    ...measure.detail,
    valuePct: Math.round(measure.value),
    weightPct: Math.round((100 * measure.weight) / totalWeight),
  });

  return {
    readinessPct: Math.round(sumBy(measures, ({ value, weight }) => value * weight) / totalWeight),
    scores: toPart(scores),
    timing: timing && toPart(timing),
    reviews: reviews && toPart(reviews),
  };
}

import { isMastered, type SectionProgress, sumWordCounts } from './sectionProgress';
import type { LineProgress } from '../mastery/lineProgress';
import type { LocalDate } from '../records/fields';
import { addDays, compareIsoValues } from '../scheduling/localDate';

const MIN_DAILY_NEW_WORD_COUNT = 100;
/** The days before the talk that are kept free of new sections when the pace allows. */
const CONSOLIDATION_DAY_COUNT = 5;
/** Above this share of the text in one day, learning continues into the consolidation days. */
const MAX_DAILY_NEW_SHARE = 0.4;
const MIN_DAILY_RECALL_WORD_COUNT = 400;
const MAX_DAILY_RECALL_SHARE = 0.3;
/** A mastered section is recalled again after this many days while others are being learned. */
const REFRESH_INTERVAL_DAYS = 5;
const DAILY_WEAK_WORD_COUNT = 150;

/** Returns the shortest prefix of `items` that holds `wordCount` words, or all of them. */
function takeWords<Item extends { wordCount: number }>(items: readonly Item[], wordCount: number) {
  const takenItems: Item[] = [];
  let takenWordCount = 0;
  for (const item of items) {
    if (takenWordCount >= wordCount) break;
    takenItems.push(item);
    takenWordCount += item.wordCount;
  }
  return takenItems;
}

/** Spreads the unlearned words over the days left, so a missed day raises the following ones. */
export function selectNewSections(sections: readonly SectionProgress[], daysLeft: number) {
  const unlearnedSections = sections.filter(({ isLearned }) => !isLearned);
  const computePace = (freeDayCount: number) =>
    sumWordCounts(unlearnedSections) / Math.max(1, daysLeft - freeDayCount);

  const maxPace = MAX_DAILY_NEW_SHARE * sumWordCounts(sections);
  const targetPace = Math.min(computePace(CONSOLIDATION_DAY_COUNT), maxPace);
  const deadlinePace = computePace(1);
  return takeWords(unlearnedSections, Math.max(MIN_DAILY_NEW_WORD_COUNT, targetPace, deadlinePace));
}

/** Selects unmastered sections before stale mastered ones, least recently practiced first. */
export function selectRecallSections(sections: readonly SectionProgress[], date: LocalDate) {
  const learnedSections = sections.filter(({ isLearned }) => isLearned);
  const isStillLearning = learnedSections.length < sections.length;
  const staleDate = addDays(date, -REFRESH_INTERVAL_DAYS);
  const candidates = learnedSections
    .filter(
      (section) => !isMastered(section) || (isStillLearning && section.practicedOn <= staleDate),
    )
    .sort(
      (first, second) =>
        Number(isMastered(first)) - Number(isMastered(second)) ||
        compareIsoValues(first.practicedOn, second.practicedOn),
    );
  const maxWordCount = MAX_DAILY_RECALL_SHARE * sumWordCounts(sections);
  return takeWords(candidates, Math.max(MIN_DAILY_RECALL_WORD_COUNT, maxWordCount));
}

function getMissShare(line: LineProgress): number {
  return line.unresolvedMissCount / line.wordCount;
}

/** Selects lines with often-missed words first, then those with the highest share of misses. */
export function selectWeakLines(sections: readonly SectionProgress[]): LineProgress[] {
  const weakLines = sections
    .flatMap((section) => section.weakLines)
    .sort(
      (first, second) =>
        second.oftenMissedIndexes.length - first.oftenMissedIndexes.length ||
        getMissShare(second) - getMissShare(first),
    );
  return takeWords(weakLines, DAILY_WEAK_WORD_COUNT);
}

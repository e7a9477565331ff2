import { type LineProgress, listLineProgress } from '../mastery/lineProgress';
import { MASTERED_CLEAN_DAY_COUNT } from '../mastery/lineState';
import { countCleanDays } from '../mastery/masteryLevels';
import type { LocalDate } from '../records/fields';
import type { Mastery } from '../records/mastery';
import { getEarlierDate } from '../scheduling/localDate';
import { sumBy } from '../sumBy';
import type { ParsedText } from '../text/types';

export interface SectionProgress {
  sectionIndex: number;
  wordCount: number;
  lineIndexes: number[];
  isLearned: boolean;
  cleanDayCount: number;
  /** The day of its least recently practiced line. */
  practicedOn: LocalDate;
  weakLines: LineProgress[];
}

export function sumWordCounts(items: readonly { wordCount: number }[]): number {
  return sumBy(items, ({ wordCount }) => wordCount);
}

export function isMastered(section: SectionProgress): boolean {
  return section.isLearned && section.cleanDayCount >= MASTERED_CLEAN_DAY_COUNT;
}

/** Describes every section as it stood at the start of `date`. */
export function listSectionProgress(
  mastery: Mastery,
  parsedText: ParsedText,
  date: LocalDate,
): SectionProgress[] {
  const allLines = listLineProgress(mastery, parsedText, date);
  return parsedText.sections.map(({ lineRange }, sectionIndex) => {
    const lines = allLines.slice(lineRange.start, lineRange.end);
    const wordCount = sumWordCounts(lines);
    const hasNewLine = lines.some(({ practicedOn }) => practicedOn === null);
    const learnedWordCount = sumWordCounts(lines.filter(({ isLearned }) => isLearned));
    return {
      sectionIndex,
      wordCount,
      lineIndexes: lines.map(({ lineIndex }) => lineIndex),
      isLearned: !hasNewLine && learnedWordCount > wordCount / 2,
      cleanDayCount: countCleanDays(lines),
      practicedOn: lines.map(({ practicedOn }) => practicedOn ?? date).reduce(getEarlierDate, date),
      weakLines: lines.filter(({ unresolvedMissCount }) => unresolvedMissCount > 0),
    };
  });
}

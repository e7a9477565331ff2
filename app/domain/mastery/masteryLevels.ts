import { type LineProgress, listLineProgress } from './lineProgress';
import { MASTERED_CLEAN_DAY_COUNT } from './lineState';
import type { Mastery } from '../records/mastery';
import { sumBy } from '../sumBy';
import { getRangeLength } from '../text/ranges';
import type { ParsedText } from '../text/types';

/** Below 100, so that one mis-heard line does not hold back its section. */
const REQUIRED_WORD_PCT = 80;

export type MasteryLevel = 'new' | 'learning' | 'mastered';

export interface SectionLevel {
  level: MasteryLevel;
  wordCount: number;
}

/** Returns the highest `cleanDayCount` that lines holding `REQUIRED_WORD_PCT` of the words reach. */
export function countCleanDays(lines: readonly LineProgress[]): number {
  const totalWordCount = sumBy(lines, ({ wordCount }) => wordCount);
  for (let dayCount = MASTERED_CLEAN_DAY_COUNT; dayCount > 0; dayCount--) {
    const cleanLines = lines.filter(({ cleanDayCount }) => cleanDayCount >= dayCount);
    const cleanWordCount = sumBy(cleanLines, ({ wordCount }) => wordCount);
    if (100 * cleanWordCount >= REQUIRED_WORD_PCT * totalWordCount) return dayCount;
  }
  return 0;
}

function getLevel(lines: readonly LineProgress[]): MasteryLevel {
  const newLineCount = lines.filter(({ practicedOn }) => practicedOn === null).length;
  if (newLineCount === lines.length) return 'new';
  const isMastered = newLineCount === 0 && countCleanDays(lines) === MASTERED_CLEAN_DAY_COUNT;
  return isMastered ? 'mastered' : 'learning';
}

/** Returns one level per entry of `parsedText.lines`. */
export function getLineLevels(mastery: Mastery, parsedText: ParsedText): MasteryLevel[] {
  return listLineProgress(mastery, parsedText).map((line) => getLevel([line]));
}

/** Returns one entry per entry of `parsedText.sections`. */
export function getSectionLevels(mastery: Mastery, parsedText: ParsedText): SectionLevel[] {
  const lines = listLineProgress(mastery, parsedText);
  return parsedText.sections.map(({ lineRange, wordRange }) => ({
    level: getLevel(lines.slice(lineRange.start, lineRange.end)),
    wordCount: getRangeLength(wordRange),
  }));
}

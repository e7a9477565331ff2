import type { LocalDate } from '../../records/fields';
import type { Mastery } from '../../records/mastery';
import { listIndexes } from '../../text/ranges';
import type { IndexRange, ParsedText } from '../../text/types';
import { applyRecallEvidence } from '../applyRecallEvidence';
import { createMastery } from '../createMastery';

export const DAY_1 = '2026-03-01';
export const DAY_2 = '2026-03-02';
export const DAY_3 = '2026-03-03';

export interface Pass {
  date: LocalDate;
  /** Defaults to the whole text. */
  wordRange?: IndexRange;
  /** Defaults to every word of `wordRange`. */
  hiddenIndexes?: number[];
  missedIndexes?: number[];
}

/** Returns prose in which every section has five different lines of ten words. */
export function buildBody(sectionCount: number): string {
  const buildSection = (sectionIndex: number) =>
    ['red', 'green', 'blue', 'white', 'black']
      .map((color) => `We painted the ${color} door of house ${sectionIndex + 1} last summer.`)
      .join(' ');
  return listIndexes({ start: 0, end: sectionCount }).map(buildSection).join('\n\n');
}

export function applyPasses(
  parsedText: ParsedText,
  passes: Pass[],
  initialMastery = createMastery('text-1'),
): Mastery {
  return passes.reduce((mastery, pass) => {
    const { wordRange = { start: 0, end: parsedText.words.length }, missedIndexes = [] } = pass;
    const recalledIndexes = pass.hiddenIndexes ?? listIndexes(wordRange);
    const evidence = { practicedRanges: [wordRange], recalledIndexes, missedIndexes };
    return applyRecallEvidence(mastery, { parsedText, evidence, today: pass.date });
  }, initialMastery);
}

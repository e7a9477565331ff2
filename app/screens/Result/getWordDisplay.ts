import type { WordAppearance, WordDisplay } from '@/components/PassageView/WordDisplay';
import type { WordMarks } from '@/domain/result/markWords';
import type { ParsedText } from '@/domain/text/types';

import type { PassageFilter } from './PassageFilters';

interface DisplayOptions {
  parsedText: ParsedText;
  marks: WordMarks;
  filter: PassageFilter;
  isCorrectable: boolean;
}

function getAppearance(wordIndex: number, { marks, filter }: DisplayOptions): WordAppearance {
  if (marks.droppedIndexes.has(wordIndex)) return 'missed';
  if (marks.substitutedIndexes.has(wordIndex)) return 'substituted';
  if (marks.correctedIndexes.has(wordIndex)) return 'corrected';
  if (marks.hintedIndexes.has(wordIndex)) return 'hinted';
  return filter.showsOnlyMisses ? 'dimmed' : 'visible';
}

function getActionLabel(wordIndex: number, { parsedText, marks, isCorrectable }: DisplayOptions) {
  if (!isCorrectable || !marks.heardByIndex.has(wordIndex)) return undefined;
  const action = marks.correctedIndexes.has(wordIndex) ? 'Undo' : 'I said this';
  return `${action}: ${parsedText.words[wordIndex]?.text ?? ''}`;
}

/** Returns the extra words before `wordIndex`, if there are any and the filter shows them. */
export function getShownExtras(wordIndex: number, { marks, filter }: DisplayOptions) {
  return filter.showsExtras ? marks.extrasByIndex.get(wordIndex)?.join(' ') : undefined;
}

export function getWordDisplay(wordIndex: number, options: DisplayOptions): WordDisplay {
  const { heardByIndex, reachedRange, notReachedRange } = options.marks;
  const appearance = getAppearance(wordIndex, options);
  const isLastWord = notReachedRange === null && wordIndex === reachedRange.end - 1;
  return {
    appearance,
    heard: appearance === 'substituted' ? heardByIndex.get(wordIndex) : undefined,
    extrasBefore: getShownExtras(wordIndex, options),
    extrasAfter: isLastWord ? getShownExtras(reachedRange.end, options) : undefined,
    actionLabel: getActionLabel(wordIndex, options),
  };
}

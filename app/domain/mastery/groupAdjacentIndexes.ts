import type { IndexRange } from '../text/types';

/** Returns ascending ranges of consecutive indexes, each at most `maxLength` long. */
export function groupAdjacentIndexes(
  indexes: readonly number[],
  maxLength = Infinity,
): IndexRange[] {
  const ranges: IndexRange[] = [];
  for (const index of [...new Set(indexes)].sort((first, second) => first - second)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.end === index && index - lastRange.start < maxLength) lastRange.end++;
    else ranges.push({ start: index, end: index + 1 });
  }
  return ranges;
}

/** The largest LCS table that is built without trying a split: 4,000 by 4,000 words, or 2 MB. */
const MAX_UNSPLIT_CELL_COUNT = 16_000_000;
/** A larger table is split even without a shared run, at the middle of both sides. */
const MAX_CELL_COUNT = 80_000_000;

const RUN_LENGTH = 8;
const MAX_ATTEMPT_COUNT = 48;
/** A split must leave room for this share of the possible matches, unlike a transposed passage. */
const MIN_MATCHABLE_SHARE = 0.95;

interface Split {
  textIndex: number;
  heardIndex: number;
}

/** Returns the index of `run` in `keys`, or null unless it occurs exactly once. */
function findUniqueRun(keys: readonly string[], run: readonly string[]): number | null {
  const [firstKey = ''] = run;
  let runIndex: number | null = null;
  for (let index = keys.indexOf(firstKey); index >= 0; index = keys.indexOf(firstKey, index + 1)) {
    if (!run.every((key, offset) => keys[index + offset] === key)) continue;
    if (runIndex !== null) return null;
    runIndex = index;
  }
  return runIndex;
}

/**
 * Returns where to divide an input whose LCS table would be too large, as for a long Chinese text:
 * at a run near the middle of the transcript that each side has exactly once.
 */
export function findSplit(textKeys: readonly string[], heardKeys: readonly string[]): Split | null {
  const cellCount = textKeys.length * heardKeys.length;
  if (cellCount <= MAX_UNSPLIT_CELL_COUNT) return null;

  const middle = {
    textIndex: Math.floor(textKeys.length / 2),
    heardIndex: Math.floor(heardKeys.length / 2),
  };
  const minMatchableCount = MIN_MATCHABLE_SHARE * Math.min(textKeys.length, heardKeys.length);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const heardIndex = middle.heardIndex + attempt * RUN_LENGTH;
    const run = heardKeys.slice(heardIndex, heardIndex + RUN_LENGTH);
    const textIndex = findUniqueRun(textKeys, run);
    if (textIndex === null || findUniqueRun(heardKeys, run) === null) continue;
    const matchableCount =
      Math.min(textIndex, heardIndex) +
      Math.min(textKeys.length - textIndex, heardKeys.length - heardIndex);
    if (matchableCount >= minMatchableCount) return { textIndex, heardIndex };
  }
  return cellCount > MAX_CELL_COUNT ? middle : null;
}

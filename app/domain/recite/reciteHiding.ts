import { createMask } from '../hiding/createMask';
import { MIN_DENSITY_PCT, PROGRESSIVE_ROUND_COUNT } from '../hiding/density';
import type { LibraryEntry } from '../library/LibraryEntry';
import type { ReciteMode } from '../records/recitation';
import type { Passage } from '../scoring/createTextLattice';
import { listIndexes } from '../text/ranges';

const DEFAULT_DENSITY_PCT = 50;

/** In round 1 at the minimum density, this seed hides only words that the sample repeats. */
export const SAMPLE_SEED = 10_677;

export interface ReciteHiding {
  mode: ReciteMode;
  /** Applies to `randomWords` and `fillBlanks`. */
  densityPct: number;
  /** The level of `progressive`. Its parity selects the lines of `wholeLines`. */
  round: number;
}

/** Hides every word, so that a run can count as a clean recall. */
export const RECALL_HIDING: ReciteHiding = {
  mode: 'firstLetter',
  densityPct: DEFAULT_DENSITY_PCT,
  round: PROGRESSIVE_ROUND_COUNT,
};

/** Prefers the mode of the latest recitation, then that of Practice. */
export function getDefaultHiding({
  text,
  recitations,
}: Pick<LibraryEntry, 'text' | 'recitations'>): ReciteHiding {
  const firstMode = text.isSample ? 'randomWords' : 'firstLetter';
  return {
    mode: recitations.at(-1)?.mode ?? text.lastHidingMode ?? firstMode,
    densityPct: text.isSample ? MIN_DENSITY_PCT : DEFAULT_DENSITY_PCT,
    // A run's level is not stored, and at the first level a run would be mostly reading.
    round: text.isSample ? 1 : PROGRESSIVE_ROUND_COUNT,
  };
}

/** Returns the hidden word indexes. The blank view hides every word. */
export function createReciteMask(
  { parsedText, wordRange, locale }: Passage,
  { mode, densityPct, round }: ReciteHiding,
  seed: number,
): ReadonlySet<number> {
  if (mode === 'none') return new Set(listIndexes(wordRange));
  return createMask({ parsedText, locale, wordRanges: [wordRange], mode, densityPct, round, seed });
}

import type { Language } from './createLanguage';
import type { Term } from './createTerm';
import type { ReadingNode } from './pattern';

/** A word lattice: a sequence of words with every way to read them aloud. */
export interface Lattice {
  language: Language;
  terms: readonly Term[];
  /** Returns the readings that start at the word `index`. They are built on first use. */
  getReadings: (index: number) => readonly ReadingNode[];
  /** A 32-bit hash set of those readings' first letters. Disjoint sets rule out a match cheaply. */
  getInitialBits: (index: number) => number;
}

/** The two word sequences that are compared. */
export interface LatticePair {
  text: Lattice;
  heard: Lattice;
  /** The comparisons that `intersectReadings` has made for this pair. Starts at 0. */
  comparisonCount: number;
}

/** A half-open range of text words paired with a half-open range of heard words. */
export interface Span {
  textStart: number;
  textEnd: number;
  heardStart: number;
  heardEnd: number;
}

import type { Language } from './createLanguage';
import { createTerm, normalizeNotation, type Term } from './createTerm';
import { memoize } from './memoize';
import { buildNodes, choice, literal, type ReadingNode } from './pattern';
import type { AcceptedSpelling } from '../records/text';
import { splitWords } from '../text/splitWords';
import { MAX_RULE_INPUT_LENGTH, readInContext } from './rules/readInContext';
import { readRomanNumeral } from './rules/readNumeral';
import { readWord } from './rules/readWord';

/** A word lattice: a sequence of words with every way to read them aloud. */
export interface Lattice {
  language: Language;
  terms: readonly Term[];
  /** Returns the readings that start at the word `index`. They are built on first use. */
  getReadings: (index: number) => readonly ReadingNode[];
}

function readTerm({ written, key, hasDigit }: Term, language: Language): readonly ReadingNode[] {
  if (written.length > MAX_RULE_INPUT_LENGTH) return buildNodes(literal(key), 1);
  const pattern = choice(
    literal(key),
    readWord(normalizeNotation(written, language.locale), language),
    hasDigit || written === 'I' ? null : readRomanNumeral(written, language),
  );
  // A reading without letters would let the word match silence.
  return buildNodes(pattern, 1).filter((node) => node.letters !== null);
}

/** Returns a function that builds lattices. It prepares each distinct word only once. */
export function createLatticeBuilder(language: Language) {
  const getTerm = memoize((written: string) => createTerm(written, language));
  const getTermReadings = memoize((term: Term) => readTerm(term, language));

  function readAcceptedSpellings(acceptedSpellings: readonly AcceptedSpelling[]) {
    const nodesByKey = new Map<string, readonly ReadingNode[]>();
    for (const { word, heard } of acceptedSpellings) {
      const { key } = getTerm(word);
      const heardKeys = splitWords(heard).map((heardWord) => getTerm(heardWord).key);
      const nodes = buildNodes(literal(heardKeys.join('') || key), 1);
      nodesByKey.set(key, nodes.concat(nodesByKey.get(key) ?? []));
    }
    return nodesByKey;
  }

  return (
    words: readonly string[],
    acceptedSpellings: readonly AcceptedSpelling[] = [],
  ): Lattice => {
    const terms = words.map(getTerm);
    const acceptedNodes = readAcceptedSpellings(acceptedSpellings);
    const readings = new Array<readonly ReadingNode[] | undefined>(terms.length);
    const buildReadings = (index: number) => {
      const term = terms[index];
      if (!term) return [];
      const contextNodes = readInContext(terms, index, language);
      return getTermReadings(term).concat(contextNodes, acceptedNodes.get(term.key) ?? []);
    };
    return { language, terms, getReadings: (index) => (readings[index] ??= buildReadings(index)) };
  };
}

import type { Language } from './createLanguage';
import { createTerm, normalizeNotation, type Term } from './createTerm';
import { memoize } from './memoize';
import { buildNodes, createChoice, createLiteral, type ReadingNode } from './pattern';
import type { AcceptedSpelling } from '../records/text';
import { splitWords } from '../text/splitWords';
import { MAX_RULE_INPUT_LENGTH, readInContext } from './rules/readInContext';
import { readRomanNumeral } from './rules/readNumeral';
import { readWord } from './rules/readWord';
import type { Lattice } from './types';

interface Readings {
  nodes: readonly ReadingNode[];
  initialBits: number;
}

function createReadings(allNodes: readonly ReadingNode[]): Readings {
  // A reading without letters would let a word match silence.
  const nodes = allNodes.filter((node) => node.letters !== null);
  const initialBits = nodes.reduce(
    (bits, { letters }) => bits | (1 << (letters.charCodeAt(0) % 32)),
    0,
  );
  return { nodes, initialBits };
}

function readTerm({ written, key, hasDigit }: Term, language: Language): Readings {
  if (written.length > MAX_RULE_INPUT_LENGTH)
    return createReadings(buildNodes(createLiteral(key), 1));
  const pattern = createChoice(
    hasDigit ? createLiteral(key) : null,
    readWord(normalizeNotation(written, language.locale), language),
    hasDigit || written === 'I' ? null : readRomanNumeral(written, language),
  );
  return createReadings(buildNodes(pattern, 1));
}

function readElision({ key }: Term, { table }: Language): readonly ReadingNode[] {
  const expansions = table.expandElision?.(key) ?? [];
  return buildNodes(createChoice(...expansions.map(createLiteral)), 1);
}

/**
 * Returns a function that builds lattices. It prepares each distinct word only once. Its `isElided`
 * parameter tells whether an apostrophe touches a word, which the word's own text does not show.
 */
export function createLatticeBuilder(language: Language) {
  const getTerm = memoize((written: string) => createTerm(written, language));
  const getTermReadings = memoize((term: Term) => readTerm(term, language));

  function readAcceptedSpellings(acceptedSpellings: readonly AcceptedSpelling[]) {
    const nodesByKey = new Map<string, readonly ReadingNode[]>();
    for (const { word, heard } of acceptedSpellings) {
      const { key } = getTerm(word);
      const heardKeys = splitWords(heard).map((heardWord) => getTerm(heardWord).key);
      const nodes = buildNodes(createLiteral(heardKeys.join('') || key), 1);
      nodesByKey.set(key, nodes.concat(nodesByKey.get(key) ?? []));
    }
    return nodesByKey;
  }

  return (
    words: readonly string[],
    acceptedSpellings: readonly AcceptedSpelling[] = [],
    isElided: (index: number) => boolean = () => false,
  ): Lattice => {
    const terms = words.map(getTerm);
    const acceptedNodes = readAcceptedSpellings(acceptedSpellings);
    const readings = new Array<Readings | undefined>(terms.length);
    const buildReadings = (index: number) => {
      const term = terms[index];
      if (!term) return createReadings([]);
      const termReadings = getTermReadings(term);
      const addedNodes = readInContext(terms, index, language).concat(
        acceptedNodes.get(term.key) ?? [],
        isElided(index) ? readElision(term, language) : [],
      );
      return addedNodes.length === 0
        ? termReadings
        : createReadings(termReadings.nodes.concat(addedNodes));
    };
    return {
      language,
      terms,
      getReadings: (index) => (readings[index] ??= buildReadings(index)).nodes,
      getInitialBits: (index) => (readings[index] ??= buildReadings(index)).initialBits,
    };
  };
}

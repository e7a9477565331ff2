import { createLanguage, type Language } from './createLanguage';
import type { Template } from './languages/types';
import { memoize } from './memoize';
import { buildNodes, type ReadingNode } from './pattern';

export interface NumberWord {
  value: number;
  /** Denominators such as "half" count as ordinals. */
  isOrdinal: boolean;
}

const MAX_NUMBER_WORD_LENGTH = 24;

/** 0 to 100 and the hundreds to 1000. With the scale words, these spell every other number. */
const BASIC_VALUES = [
  ...Array.from({ length: 100 }, (_, index) => index),
  ...Array.from({ length: 10 }, (_, index) => (index + 1) * 100),
];

function listPaths(nodes: readonly ReadingNode[]): string[] {
  return nodes.flatMap((node) =>
    node.letters === null ? [''] : listPaths(node.next).map((rest) => node.letters + rest),
  );
}

/** Lists every reading of a `template` that has no variables. */
export function listReadings(template: Template | undefined, language: Language): string[] {
  return listPaths(buildNodes(language.read(template), 1));
}

/**
 * Finds the scale words of a language without a table of them, as the ends of 1, 2 and 5 times each
 * power of ten. The smallest exponent is last, so it is the one that a repeated word keeps.
 */
function deriveScales(spellCardinal: (value: number) => Template): (readonly [number, Template])[] {
  return [9, 8, 7, 6, 5, 4, 3, 2].flatMap((exponent) =>
    [1, 2, 5].map((factor) => {
      const words = spellCardinal(factor * 10 ** exponent)
        .replace(spellCardinal(factor), '')
        .trim();
      return [exponent, words.slice(words.lastIndexOf(' ') + 1)] as const;
    }),
  );
}

const getVocabulary = memoize((locale: string) => {
  const language = createLanguage(locale);
  const { spellCardinal, spellOrdinal, scales, denominators = {} } = language.table;
  const vocabulary = new Map<string, NumberWord>();
  const addWords = (template: Template | undefined, value: number, isOrdinal: boolean) => {
    for (const key of listReadings(template, language)) vocabulary.set(key, { value, isOrdinal });
  };
  for (const value of BASIC_VALUES) {
    if (value > 0) addWords(spellOrdinal?.(value), value, true);
    addWords(denominators[value], value, true);
    // Only the first option for zero is always a number: "oh" is usually an interjection.
    addWords(value === 0 ? spellCardinal(0).split('|')[0] : spellCardinal(value), value, false);
  }
  for (const [exponent, template] of scales
    ? Object.entries(scales)
    : deriveScales(spellCardinal)) {
    addWords(template, 10 ** Number(exponent), false);
  }
  return vocabulary;
});

/** Returns the number that the folded word `key` spells, if it is a basic number or scale word. */
export function getNumberWord(key: string, { locale }: Language): NumberWord | undefined {
  return getVocabulary(locale).get(key);
}

/** Returns the longest number word that starts at `offset` in the folded word `key`. */
export function findNumberWordAt(key: string, offset: number, { locale }: Language) {
  const vocabulary = getVocabulary(locale);
  for (let end = Math.min(key.length, offset + MAX_NUMBER_WORD_LENGTH); end > offset; end -= 1) {
    const numberWord = vocabulary.get(key.slice(offset, end));
    if (numberWord) return { ...numberWord, end };
  }
  return null;
}

/** Returns the last part of `key` when it starts and ends with a number word: "hunderteins". */
export function getFinalNumberWord(key: string, language: Language): NumberWord | undefined {
  if (findNumberWordAt(key, 0, language) === null) return undefined;
  for (
    let offset = Math.max(0, key.length - MAX_NUMBER_WORD_LENGTH);
    offset < key.length;
    offset += 1
  ) {
    const numberWord = getNumberWord(key.slice(offset), language);
    if (numberWord) return numberWord;
  }
  return undefined;
}

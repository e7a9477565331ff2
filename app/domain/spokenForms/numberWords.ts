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

const getVocabulary = memoize((locale: string) => {
  const language = createLanguage(locale);
  const { spellCardinal, spellOrdinal, scales = {}, denominators = {} } = language.table;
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
  for (const [exponent, template] of Object.entries(scales)) {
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

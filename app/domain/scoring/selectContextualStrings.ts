import { foldWord } from '../text/foldWord';
import { isContentWord } from '../text/isContentWord';
import { startsWithUpperCase } from '../text/scripts';
import type { Word } from '../text/types';

/** Apple's recognizer takes at most 100 contextual strings. */
const MAX_STRING_COUNT = 100;

/** Length stands in for rarity, since the app has no frequency list. */
const MIN_RARE_WORD_LENGTH = 8;

function isCandidate(text: string, locale: string): boolean {
  return /^\p{L}.*\p{L}/u.test(text) && isContentWord(text, locale);
}

/** Selects the words that a recognizer is least likely to know: names first, then long words. */
export function selectContextualStrings(words: readonly Word[], locale: string): string[] {
  const names = new Map<string, string>();
  const rareWords = new Map<string, string>();
  words.forEach(({ text, lineIndex }, index) => {
    const startsLine = words[index - 1]?.lineIndex !== lineIndex;
    const isName = /.\p{Lu}/u.test(text) || (!startsLine && startsWithUpperCase(text));
    if ((isName || text.length >= MIN_RARE_WORD_LENGTH) && isCandidate(text, locale)) {
      (isName ? names : rareWords).set(foldWord(text, locale), text);
    }
  });
  for (const key of names.keys()) rareWords.delete(key);

  return [names, rareWords]
    .flatMap((texts) => [...texts.values()].sort((left, right) => right.length - left.length))
    .slice(0, MAX_STRING_COUNT);
}

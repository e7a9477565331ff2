import { getCurrentWordIndex, recordAnswer, type Round } from './round';
import { matchesFirstLetter } from '../hiding/typedRecall';

/** What can start a word. Spaces, sentence punctuation and dead keys are not answers. */
const ANSWER_CHARACTER_PATTERN = /[\p{Lu}\p{Ll}\p{Lo}\p{N}\p{Sc}&%#@+=]/gu;

/**
 * Returns the answer characters that an edit added to a text input. An Android keyboard reports
 * its whole composing text on each key and may rewrite it, so only growth counts.
 */
export function getInsertedCharacters(previousText: string, text: string): string[] {
  const previousCharacters = previousText.match(ANSWER_CHARACTER_PATTERN) ?? [];
  const characters = text.match(ANSWER_CHARACTER_PATTERN) ?? [];
  const insertedCount = characters.length - previousCharacters.length;
  if (insertedCount <= 0) return [];

  const start = characters.findIndex((character, index) => character !== previousCharacters[index]);
  const end = start + insertedCount;
  const isRewritten = characters.slice(end).join('') !== previousCharacters.slice(start).join('');
  return isRewritten ? characters.slice(-insertedCount) : characters.slice(start, end);
}

/** Answers one hidden word with each character. Characters after the last word are ignored. */
export function recordTypedAnswers(round: Round, characters: readonly string[]): Round {
  const { parsedText, locale } = round.options;
  let nextRound = round;
  for (const character of characters) {
    const wordIndex = getCurrentWordIndex(nextRound);
    if (wordIndex === null) break;
    const word = parsedText.words[wordIndex]?.text ?? '';
    nextRound = recordAnswer(nextRound, wordIndex, matchesFirstLetter(character, word, locale));
  }
  return nextRound;
}

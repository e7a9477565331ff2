import { sampleItems } from './sampleItems';
import { foldWord } from '../text/foldWord';
import { isContentWord } from '../text/isContentWord';
import {
  isUnspacedScript,
  isUpperCase,
  startsWithLowerCase,
  startsWithUpperCase,
} from '../text/scripts';
import type { ParsedText } from '../text/types';

const CHOICE_COUNT = 4;
/** Bounds the work on a long text, and varies the distractors between similar blanks. */
const MAX_CANDIDATE_COUNT = 200;

export interface Choice {
  text: string;
  isCorrect: boolean;
}

interface ChoiceOptions {
  parsedText: ParsedText;
  locale: string;
  wordIndex: number;
  seed: number;
}

type Casing = 'upper' | 'capitalized' | 'lower' | 'uncased';

function detectCasing(word: string): Casing {
  if (startsWithLowerCase(word)) return 'lower';
  if (!startsWithUpperCase(word)) return 'uncased';
  return isUpperCase(word.slice(1)) ? 'upper' : 'capitalized';
}

function applyCasing(word: string, casing: Casing): string {
  const currentCasing = detectCasing(word);
  if (currentCasing === casing || currentCasing === 'uncased' || casing === 'uncased') return word;
  if (casing === 'capitalized') return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
  return casing === 'upper' ? word.toUpperCase() : word.toLowerCase();
}

/** The properties that a plausible distractor shares with the answer, most important first. */
function listTraits(word: string, locale: string): unknown[] {
  return [
    /\d/.test(word),
    isUnspacedScript(word),
    isContentWord(word, locale),
    detectCasing(word),
    // The same ending often means the same part of speech.
    word.slice(-2),
    word.slice(-1),
    Math.round(word.length / 3),
  ];
}

/** Each shared trait outweighs all the traits after it. */
function scoreSimilarity(traits: unknown[], answerTraits: unknown[]): number {
  return traits.reduce<number>(
    (score, trait, index) => score * 2 + Number(trait === answerTraits[index]),
    0,
  );
}

/** Samples words of the text that differ from `answer`, and from each other, when folded. */
function sampleCandidates(answer: string, options: ChoiceOptions): string[] {
  const { parsedText, locale, wordIndex, seed } = options;
  const vocabulary = [...new Set(parsedText.words.map((word) => word.text))];
  const sample = sampleItems(vocabulary, MAX_CANDIDATE_COUNT, [seed, wordIndex]);
  const candidatesByFoldedWord = new Map(sample.map((word) => [foldWord(word, locale), word]));
  candidatesByFoldedWord.delete(foldWord(answer, locale));
  return [...candidatesByFoldedWord.values()];
}

/**
 * Returns the word at `wordIndex` and three similar words of the text, shuffled and all in the
 * answer's casing. A text with fewer than four distinct words gives fewer choices.
 */
export function createChoices(options: ChoiceOptions): Choice[] {
  const { parsedText, locale, wordIndex, seed } = options;
  const answer = parsedText.words[wordIndex]?.text;
  if (answer === undefined) {
    throw new RangeError(
      `wordIndex must be between 0 and ${parsedText.words.length - 1}, received ${wordIndex}`,
    );
  }

  const answerTraits = listTraits(answer, locale);
  const distractors = sampleCandidates(answer, options)
    .map((word) => ({ word, score: scoreSimilarity(listTraits(word, locale), answerTraits) }))
    .sort((left, right) => right.score - left.score)
    .slice(0, CHOICE_COUNT - 1)
    .map(({ word }) => ({ text: applyCasing(word, detectCasing(answer)), isCorrect: false }));
  const choices = [{ text: answer, isCorrect: true }, ...distractors];
  return sampleItems(choices, CHOICE_COUNT, [seed, wordIndex]);
}

import { startsWithLowerCase } from './scripts';
import { isFinalPeriod, TERMINATOR_PATTERN } from './sentenceEnds';
import { OPENING_MARKS } from './tokenize';
import type { IndexRange, Token } from './types';

/** A run-on sentence ends at the next punctuation after this many words. */
const LONG_SENTENCE_WORD_COUNT = 100;
/** Text without any punctuation is cut here, so that a line fits in a section. */
const MAX_SENTENCE_WORD_COUNT = 120;

function isTerminator(token: Token): boolean {
  return token.kind === 'punctuation' && TERMINATOR_PATTERN.test(token.text);
}

function isOpeningMark(token: Token): boolean {
  return token.kind === 'punctuation' && OPENING_MARKS.includes(token.text.charAt(0));
}

/** Whether `gap`, the tokens between the last of `sentenceWords` and `nextWord`, ends a sentence. */
function isSentenceEnd(
  sentenceWords: readonly string[],
  gap: readonly Token[],
  nextWord: string,
  isNextWordDotted: boolean,
): boolean {
  const punctuation = gap.map((token) => (token.kind === 'punctuation' ? token.text : '')).join('');
  if (punctuation !== '' && sentenceWords.length >= LONG_SENTENCE_WORD_COUNT) return true;
  if (!TERMINATOR_PATTERN.test(punctuation) || /[,;，、]$/.test(punctuation)) return false;
  // Lower case continues the sentence (“Why?” she asked), unless the writer uses no capitals.
  if (startsWithLowerCase(nextWord) && !startsWithLowerCase(sentenceWords[0] ?? '')) {
    const hasInnerCapital = nextWord !== nextWord.toLowerCase();
    if (!hasInnerCapital) return false;
  }
  if (gap.find(isTerminator)?.text !== '.') return true;
  return isFinalPeriod({
    previousWord: sentenceWords.at(-2) ?? '',
    word: sentenceWords.at(-1) ?? '',
    nextWord,
    isNextWordDotted,
  });
}

/** Counts the tokens of `gap` that stay with the sentence before it. */
function countClosingTokens(gap: readonly Token[]): number {
  const terminatorIndex = gap.findIndex(isTerminator);
  let countToLastSpace = 0;
  for (const [index, token] of gap.entries()) {
    if (index <= terminatorIndex) continue;
    const opensSentence =
      token.kind === 'annotation' || isOpeningMark(token) || /^[-–—]/.test(token.text);
    if (countToLastSpace > 0 && opensSentence) break;
    if (token.kind === 'space') countToLastSpace = index + 1;
  }
  if (countToLastSpace > 0) return countToLastSpace;

  // Chinese and Japanese put no space between sentences.
  const openingIndex = gap.findIndex(
    (token, index) => index > terminatorIndex && isOpeningMark(token),
  );
  return openingIndex === -1 ? gap.length : openingIndex;
}

/** Returns the index of the first token of each sentence in a prose paragraph. */
export function findSentenceStarts(tokens: readonly Token[], tokenRange: IndexRange): number[] {
  const starts = [tokenRange.start];
  let sentenceWords: string[] = [];
  let gapStart = tokenRange.start;
  let hasPunctuation = false;

  for (let tokenIndex = tokenRange.start; tokenIndex < tokenRange.end; tokenIndex += 1) {
    const token = tokens[tokenIndex];
    if (token?.kind === 'punctuation') hasPunctuation = true;
    if (token?.kind !== 'word') continue;

    const isFull = sentenceWords.length >= MAX_SENTENCE_WORD_COUNT;
    if (isFull || (hasPunctuation && sentenceWords.length > 0)) {
      const gap = tokens.slice(gapStart, tokenIndex);
      const isDotted = tokens[tokenIndex + 1]?.text === '.';
      if (isFull || isSentenceEnd(sentenceWords, gap, token.text, isDotted)) {
        starts.push(gapStart + countClosingTokens(gap));
        sentenceWords = [];
      }
    }
    sentenceWords.push(token.text);
    gapStart = tokenIndex + 1;
    hasPunctuation = false;
  }
  return starts;
}

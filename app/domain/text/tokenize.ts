import { createOffsetConverter } from './cleanText';
import { formatAnnotation, maskInlineSpans } from './inlineSpans';
import { normalizeWords } from './normalizeWords';
import type { Row } from './readRows';
import type { Token, TokenKind } from './types';
import { ANNOTATION_PLACEHOLDER, maskSpans } from './unspokenSpans';
import { MARKUP_PLACEHOLDER, WORD_PATTERN } from './wordPattern';

/** Quotation marks and brackets that usually open. Each starts a new punctuation token. */
export const OPENING_MARKS = '(“‘„«‹¿¡（「『《〈【';

/** Splits the text between two words. A line ending always ends its token. */
const SEPARATOR_PATTERN = new RegExp(
  [
    String.raw`[^\S\n]+\n?|\n`,
    `${MARKUP_PLACEHOLDER}+`,
    `${ANNOTATION_PLACEHOLDER}+`,
    String.raw`\S[^\s${MARKUP_PLACEHOLDER}${ANNOTATION_PLACEHOLDER}${OPENING_MARKS}]*`,
  ].join('|'),
  'g',
);

export interface Tokenization {
  tokens: Token[];
  /** The first token of each row, by `Row.start`. A row that starts inside a token has none. */
  tokenIndexByRowStart: ReadonlyMap<number, number>;
}

/** Splits `text`, which is `cleanText(body)`, into tokens whose source ranges cover `body`. */
export function tokenizeBody(body: string, text: string, rows: readonly Row[]): Tokenization {
  const rowSpans = rows.flatMap((row) => row.spans);
  const maskedText = maskInlineSpans(maskSpans(text, rowSpans));
  const wordMatches = [...maskedText.matchAll(WORD_PATTERN)];
  const wordTexts = normalizeWords(wordMatches.map((match) => match[0]));
  const convertOffset = createOffsetConverter(body);

  const tokens: Token[] = [];
  const tokenIndexByRowStart = new Map([[0, 0]]);
  let offset = 0;
  let sourceOffset = 0;
  let isAfterSpace = true;

  function addToken(kind: TokenKind, tokenText: string, length: number, wordIndex: number | null) {
    offset += length;
    const sourceRange = { start: sourceOffset, end: convertOffset(offset) };
    tokens.push({ kind, text: tokenText, sourceRange, wordIndex });
    sourceOffset = sourceRange.end;
    if (kind !== 'markup') isAfterSpace = kind === 'space';
  }

  function addSeparator(separator: string) {
    const { length } = separator;
    const isWhitespace = separator.trim() === '';
    if (separator[0] === MARKUP_PLACEHOLDER || (isWhitespace && isAfterSpace)) {
      addToken('markup', '', length, null);
    } else if (isWhitespace) {
      addToken('space', ' ', length, null);
    } else if (separator[0] === ANNOTATION_PLACEHOLDER) {
      addToken('annotation', formatAnnotation(text.slice(offset, offset + length)), length, null);
    } else {
      addToken('punctuation', separator, length, null);
    }
    if (separator.endsWith('\n')) tokenIndexByRowStart.set(offset, tokens.length);
  }

  function addSeparatorsUntil(end: number) {
    const gap = maskedText.slice(offset, end);
    if (gap === ' ' && !isAfterSpace) addToken('space', ' ', 1, null);
    else gap.match(SEPARATOR_PATTERN)?.forEach(addSeparator);
  }

  wordMatches.forEach((match, wordIndex) => {
    addSeparatorsUntil(match.index);
    addToken('word', wordTexts[wordIndex] ?? '', match[0].length, wordIndex);
  });
  addSeparatorsUntil(text.length);
  // A body of invisible characters alone has produced no token yet.
  if (sourceOffset < body.length) addToken('markup', '', 0, null);

  return { tokens, tokenIndexByRowStart };
}

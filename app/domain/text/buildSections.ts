import { getSpokenText } from './getSpokenText';
import { getRangeLength } from './ranges';
import { isUnspacedScript } from './scripts';
import type { IndexRange, Line, ParsedText, Section } from './types';

/** A paragraph with fewer words merges with a neighbor. A four-line stanza usually has more. */
const SHORT_PARAGRAPH_WORD_COUNT = 20;
const TARGET_MIN_WORD_COUNT = 30;
const TARGET_MAX_WORD_COUNT = 120;

const TITLE_WORD_COUNT = 5;
const UNSPACED_TITLE_WORD_COUNT = 10;
const MAX_TITLE_LENGTH = 80;

type Content = Omit<ParsedText, 'sections'>;

function getWordRange(lines: readonly Line[], lineRange: IndexRange): IndexRange {
  return {
    start: lines[lineRange.start]?.wordRange.start ?? 0,
    end: lines[lineRange.end - 1]?.wordRange.end ?? 0,
  };
}

function countWords(lines: readonly Line[], lineRange: IndexRange): number {
  return getRangeLength(getWordRange(lines, lineRange));
}

/** Returns the line ranges of the paragraphs, with short ones merged but never across a heading. */
function mergeShortParagraphs(content: Content, headings: ReadonlyMap<number, string>) {
  const { lines, paragraphs } = content;
  const lineRanges: IndexRange[] = [];
  for (const { kind, lineRange } of paragraphs) {
    if (kind === 'annotation') continue;
    const previousRange = lineRanges.at(-1);
    if (previousRange && !headings.has(lineRange.start)) {
      const previousWordCount = countWords(lines, previousRange);
      const isShort = countWords(lines, lineRange) < SHORT_PARAGRAPH_WORD_COUNT;
      if (previousWordCount < (isShort ? TARGET_MIN_WORD_COUNT : SHORT_PARAGRAPH_WORD_COUNT)) {
        previousRange.end = lineRange.end;
        continue;
      }
    }
    lineRanges.push({ ...lineRange });
  }

  // A range that is still short has nothing after it to merge with, so it joins the one before.
  const mergedRanges: IndexRange[] = [];
  for (const lineRange of lineRanges) {
    const previousRange = mergedRanges.at(-1);
    const isShort = countWords(lines, lineRange) < SHORT_PARAGRAPH_WORD_COUNT;
    if (previousRange && isShort && !headings.has(lineRange.start)) {
      previousRange.end = lineRange.end;
    } else {
      mergedRanges.push(lineRange);
    }
  }
  return mergedRanges;
}

/** Splits `lineRange` between lines into parts of similar word count, none over the maximum. */
function splitLongRange(lines: readonly Line[], lineRange: IndexRange): IndexRange[] {
  const { start, end } = lineRange;
  const wordCount = countWords(lines, lineRange);
  if (wordCount <= TARGET_MAX_WORD_COUNT || end - start === 1) return [lineRange];

  const partCount = Math.ceil(wordCount / TARGET_MAX_WORD_COUNT);
  const targetWordCount = (wordCount * Math.floor(partCount / 2)) / partCount;
  const measureError = (lineIndex: number) =>
    Math.abs(countWords(lines, { start, end: lineIndex }) - targetWordCount);
  let splitIndex = start + 1;
  while (splitIndex + 1 < end && measureError(splitIndex + 1) < measureError(splitIndex)) {
    splitIndex += 1;
  }
  return [
    ...splitLongRange(lines, { start, end: splitIndex }),
    ...splitLongRange(lines, { start: splitIndex, end }),
  ];
}

function truncateTitle(title: string): string {
  const characters = Array.from(title);
  if (characters.length <= MAX_TITLE_LENGTH) return title;
  return `${characters.slice(0, MAX_TITLE_LENGTH - 1).join('')}…`;
}

function quoteFirstWords(content: Content, wordRange: IndexRange): string {
  const firstWord = content.words[wordRange.start];
  const maxWordCount = isUnspacedScript(firstWord?.text ?? '')
    ? UNSPACED_TITLE_WORD_COUNT
    : TITLE_WORD_COUNT;
  const wordEnd = Math.min(wordRange.start + maxWordCount, wordRange.end);
  const firstWords = getSpokenText(content, {
    start: firstWord?.tokenIndex ?? 0,
    end: (content.words[wordEnd - 1]?.tokenIndex ?? 0) + 1,
  });
  // The excerpt would leave quotation marks and parentheses unpaired.
  const title = firstWords.replace(/[“”„«»()「」]|\B"|"\B/g, '').replace(/ {2,}/g, ' ');
  return wordEnd < wordRange.end ? `${title}…` : title;
}

/** `headings` holds the text of each heading, by the index of the first line after it. */
export function buildSections(content: Content, headings: ReadonlyMap<number, string>): Section[] {
  return mergeShortParagraphs(content, headings)
    .flatMap((lineRange) => splitLongRange(content.lines, lineRange))
    .map((lineRange) => {
      const wordRange = getWordRange(content.lines, lineRange);
      const title = headings.get(lineRange.start) ?? quoteFirstWords(content, wordRange);
      return { title: truncateTitle(title), wordRange, lineRange };
    });
}

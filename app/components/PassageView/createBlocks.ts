import type { IndexRange, Line, Paragraph, ParsedText } from '@/domain/text/types';

/** Bounds the cost of rendering one list item. */
const MAX_BLOCK_WORD_COUNT = 130;
const MAX_CONTEXT_WORD_COUNT = 14;

/** One item of the virtualized list: a line of verse, or adjacent sentences of one section. */
export interface Block {
  paragraph: Paragraph;
  tokenRange: IndexRange;
  wordRange: IndexRange;
  /** Whether the block shows the line before a range, as its lead-in. */
  isContext: boolean;
  startsInsideLine: boolean;
  endsInsideLine: boolean;
  /** What separates the block from the previous one. A `divider` stands for omitted text. */
  separator: 'none' | 'gap' | 'divider';
}

/** A line, or the part of it that one block shows. */
type Fragment = Omit<Block, 'separator'> & { sectionIndex: number | null };

export function createBlocks(
  parsedText: ParsedText,
  wordRanges: readonly IndexRange[],
  showsContextLine: boolean,
): Block[] {
  const fragments = wordRanges.flatMap((wordRange, rangeIndex) => {
    const previousEnd = wordRanges[rangeIndex - 1]?.end ?? 0;
    const contextStart = Math.max(previousEnd, getContextStart(parsedText, wordRange.start));
    const hasContext = showsContextLine && contextStart < wordRange.start;
    return [
      ...(hasContext
        ? createFragments(parsedText, { start: contextStart, end: wordRange.start }, true)
        : []),
      ...createFragments(parsedText, wordRange, false),
    ];
  });
  return mergeFragments(fragments);
}

function getContextStart({ words, lines }: ParsedText, wordIndex: number): number {
  const previousWord = words[wordIndex - 1];
  const contextLine = previousWord && lines[previousWord.lineIndex];
  return Math.max(contextLine?.wordRange.start ?? 0, wordIndex - MAX_CONTEXT_WORD_COUNT);
}

function createFragments(
  parsedText: ParsedText,
  range: IndexRange,
  isContext: boolean,
): Fragment[] {
  const { paragraphs, lines, words } = parsedText;
  return paragraphs.flatMap((paragraph): Fragment[] => {
    if (paragraph.kind !== 'annotation') {
      return lines.slice(paragraph.lineRange.start, paragraph.lineRange.end).flatMap((line) =>
        splitOverlap(line.wordRange, range).map((wordRange) => ({
          paragraph,
          isContext,
          wordRange,
          tokenRange: {
            start: getTokenBoundary(parsedText, line, wordRange.start),
            end: getTokenBoundary(parsedText, line, wordRange.end),
          },
          sectionIndex: line.sectionIndex,
          startsInsideLine: wordRange.start === range.start && range.start > line.wordRange.start,
          endsInsideLine: wordRange.end === range.end && range.end < line.wordRange.end,
        })),
      );
    }
    // An annotation paragraph is shown with the word after it, or else with the last word.
    const nextWordIndex = lines[paragraph.lineRange.start]?.wordRange.start ?? words.length;
    const ownerIndex = Math.min(nextWordIndex, words.length - 1);
    if (isContext || ownerIndex < range.start || ownerIndex >= range.end) return [];
    return [
      {
        paragraph,
        isContext,
        wordRange: { start: nextWordIndex, end: nextWordIndex },
        tokenRange: paragraph.tokenRange,
        sectionIndex: null,
        startsInsideLine: false,
        endsInsideLine: false,
      },
    ];
  });
}

/** Returns the overlap of two ranges, split into ranges that fit a block. */
function splitOverlap(first: IndexRange, second: IndexRange): IndexRange[] {
  const end = Math.min(first.end, second.end);
  const ranges: IndexRange[] = [];
  for (
    let start = Math.max(first.start, second.start);
    start < end;
    start += MAX_BLOCK_WORD_COUNT
  ) {
    ranges.push({ start, end: Math.min(end, start + MAX_BLOCK_WORD_COUNT) });
  }
  return ranges;
}

/** Returns the token index at which to split `line` before a word and its opening punctuation. */
function getTokenBoundary({ words, tokens }: ParsedText, line: Line, wordIndex: number): number {
  const word = words[wordIndex];
  if (wordIndex === line.wordRange.start) return line.tokenRange.start;
  if (wordIndex === line.wordRange.end || !word) return line.tokenRange.end;
  const hasOpeningPunctuation =
    tokens[word.tokenIndex - 1]?.kind === 'punctuation' &&
    tokens[word.tokenIndex - 2]?.kind === 'space';
  return hasOpeningPunctuation ? word.tokenIndex - 1 : word.tokenIndex;
}

function mergeFragments(fragments: readonly Fragment[]): Block[] {
  const blocks: (Block & Fragment)[] = [];
  for (const fragment of fragments) {
    const lastBlock = blocks.at(-1);
    if (lastBlock && canMerge(lastBlock, fragment)) {
      lastBlock.wordRange = { start: lastBlock.wordRange.start, end: fragment.wordRange.end };
      lastBlock.tokenRange = { start: lastBlock.tokenRange.start, end: fragment.tokenRange.end };
      lastBlock.endsInsideLine = fragment.endsInsideLine;
    } else {
      blocks.push({ ...fragment, separator: getSeparator(lastBlock, fragment) });
    }
  }
  return blocks;
}

function canMerge(previous: Fragment, next: Fragment): boolean {
  return (
    next.paragraph.kind === 'prose' &&
    next.paragraph === previous.paragraph &&
    next.sectionIndex === previous.sectionIndex &&
    next.isContext === previous.isContext &&
    next.wordRange.start === previous.wordRange.end &&
    next.wordRange.end - previous.wordRange.start <= MAX_BLOCK_WORD_COUNT
  );
}

function getSeparator(previous: Fragment | undefined, next: Fragment): Block['separator'] {
  if (!previous) return 'none';
  if (next.wordRange.start > previous.wordRange.end) return 'divider';
  return next.paragraph.kind === 'verse' && next.paragraph === previous.paragraph ? 'none' : 'gap';
}

import type { Row } from './readRows';
import { isUpperCase, measureWidth, startsWithUpperCase } from './scripts';
import { endsWithTerminator } from './sentenceEnds';

/** Metrical verse has rows of even width, up to about this many columns. */
const MAX_METRICAL_WIDTH = 54;
/** Narrower text counts as wrapped only when at least this many rows fit its width exactly. */
const MIN_NARROW_SAMPLE_COUNT = 5;
const MIN_WRAP_WIDTH = 28;
/** A block with fewer breaks uses the wrap width of the whole text. */
const MIN_BLOCK_BREAK_COUNT = 5;
/** In a proportional font, full rows differ in character count by up to this share. */
const WIDTH_TOLERANCE = 0.2;
/** A row that ends a sentence may also end its paragraph, so it must be closer to full. */
const SENTENCE_END_WIDTH_TOLERANCE = 0.03;

const UNBREAKABLE_PREFIX_PATTERN = /^.[^\s\u3000-\u9FFF]*/;
const OPENING_PUNCTUATION_PATTERN = /^[\s"'“”‘’„«»(¿¡*_—–-]+/;
const CLAUSE_END_PATTERN = /[,;:—–，、；：،؛]$/;

/** The line ending between two rows of text. */
interface RowBreak {
  nextRow: Row;
  /** The columns that the row before the break occupies. */
  width: number;
  /** The columns that the row would occupy with the first word of `nextRow`. */
  extendedWidth: number;
  endsClause: boolean;
  /** Inside a sentence, a break is `capitalized` or a `continuation`, by the start of `nextRow`. */
  kind: 'sentenceEnd' | 'capitalized' | 'continuation';
}

function classifyBreak(content: string, nextContent: string): RowBreak['kind'] {
  if (endsWithTerminator(content)) return 'sentenceEnd';
  const nextText = nextContent.replace(OPENING_PUNCTUATION_PATTERN, '');
  return startsWithUpperCase(nextText) && !isUpperCase(nextText) ? 'capitalized' : 'continuation';
}

function describeBreak({ content }: Row, nextRow: Row): RowBreak {
  const width = measureWidth(content);
  const nextWord = UNBREAKABLE_PREFIX_PATTERN.exec(nextRow.content)?.[0] ?? '';
  return {
    nextRow,
    width,
    extendedWidth: width + 1 + measureWidth(nextWord),
    endsClause: CLAUSE_END_PATTERN.test(content.slice(-1)),
    kind: classifyBreak(content, nextRow.content),
  };
}

/** Lists the breaks that could be wraps, for each block of rows between blank rows or headings. */
function listBreaksByBlock(rows: readonly Row[]): RowBreak[][] {
  const blocks: RowBreak[][] = [[]];
  rows.forEach((row, rowIndex) => {
    const nextRow = rows[rowIndex + 1];
    if (row.kind === 'blank' || row.kind === 'heading') blocks.push([]);
    else if (nextRow?.kind === 'plain') blocks.at(-1)?.push(describeBreak(row, nextRow));
  });
  return blocks.filter((breaks) => breaks.length > 0);
}

/** Whether the next word did not fit on the row before `rowBreak`. */
function isFullRow(rowBreak: RowBreak, wrapWidth: number): boolean {
  const { kind, width, extendedWidth } = rowBreak;
  if (kind !== 'sentenceEnd') return extendedWidth > wrapWidth * (1 - WIDTH_TOLERANCE);
  return (
    extendedWidth > wrapWidth * (1 - SENTENCE_END_WIDTH_TOLERANCE) &&
    width < wrapWidth * (1 + WIDTH_TOLERANCE)
  );
}

/** Returns the width at which a program wrapped the rows, or null if the writer broke them. */
function detectWrapWidth(breaks: readonly RowBreak[]): number | null {
  const continuations = breaks.filter(({ kind }) => kind === 'continuation');
  const widths = continuations.map(({ width }) => width).sort((left, right) => left - right);
  const wrapWidth = widths[Math.floor(widths.length * 0.9)] ?? 0;
  const isNarrow = wrapWidth <= MAX_METRICAL_WIDTH;
  if (wrapWidth < MIN_WRAP_WIDTH) return null;
  if (isNarrow && continuations.length < MIN_NARROW_SAMPLE_COUNT) return null;

  const fullCount = continuations.filter((rowBreak) =>
    isNarrow ? rowBreak.extendedWidth >= wrapWidth : isFullRow(rowBreak, wrapWidth),
  ).length;
  const clauseEndCount = continuations.filter(({ endsClause }) => endsClause).length;
  const areRowsFull = fullCount >= continuations.length * (isNarrow ? 0.95 : 0.75);
  // A writer breaks mostly at punctuation, and a program mostly between plain words.
  return areRowsFull && clauseEndCount <= continuations.length / 2 ? wrapWidth : null;
}

/** Verse capitalizes a row in mid-sentence even after a short row, and seldom wraps twice. */
function isVerseBlock(breaks: readonly RowBreak[], wrapWidth: number): boolean {
  const capitalizedBreaks = breaks.filter(({ kind }) => kind === 'capitalized');
  const wrapsTwice = breaks.some(
    ({ kind }, index) => kind === 'continuation' && breaks[index + 1]?.kind === 'continuation',
  );
  return !wrapsTwice && capitalizedBreaks.some((rowBreak) => !isFullRow(rowBreak, wrapWidth));
}

function selectWraps(breaks: readonly RowBreak[], wrapWidth: number): RowBreak[] {
  const fullRowBreaks = breaks.filter((rowBreak) => isFullRow(rowBreak, wrapWidth));
  if (!isVerseBlock(breaks, wrapWidth)) return fullRowBreaks;
  // The overflow of a long verse line starts in lower case or is a single word.
  return fullRowBreaks.filter(
    ({ kind, nextRow }) => kind === 'continuation' || !nextRow.content.includes(' '),
  );
}

/** Finds the rows that continue the row before them, because a PDF or an email wrapped it. */
export function findWrappedRows(rows: readonly Row[]): Set<Row> {
  const blocks = listBreaksByBlock(rows);
  const textWrapWidth = detectWrapWidth(blocks.flat());
  const wraps = blocks.flatMap((breaks) => {
    const blockWrapWidth = breaks.length >= MIN_BLOCK_BREAK_COUNT ? detectWrapWidth(breaks) : null;
    const wrapWidth = blockWrapWidth ?? textWrapWidth;
    return wrapWidth === null ? [] : selectWraps(breaks, wrapWidth);
  });
  return new Set(wraps.map(({ nextRow }) => nextRow));
}

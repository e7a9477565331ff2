import type { Row } from './readRows';
import { listBreaksByBlock, type RowBreak } from './rowBreaks';

const MIN_WRAP_WIDTH = 28;
const MAX_WRAP_WIDTH = 150;
/** Metrical verse also has rows of even width, up to about this many columns. */
const MAX_METRICAL_WIDTH = 54;
/** Fewer breaks than this are weak evidence. */
const MIN_SAMPLE_COUNT = 5;
/** In a proportional font, full rows differ in character count by up to this share. */
const WIDTH_TOLERANCE = 0.2;
/** A row that ends a sentence may also end its paragraph, so it must be closer to full. */
const SENTENCE_END_WIDTH_TOLERANCE = 0.03;

const CLAUSE_MARK_PATTERN = /[,.;:—–，。、；：،؛।]/;

function computeShare(breaks: readonly RowBreak[], predicate: (rowBreak: RowBreak) => boolean) {
  return breaks.filter(predicate).length / breaks.length;
}

function isContinuation(rowBreak: RowBreak | undefined): boolean {
  return rowBreak?.kind === 'continuation';
}

function endsClause({ row }: RowBreak): boolean {
  return CLAUSE_MARK_PATTERN.test(row.content.slice(-1));
}

function hasInnerPunctuation({ row }: RowBreak): boolean {
  return CLAUSE_MARK_PATTERN.test(row.content.slice(0, -1));
}

/** Whether the next word did not fit on the row before `rowBreak`. */
function isFullRow(rowBreak: RowBreak, wrapWidth: number): boolean {
  const { kind, width, extendedWidth } = rowBreak;
  const tolerance = kind === 'sentenceEnd' ? SENTENCE_END_WIDTH_TOLERANCE : WIDTH_TOLERANCE;
  return extendedWidth > wrapWidth * (1 - tolerance) && width < wrapWidth * (1 + WIDTH_TOLERANCE);
}

/** Returns the width at which a program wrapped the rows, or null if the writer broke them. */
function detectWrapWidth(breaks: readonly RowBreak[]): number | null {
  const samples = breaks.filter(isContinuation);
  const hasEnoughSamples = samples.length >= MIN_SAMPLE_COUNT;
  const widths = samples.map(({ width }) => width).sort((left, right) => left - right);
  const wrapWidth = widths[Math.floor(widths.length * 0.9)] ?? 0;
  if (wrapWidth < MIN_WRAP_WIDTH || wrapWidth > MAX_WRAP_WIDTH) return null;

  // A program breaks without regard to punctuation, so most punctuation falls inside the rows.
  if (computeShare(samples, endsClause) > 0.5) return null;
  if (hasEnoughSamples && !samples.some(hasInnerPunctuation)) return null;

  const areRowsFull =
    wrapWidth > MAX_METRICAL_WIDTH
      ? computeShare(samples, (sample) => isFullRow(sample, wrapWidth)) >= 0.75
      : hasEnoughSamples &&
        computeShare(samples, (sample) => sample.extendedWidth >= wrapWidth) >= 0.95;
  return areRowsFull ? wrapWidth : null;
}

/** In wrapped prose most full rows run on in lower case. In verse only an overlong line does. */
function isMostlyVerse(breaks: readonly RowBreak[], wrapWidth: number): boolean {
  const fullRowBreaks = breaks.filter(
    ({ extendedWidth }) => extendedWidth > wrapWidth * (1 - WIDTH_TOLERANCE),
  );
  return (
    fullRowBreaks.length >= MIN_SAMPLE_COUNT && computeShare(fullRowBreaks, isContinuation) < 0.3
  );
}

/** A stanza capitalizes a row in mid-sentence even after a short row, and no line wraps twice. */
function isStanza(breaks: readonly RowBreak[], wrapWidth: number): boolean {
  // The first row is no evidence, because a salutation before prose looks the same.
  return (
    breaks
      .slice(1)
      .some((rowBreak) => rowBreak.kind === 'capitalized' && !isFullRow(rowBreak, wrapWidth)) &&
    !breaks.some((rowBreak, index) => isContinuation(rowBreak) && isContinuation(breaks[index + 1]))
  );
}

/** The overflow of a long verse line starts in lower case or is a single word. */
function isVerseOverflow({ kind, nextRow }: RowBreak): boolean {
  return (
    kind === 'continuation' || (kind === 'capitalized' && /^\p{L}+\P{L}*$/u.test(nextRow.content))
  );
}

/** Finds the rows that continue the row before them, because a PDF or an email wrapped it. */
export function findWrappedRows(rows: readonly Row[]): Set<Row> {
  const blocks = listBreaksByBlock(rows);
  const allBreaks = blocks.flat();
  const textWrapWidth = detectWrapWidth(allBreaks);
  const isPoem = textWrapWidth !== null && isMostlyVerse(allBreaks, textWrapWidth);

  const wraps = blocks.flatMap((breaks) => {
    const blockWrapWidth = breaks.length >= MIN_SAMPLE_COUNT ? detectWrapWidth(breaks) : null;
    const wrapWidth = blockWrapWidth ?? textWrapWidth;
    if (wrapWidth === null) return [];
    const fullRowBreaks = breaks.filter((rowBreak) => isFullRow(rowBreak, wrapWidth));
    const isVerse = isPoem || isStanza(breaks, wrapWidth);
    return isVerse ? fullRowBreaks.filter(isVerseOverflow) : fullRowBreaks;
  });
  return new Set(wraps.map(({ nextRow }) => nextRow));
}

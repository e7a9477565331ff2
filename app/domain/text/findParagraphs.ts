import { findSentenceStarts } from './findSentenceStarts';
import { findWrappedRows } from './findWrappedRows';
import type { Row } from './readRows';
import { measureWidth } from './scripts';
import { endsWithTerminator } from './sentenceEnds';
import type { Tokenization } from './tokenize';
import type { IndexRange, Paragraph, Token } from './types';

/** A longer row is prose if it ends a sentence, and a row of twice this length always is. */
const MAX_VERSE_ROW_WIDTH = 100;

/** A wrap adds no space after an unspaced dash, or after Chinese or Japanese. */
const UNSPACED_END_PATTERN = /\S[-‐–—]$|[\u3001-\u9FFF\uFF01-\uFF60]$/;

export interface ParagraphOutline {
  kind: Paragraph['kind'];
  isHeading: boolean;
  tokenRange: IndexRange;
  /** The index of the first token of each line. */
  lineStarts: number[];
}

/** A row as the writer typed it, before any hard wrapping. */
interface UnwrappedRow {
  isHeading: boolean;
  followsBlankRow: boolean;
  content: string;
  tokenRange: IndexRange;
}

function hideSpace(token: Token | undefined): void {
  if (token?.kind !== 'space') return;
  token.kind = 'markup';
  token.text = '';
}

/** Joins wrapped rows. The tokens of a blank row go to the row before it. */
function unwrapRows(rows: readonly Row[], tokenization: Tokenization): UnwrappedRow[] {
  const { tokens, tokenIndexByRowStart } = tokenization;
  const wrappedRows = findWrappedRows(rows);
  const unwrappedRows: UnwrappedRow[] = [];

  rows.forEach((row, rowIndex) => {
    if (row.kind === 'blank') return;
    const previousRow = unwrappedRows.at(-1);
    const tokenIndex = tokenIndexByRowStart.get(row.start);
    if (tokenIndex === undefined || wrappedRows.has(row)) {
      const previousEnd = rows[rowIndex - 1]?.content.slice(-2) ?? '';
      if (tokenIndex && UNSPACED_END_PATTERN.test(previousEnd)) hideSpace(tokens[tokenIndex - 1]);
      if (previousRow) previousRow.content += ` ${row.content}`;
      return;
    }
    if (previousRow) previousRow.tokenRange.end = tokenIndex;
    unwrappedRows.push({
      isHeading: row.kind === 'heading',
      followsBlankRow: rows[rowIndex - 1]?.kind === 'blank',
      content: row.content,
      tokenRange: { start: previousRow ? tokenIndex : 0, end: tokens.length },
    });
  });
  return unwrappedRows;
}

function classifyRow(row: UnwrappedRow, tokens: readonly Token[]): Paragraph['kind'] {
  const rowTokens = tokens.slice(row.tokenRange.start, row.tokenRange.end);
  if (!rowTokens.some(({ kind }) => kind === 'word')) return 'annotation';
  const maxWidth = MAX_VERSE_ROW_WIDTH * (endsWithTerminator(row.content) ? 1 : 2);
  return measureWidth(row.content) > maxWidth ? 'prose' : 'verse';
}

/**
 * Groups rows into paragraphs and lines. It also turns the `space` token of a hard wrap into
 * `markup` where the text had no space before it was wrapped.
 */
export function findParagraphs(rows: readonly Row[], tokenization: Tokenization) {
  const { tokens } = tokenization;
  const paragraphs: ParagraphOutline[] = [];

  for (const row of unwrapRows(rows, tokenization)) {
    const { isHeading, tokenRange } = row;
    const kind = classifyRow(row, tokens);
    const previousParagraph = paragraphs.at(-1);
    if (kind === 'verse' && previousParagraph?.kind === 'verse' && !row.followsBlankRow) {
      previousParagraph.tokenRange.end = tokenRange.end;
      previousParagraph.lineStarts.push(tokenRange.start);
    } else {
      const lineStarts = kind === 'verse' ? [tokenRange.start] : [];
      paragraphs.push({ kind, isHeading, tokenRange, lineStarts });
    }
  }

  return paragraphs.map((paragraph): ParagraphOutline => {
    const { kind, isHeading, tokenRange, lineStarts } = paragraph;
    // One short row alone is a short paragraph, not a stanza.
    if (kind !== 'prose' && lineStarts.length !== 1) return paragraph;
    const sentenceStarts = findSentenceStarts(tokens, tokenRange);
    return { kind: 'prose', isHeading, tokenRange, lineStarts: sentenceStarts };
  });
}

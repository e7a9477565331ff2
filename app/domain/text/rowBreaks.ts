import type { Row } from './readRows';
import { isUpperCase, measureWidth, startsWithLowerCase, startsWithUpperCase } from './scripts';
import { endsWithTerminator } from './sentenceEnds';

const UNBREAKABLE_PREFIX_PATTERN = /^.[^\s\u3000-\u9FFF]*/;
const OPENING_PUNCTUATION_PATTERN = /^[\s"'“”‘’„«»(¿¡*_—–-]+/;

/** The line ending between two rows of text. */
export interface RowBreak {
  row: Row;
  nextRow: Row;
  /** The columns that `row` occupies. */
  width: number;
  /** The columns that `row` would occupy with the first word of `nextRow`. */
  extendedWidth: number;
  /** Inside a sentence, a break is `capitalized` or a `continuation`, by the start of `nextRow`. */
  kind: 'sentenceEnd' | 'capitalized' | 'continuation';
}

function classifyBreak(row: Row, nextRow: Row): RowBreak['kind'] {
  if (endsWithTerminator(row.content)) return 'sentenceEnd';
  const nextText = nextRow.content.replace(OPENING_PUNCTUATION_PATTERN, '');
  return startsWithUpperCase(nextText) && !isUpperCase(nextText) ? 'capitalized' : 'continuation';
}

function describeBreak(row: Row, nextRow: Row): RowBreak {
  const width = measureWidth(row.content);
  const nextWord = UNBREAKABLE_PREFIX_PATTERN.exec(nextRow.content)?.[0] ?? '';
  const extendedWidth = width + 1 + measureWidth(nextWord);
  return { row, nextRow, width, extendedWidth, kind: classifyBreak(row, nextRow) };
}

/** Some PDF viewers copy a blank row after every row, and others one at each page break. */
function removeSpacingRows(rows: readonly Row[]): Row[] {
  const isDoubleSpaced = rows.every((row, index) => !row.content || !rows[index + 1]?.content);
  return rows.filter((row, index) => {
    const previousContent = rows[index - 1]?.content;
    const nextContent = rows[index + 1]?.content;
    if (row.content || !previousContent || !nextContent) return true;
    const isInsideSentence =
      startsWithLowerCase(nextContent) && !endsWithTerminator(previousContent);
    return !isDoubleSpaced && !isInsideSentence;
  });
}

/** Lists the breaks that could be wraps, for each block of rows between blank rows or headings. */
export function listBreaksByBlock(rows: readonly Row[]): RowBreak[][] {
  const compactRows = removeSpacingRows(rows);
  const blocks: RowBreak[][] = [[]];
  compactRows.forEach((row, rowIndex) => {
    const nextRow = compactRows[rowIndex + 1];
    if (row.kind === 'blank' || row.kind === 'heading') blocks.push([]);
    else if (nextRow?.kind === 'plain') blocks.at(-1)?.push(describeBreak(row, nextRow));
  });
  return blocks.filter((breaks) => breaks.length > 0);
}

import { getRangeLength, getSectionWordRange } from '../text/ranges';
import type { IndexRange, ParsedText } from '../text/types';

export interface PassageSelection {
  /** Null is the whole text. */
  sectionRange: IndexRange | null;
  /** Ranges of line indexes. Unless empty, they are practiced instead of the sections. */
  weakLineRanges: readonly IndexRange[];
}

/** Returns null for a range of all sections, because only a run with a null range is graded. */
export function normalizeSectionRange(
  { sections }: ParsedText,
  sectionRange: IndexRange | null,
): IndexRange | null {
  return sectionRange && getRangeLength(sectionRange) < sections.length ? sectionRange : null;
}

function getLineWordRange({ lines }: ParsedText, { start, end }: IndexRange): IndexRange {
  const firstLine = lines[start];
  const lastLine = lines[end - 1];
  if (!firstLine || !lastLine) {
    throw new RangeError(
      `weakLineRanges must be within 0 to ${lines.length}, received ${start} to ${end}`,
    );
  }
  return { start: firstLine.wordRange.start, end: lastLine.wordRange.end };
}

export function getSelectedWordRanges(
  parsedText: ParsedText,
  { sectionRange, weakLineRanges }: PassageSelection,
): IndexRange[] {
  if (weakLineRanges.length === 0) return [getSectionWordRange(parsedText, sectionRange)];
  return weakLineRanges.map((lineRange) => getLineWordRange(parsedText, lineRange));
}

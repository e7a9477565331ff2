import { getRangeLength } from '@/domain/text/ranges';
import type { IndexRange } from '@/domain/text/types';

/** Formats a section range as "Whole text", "Section 3" or "Sections 2–4". */
export function formatSectionRange(sectionRange: IndexRange | null): string {
  if (sectionRange === null) return 'Whole text';
  const { start, end } = sectionRange;
  return getRangeLength(sectionRange) === 1 ? `Section ${end}` : `Sections ${start + 1}–${end}`;
}

/**
 * Returns the run of adjacent sections after a tap on `sectionIndex`. A tap outside the run extends
 * it, one on an end removes that end, and one inside keeps only that section. Null is no selection.
 */
export function toggleSection(range: IndexRange | null, sectionIndex: number): IndexRange | null {
  const tappedRange = { start: sectionIndex, end: sectionIndex + 1 };
  if (range === null) return tappedRange;
  if (sectionIndex < range.start) return { start: sectionIndex, end: range.end };
  if (sectionIndex >= range.end) return { start: range.start, end: tappedRange.end };
  if (getRangeLength(range) === 1) return null;
  if (sectionIndex === range.start) return { start: tappedRange.end, end: range.end };
  if (tappedRange.end === range.end) return { start: range.start, end: sectionIndex };
  return tappedRange;
}

import type { IndexRange, ParsedText, Section } from './types';

export function getRangeLength({ start, end }: IndexRange): number {
  return end - start;
}

export function listIndexes({ start, end }: IndexRange): number[] {
  const indexes: number[] = [];
  for (let index = start; index < end; index += 1) indexes.push(index);
  return indexes;
}

export function getWholeWordRange({ words }: ParsedText): IndexRange {
  return { start: 0, end: words.length };
}

function getOuterSections({ sections }: ParsedText, range: IndexRange): [Section, Section] {
  const firstSection = sections[range.start];
  const lastSection = sections[range.end - 1];
  if (!firstSection || !lastSection || range.start >= range.end) {
    throw new RangeError(
      `sectionRange must be a non-empty range within 0 to ${sections.length}, received ${range.start} to ${range.end}`,
    );
  }
  return [firstSection, lastSection];
}

/** Returns the words of the sections in `sectionRange`, or of the whole text when it is null. */
export function getSectionWordRange(
  parsedText: ParsedText,
  sectionRange: IndexRange | null,
): IndexRange {
  if (sectionRange === null) return getWholeWordRange(parsedText);
  const [firstSection, lastSection] = getOuterSections(parsedText, sectionRange);
  return { start: firstSection.wordRange.start, end: lastSection.wordRange.end };
}

/** Returns the lines of the sections in `sectionRange`, or of the whole text when it is null. */
export function getSectionLineRange(
  parsedText: ParsedText,
  sectionRange: IndexRange | null,
): IndexRange {
  if (sectionRange === null) return { start: 0, end: parsedText.lines.length };
  const [firstSection, lastSection] = getOuterSections(parsedText, sectionRange);
  return { start: firstSection.lineRange.start, end: lastSection.lineRange.end };
}

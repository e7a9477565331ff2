import { buildSections } from './buildSections';
import { cleanText } from './cleanText';
import { detectDirection } from './detectDirection';
import { findParagraphs } from './findParagraphs';
import { readRows } from './readRows';
import { tokenizeBody } from './tokenize';
import type { IndexRange, Line, Paragraph, ParsedText, Word } from './types';

/** Derives the words, lines and sections of `body`. docs/text-parsing.md describes the rules. */
export function parseText(body: string): ParsedText {
  const text = cleanText(body);
  const rows = readRows(text);
  const tokenization = tokenizeBody(body, text, rows);
  const { tokens } = tokenization;

  const words: Word[] = [];
  const lines: Line[] = [];
  const paragraphs: Paragraph[] = [];
  const headingsByLineIndex = new Map<number, string>();

  function addLine(tokenRange: IndexRange) {
    const wordStart = words.length;
    for (let tokenIndex = tokenRange.start; tokenIndex < tokenRange.end; tokenIndex += 1) {
      const token = tokens[tokenIndex];
      if (token?.kind !== 'word') continue;
      words.push({ text: token.text, tokenIndex, lineIndex: lines.length });
    }
    lines.push({ wordRange: { start: wordStart, end: words.length }, tokenRange, sectionIndex: 0 });
  }

  for (const { kind, isHeading, tokenRange, lineStarts } of findParagraphs(rows, tokenization)) {
    const paragraphTokens = tokens.slice(tokenRange.start, tokenRange.end);
    const heading = isHeading && paragraphTokens.find((token) => token.kind === 'annotation')?.text;
    if (heading) headingsByLineIndex.set(lines.length, heading);

    const lineRange = { start: lines.length, end: lines.length + lineStarts.length };
    lineStarts.forEach((start, index) => {
      addLine({ start, end: lineStarts[index + 1] ?? tokenRange.end });
    });
    const source = body.slice(
      paragraphTokens[0]?.sourceRange.start,
      paragraphTokens.at(-1)?.sourceRange.end,
    );
    paragraphs.push({ kind, direction: detectDirection(source), lineRange, tokenRange });
  }

  const sections = buildSections({ tokens, words, lines, paragraphs }, headingsByLineIndex);
  sections.forEach(({ lineRange }, sectionIndex) => {
    for (const line of lines.slice(lineRange.start, lineRange.end)) {
      line.sectionIndex = sectionIndex;
    }
  });
  return { tokens, words, lines, paragraphs, sections };
}

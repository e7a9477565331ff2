import { getSpokenText } from '../getSpokenText';
import { parseText } from '../parseText';

export function parseWords(body: string): string[] {
  return parseText(body).words.map((word) => word.text);
}

export function parseLines(body: string): string[] {
  const parsedText = parseText(body);
  return parsedText.lines.map((line) => getSpokenText(parsedText, line.tokenRange));
}

export function parseParagraphKinds(body: string): string[] {
  return parseText(body).paragraphs.map((paragraph) => paragraph.kind);
}

/** Returns one sentence of `wordCount` words. */
export function buildSentence(wordCount: number): string {
  return `Start${' word'.repeat(wordCount - 1)}.`;
}

import { getSpokenText } from '@/domain/text/getSpokenText';
import type { ParsedText } from '@/domain/text/types';

/** A part of the text, with the span of the slot that it takes at an even pace. */
export interface PacedPart {
  title: string;
  startSeconds: number;
  endSeconds: number;
}

/** Divides the slot among the sections by word count, or among the lines of a single section. */
export function listPacedParts(parsedText: ParsedText, slotSeconds: number): PacedPart[] {
  const { sections, lines, words } = parsedText;
  const parts =
    sections.length > 1
      ? sections
      : lines.map((line) => ({ ...line, title: getSpokenText(parsedText, line.tokenRange) }));
  const toSeconds = (wordIndex: number) => Math.round((slotSeconds * wordIndex) / words.length);
  return parts.map(({ title, wordRange }) => ({
    title,
    startSeconds: toSeconds(wordRange.start),
    endSeconds: toSeconds(wordRange.end),
  }));
}

/** Returns the index of the part that the speaker should have reached. */
export function findDuePartIndex(parts: readonly PacedPart[], elapsedSeconds: number): number {
  const partIndex = parts.findIndex(({ endSeconds }) => elapsedSeconds < endSeconds);
  return partIndex === -1 ? parts.length - 1 : partIndex;
}

import { foldWord } from '../text/foldWord';
import type { Line, ParsedText } from '../text/types';

/** Fixed, so that changing a text's language keeps its mastery. */
const KEY_LOCALE = 'en';
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export interface KeyedLine extends Line {
  /** The line's key in `Mastery.lines`. */
  key: string;
}

const keyedLinesCache = new WeakMap<ParsedText, readonly KeyedLine[]>();

/** 32-bit FNV-1a over UTF-16 code units, in base 36. Stored keys depend on it. */
function hashString(value: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < value.length; index++) {
    hash = Math.imul(hash ^ value.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(36);
}

function computeKeyedLines({ lines, words }: ParsedText): KeyedLine[] {
  const occurrenceCounts = new Map<string, number>();
  return lines.map((line) => {
    const lineWords = words.slice(line.wordRange.start, line.wordRange.end);
    const hash = hashString(lineWords.map(({ text }) => foldWord(text, KEY_LOCALE)).join(' '));
    const occurrenceIndex = occurrenceCounts.get(hash) ?? 0;
    occurrenceCounts.set(hash, occurrenceIndex + 1);
    return { ...line, key: `${hash}.${occurrenceIndex}` };
  });
}

/**
 * Each occurrence of a refrain has its own key, because a speaker can know it in one stanza and
 * skip it in another. The occurrence index also separates lines whose hashes collide.
 */
export function getKeyedLines(parsedText: ParsedText): readonly KeyedLine[] {
  const keyedLines = keyedLinesCache.get(parsedText) ?? computeKeyedLines(parsedText);
  keyedLinesCache.set(parsedText, keyedLines);
  return keyedLines;
}

import type { IndexRange, ParsedText, Token } from './types';

/** A speech synthesizer reads out the name of an emoji or an asterisk. */
const UNSPOKEN_PUNCTUATION_PATTERN =
  /[\d#]\uFE0F?\u20E3|\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D|\uFE0F|\u20E3|[*_|]/gu;

function getSpokenTokenText({ kind, text }: Token): string {
  if (kind === 'annotation') return ' ';
  return kind === 'punctuation' ? text.replace(UNSPOKEN_PUNCTUATION_PATTERN, ' ') : text;
}

/** Returns the words and punctuation in `tokenRange`, without annotations, markup or emoji. */
export function getSpokenText(
  { tokens }: Pick<ParsedText, 'tokens'>,
  tokenRange: IndexRange,
): string {
  return tokens
    .slice(tokenRange.start, tokenRange.end)
    .map(getSpokenTokenText)
    .join('')
    .replace(/ {2,}/g, ' ')
    .replace(/ (?=[,.](?: |$))/g, '')
    .trim();
}

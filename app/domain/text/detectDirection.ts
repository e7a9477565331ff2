import type { Paragraph } from './types';

const RTL_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LETTER_PATTERN = /\p{L}/u;

/** Returns the direction of most words, so a leading Latin name does not flip an Arabic text. */
export function detectDirection(text: string): Paragraph['direction'] {
  if (!RTL_PATTERN.test(text)) return 'ltr';
  const words = text.split(/\s+/).filter((word) => LETTER_PATTERN.test(word));
  const rtlWordCount = words.filter((word) => RTL_PATTERN.test(word)).length;
  return rtlWordCount >= words.length / 2 ? 'rtl' : 'ltr';
}

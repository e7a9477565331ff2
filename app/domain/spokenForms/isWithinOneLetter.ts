import { distance } from 'fastest-levenshtein';

import type { Language } from './createLanguage';
import type { Term } from './createTerm';
import { findNumberWordAt } from './numberWords';

const MIN_LETTER_COUNT = 5;

/** Lists the number words inside `key`: "twentyeighth" gives `28th`, "millionaire" `1000000`. */
function describeNumbers(key: string, language: Language): string {
  let description = '';
  for (let offset = 0; offset < key.length;) {
    const numberWord = findNumberWordAt(key, offset, language);
    if (numberWord) description += `${numberWord.value}${numberWord.isOrdinal ? 'th' : ''} `;
    offset = numberWord?.end ?? offset + 1;
  }
  return description;
}

/** The one-letter tolerance: for a text word of five or more letters, never between two numbers. */
export function isWithinOneLetter(textTerm: Term, heardTerm: Term, language: Language): boolean {
  const { key } = textTerm;
  const heardKey = heardTerm.key;
  if (key.length < MIN_LETTER_COUNT || Math.abs(key.length - heardKey.length) > 1) return false;
  // One edit cannot change both ends. This test is much cheaper than `distance`.
  if (key[0] !== heardKey[0] && key.at(-1) !== heardKey.at(-1)) return false;
  if (textTerm.hasDigit || heardTerm.hasDigit || distance(key, heardKey) > 1) return false;
  if (key.replace(/\P{L}/gu, '').length < MIN_LETTER_COUNT) return false;

  const textNumbers = describeNumbers(key, language);
  const heardNumbers = describeNumbers(heardKey, language);
  return textNumbers === '' || heardNumbers === '' || textNumbers === heardNumbers;
}

import { getNumberWord } from '../spokenForms/numberWords';
import type { LatticePair, Span } from '../spokenForms/types';

/**
 * Recognizers join counted digits into one word, so "one two three four" with a dropped word is
 * heard as `124`. When the text of `gap` starts with digit words that contain every digit of a
 * heard integer in order, each of those words matches that integer.
 */
export function matchJoinedDigits({ text, heard }: LatticePair, gap: Span): Span[] {
  const heardTerms = heard.terms.slice(gap.heardStart, gap.heardEnd);
  const offset = heardTerms.findIndex(({ hasDigit }) => hasDigit);
  const digits = heardTerms[offset]?.key ?? '';
  if (digits.length < 2) return [];

  const heardStart = gap.heardStart + offset;
  const matches: Span[] = [];
  for (let textStart = gap.textStart; textStart < gap.textEnd; textStart += 1) {
    const numberWord = getNumberWord(text.terms[textStart]?.key ?? '', text.language);
    if (!numberWord || numberWord.isOrdinal || numberWord.value > 9) break;
    if (String(numberWord.value) === digits[matches.length]) {
      matches.push({ textStart, textEnd: textStart + 1, heardStart, heardEnd: heardStart + 1 });
    }
  }
  return matches.length === digits.length ? matches : [];
}

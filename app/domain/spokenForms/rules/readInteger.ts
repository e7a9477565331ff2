import type { Language } from '../createLanguage';
import { createChoice, makeOptional, createSequence, SILENT, type Pattern } from '../pattern';

/** Longer digit strings are not exact as a JavaScript number, and are read digit by digit. */
const MAX_CARDINAL_DIGITS = 15;
const MIN_PHONE_DIGITS = 6;

export function readCardinal(value: number, language: Language): Pattern | null {
  return language.read(language.spellCardinal(value));
}

export function readOrdinal(value: number, language: Language): Pattern | null {
  return value === 0 ? null : language.read(language.table.spellOrdinal?.(value));
}

/** Reads `digits` one at a time: "double oh seven". */
export function readDigits(digits: string, language: Language): Pattern | null {
  const repeats = digits.match(/(\d)\1{0,2}/g) ?? [];
  return createSequence(
    ...repeats.map((repeat) => {
      const digit = readCardinal(Number(repeat[0]), language);
      if (repeat.length === 1) return digit;
      return createChoice(
        createSequence(...Array.from(repeat, () => digit)),
        createSequence(language.read(language.table.digitRepeats?.[repeat.length]), digit),
      );
    }),
  );
}

/** Reads the leading zeros of `digits` one at a time and the rest as a cardinal: "oh five". */
export function readPadded(digits: string, language: Language): Pattern | null {
  if (digits.length > MAX_CARDINAL_DIGITS) return null;
  const value = Number(digits);
  const zeros = digits.slice(0, -String(value).length);
  return createSequence(readDigits(zeros, language), readCardinal(value, language));
}

/** Reads 1905 as "nineteen oh five" and "nineteen hundred and five". */
function readByHundreds(digits: string, language: Language): Pattern | null {
  if (!/^[1-9]\d{2,3}$/.test(digits)) return null;
  const { read, table } = language;
  const low = Number(digits.slice(-2));
  const andLow = createSequence(makeOptional(read(table.conjunction)), readCardinal(low, language));
  return read(table.hundreds, {
    high: readCardinal(Number(digits.slice(0, -2)), language),
    paddedLow: low === 0 ? null : readPadded(digits.slice(-2), language),
    andLow: low === 0 ? SILENT : andLow,
  });
}

/** Reads `digits` two at a time, as phone numbers and long decimals often are. */
export function readByPairs(digits: string, language: Language): Pattern | null {
  if (digits.length < 4 || digits.length % 2 === 1) return null;
  return createSequence(...(digits.match(/../g) ?? []).map((pair) => readPadded(pair, language)));
}

/** Reads a string of digits in every usual way. */
export function readInteger(digits: string, language: Language): Pattern | null {
  return createChoice(
    readPadded(digits, language),
    digits.length > 1 ? readDigits(digits, language) : null,
    readByHundreds(digits, language),
    digits.length >= MIN_PHONE_DIGITS ? readByPairs(digits, language) : null,
  );
}

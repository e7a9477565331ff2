import type { Language } from '../createLanguage';
import { createChoice, makeOptional, createSequence, type Pattern } from '../pattern';
import { parseDecimal, shiftDecimal, type Decimal } from './decimal';
import {
  readByPairs,
  readCardinal,
  readDigits,
  readInteger,
  readOrdinal,
  readPadded,
} from './readInteger';

const FRACTION = /^(?:(\d{1,9})[ -])?(\d{1,9}) ?\/ ?(\d{1,9})$/;
const FRACTION_BY_DECIMALS = new Map([
  ['25', '1/4'],
  ['5', '1/2'],
  ['75', '3/4'],
]);
const LARGE_SCALE_EXPONENTS = [6, 9, 12];

/** Reads `2/3` or `1 2/3`. */
function readFraction(text: string, language: Language): Pattern | null {
  const [, whole, top, bottom] = FRACTION.exec(text) ?? [];
  if (top === undefined) return null;
  const { read, table } = language;
  const isOne = top === '1';
  const numerator = createChoice(
    readCardinal(Number(top), language),
    isOne ? read(table.article) : null,
  );
  const denominator = read(table.denominators?.[Number(bottom)]);
  const withoutNumerator = isOne ? denominator : null;
  const fraction = createChoice(
    read(table.fraction, {
      numerator,
      ordinal: readOrdinal(Number(bottom), language),
      cardinal: readCardinal(Number(bottom), language),
    }),
    createSequence(numerator, denominator),
  );
  if (whole === undefined) return createChoice(fraction, withoutNumerator);

  // Without both the conjunction and the numerator, `3 1/4` would read as "three quarters".
  const conjunction = read(table.conjunction);
  return createSequence(
    readCardinal(Number(whole), language),
    createChoice(
      createSequence(makeOptional(conjunction), fraction),
      createSequence(conjunction, withoutNumerator),
    ),
  );
}

export function readDecimal(decimal: Decimal, language: Language): Pattern | null {
  const { whole, decimals } = decimal;
  const integer = readInteger(whole || '0', language);
  if (decimals === '') return integer;

  const significant = shiftDecimal(decimal, 0);
  const fraction = FRACTION_BY_DECIMALS.get(decimals);
  const readDecimals = (digits: string) =>
    createSequence(
      significant.whole === '' ? makeOptional(integer) : integer,
      language.read(language.table.decimalPoint),
      createChoice(
        readDigits(digits, language),
        digits.length > 1 ? readPadded(digits, language) : null,
        readByPairs(digits, language),
      ),
    );
  return createChoice(
    readDecimals(decimals),
    significant.decimals === decimals ? null : readDecimal(significant, language),
    fraction ? readFraction(`${significant.whole} ${fraction}`.trim(), language) : null,
  );
}

/** Reads 2500000 as "two point five million", and 500000 as "half a million". */
function readWithScaleWord(decimal: Decimal, language: Language): Pattern | null {
  const exponents = LARGE_SCALE_EXPONENTS.filter((exponent) => decimal.whole.length >= exponent);
  return createChoice(
    ...exponents.map((exponent) => {
      const mantissa = shiftDecimal(decimal, -exponent);
      if (mantissa.decimals.length > 3) return null;
      const { read, table } = language;
      const link = makeOptional(
        createChoice(read(table.unitLink), mantissa.whole === '' ? read(table.fractionLink) : null),
      );
      return createSequence(readDecimal(mantissa, language), link, read(table.scales?.[exponent]));
    }),
  );
}

/** Reads an unsigned integer, decimal or fraction. */
export function readAmount(text: string, language: Language): Pattern | null {
  const decimal = parseDecimal(text, language.table.hasDecimalComma);
  if (decimal === null) return readFraction(text, language);
  return createChoice(readDecimal(decimal, language), readWithScaleWord(decimal, language));
}

import type { Language } from '../createLanguage';
import {
  createChoice,
  createLiteral,
  makeOptional,
  createSequence,
  SILENT,
  type Pattern,
} from '../pattern';
import { CURRENCY_BY_SIGN } from './currencySigns';
import { parseDecimal, shiftDecimal } from './decimal';
import { parseQuantity, type Quantity } from './parseQuantity';
import { readAmount, readDecimal } from './readAmount';
import { readCardinal, readInteger, readPadded } from './readInteger';
import { readUnit } from './readUnit';

/** Reads an amount before a noun, where 1 may be an article. */
function readCount(amount: string, language: Language): Pattern | null {
  return createChoice(
    readAmount(amount, language),
    amount === '1' ? language.read(language.table.article) : null,
  );
}

/** Reads an amount such as 1.5 around its `noun`: "an hour and a half", "un millón y medio". */
function readWithTrailingHalf(
  amount: string,
  noun: Pattern | null,
  language: Language,
): Pattern | null {
  const [, whole] = /^([1-9]\d*)(?:[.,]5| 1\/2)$/.exec(amount) ?? [];
  if (whole === undefined) return null;
  const conjunction = language.read(language.table.conjunction);
  return createSequence(readCount(whole, language), noun, conjunction, readAmount('1/2', language));
}

/** Reads the amount with its scale: "two point five million", "two million five hundred thousand". */
function readScaledAmount({ amount, scale }: Quantity, language: Language): Pattern | null {
  const { read, table } = language;
  const number = readCount(amount, language);
  if (scale === null) return number;
  const scaleWord = createChoice(read(table.scales?.[scale.exponent]), createLiteral(scale.key));
  const decimal = parseDecimal(amount, table.hasDecimalComma);
  return createChoice(
    createSequence(number, makeOptional(read(table.unitLink)), scaleWord),
    readWithTrailingHalf(amount, scaleWord, language),
    decimal && readDecimal(shiftDecimal(decimal, scale.exponent), language),
  );
}

/** Reads `$2.05` as "two dollars and five cents". */
function readPrice(amount: string, currency: string, language: Language): Pattern | null {
  const { read, table } = language;
  const decimal = parseDecimal(amount, table.hasDecimalComma);
  if (decimal === null) return null;
  const { whole, decimals } = shiftDecimal(decimal, 0);
  if (decimals === '' || decimals.length > 2) return null;

  const centDigits = decimals.padEnd(2, '0');
  const cents = readCardinal(Number(centDigits), language);
  const subunit = read(table.subunits?.get(currency) ?? table.subunits?.get('default'));
  const name = read(table.currencies?.get(currency));
  return createChoice(
    createSequence(
      readCount(whole || '0', language),
      makeOptional(read(table.unitLink)),
      name,
      makeOptional(read(table.conjunction)),
      cents,
      makeOptional(subunit),
    ),
    whole === ''
      ? createSequence(cents, subunit, makeOptional(createSequence(read(table.unitLink), name)))
      : read(table.priceWithoutCurrency, {
          amount: readInteger(whole, language),
          cents: readPadded(centDigits, language),
        }),
  );
}

function readUnsigned(quantity: Quantity, language: Language): Pattern | null {
  const { read, table } = language;
  const { amount, scale, symbol } = quantity;
  if (symbol === '') {
    return scale ? readScaledAmount(quantity, language) : readAmount(amount, language);
  }
  if (symbol === '%' && table.percentage) {
    return read(table.percentage, { amount: readAmount(amount, language) });
  }
  const currency = CURRENCY_BY_SIGN.get(symbol);
  const unit = currency ? read(table.currencies?.get(currency)) : readUnit(symbol, language);
  if (unit === null) return null;
  const isFraction = /\/|^0?\.5$/.test(amount);
  const link = createChoice(read(table.unitLink), isFraction ? read(table.fractionLink) : null);
  const linkedUnit = createSequence(makeOptional(link), unit);
  // Speakers often omit the currency after a scale word: "we raised five million".
  const isUnitOptional = currency !== undefined && (scale !== null || amount.endsWith('000'));
  return createChoice(
    createSequence(
      readScaledAmount(quantity, language),
      isUnitOptional ? makeOptional(linkedUnit) : linkedUnit,
    ),
    scale ? null : readWithTrailingHalf(amount, unit, language),
    currency && !scale ? readPrice(amount, currency, language) : null,
  );
}

/** Reads the start of `5-10%`, with or without the unit: "five to", "five percent to". */
function readRangeStart(quantity: Quantity, language: Language): Pattern | null {
  const { rangeStart: amount } = quantity;
  if (amount === null) return SILENT;
  return createSequence(
    createChoice(readAmount(amount, language), readUnsigned({ ...quantity, amount }, language)),
    language.read(language.table.rangeLink),
  );
}

/** Reads a number with its sign, scale and unit or currency: `-5`, `$2.5M`, `10-20 km`. */
export function readQuantity(text: string, language: Language): Pattern | null {
  const { read, table } = language;
  return createChoice(
    ...parseQuantity(text, language).map((quantity) =>
      createSequence(
        quantity.isNegative ? read(table.minus) : SILENT,
        readRangeStart(quantity, language),
        readUnsigned(quantity, language),
      ),
    ),
  );
}

import type { Language } from '../createLanguage';
import { choice, literal, optional, sequence, SILENT, type Pattern } from '../pattern';
import { CURRENCY_BY_SIGN } from './currencySigns';
import { parseDecimal, shiftDecimal } from './decimal';
import { parseQuantity, type Quantity } from './parseQuantity';
import { readAmount, readDecimal } from './readAmount';
import { readCardinal, readInteger, readPadded } from './readInteger';
import { readUnit } from './readUnit';

/** Reads the amount with its scale: "two point five million", "two million five hundred thousand". */
function readScaledAmount({ amount, scale }: Quantity, language: Language): Pattern | null {
  const { read, table } = language;
  const number = choice(readAmount(amount, language), amount === '1' ? read(table.article) : null);
  if (scale === null) return number;
  const scaleWord = choice(read(table.scales?.[scale.exponent]), literal(scale.key));
  const decimal = parseDecimal(amount, table.hasDecimalComma);
  return choice(
    sequence(number, optional(read(table.unitLink)), scaleWord),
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
  const integer = readInteger(whole || '0', language);
  return choice(
    sequence(
      choice(integer, whole === '1' ? read(table.article) : null),
      optional(read(table.unitLink)),
      read(table.currencies?.get(currency)),
      optional(read(table.conjunction)),
      cents,
      optional(subunit),
    ),
    whole === ''
      ? sequence(cents, subunit)
      : read(table.priceWithoutCurrency, {
          amount: integer,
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
  const currency = CURRENCY_BY_SIGN.get(symbol);
  const unit = currency ? read(table.currencies?.get(currency)) : readUnit(symbol, language);
  if (unit === null) return null;
  const link = choice(read(table.unitLink), amount.includes('/') ? read(table.fractionLink) : null);
  return choice(
    sequence(readScaledAmount(quantity, language), optional(link), unit),
    currency && !scale ? readPrice(amount, currency, language) : null,
  );
}

/** Reads a number with its sign, scale and unit or currency: `-5`, `$2.5M`, `10-20 km`. */
export function readQuantity(text: string, language: Language): Pattern | null {
  const { read, table } = language;
  return choice(
    ...parseQuantity(text, language).map((quantity) =>
      sequence(
        quantity.isNegative ? read(table.minus) : SILENT,
        quantity.rangeStart === null
          ? SILENT
          : sequence(readAmount(quantity.rangeStart, language), read(table.rangeLink)),
        readUnsigned(quantity, language),
      ),
    ),
  );
}

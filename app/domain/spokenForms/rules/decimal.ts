/** The digits on each side of a decimal mark. Either side may be empty. */
export interface Decimal {
  whole: string;
  decimals: string;
}

/** No grouping, groups of three digits with one kind of separator, or Indian grouping. */
const WHOLE_PART = /^(?:\d*|[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*|\d\d?(?:,\d\d)+,\d{3})$/;

function parseWithMark(text: string, decimalMark: string): Decimal | null {
  const [whole = '', decimals = '', ...rest] = text.split(decimalMark);
  const isValid = rest.length === 0 && WHOLE_PART.test(whole) && /^\d*$/.test(decimals);
  return isValid ? { whole: whole.replace(/\D/g, ''), decimals } : null;
}

/** Parses `text` with the language's decimal mark, or with the other mark if only that is valid. */
export function parseDecimal(text: string, hasDecimalComma: boolean): Decimal | null {
  if (!/\d$/.test(text)) return null;
  const [usualMark, otherMark] = hasDecimalComma ? [',', '.'] : ['.', ','];
  return parseWithMark(text, usualMark) ?? parseWithMark(text, otherMark);
}

/** Multiplies by 10 to the power of `exponent`, and removes leading and trailing zeros. */
export function shiftDecimal({ whole, decimals }: Decimal, exponent: number): Decimal {
  const padding = '0'.repeat(Math.abs(exponent));
  const digits = padding + whole + decimals + padding;
  const markIndex = padding.length + whole.length + exponent;
  return {
    whole: digits.slice(0, markIndex).replace(/^0+/, ''),
    decimals: digits.slice(markIndex).replace(/0+$/, ''),
  };
}

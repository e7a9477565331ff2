const SIGNS_BY_CURRENCY = {
  dollar: '$ us$ u$s usd a$ au$ aud c$ ca$ cad nz$ nzd hk$ hkd s$ sgd',
  euro: '€ eur',
  pound: '£ gbp',
  yen: '¥ jpy cny rmb',
  rupee: '₹ rs inr',
  won: '₩ krw',
  ruble: '₽ rub',
  real: 'r$ brl',
  peso: '₱ mx$ mxn ars clp cop',
  franc: 'chf fr',
  lira: '₺ ₤',
  bitcoin: '₿ btc',
};

/** Maps a lower-case currency sign or code to its key in `LanguageTable.currencies`. */
export const CURRENCY_BY_SIGN: ReadonlyMap<string, string> = new Map(
  Object.entries(SIGNS_BY_CURRENCY).flatMap(([currency, signs]) =>
    signs.split(' ').map((sign) => [sign, currency] as const),
  ),
);

/** Returns the currency of the sign or code in the folded word `key`: `$5m`, `m€`, `chf`. */
export function findCurrency(key: string): string | undefined {
  const [prefix = ''] = /^\D*/.exec(key) ?? [];
  const [sign = ''] = /\p{Sc}/u.exec(key) ?? [];
  return CURRENCY_BY_SIGN.get(prefix) ?? CURRENCY_BY_SIGN.get(sign);
}

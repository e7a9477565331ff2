import type { Language } from '../spokenForms/createLanguage';
import type { Term } from '../spokenForms/createTerm';
import { memoize } from '../spokenForms/memoize';
import { listReadings } from '../spokenForms/numberWords';
import { findCurrency } from '../spokenForms/rules/currencySigns';
import type { LatticePair, Span } from '../spokenForms/types';

/** Lists the spoken names of the currency whose sign or code is in `key`. */
function listSignNames({ key }: Term, language: Language): string[] {
  const currency = findCurrency(key);
  return currency ? listReadings(language.table.currencies?.get(currency), language) : [];
}

/**
 * A price or a large amount matches without its currency. This removes such a match when the
 * transcript has another currency in it or directly after it: `$5M` heard as "five million euros".
 */
export function rejectOtherCurrencies(
  { text, heard }: LatticePair,
  matches: readonly Span[],
): Span[] {
  const { language } = text;
  const { currencies, unitLink } = language.table;
  const links = listReadings(unitLink, language);
  const allNames = [...(currencies?.values() ?? [])].flatMap((name) =>
    listReadings(name, language),
  );
  const getSignNames = memoize((term: Term) => listSignNames(term, language));

  function listHeardNames(term: Term): string[] {
    // A link may be elided into the name: d'euros.
    const name = term.key.slice(term.key.indexOf("'") + 1);
    return allNames.includes(name) ? [name] : getSignNames(term);
  }

  return matches.filter(({ textStart, textEnd, heardStart, heardEnd }, index) => {
    const expectedNames = text.terms.slice(textStart, textEnd).flatMap(getSignNames);
    if (expectedNames.length === 0) return true;
    const unmatchedTerms = heard.terms
      .slice(heardEnd, matches[index + 1]?.heardStart)
      .filter(({ key }) => !links.includes(key));
    const heardNames = heard.terms
      .slice(heardStart, heardEnd)
      .concat(unmatchedTerms.slice(0, 1))
      .flatMap(listHeardNames);
    return heardNames.length === 0 || heardNames.some((name) => expectedNames.includes(name));
  });
}

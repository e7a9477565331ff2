import { LANGUAGES } from './languages';
import { resolveLocale } from './resolveLocale';

const LISTED_LOCALES = LANGUAGES.map(({ locale }) => locale);

/** Returns the English name of the closest listed language, or `locale` if there is none. */
export function getLanguageName(locale: string): string {
  const listedLocale = resolveLocale(locale, LISTED_LOCALES);
  return LANGUAGES.find((language) => language.locale === listedLocale)?.englishName ?? locale;
}

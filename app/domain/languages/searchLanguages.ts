import { type Language, LANGUAGES } from './languages';

function foldForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Returns the languages whose names or tag hold every term of `query`, ignoring case and accents. */
export function searchLanguages(query: string): Language[] {
  const terms = foldForSearch(query).split(/\s+/);
  return LANGUAGES.filter(({ locale, englishName, nativeName }) => {
    const searchText = foldForSearch(`${englishName} ${nativeName} ${locale}`);
    return terms.every((term) => searchText.includes(term));
  });
}

import { MARKUP_PLACEHOLDER } from './wordPattern';

/** A line break, `MARKUP_PLACEHOLDER`, a decomposed accent or a ligature. */
const IRREGULAR_PATTERN = /[\n\u2060\uFB00-\uFDEF\uFE70-\uFEFC]|[\u0300-\u036F\u3099\u309A]/;
const LIGATURE_PATTERN = /[\uFB00-\uFDEF\uFE80-\uFEFC]/g;
const WRAP_HYPHEN_PATTERN = /[-‐] *\n\s*/g;

/** Hyphenation breaks neither numbers nor compounds, and these first parts always take a hyphen. */
const COMPOUND_PATTERN =
  /\d-|-\d|-[^-]+-|^(?:well|self|half|(?:twen|thir|for|fif|six|seven|eigh|nine)ty)-/i;

function joinWrappedWord(word: string, knownWords: ReadonlySet<string>): string {
  const compound = word.replace(WRAP_HYPHEN_PATTERN, '-');
  const keepsHyphen = COMPOUND_PATTERN.test(compound) || knownWords.has(compound);
  return keepsHyphen ? compound : word.replace(WRAP_HYPHEN_PATTERN, '');
}

/** Turns the `WORD_PATTERN` matches of one text into the words to display. */
export function normalizeWords(matches: readonly string[]): string[] {
  const knownWords = new Set(matches);
  return matches.map((match) => {
    if (!IRREGULAR_PATTERN.test(match)) return match;
    return joinWrappedWord(match.replaceAll(MARKUP_PLACEHOLDER, ''), knownWords)
      .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize('NFKC'))
      .normalize('NFC');
  });
}

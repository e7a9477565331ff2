import { convertToAmerican } from './convertToAmerican';
import { HOMOPHONE_GROUPS } from './englishHomophones';

/** Without its apostrophe, or with a letter in its place, a contraction is a different word. */
const CONTRACTION = /n't$|'(ll|re|ve|m)$|^(i|we|s?he)'d$/;

/** The letters that an apostrophe stands for in verse: dimm'd, o'er, mem'ry, ta'en, cunn'ng. */
const ELIDED_LETTERS = ['e', 'v', 'o', 'k', 'i', 'u', 'a'];

/**
 * Maps a word to the first word of each of its groups. Homophony is not transitive: "red" and
 * "reed" both share a spelling with "read", and none with each other.
 */
const HOMOPHONES = new Map<string, string[]>();
for (const group of HOMOPHONE_GROUPS.trim().split(/\s+/)) {
  const [firstWord = '', ...otherWords] = group.split('|');
  for (const word of otherWords) HOMOPHONES.set(word, [...(HOMOPHONES.get(word) ?? []), firstWord]);
}

function resolveApostrophe(key: string): string[] {
  if (!key.includes("'") || CONTRACTION.test(key)) return [];
  // A possessive sounds like the plural: company's, boss's.
  const plainSpellings = [key.replaceAll("'", ''), key.replace(/y'(?=[sd]$)/, 'ie')];
  if (key.endsWith("'s")) return [...plainSpellings, key.replace(/(?<=[sxz]|[cs]h)'s$/, 'es')];
  return [...plainSpellings, ...restoreElisions(key)];
}

/** Tries each letter for the first apostrophe and "e" for the others: o'erwhelm'd. */
function restoreElisions(key: string): string[] {
  return ELIDED_LETTERS.map((letter) => key.replace("'", letter).replaceAll("'", 'e'));
}

/** Returns the spellings that sound the same as the folded English word `key`. */
export function respellEnglish(key: string): string[] {
  return [key, ...resolveApostrophe(key)].flatMap((spelling) => [
    convertToAmerican(spelling),
    ...(HOMOPHONES.get(spelling) ?? []),
  ]);
}

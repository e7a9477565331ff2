import { convertToAmerican } from './convertToAmerican';
import { HOMOPHONE_GROUPS } from './englishHomophones';
import { VARIANT_GROUPS } from './englishVariants';
import { createTemplateMap } from './types';

/** Without its apostrophe, or with a letter in its place, a contraction is a different word. */
const CONTRACTION = /n't$|'(ll|re|ve|m)$|^(i|we|s?he)'d$/;

/** The letters that an apostrophe stands for in verse: dimm'd, o'er, mem'ry, ta'en, cunn'ng. */
const ELIDED_LETTERS = ['e', 'v', 'o', 'k', 'i', 'u', 'a'];

const EXPANSIONS_BY_ELISION = createTemplateMap(`
  i = in; o = of|on; t = to|it; an = and; n = and; a = all; ha = have; wi = with; em = them; ol = old`);

/**
 * Maps a word to the first word of each of its groups. Homophony is not transitive: "red" and
 * "reed" both share a spelling with "read", and none with each other.
 */
const HOMOPHONES = new Map<string, string[]>();
for (const group of `${HOMOPHONE_GROUPS} ${VARIANT_GROUPS}`.trim().split(/\s+/)) {
  const [firstWord = '', ...otherWords] = group.split('|');
  for (const word of otherWords) HOMOPHONES.set(word, [...(HOMOPHONES.get(word) ?? []), firstWord]);
}

function resolveApostrophe(key: string): string[] {
  if (!key.includes("'") || CONTRACTION.test(key)) return [];
  // A possessive sounds like the plural: company's, boss's.
  const plainSpellings = [key.replaceAll("'", ''), key.replace(/y'(?=[sd]$)/, 'ie')];
  // An elided article joins the next word: th'oppressor's.
  if (key.startsWith("th'")) return [`the${key.slice(3).replaceAll("'", '')}`];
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

/** Returns the full forms of `key` when an apostrophe precedes or follows it: i', goin', James'. */
export function expandEnglishElision(key: string): string[] {
  if (key.endsWith('in')) return [`${key}g`];
  if (key.endsWith('s')) return [`${key}'s`];
  return EXPANSIONS_BY_ELISION.get(key)?.split('|') ?? [];
}

import { foldWord } from './foldWord';
import { FUNCTION_WORDS } from './functionWords';
import { isGermanOrdinalContext } from './germanOrdinals';
import { startsWithUpperCase } from './scripts';

export const TERMINATOR_PATTERN = /[.!?…‼⁇-⁉。！？．｡؟۔।॥։።׃]/;

const CLOSING_CHARACTER_COUNT = 8;
const SENTENCE_END_PATTERN = new RegExp(
  String.raw`(?:${TERMINATOR_PATTERN.source}|\])[^\p{L}\d,;]*$`,
  'u',
);

/** Abbreviations that stand before a name or an example, and so never end a sentence. */
const LEADING_ABBREVIATION_PATTERN =
  /^(?:mrs?|mx|messrs|dra?|prof|profa|mme|mlle|mgr|sra|srta|dott|avv|ing|sig|sig\.(?:ra|na)|(?:prof|dott)\.ssa|vs?|cf|e\.g|i\.e|z\.b|d\.h|bzw|vgl|ggf|inkl|evtl|sog|approx|ул|проф)$/i;

/** Titles that are also words, units or name suffixes, and so count only when capitalized. */
const TITLE_PATTERN =
  /^(?:M[sS]|S[tT]|Ste|Sta|Mt|Ft|Sr|Jr|Hr|Fr|Rev|Hon|Rt|Gen|Col|Maj|Capt|Lt|Sgt|Adm|Det|Gov|Sen|Rep|Pres|Inc|Ltd|Co|Corp|Bros|Dept|Univ|Ave)$/;

const NUMBER_LABEL_PATTERN =
  /^(?:nos?|nr|núm|pp|pág|vol|ch|fig|art|abs|sec|ex|ca|est|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec|стр)$/i;

/** An abbreviated book of scripture with its chapter and verse, without the period: `Cor 13:4`. */
const SCRIPTURE_REFERENCE_PATTERN = /^[A-Z][a-z]{1,4} \d+:\d/;

/** An initial or a dotted abbreviation such as `U.S` or `p.m`, but not a one-letter word. */
const INITIALS_PATTERN = /^(?![Iaeioyàèéя]$)(?:\p{L}{1,2}\.){0,6}[\p{Lu}\p{Ll}]$/u;

/** Whether `text` ends with a terminator or a bracket cue, ignoring closing marks and emoji. */
export function endsWithTerminator(text: string): boolean {
  return SENTENCE_END_PATTERN.test(text.slice(-CLOSING_CHARACTER_COUNT));
}

function isCapitalizedFunctionWord(word: string): boolean {
  return (
    startsWithUpperCase(word) &&
    [...FUNCTION_WORDS].some(([language, words]) => words.has(foldWord(word, language)))
  );
}

interface PeriodContext {
  previousWord: string;
  /** The word directly before the period. */
  word: string;
  nextWord: string;
  isNextWordDotted: boolean;
}

/** Whether a period ends a sentence, and not only an abbreviation, an initial or an ordinal. */
export function isFinalPeriod(context: PeriodContext): boolean {
  const { previousWord, word, nextWord, isNextWordDotted } = context;
  if (LEADING_ABBREVIATION_PATTERN.test(word)) return false;
  if (SCRIPTURE_REFERENCE_PATTERN.test(`${word} ${nextWord}`)) return false;
  if (NUMBER_LABEL_PATTERN.test(word)) return !/^\d/.test(nextWord);
  if (/^\d{1,3}$/.test(word)) {
    // A number that starts its sentence labels it: "1. Listen first".
    return previousWord !== '' && !isGermanOrdinalContext(previousWord, nextWord);
  }
  if (TITLE_PATTERN.test(word) || INITIALS_PATTERN.test(word)) {
    // "the U.S. We" ends a sentence. "the U.S. Army" and "J. A. Smith" do not.
    return !isNextWordDotted && isCapitalizedFunctionWord(nextWord);
  }
  return true;
}

/**
 * Readings in a compact notation, such as `a? quarter to|till {nextHour}, {hour} forty-five`.
 * A comma separates alternatives, a space separates slots, `|` separates a slot's options, a final
 * `?` makes the whole slot optional, and `{name}` inserts a variable. Readings are compared without
 * spaces or hyphens, so `dollar s?` reads both "dollar" and "dollars".
 */
export type Template = string;

/** Keys are lower case and have no accents, periods or spaces. */
export type TemplateMap = ReadonlyMap<string, Template>;

/** Parses `key = template` entries that are separated by semicolons or line breaks. */
export function createTemplateMap(entries: string): TemplateMap {
  const matches = entries.matchAll(/(\S+) = ([^;\n]+)/g);
  return new Map(Array.from(matches, ([, key = '', template = '']) => [key, template]));
}

interface TimeTable {
  /** Variables: `hour`, and `hourName` at noon and midnight. */
  onTheHour: Template;
  /** Also has the variables `nextHour`, `minute`, `paddedMinute` ("oh five") and `minutesLeft`. */
  anyMinute: Template;
  /** Further readings by minute, with the variables of `anyMinute`. */
  byMinute: Partial<Record<number, Template>>;
  /** Words that join an hour and an offset from it: the "past" of "ten past eight". */
  offsetLinks: Template;
  /** Words that change the hour after them: the "halb" of "halb zwölf". */
  hourPrefixes?: Template;
  /** `am` and `pm` must share no reading, or 8 a.m. would match 8 p.m. */
  am: Template;
  pm: Template;
  /** May replace `am` or `pm` from 6 p.m. until 6 a.m. */
  night: Template;
  noon: Template;
  midnight: Template;
}

/** The vocabulary of one language. A rule has no reading when the table omits its field. */
export interface LanguageTable {
  spellCardinal: (value: number) => Template;
  spellOrdinal?: (value: number) => Template;
  /** Spells a multiple of 10 in the plural: "nineties". */
  spellDecade?: (value: number) => Template;
  /** Matches what follows the digits of an ordinal, without its periods. */
  ordinalSuffix?: RegExp;
  /** Whether the decimal mark is a comma, which decides the value of `1,500` and `1.500`. */
  hasDecimalComma: boolean;
  decimalPoint: Template;
  /** Sounds that are left out of the alignment: "um". */
  hesitations?: Template;
  /** One or two ordinary words that speakers also insert without meaning: "you know". */
  fillers?: Template;
  minus?: Template;
  /** The "and" of "two dollars and five cents". */
  conjunction?: Template;
  /** Replaces "one" before a scale word, a unit or a denominator. */
  article?: Template;
  /** The "the" of "Henry the Eighth". */
  regnalArticle?: Template;
  /** Read between the two ends of a range. */
  rangeLink?: Template;
  /** May be read between an amount and its unit: "dos millones de euros". */
  unitLink?: Template;
  /** Reads 100 to 9999 by hundreds. Variables: `high`, `paddedLow` and `andLow`. */
  hundreds?: Template;
  /** Words for a repeated digit, by repeat count. */
  digitRepeats?: Partial<Record<number, Template>>;
  /** Scale words by power of ten. */
  scales?: Partial<Record<number, Template>>;
  /** Variables: `numerator`, and the denominator as `ordinal` and as `cardinal`. */
  fraction?: Template;
  /** May be read between a fraction and its unit: "half a mile". */
  fractionLink?: Template;
  /** Denominators that have a word of their own. */
  denominators?: Partial<Record<number, Template>>;
  /** Variables: `amount` and `cents`. */
  priceWithoutCurrency?: Template;
  /** Currency names by the identifiers in `currencySigns.ts`. */
  currencies?: TemplateMap;
  /** Names of a currency's hundredth, by the same identifiers and under `default`. */
  subunits?: TemplateMap;
  units?: TemplateMap;
  /** Reads `30%` in a table without `units`. Variable: `amount`. */
  percentage?: Template;
  /** Units that take one of `metricPrefixes`. */
  metricUnits?: TemplateMap;
  /** The key `m` is mega, and milli has the key `milli`. */
  metricPrefixes?: TemplateMap;
  /** Readings of a unit with an exponent, by exponent. Variable: `unit`. */
  unitPowers?: Partial<Record<number, Template>>;
  /** Reads the slash in `km/h`. */
  per?: Template;
  time?: TimeTable;
  /** Variables: `day`, `month` and `monthNumber`. */
  date?: Template;
  /** May be read before the year of a date. */
  yearLink?: Template;
  /** Names separated by spaces, from January. */
  months?: string;
  /** Names separated by spaces. */
  weekdays?: string;
  /** Reads a scripture reference such as `3:16`. Variables: `chapter` and `verses`. */
  chapterAndVerse?: Template;
  /** Books of scripture, separated by spaces. */
  books?: string;
  /** Abbreviations and symbols. */
  abbreviations?: TemplateMap;
  /** Words that are abbreviations only before a number: the `No.` of `No. 5`. */
  numberLabels?: TemplateMap;
  /** Returns the full forms of a folded word that has an apostrophe at either end: `goin'`. */
  expandElision?: (key: string) => string[];
  /** Returns other spellings of a folded word. The default removes its apostrophes. */
  respell?: (key: string) => string[];
}

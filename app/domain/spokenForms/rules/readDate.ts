import type { Language } from '../createLanguage';
import { createChoice, makeOptional, createSequence, type Pattern } from '../pattern';
import { readCardinal, readInteger, readOrdinal } from './readInteger';

const MIN_ABBREVIATION_LENGTH = 3;

const DAY_BEFORE_MONTH =
  /^(\d\d?)\.?\p{L}{0,2}[ -](?:of |de )?(\p{L}+)\.?(?:[ -](?:de )?(\d{4}))?$/u;
const MONTH_BEFORE_DAY = /^(\p{L}+)\.?[ -](?:the )?(\d\d?)\p{L}{0,2}(?:[ -](\d{4}))?$/u;
const YEAR_FIRST = /^(\d{4})([./-])(\d\d?)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([./-])(\d\d?)\2(\d{4}|\d\d)$/;
const WITHOUT_YEAR = /^(\d\d?)(\/)(\d\d?)$/;

interface DateFields {
  day: string | undefined;
  /** Digits, a name or an abbreviated name. */
  month: string | undefined;
  year: string | undefined;
}

function isAbbreviationOf(name: string, text: string, { fold }: Language): boolean {
  const key = fold(text);
  return key.length >= MIN_ABBREVIATION_LENGTH && fold(name).startsWith(key);
}

/** Reads the first letters of a month or weekday as its whole name. */
export function readCalendarName(text: string, language: Language): Pattern | null {
  const { months = '', weekdays = '' } = language.table;
  const names = `${months} ${weekdays}`
    .split(' ')
    .filter((name) => isAbbreviationOf(name, text, language));
  return createChoice(...names.map((name) => language.read(name)));
}

function parseDate(text: string, locale: string): DateFields | null {
  const dayFirst = DAY_BEFORE_MONTH.exec(text);
  if (dayFirst) return { day: dayFirst[1], month: dayFirst[2], year: dayFirst[3] };
  const monthFirst = MONTH_BEFORE_DAY.exec(text);
  if (monthFirst) return { month: monthFirst[1], day: monthFirst[2], year: monthFirst[3] };
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return { year: yearFirst[1], month: yearFirst[3], day: yearFirst[4] };

  const [, first, , second, year] = YEAR_LAST.exec(text) ?? WITHOUT_YEAR.exec(text) ?? [];
  if (first === undefined) return null;
  const isMonthFirst = Number(second) > 12 || (Number(first) <= 12 && locale === 'en-US');
  return isMonthFirst ? { month: first, day: second, year } : { day: first, month: second, year };
}

function readCardinalOrOrdinal(value: number, language: Language): Pattern | null {
  return createChoice(readCardinal(value, language), readOrdinal(value, language));
}

/** Reads a date: `15 January`, `Jan 15th 2024`, `15/01/2024`, `2024-01-15`. */
export function readDate(text: string, language: Language): Pattern | null {
  const { read, table, locale } = language;
  const { day, month, year } = parseDate(text, locale) ?? {};
  if (month === undefined) return null;
  const isMonthNumeric = /^\d/.test(month);
  const months = table.months?.split(' ') ?? [];
  const monthName = isMonthNumeric
    ? months[Number(month) - 1]
    : months.find((name) => isAbbreviationOf(name, month, language));
  if (monthName === undefined) return null;

  const dayAndMonth = read(table.date, {
    day: readCardinalOrOrdinal(Number(day), language),
    month: read(monthName),
    monthNumber: isMonthNumeric && year ? readCardinalOrOrdinal(Number(month), language) : null,
  });
  if (year === undefined) return dayAndMonth;
  return createSequence(
    dayAndMonth,
    makeOptional(read(table.yearLink)),
    readInteger(year, language),
  );
}

import type { Language } from '../createLanguage';
import { createChoice, makeOptional, createSequence, SILENT, type Pattern } from '../pattern';
import { readCardinal, readPadded } from './readInteger';
import { readUnit } from './readUnit';

/** Groups: hour, minute, second, and the `a` or `p` of a.m. or p.m. */
const TIME =
  /^([01]?\d|2[0-4])(?!$)(?:(?:[:.]| ?h ?)([0-5]\d))?(?::([0-5]\d))?(?: ?(?:h|hs|hrs?|uhr))?(?: ?([ap])\.? ?m\.?)?$/;

function readHourName(hour: number, { read, table }: Language): Pattern | null {
  if (hour % 12 !== 0) return null;
  return read(hour === 12 ? table.time?.noon : table.time?.midnight);
}

/** Reads an hour of the 24-hour clock. The 12-hour reading of 0 needs a written a.m. */
function readHour(hour: number, hasPeriod: boolean, language: Language): Pattern | null {
  return createChoice(
    readCardinal(hour, language),
    hour > 12 ? readCardinal(hour % 12 || 12, language) : null,
    hour === 0 && hasPeriod ? readCardinal(12, language) : null,
    readHourName(hour, language),
  );
}

/** Reads `1:02:03` as "one hour two minutes and three seconds". */
function readDuration(fields: readonly string[], language: Language): Pattern | null {
  const conjunction = makeOptional(language.read(language.table.conjunction));
  const [hours = null, minutes = null, seconds = null] = ['h', 'min', 's'].map((symbol, index) =>
    createSequence(readCardinal(Number(fields[index]), language), readUnit(symbol, language)),
  );
  return createSequence(hours, conjunction, minutes, conjunction, seconds);
}

/** Reads a time of day: `8:05`, `2 p.m.`, `14h30`, `11.30 Uhr`. */
export function readTime(text: string, language: Language): Pattern | null {
  const { read, table } = language;
  const [, hourDigits, minuteDigits = '00', secondDigits, period] = TIME.exec(text) ?? [];
  if (hourDigits === undefined || table.time === undefined) return null;

  const hasPeriod = period !== undefined;
  const periodOffset = period === 'p' ? 12 : 0;
  const hour = hasPeriod ? (Number(hourDigits) % 12) + periodOffset : Number(hourDigits);
  const minute = Number(minuteDigits);
  const variables = {
    hour: createChoice(readHour(hour, hasPeriod, language), readPadded(hourDigits, language)),
    hourName: minute === 0 ? readHourName(hour, language) : null,
    nextHour: readHour(hour + 1, hasPeriod, language),
    minute: readCardinal(minute, language),
    paddedMinute: readPadded(minuteDigits, language),
    minutesLeft: minute > 30 ? readCardinal(60 - minute, language) : null,
  };
  const hourAndMinute = createChoice(
    read(minute === 0 ? table.time.onTheHour : table.time.anyMinute, variables),
    read(table.time.byMinute[minute], variables),
  );
  const clock = createChoice(
    Number(secondDigits) > 0 ? null : hourAndMinute,
    secondDigits === undefined
      ? null
      : readDuration([hourDigits, minuteDigits, secondDigits], language),
  );

  const periodWords = createChoice(
    read(hour >= 12 && hour < 24 ? table.time.pm : table.time.am),
    hour >= 18 || hour < 6 ? read(table.time.night) : null,
  );
  if (hasPeriod) return createChoice(createSequence(clock, periodWords), variables.hourName);
  // With a decimal point, a bare `2.30` is a number.
  if (!table.hasDecimalComma && /^[\d.]+$/.test(text)) return null;
  const is24HourClock = hour > 12 || /^0|h/.test(text);
  return createSequence(clock, is24HourClock ? makeOptional(periodWords) : SILENT);
}

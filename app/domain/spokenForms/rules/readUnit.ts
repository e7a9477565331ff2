import type { Language } from '../createLanguage';
import { createChoice, createSequence, type Pattern } from '../pattern';

/** The units whose folded prefix `m` is milli. `expandMilliPrefix` marks the others: `mW`, `mJ`. */
const USUAL_MILLI_SYMBOL = /^m[mglsv]$/;

/** Splits a folded `symbol` into its key in `metricPrefixes` and its key in `metricUnits`. */
function splitPrefix(symbol: string): [prefix: string, unit: string] {
  if (symbol.startsWith('milli')) return ['milli', symbol.slice('milli'.length)];
  return [USUAL_MILLI_SYMBOL.test(symbol) ? 'milli' : symbol.charAt(0), symbol.slice(1)];
}

function readSimpleUnit(symbol: string, { read, table }: Language): Pattern | null {
  const [prefix, unit] = splitPrefix(symbol);
  return createChoice(
    read(table.units?.get(symbol)),
    read(table.metricUnits?.get(symbol)),
    createSequence(read(table.metricPrefixes?.get(prefix)), read(table.metricUnits?.get(unit))),
  );
}

/** Reads a unit symbol with an optional metric prefix and exponent: `%`, `kg`, `km2`. */
export function readUnit(symbol: string, language: Language): Pattern | null {
  const power = language.table.unitPowers?.[Number(symbol.slice(-1))];
  if (power === undefined) return readSimpleUnit(symbol, language);
  const unit = readSimpleUnit(symbol.slice(0, -1), language);
  return unit && language.read(power, { unit });
}

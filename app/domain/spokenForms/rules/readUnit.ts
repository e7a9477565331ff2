import type { Language } from '../createLanguage';
import { choice, sequence, type Pattern } from '../pattern';

function readSimpleUnit(symbol: string, { read, table }: Language): Pattern | null {
  return choice(
    read(table.units?.get(symbol)),
    read(table.metricUnits?.get(symbol)),
    sequence(
      read(table.metricPrefixes?.get(symbol.charAt(0))),
      read(table.metricUnits?.get(symbol.slice(1))),
    ),
  );
}

/** Reads a unit symbol with an optional metric prefix and exponent: `%`, `kg`, `km2`. */
export function readUnit(symbol: string, language: Language): Pattern | null {
  const power = language.table.unitPowers?.[Number(symbol.slice(-1))];
  if (power === undefined) return readSimpleUnit(symbol, language);
  const unit = readSimpleUnit(symbol.slice(0, -1), language);
  return unit && language.read(power, { unit });
}

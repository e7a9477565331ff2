import { toCardinal, toOrdinal } from 'n2words/it-IT';

import { createTemplateMap, type LanguageTable, type Template } from './types';

/** 101st to 110th also have a form that keeps the short ordinal: "centodecimo". */
function spellOrdinal(value: number): Template {
  const remainder = value % 100;
  const spellings = [toOrdinal(value).replace(/^un /, '').replace('centoun', 'cent o? un')];
  if (value > 100 && remainder >= 1 && remainder <= 10)
    spellings.push(toCardinal(value - remainder) + toOrdinal(remainder));
  return spellings.map((spelling) => spelling.replace(/o$/, ' o|a|i|e')).join(', ');
}

export const ITALIAN: LanguageTable = {
  spellCardinal: (value) =>
    toCardinal(value)
      .replaceAll(' e ', ' ')
      .replace(/cento?(?=ott|un)/g, 'cent o|oe? ')
      .replace(/(cento|mille|mila|ilion[ei]|iliard[oi])(?=.)/g, '$1 e? ')
      .replace(/(vent|trent|ant)(?=uno|otto)/g, '$1 i|a? ')
      .replaceAll('uno', 'un o|a? '),
  spellOrdinal,
  ordinalSuffix: /^(°|(esim|m)?[oaie])$/,
  hasDecimalComma: true,
  decimalPoint: 'virgola|punto',
  hesitations: 'eh|ehm',
  fillers: 'cioè|allora|tipo|insomma|diciamo|ecco|praticamente',
  minus: 'meno',
  conjunction: 'e',
  rangeLink: 'a|al|e',
  unitLink: 'di|d',
  scales: { 3: 'mila', 6: 'milion e|i', 9: 'miliard o|i', 12: 'bilion e|i' },
  fraction: '{numerator} {ordinal}, {numerator} su|fratto {cardinal}',
  denominators: { 2: 'mezz o|a|i' },
  priceWithoutCurrency: '{amount} e {cents}',
  currencies: createTemplateMap(`
    dollar = dollar o|i; euro = euro; pound = sterlin a|e; yen = yen|yuan; rupee = rupi a|e
    won = won; ruble = rubl o|i; real = real; peso = peso s?; franc = franco|franchi svizzeri?
    lira = lir a|e; bitcoin = bitcoin`),
  subunits: createTemplateMap('default = centesim o|i, cent; pound = penny|pence'),
  metricPrefixes: createTemplateMap(`
    t = tera; g = giga; m = mega; k = chilo|kilo; d = deci; c = centi; milli = milli
    μ = micro; n = nano`),
  metricUnits: createTemplateMap(`
    m = metr o|i; g = gramm o|i; l = litr o|i; s = second o|i; w = watt; wh = wattor a|e; v = volt
    hz = hertz; b = byte|bit`),
  units: createTemplateMap(`
    % = per-cento; ‰ = per-mille; ° = grad o|i; °c = grad o|i celsius|centigradi?
    °f = grad o|i fahrenheit?; kg = chil o|i; gb = giga; t = tonnellat a|e; q = quintal e|i
    ha = ettar o|i; mq = metr o|i quadr|quadrat o|i; mph = miglia orarie|allora; sec = second o|i
    min = minut o|i; h = or a|e; km/h = chilometri-orari`),
  unitPowers: { 2: '{unit} quadr|quadrat o|i', 3: '{unit} cub o|i' },
  per: 'per|al|all',
  time: {
    onTheHour: '{hour} in-punto?',
    anyMinute:
      '{hour} e? {minute}|{paddedMinute} minuto|minuti?, {nextHour} meno {minutesLeft} minuti?',
    byMinute: {
      15: '{hour} e un? quarto',
      30: '{hour} e mezz a|o',
      45: '{nextHour} meno un? quarto, {hour} e tre-quarti',
    },
    offsetLinks: 'meno',
    am: 'di|del|della mattina|mattino',
    pm: 'di|del|della pomeriggio|sera',
    night: 'di|della notte',
    noon: 'mezzogiorno',
    midnight: 'mezzanotte',
  },
  date: '{day} di? {month}|{monthNumber}',
  yearLink: 'del',
  months:
    'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  weekdays: 'lunedì martedì mercoledì giovedì venerdì sabato domenica',
  chapterAndVerse: 'capitolo? {chapter} versett o|i {verses}',
  abbreviations: createTemplateMap(`
    & = e; + = più; = = uguale a?; @ = chiocciola; # = numero; × = per; x = per; ÷ = diviso
    . = punto; / = barra; - = trattino; : = a; sig = signor e?; sigra = signora; signa = signorina
    sigg = signori; dott = dottor e?; dr = dottor e?; dottssa = dottoressa; prof = professor e?
    profssa = professoressa; avv = avvocato; ing = ingegner e?; arch = architetto; on = onorevole
    egr = egregio; gent = gentile; s = san|santo|santa; ecc = eccetera; es = esempio; ca = circa
    pag = pagina; tel = telefono; ac = avanti-cristo; dc = dopo-cristo`),
  numberLabels: createTemplateMap('n = numero; n° = numero; art = articolo; cap = capitolo'),
  // An initial h is silent: "hanno" and "anno".
  respell: (key) => [key.replace(/\bh(?=[ao])|'/g, '')],
};

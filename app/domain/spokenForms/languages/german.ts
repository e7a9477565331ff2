import { toCardinal, toOrdinal } from 'n2words/de-DE';

import { createTemplateMap, type LanguageTable, type Template } from './types';

function addVariants(words: string): Template {
  return words
    .replace(/(hundert|tausend)(?!ste|$)/g, '$1 und? ')
    .replace(/ein(?=hundert|tausend)/g, 'ein? ')
    .replace(/eins$/, 'ein s|e|er|em|en|es?')
    .replaceAll('eins', 'ein s? ')
    .replaceAll('zwei', ' zwei|zwo ')
    .replace('siebte', 'sieb en? te');
}

export const GERMAN: LanguageTable = {
  spellCardinal: (value) => addVariants(toCardinal(value)),
  spellOrdinal: (value) => `${addVariants(toOrdinal(value))} r|s|m|n|ns?`,
  // An ordinal is written with a period, which is punctuation and so not part of the word.
  ordinalSuffix: /^(s?te[rsmn]?)?$/,
  hasDecimalComma: true,
  decimalPoint: 'komma|punkt',
  hesitations: 'äh|ähm|hm',
  fillers: 'also|halt|eben|ja|naja|quasi|sozusagen|genau|okay',
  minus: 'minus',
  conjunction: 'und',
  regnalArticle: 'der|die|des|dem|den',
  rangeLink: 'bis|und|zu',
  hundreds: '{high} {paddedLow}, {high} hundert {andLow}',
  scales: { 3: 'tausend', 6: 'million en?', 9: 'milliarde n?', 12: 'billion en?' },
  fraction: '{numerator} {ordinal} l|ln, {numerator} von|durch {cardinal}',
  denominators: { 2: 'halb e|er|es|em|en?' },
  priceWithoutCurrency: '{amount} {cents}',
  currencies: createTemplateMap(`
    dollar = us? dollar s?; euro = euro s?; pound = pfund sterling?; yen = yen|yuan
    rupee = rupie n?; won = won; ruble = rubel; real = real; peso = peso s?
    franc = schweizer? franken; lira = lira|lire; bitcoin = bitcoin s?`),
  subunits: createTemplateMap('default = cent s?; pound = penny|pence; franc = rappen'),
  metricPrefixes: createTemplateMap(`
    t = tera; g = giga; m = mega; k = kilo; d = dezi; c = zenti; milli = milli
    μ = mikro; n = nano`),
  metricUnits: createTemplateMap(`
    m = meter n?; g = gramm; l = liter n?; s = sekunde n?; w = watt; wh = wattstunde n?; v = volt
    hz = hertz; b = byte|bit s?; j = joule; cal = kalorie n?`),
  units: createTemplateMap(`
    % = prozent; ‰ = promille; ° = grad; °c = grad celsius?; °f = grad fahrenheit?; kg = kilo
    t = tonne n?; ha = hektar; qm = quadratmeter n?; km/h = stundenkilometer n?, kmh; ct = cent
    mph = meile n? pro-stunde; ps = pferdestärke n?; sek = sekunde n?; min = minute n?
    h = stunde n?, uhr; std = stunde n?`),
  unitPowers: { 2: 'quadrat {unit}', 3: 'kubik {unit}' },
  per: 'pro|je|in-der|im',
  time: {
    onTheHour: '{hour} uhr, {hourName}',
    anyMinute:
      '{hour} uhr? {minute}|{paddedMinute}, {minute} minute|minuten? nach {hour}, ' +
      '{minutesLeft} minute|minuten? vor {nextHour}',
    byMinute: {
      15: 'viertel nach {hour}, viertel {nextHour}',
      20: 'zehn-vor-halb {nextHour}',
      25: 'fünf-vor-halb {nextHour}',
      30: 'halb {nextHour}',
      35: 'fünf-nach-halb {nextHour}',
      40: 'zehn-nach-halb {nextHour}',
      45: 'viertel-vor|dreiviertel {nextHour}',
    },
    offsetLinks: 'nach|vor',
    hourPrefixes: 'halb|viertel|dreiviertel',
    am: 'morgens|früh|vormittags',
    pm: 'mittags|nachmittags|abends',
    night: 'nachts',
    noon: 'mittag',
    midnight: 'mitternacht',
  },
  date: '{day} {month}|{monthNumber}',
  months: 'januar februar märz april mai juni juli august september oktober november dezember',
  weekdays: 'montag dienstag mittwoch donnerstag freitag samstag sonntag',
  chapterAndVerse: 'kapitel? {chapter} vers e? {verses}',
  abbreviations: createTemplateMap(`
    & = und; + = plus; = = ist? gleich; @ = at; # = nummer; § = paragraf|paragraph; × = mal
    x = mal; ÷ = geteilt? durch; . = punkt; / = schrägstrich; - = strich|bindestrich; : = zu
    1,5 = anderthalb; hr = herr n?; fr = frau; dr = doktor; prof = professor in?; mr = mister
    mrs = misses; ms = miss; st = sankt; nr = nummer; str = straße; zb = zum-beispiel
    dh = das-heißt; ua = unter-anderem; usw = und-so-weiter; bzw = beziehungsweise
    ca = circa|zirka; etc = et-cetera; evtl = eventuell; ggf = gegebenenfalls; inkl = inklusive
    vgl = vergleiche; bspw = beispielsweise; sog = sogenannte r|s|m|n?; tel = telefon
    mio = million en?; mrd = milliarde n?; vchr = vor-christus; nchr = nach-christus
    jh = jahrhundert s?`),
  numberLabels: createTemplateMap('s = seite; art = artikel; abs = absatz; kap = kapitel'),
};

import { toCardinal as toBelgianCardinal, toOrdinal as toBelgianOrdinal } from 'n2words/fr-BE';
import { toCardinal, toOrdinal } from 'n2words/fr-FR';

import { createTemplateMap, type LanguageTable, type Template } from './types';

/** Joins the standard and the Belgian or Swiss spelling, and makes silent plurals optional. */
function addVariants(standardWords: string, belgianWords: string): Template {
  return [...new Set([standardWords, belgianWords])]
    .join(', ')
    .replaceAll('-', ' ')
    .replace(/(cent|illion|illiard)s?(?=[ ,]|$)/g, '$1 s?')
    .replace(/quatre vingts?\b/g, 'quatre-vingt|quatre-vingts|huitante|octante')
    .replace(/(?<=ante|vingt)( et)?(?= un| onz)/g, ' et?')
    .replace(/\bun(?=[ ,]|$)/g, 'un|une')
    .replace(/mille(?= )/g, 'mille|mil');
}

export const FRENCH: LanguageTable = {
  spellCardinal: (value) => addVariants(toCardinal(value), toBelgianCardinal(value)),
  spellOrdinal: (value) =>
    addVariants(toOrdinal(value), toBelgianOrdinal(value))
      .replace(/^un\|une /, '')
      .replace(/(?=, )|$/g, ' s?')
      .replace(/^premier/, 'premier|première')
      .replace(/^deuxième/, 'deuxième|second|seconde'),
  ordinalSuffix: /^(°|(e|i?eme|me|er|e?re|n?de?)s?)$/,
  hasDecimalComma: true,
  decimalPoint: 'virgule|point',
  hesitations: 'euh|hum',
  fillers: 'ben|bah|bon|genre|enfin|alors|voilà|quoi|en-fait|du-coup|pardon',
  minus: 'moins',
  conjunction: 'et',
  rangeLink: 'à|au|et',
  unitLink: 'de|d',
  hundreds: '{high} cent s? {andLow}',
  scales: { 1: 'vingts', 3: 'mille', 6: 'million s?', 9: 'milliard s?', 12: 'billion s?' },
  fraction: '{numerator} {ordinal}, {numerator} sur {cardinal}',
  denominators: { 2: 'demi e? s?', 3: 'tiers', 4: 'quart s?' },
  priceWithoutCurrency: '{amount} {cents}',
  currencies: createTemplateMap(`
    dollar = dollar s? américain|américains|canadien|canadiens?; euro = euro s?
    pound = livre s? sterling?; yen = yen|yuan s?; rupee = roupie s?; won = won s?
    ruble = rouble s?; real = réal|réaux; peso = peso s?; franc = franc s? suisse|suisses?
    lira = lire|livre s?; bitcoin = bitcoin s?`),
  subunits: createTemplateMap(
    'default = centime s?; dollar = centime|cent|sou s?; pound = penny|pence',
  ),
  metricPrefixes: createTemplateMap(`
    t = téra; g = giga; m = méga; k = kilo; d = déci; c = centi; milli = milli
    μ = micro; n = nano`),
  metricUnits: createTemplateMap(`
    m = mètre s?; g = gramme s?; l = litre s?; s = seconde s?; w = watt s?; wh = watt s? heure s?
    v = volt s?; hz = hertz; o = octet s?; b = bit s?`),
  units: createTemplateMap(`
    % = pour-cent s?; ‰ = pour-mille; ° = degré s?; °c = degré s? celsius?
    °f = degré s? fahrenheit?; kg = kilo s?; go = giga s?; t = tonne s?; lb = livre s?
    oz = once s?; ha = hectare s?; km/h = kilomètre s? heure; sec = seconde s?; min = minute s?
    mn = minute s?; h = heure s?; j = jour s?`),
  unitPowers: { 2: '{unit} carré s?', 3: '{unit} cube s?' },
  per: 'par|à-l',
  time: {
    onTheHour: '{hour} heure s?, {hourName}',
    anyMinute:
      '{hour} heure|heures? et? {minute}|{paddedMinute} minute|minutes?, ' +
      '{nextHour} heure|heures? moins {minutesLeft}',
    byMinute: {
      15: '{hour} heure|heures? et|un quart',
      30: '{hour} heure|heures? et demi e?',
      45: '{nextHour} heure|heures? moins le|un? quart, {hour} heure|heures? trois-quarts',
    },
    offsetLinks: 'moins|le',
    am: 'du-matin',
    pm: 'de-laprès-midi|du-soir',
    night: 'de-la-nuit',
    noon: 'midi',
    midnight: 'minuit',
  },
  date: '{day} {month}|{monthNumber}',
  months: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  weekdays: 'lundi mardi mercredi jeudi vendredi samedi dimanche',
  chapterAndVerse: 'chapitre? {chapter} verset s? {verses}',
  abbreviations: createTemplateMap(`
    & = et; + = plus; = = égal e?; @ = arobase; # = numéro; × = fois; x = fois; ÷ = divisé-par
    . = point; / = slash|sur; - = tiret; m = monsieur; mr = monsieur; mm = messieurs; mme = madame
    mmes = mesdames; mlle = mademoiselle; mlles = mesdemoiselles; dr = docteur; drs = docteurs
    dre = docteure; pr = professeur; me = maître; mgr = monseigneur; st = saint; ste = sainte
    av = avenue|avant; apr = après; jc = jésus-christ; bd = boulevard; cie = compagnie
    etc = et cetera|caetera; pex = par-exemple; cad = cest-à-dire; env = environ; p = page
    dres = docteures; prs = professeurs; sts = saints; stes = saintes`),
  numberLabels: createTemplateMap('no = numéro; n° = numéro; art = article; chap = chapitre'),
  // The plural endings of "amis" and "parlent" are silent, but "les" differs from "le".
  respell: (key) => [key.replace(/(?<=..)(?<!^.e)s$|(?<=.{3}(?<!em)e)nt$/, '').replaceAll("'", '')],
};

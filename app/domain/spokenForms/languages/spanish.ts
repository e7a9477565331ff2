import { toCardinal, toOrdinal } from 'n2words/es-ES';

import { createTemplateMap, type LanguageTable, type Template } from './types';

/** n2words has nonstandard stems for these hundreds. */
const ORDINAL_STEMS = createTemplateMap(`
  cuadricent = cuadringent; quincent = quingent; septicent = septingent; octicent = octingent
  nonicent = noningent`);

/** Adds the genders, the plurals and the short forms: "primer", "undécima", "decimoctavo". */
function spellOrdinal(value: number): Template {
  const isWholeThousands = value > 1000 && value < 1e6 && value % 1000 === 0;
  return (isWholeThousands ? `${toCardinal(value).replaceAll(' ', '')}ésimo` : toOrdinal(value))
    .replace(/[a-z]+cent/, (stem) => ORDINAL_STEMS.get(stem) ?? stem)
    .replace('séptim', 'sé p? tim')
    .replace(/^décimo primero$/, '$&, undécimo')
    .replace(/^décimo segundo$/, '$&, duodécimo')
    .replace(/(?<=primer|tercer)o\b|o(?= octavo)/g, ' o|a|os|as?')
    .replace(/o(?=[ ,]|$)/g, ' o|a|os|as');
}

export const SPANISH: LanguageTable = {
  spellCardinal: (value) =>
    toCardinal(value)
      .replaceAll(' y ', ' y|i ')
      .replaceAll('dieci', 'dieci|diez-y ')
      .replaceAll('veinti', 'veinti|veinte-y ')
      .replace(/uno\b/g, 'uno|un|una')
      .replaceAll('ientos', 'ient os|as'),
  spellOrdinal,
  ordinalSuffix: /^(°|er|(er|[rdtmvn])?[oa]s?)$/,
  hasDecimalComma: true,
  decimalPoint: 'coma|punto|con',
  hesitations: 'eh|em|mm',
  fillers: 'este|pues|bueno|o-sea|vale|digamos|en-plan|perdón',
  minus: 'menos',
  conjunction: 'y|con',
  rangeLink: 'a|al|hasta|y',
  unitLink: 'de',
  scales: {
    2: 'ciento',
    3: 'mil',
    6: 'millón|millones',
    9: 'mil-millones|millardo|millardos',
    12: 'billón|billones',
  },
  fraction:
    '{numerator} {ordinal} parte|partes?, {numerator} {cardinal} a? vo|vos|va|vas parte|partes?, ' +
    '{numerator} sobre|de|entre {cardinal}',
  denominators: { 2: 'medio|media s?', 3: 'tercio s?' },
  priceWithoutCurrency: '{amount} con? {cents}',
  currencies: createTemplateMap(`
    dollar = dólar es? estadounidense|estadounidenses|americano|americanos?, peso s?
    euro = euro s?; pound = libra s? esterlina|esterlinas?; yen = yen|yuan es?; rupee = rupia s?
    won = won es?; ruble = rublo s?; real = real es?; peso = peso s?; franc = franco s?
    lira = lira s?; bitcoin = bitcoin s|es?`),
  subunits: createTemplateMap('default = centavo|céntimo s?; pound = penique s?'),
  metricPrefixes: createTemplateMap(`
    t = tera; g = giga; m = mega; k = kilo; d = deci; c = centi; milli = mili
    μ = micro; n = nano`),
  metricUnits: createTemplateMap(`
    m = metro s?; g = gramo s?; l = litro s?; s = segundo s?; w = vatio|watt s?
    wh = vatio s? por? hora; v = voltio s?; hz = hercio s?; b = byte|bit s?`),
  units: createTemplateMap(`
    % = por ciento|cien; ‰ = por-mil; ° = grado s?; °c = grado s? celsius|centígrado|centígrados?
    °f = grado s? fahrenheit|farenheit?; kg = kilo s?; gr = gramo s?; gb = giga s?; t = tonelada s?
    lb = libra s?; oz = onza s?; ft = pie s?; in = pulgada s?; mi = milla s?; ha = hectárea s?
    mph = milla s? por-hora; kph = kilómetro s? por-hora; seg = segundo s?; min = minuto s?
    h = hora s?; hs = horas; hrs = horas`),
  unitPowers: { 2: '{unit} cuadrad o|a s?', 3: '{unit} cúbic o|a s?' },
  per: 'por|al|a-la',
  time: {
    onTheHour: '{hour} hora|horas? en-punto?',
    anyMinute:
      '{hour} hora|horas? y|con? {minute}|{paddedMinute} minuto|minutos?, ' +
      '{nextHour} menos {minutesLeft}, {minutesLeft} para la|las {nextHour}',
    byMinute: {
      15: '{hour} y cuarto',
      30: '{hour} y media',
      45: '{nextHour} menos cuarto, un? cuarto para la|las {nextHour}',
    },
    offsetLinks: 'menos',
    am: 'am|a-eme|de-la-mañana|de-la-madrugada',
    pm: 'pm|pe-eme|del-mediodía|de-la-tarde',
    night: 'de-la-noche',
    noon: 'mediodía',
    midnight: 'medianoche',
  },
  date: '{day} de {month}, {month} {day}, {day} del {monthNumber}',
  yearLink: 'de|del',
  months:
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  weekdays: 'lunes martes miércoles jueves viernes sábado domingo',
  chapterAndVerse: 'capítulo? {chapter} versículo s? {verses}',
  abbreviations: createTemplateMap(`
    & = y; + = más; = = es? igual a?; @ = arroba; # = número; × = por; x = por; ÷ = entre
    . = punto; / = barra; - = guion; : = a; sr = señor; sra = señora; srta = señorita
    sres = señores; dr = doctor; dra = doctora; d = don; dna = doña; prof = profesor
    profa = profesora; lic = licenciad o|a; ing = ingenier o|a; ud = usted; uds = ustedes
    vd = usted; vds = ustedes; sta = santa; sto = santo; av = avenida; avda = avenida
    etc = etcétera; pej = por-ejemplo; aprox = aproximadamente; eeuu = estados-unidos
    pag = página; num = número; tel = teléfono; ac = antes-de-cristo; dc = después-de-cristo`),
  numberLabels: createTemplateMap('no = número; n° = número; art = artículo; cap = capítulo'),
  // An h is silent, and b and v are one sound: "hecho" and "echo", "tubo" and "tuvo".
  respell: (key) => [key.replace(/(?<!c)h(?=[aeiou])|'/g, '').replaceAll('v', 'b')],
};

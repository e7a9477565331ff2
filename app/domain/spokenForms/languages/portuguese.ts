import { toCardinal, toOrdinal } from 'n2words/pt-PT';

import { createTemplateMap, type LanguageTable, type Template } from './types';

const BILLION = 1e9;
const TRILLION = 1e12;

/** Adds feminine forms and Brazilian spellings to the European spelling from n2words. */
function spellLongScale(value: number): Template {
  return toCardinal(value)
    .replace(/^(um )?mil\b/, 'um? mil')
    .replace(/(mil|ão|ões) (e )?/g, '$1 e? ')
    .replace(/\bum\b/g, 'um|uma')
    .replaceAll('dois', 'dois|duas')
    .replaceAll('entos', 'ent os|as')
    .replaceAll('deza', 'dez a|e ')
    .replaceAll('catorze', 'catorze|quatorze');
}

/** Brazil says "um bilhão" where Portugal says "mil milhões". */
function spellShortScale(value: number): Template {
  if (value < BILLION) return spellLongScale(value);
  const [scale, name] = value < TRILLION ? [BILLION, 'bilh'] : [TRILLION, 'trilh'];
  const head = `${spellLongScale(Math.floor(value / scale))} ${name} ão|ões`;
  return value % scale === 0 ? head : `${head} e? ${spellShortScale(value % scale)}`;
}

export const PORTUGUESE: LanguageTable = {
  spellCardinal: (value) =>
    value < BILLION ? spellLongScale(value) : `${spellLongScale(value)}, ${spellShortScale(value)}`,
  spellOrdinal: (value) =>
    toOrdinal(value)
      .replace('tricent', 'tri|tre cent')
      .replace('sexcent', 'sex|seis cent')
      .replace('septua', 'se p? tua')
      .replace(/o(?= |$)/g, ' o|a|os|as'),
  ordinalSuffix: /^(°|[oa]s?)$/,
  hasDecimalComma: true,
  decimalPoint: 'vírgula|ponto',
  hesitations: 'ahn|hum',
  fillers: 'tipo|né|então|assim|bem|pronto|quer-dizer',
  minus: 'menos',
  conjunction: 'e',
  rangeLink: 'a|até|e',
  unitLink: 'de',
  scales: {
    2: 'cento',
    3: 'mil',
    6: 'milh ão|ões',
    9: 'bilh ão|ões, mil-milhões',
    12: 'trilh|bili ão|ões',
  },
  fraction: '{numerator} {ordinal}, {numerator} {cardinal} avos, {numerator} sobre|em {cardinal}',
  denominators: { 2: 'meio|meia s?', 3: 'terço s?' },
  priceWithoutCurrency: '{amount} e {cents}',
  currencies: createTemplateMap(`
    dollar = dólar es? americano|americanos?; euro = euro s?; pound = libra s? esterlinas?
    yen = iene|yuan s?; rupee = rupia s?; won = won s?; ruble = rublo s?; real = real|reais
    peso = peso s?; franc = franco s?; lira = lira s?; bitcoin = bitcoin s?`),
  subunits: createTemplateMap('default = centavo|cêntimo s?; pound = pêni|pence'),
  metricPrefixes: createTemplateMap(`
    t = tera; g = giga; m = mega; k = quilo|kilo; d = deci; c = centi; milli = mili
    μ = micro; n = nano`),
  metricUnits: createTemplateMap(`
    m = metro s?; g = grama s?; l = litro s?; s = s? segundo s?; w = watt s?; wh = watt s? hora s?
    v = volt s?; hz = hertz; b = byte|bit s?`),
  units: createTemplateMap(`
    % = por-cento; ‰ = por-mil; ° = grau s?; °c = grau s? celsius|centígrados?
    °f = grau s? fahrenheit?; kg = quilo s?; gb = giga s?; t = tonelada s?; lb = libra s?
    ha = hectare s?; mph = milha s? por-hora; seg = segundo s?; min = minuto s?; h = hora s?`),
  unitPowers: { 2: '{unit} quadrado s?', 3: '{unit} cúbico s?' },
  per: 'por|ao',
  time: {
    onTheHour: '{hour} hora|horas? em-ponto?',
    anyMinute:
      '{hour} hora|horas? e {minute} minuto|minutos?, ' +
      '{minutesLeft} minutos? para|pra|pras|pro a|as|o? {nextHour}',
    byMinute: {
      15: '{hour} e um-quarto',
      30: '{hour} hora|horas? e meia',
      45: 'um-quarto para|pra|pras|pro a|as|o? {nextHour}',
    },
    offsetLinks: 'para|pras',
    am: 'da manhã|madrugada',
    pm: 'da tarde',
    night: 'da-noite',
    noon: 'meio-dia',
    midnight: 'meia-noite',
  },
  date: '{day} de {month}, {day} do {monthNumber}',
  yearLink: 'de',
  months:
    'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  weekdays: 'segunda terça quarta quinta sexta sábado domingo',
  chapterAndVerse: 'capítulo? {chapter} versículo s? {verses}',
  abbreviations: createTemplateMap(`
    & = e; + = mais; = = igual a?; @ = arroba; # = número; § = parágrafo; × = vezes; x = vezes|por
    ÷ = dividido-por; . = ponto; / = barra; - = traço|hífen; : = a|para; sr = senhor
    sra = senhora; srta = senhorita; srs = senhores; dr = doutor; dra = doutora; d = dom|dona
    prof = professor; profa = professora; eng = engenheir o|a; exmo = excelentíssimo
    exma = excelentíssima; sta = santa; sto = santo; av = avenida; r = rua; etc = et-cetera
    pex = por-exemplo; pag = página; tel = telefone; ac = antes-de-cristo; dc = depois-de-cristo`),
  numberLabels: createTemplateMap('no = número; n° = número; art = artigo; cap = capítulo'),
};

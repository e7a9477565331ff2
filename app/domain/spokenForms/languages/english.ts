import { toCardinal, toOrdinal } from 'n2words/en-US';

import { expandEnglishElision, respellEnglish } from './respellEnglish';
import { createTemplateMap, type LanguageTable, type Template } from './types';

function addVariants(words: string): Template {
  return words
    .replace(/(hundred|thousand|illion)(?= )/g, '$1 and?')
    .replace(/^one(?= )/, 'one|a?')
    .replace(/thousand$/, 'thousand|grand')
    .replace(/^zero$/, 'zero|oh|o|nought|nil');
}

export const ENGLISH: LanguageTable = {
  spellCardinal: (value) => addVariants(toCardinal(value)),
  spellOrdinal: (value) => addVariants(toOrdinal(value)),
  spellDecade: (value) => `${toCardinal(value).replace(/y$/, 'ie')}s`,
  ordinalSuffix: /^(st|nd|rd|th)s?$/,
  hasDecimalComma: false,
  decimalPoint: 'point|dot',
  hesitations: 'um|umm|uh|er|erm|ah|hmm',
  fillers: 'you-know|i-mean|sort-of|kind-of|like|so|well|okay|right|actually|basically|sorry',
  minus: 'minus|negative',
  conjunction: 'and',
  article: 'a|an',
  regnalArticle: 'the',
  rangeLink: 'to|through|till|until|and|or',
  hundreds: '{high} {paddedLow}, {high} hundred {andLow}',
  digitRepeats: { 2: 'double', 3: 'triple' },
  scales: { 3: 'thousand|grand', 6: 'million', 9: 'billion', 12: 'trillion' },
  fraction: '{numerator} {ordinal} s?, {numerator} over|out-of|in {cardinal}',
  fractionLink: 'of? a|an',
  denominators: { 2: 'half|halves', 4: 'quarter s?' },
  priceWithoutCurrency: '{amount} {cents}',
  currencies: createTemplateMap(`
    dollar = us|united-states|american|australian|canadian|new-zealand|hong-kong|singapore? dollar s?, buck s?
    euro = euro s?; pound = british? pound s? sterling?, quid; yen = japanese|chinese? yen|yuan
    rupee = indian? rupee s?; won = korean? won; ruble = ruble|rouble s?; real = real|reais
    peso = peso s?; franc = swiss? franc s?; lira = lira|liras|lire; bitcoin = bitcoin s?`),
  subunits: createTemplateMap('default = cent s?; pound = pence|penny|p; rupee = paise|paisa'),
  metricPrefixes: createTemplateMap(`
    t = tera; g = giga; m = mega; k = kilo; d = deci; c = centi; milli = milli
    μ = micro; n = nano`),
  metricUnits: createTemplateMap(`
    m = meter s?; g = gram s?; l = liter s?; s = second s?; w = watt s?; wh = watt-hour s?
    v = volt s?; hz = hertz; b = byte|bit s?; bps = bit|byte s? per-second; j = joule s?
    pa = pascal s?; cal = calorie s?`),
  units: createTemplateMap(`
    % = percent; ‰ = per-mille; ¢ = cent s?; p = pence; x = times; bp = basis-point s?
    bps = basis-point s?; ° = degree s?; °c = degree s? celsius|centigrade|c?, celsius
    °f = degree s? fahrenheit|f?, fahrenheit; kg = kilo s?; gb = gig s?; pb = petabyte s?
    t = ton|tonne s?; lb = pound s?; lbs = pounds; oz = ounce s?; floz = fluid-ounce s?
    in = inch es?; ft = foot|feet; yd = yard s?; mi = mile s?; ha = hectare s?; ac = acre s?
    gal = gallon s?; qt = quart s?; pt = pint|point s?; tsp = teaspoon s?; tbsp = tablespoon s?
    cc = cubic-centimeter s?; hp = horsepower; db = decibel s?; mah = milliamp-hour s?
    mph = mile s? per|an hour; kph = kilometer s? per|an hour; mpg = mile s? per-gallon
    rpm = revolution s? per-minute; fps = frame s? per-second; sqft = square foot|feet
    mcg = microgram s?; ma = milliamp s?; ω = ohm s?; psi = pound s? per-square-inch
    sec = second s?; secs = seconds; min = minute s?; mins = minutes; h = hour s?; hr = hour s?
    hrs = hours; d = day s?; wk = week s?; mo = month s?; yr = year s?; yrs = years`),
  unitPowers: { 2: 'square {unit}, {unit} squared', 3: 'cubic {unit}, {unit} cubed' },
  per: 'per|a|an',
  time: {
    onTheHour: '{hour} oclock?, {hour} hundred-hours',
    anyMinute:
      '{hour} {paddedMinute}, {minute} minute|minutes? past|after {hour}, ' +
      '{minutesLeft} minute|minutes? to|till|before {nextHour}',
    byMinute: {
      15: 'a? quarter past|after {hour}',
      30: 'half past {hour}',
      45: 'a? quarter to|till|of {nextHour}',
    },
    offsetLinks: 'past|to',
    am: 'am|in-the-morning',
    pm: 'pm|in-the-afternoon|in-the-evening',
    night: 'at-night',
    noon: 'twelve? noon|midday',
    midnight: 'twelve? midnight',
  },
  date: '{month} the? {day}, the? {day} of? {month}',
  yearLink: 'of',
  months: 'january february march april may june july august september october november december',
  weekdays: 'monday tuesday wednesday thursday friday saturday sunday',
  chapterAndVerse: 'chapter? {chapter} and? verse|verses {verses}',
  books:
    'genesis exodus leviticus numbers deuteronomy joshua judges samuel kings chronicles nehemiah ' +
    'esther psalm psalms proverbs ecclesiastes isaiah jeremiah lamentations ezekiel daniel hosea ' +
    'obadiah micah nahum habakkuk zephaniah haggai zechariah malachi maccabees matthew john ' +
    'romans corinthians galatians ephesians philippians colossians thessalonians timothy titus ' +
    'philemon hebrews peter revelation',
  abbreviations: createTemplateMap(`
    & = and; + = plus|and; = = equals|is; @ = at; # = number|hashtag; § = section; № = number
    × = times|by; x = by; ÷ = divided-by; ± = plus or? minus; . = dot|point; / = slash|or|out-of
    - = dash; : = to|on|colon; mr = mister; mrs = missus|misses; ms = miz|miss; messrs = messieurs
    dr = doctor|drive; prof = professor; st = saint|street; jr = junior; sr = senior|sister
    rev = reverend; hon = honorable; gov = governor; sen = senator; rep = representative
    pres = president; gen = general; col = colonel; capt = captain; lt = lieutenant; sgt = sergeant
    esq = esquire; mt = mount; ft = fort; ave = avenue; blvd = boulevard; rd = road; ln = lane
    hwy = highway; apt = apartment; sq = square; cu = cubic; inc = incorporated; corp = corporation
    co = company; ltd = limited; bros = brothers; dept = department; govt = government
    univ = university; eg = for example|instance; ie = that-is; etc = et-cetera|and-so-on
    vs = versus|v; v = versus|version|verse; approx = approximately; aka = also-known-as; avg = average
    asap = as-soon-as-possible; yoy = year over|on year; vol = volume; ch = chapter; fig = figure
    p = page; pp = pages; jan = january; feb = february; apr = april; aug = august; sep = september
    sept = september; oct = october; nov = november; dec = december; ok = okay; alright = all-right
    q1 = the? first-quarter of?; q2 = the? second-quarter of?; q3 = the? third-quarter of?
    q4 = the? fourth-quarter of?; h1 = the? first-half of?; h2 = the? second-half of?
    1q = the? first-quarter of?; 2q = the? second-quarter of?; 3q = the? third-quarter of?
    4q = the? fourth-quarter of?; 9/11 = nine-eleven
    fy = fiscal year?; mom = month over|on month; qoq = quarter over|on quarter; ' = foot|feet
    det = detective; ofc = officer; atty = attorney; wwi = world-war-one; wwii = world-war-two
    ww = world-war; th = the; thro = through; tho = though; altho = although; til = till`),
  numberLabels: createTemplateMap(
    'no = number; nos = numbers; c = circa; art = article; vv = verses; ex = exhibit',
  ),
  expandElision: expandEnglishElision,
  respell: respellEnglish,
};

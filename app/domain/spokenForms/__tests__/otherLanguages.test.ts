import { scoreText } from '../../scoring/__tests__/scoreText';

describe.each([
  ['es-ES', '21 000', 'veintiún mil'],
  ['es-ES', '-8,52 %', 'menos ocho coma cincuenta y dos por ciento'],
  ['es-ES', '1.000.000 €', 'un millón de euros'],
  ['es-ES', '1,5 millones', 'un millón y medio'],
  ['es-ES', '3.er', 'tercer'],
  ['es-ES', '700.ª', 'septingentésima'],
  ['es-ES', '1/12', 'un doceavo'],
  ['es-ES', '1:45', 'dos menos cuarto'],
  ['es-MX', '1,500', 'mil quinientos'],
  ['fr-FR', '71', 'soixante et onze'],
  ['fr-FR', '91', 'nonante-et-un'],
  ['fr-FR', '1re', 'première'],
  ['fr-FR', 'XIXᵉ', 'dix-neuvième'],
  ['fr-FR', '2 M€', 'deux millions d’euros'],
  ['fr-FR', '14 h 30', 'deux heures et demie'],
  ['fr-FR', '0612345678', 'zéro six douze trente-quatre cinquante-six soixante-dix-huit'],
  ['de-DE', '101', 'hundertundeins'],
  ['de-DE', '13.', 'dreizehntem'],
  ['de-DE', '2,5 Mio. €', 'zwei Komma fünf Millionen Euro'],
  ['de-DE', '2 1/2', 'zweieinhalb'],
  ['de-DE', '3.10.1990', 'dritter Oktober neunzehnhundertneunzig'],
  ['de-DE', '11:30 Uhr', 'halb zwölf'],
  ['de-DE', 'z. B.', 'zum Beispiel'],
  ['it-IT', '108', 'centootto'],
  ['it-IT', '25ª', 'venticinquesima'],
  ['it-IT', '110º', 'centodecimo'],
  ['it-IT', '3,23 €', 'tre euro e ventitré centesimi'],
  ['it-IT', '12:30', 'mezzogiorno e mezza'],
  ['pt-BR', '216', 'duzentas e dezesseis'],
  ['pt-BR', '2.000.000.000', 'dois bilhões'],
  ['pt-BR', 'R$ 15 mil', 'quinze mil reais'],
  ['pt-BR', '11ª', 'décima primeira'],
  ['pt-BR', '1/12', 'um doze avos'],
  ['pt-BR', '1 de maio de 2000', 'primeiro de maio de dois mil'],
  ['pt-PT', '2.000.000.000', 'dois mil milhões'],
  ['nl-NL', '21', 'eenentwintig'],
  ['ru-RU', '25', 'двадцать пять'],
  ['hi-IN', '१२', 'बारह'],
  ['ja-JP', '121', '百二十一'],
  ['zh-CN', '12', '十二'],
  ['zh-CN', '2020年', '二〇二〇年'],
  ['zh-TW', '20000', '兩萬'],
  ['ca-ES', '1 000', '1000'],
])('in %s, "%s" and "%s"', (locale, first, second) => {
  it('match when the first is the text', () => {
    expect(scoreText(first, second, { locale }).scorePct).toBe(100);
  });

  it('match when the second is the text', () => {
    expect(scoreText(second, first, { locale }).scorePct).toBe(100);
  });
});

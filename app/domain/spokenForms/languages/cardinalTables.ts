import { toCardinal as toArabic } from 'n2words/ar-SA';
import { toCardinal as spellCzech } from 'n2words/cs-CZ';
import { toCardinal as spellDanish } from 'n2words/da-DK';
import { toCardinal as spellGreek } from 'n2words/el-GR';
import { toCardinal as spellFinnish } from 'n2words/fi-FI';
import { toCardinal as spellHebrew } from 'n2words/he-IL';
import { toCardinal as toHindi } from 'n2words/hi-IN';
import { toCardinal as spellCroatian } from 'n2words/hr-HR';
import { toCardinal as spellHungarian } from 'n2words/hu-HU';
import { toCardinal as spellIndonesian } from 'n2words/id-ID';
import { toCardinal as spellJapanese } from 'n2words/ja-JP';
import { toCardinal as spellKorean } from 'n2words/ko-KR';
import { toCardinal as spellMalay } from 'n2words/ms-MY';
import { toCardinal as spellNorwegian } from 'n2words/nb-NO';
import { toCardinal as spellDutch } from 'n2words/nl-NL';
import { toCardinal as spellPolish } from 'n2words/pl-PL';
import { toCardinal as spellRomanian } from 'n2words/ro-RO';
import { toCardinal as toRussian } from 'n2words/ru-RU';
import { toCardinal as spellSwedish } from 'n2words/sv-SE';
import { toCardinal as spellTurkish } from 'n2words/tr-TR';
import { toCardinal as spellUkrainian } from 'n2words/uk-UA';
import { toCardinal as spellVietnamese } from 'n2words/vi-VN';
import { toCardinal as toChinese } from 'n2words/zh-Hans-CN';

import type { LanguageTable, Template } from './types';

/** Uses everyday numerals, in simplified or traditional characters. */
function spellChinese(value: number): Template {
  return toChinese(value, { formal: false })
    .replace(/^一十/, '十')
    .replace(/^零$/, '零|〇')
    .replace(/^二$|二(?=[百千万亿])/g, ' 二|两|兩 ')
    .replaceAll('万', ' 万|萬 ')
    .replaceAll('亿', ' 亿|億 ');
}

/** Adds the oblique case of the tens, which is the usual spoken form. */
function spellArabic(value: number): Template {
  return toArabic(value).replace(/ون(?= |$)/g, ' ون|ين');
}

/** The "one" before a scale word is optional. */
function spellHindi(value: number): Template {
  return toHindi(value).replace(/^एक /, 'एक? ');
}

/** Adds the genders of 1 and 2. The "one" before a scale word is optional. */
function spellRussian(value: number): Template {
  return toRussian(value)
    .replace(/^(один|одна) /, '$1? ')
    .replace(/один$/, 'один|одна|одно|одну')
    .replace(/два$/, 'два|две');
}

/** The pronouns tā and the particles de each differ only in writing. */
function respellChinese(key: string): string[] {
  return [key.replace(/[她它]/, '他').replace(/[得地]/, '的')];
}

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Converts katakana to the hiragana of the same sound. */
function respellJapanese(key: string): string[] {
  return [
    key.replace(/[ァ-ヶ]/, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    ),
  ];
}

function createTable(
  spellCardinal: LanguageTable['spellCardinal'],
  decimalMark: '.' | ',',
  decimalPoint: Template,
  percentage: Template,
): LanguageTable {
  return { spellCardinal, hasDecimalComma: decimalMark === ',', decimalPoint, percentage };
}

/** Languages whose only number readings are cardinals, decimals and percentages, by language code. */
export const CARDINAL_TABLES: Record<string, LanguageTable> = {
  ar: createTable(spellArabic, '.', 'فاصلة', '{amount} بالمئة|بالمائة|في-المئة|في-المائة'),
  cs: createTable(spellCzech, ',', 'celá|celé|celých', '{amount} procent o|a?'),
  da: createTable(spellDanish, ',', 'komma', '{amount} procent'),
  el: createTable(spellGreek, ',', 'κόμμα', '{amount} τοις-εκατό'),
  fi: createTable(spellFinnish, ',', 'pilkku', '{amount} prosentti a?'),
  he: createTable(spellHebrew, '.', 'נקודה', '{amount} אחוז ים?'),
  hi: createTable(spellHindi, '.', 'दशमलव', '{amount} प्रतिशत|फीसदी'),
  hr: createTable(spellCroatian, ',', 'zarez', '{amount} posto'),
  hu: createTable(spellHungarian, ',', 'egész', '{amount} százalék'),
  id: createTable(spellIndonesian, ',', 'koma', '{amount} persen'),
  ja: { ...createTable(spellJapanese, '.', '点', '{amount} パーセント'), respell: respellJapanese },
  ko: createTable(spellKorean, '.', '점', '{amount} 퍼센트'),
  ms: createTable(spellMalay, '.', 'perpuluhan', '{amount} peratus'),
  nb: createTable(spellNorwegian, ',', 'komma', '{amount} prosent'),
  nl: createTable(spellDutch, ',', 'komma', '{amount} procent'),
  pl: createTable(spellPolish, ',', 'przecinek', '{amount} procent'),
  ro: createTable(spellRomanian, ',', 'virgulă', '{amount} la-sută'),
  ru: createTable(spellRussian, ',', 'запятая|целых', '{amount} процент а|ов?'),
  sv: createTable(spellSwedish, ',', 'komma', '{amount} procent'),
  tr: createTable(spellTurkish, ',', 'virgül', 'yüzde {amount}'),
  uk: createTable(spellUkrainian, ',', 'кома|цілих', '{amount} відсот ок|ки|ків'),
  vi: createTable(spellVietnamese, ',', 'phẩy', '{amount} phần-trăm'),
  zh: { ...createTable(spellChinese, '.', '点|點', '百分之 {amount}'), respell: respellChinese },
};

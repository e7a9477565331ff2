import { toCardinal as spellArabic } from 'n2words/ar-SA';
import { toCardinal as spellCzech } from 'n2words/cs-CZ';
import { toCardinal as spellDanish } from 'n2words/da-DK';
import { toCardinal as spellGreek } from 'n2words/el-GR';
import { toCardinal as spellFinnish } from 'n2words/fi-FI';
import { toCardinal as spellHebrew } from 'n2words/he-IL';
import { toCardinal as spellHindi } from 'n2words/hi-IN';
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
import { toCardinal as spellRussian } from 'n2words/ru-RU';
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

/** Languages whose only spoken forms are plain cardinals and decimals, by language code. */
export const CARDINAL_TABLES: Record<string, LanguageTable> = {
  ar: { spellCardinal: spellArabic, hasDecimalComma: false, decimalPoint: 'فاصلة' },
  cs: { spellCardinal: spellCzech, hasDecimalComma: true, decimalPoint: 'celá|celé|celých' },
  da: { spellCardinal: spellDanish, hasDecimalComma: true, decimalPoint: 'komma' },
  el: { spellCardinal: spellGreek, hasDecimalComma: true, decimalPoint: 'κόμμα' },
  fi: { spellCardinal: spellFinnish, hasDecimalComma: true, decimalPoint: 'pilkku' },
  he: { spellCardinal: spellHebrew, hasDecimalComma: false, decimalPoint: 'נקודה' },
  hi: { spellCardinal: spellHindi, hasDecimalComma: false, decimalPoint: 'दशमलव' },
  hr: { spellCardinal: spellCroatian, hasDecimalComma: true, decimalPoint: 'zarez' },
  hu: { spellCardinal: spellHungarian, hasDecimalComma: true, decimalPoint: 'egész' },
  id: { spellCardinal: spellIndonesian, hasDecimalComma: true, decimalPoint: 'koma' },
  ja: { spellCardinal: spellJapanese, hasDecimalComma: false, decimalPoint: '点' },
  ko: { spellCardinal: spellKorean, hasDecimalComma: false, decimalPoint: '점' },
  ms: { spellCardinal: spellMalay, hasDecimalComma: false, decimalPoint: 'perpuluhan' },
  nb: { spellCardinal: spellNorwegian, hasDecimalComma: true, decimalPoint: 'komma' },
  nl: { spellCardinal: spellDutch, hasDecimalComma: true, decimalPoint: 'komma' },
  pl: { spellCardinal: spellPolish, hasDecimalComma: true, decimalPoint: 'przecinek' },
  ro: { spellCardinal: spellRomanian, hasDecimalComma: true, decimalPoint: 'virgulă' },
  ru: { spellCardinal: spellRussian, hasDecimalComma: true, decimalPoint: 'запятая|целых' },
  sv: { spellCardinal: spellSwedish, hasDecimalComma: true, decimalPoint: 'komma' },
  tr: { spellCardinal: spellTurkish, hasDecimalComma: true, decimalPoint: 'virgül' },
  uk: { spellCardinal: spellUkrainian, hasDecimalComma: true, decimalPoint: 'кома|цілих' },
  vi: { spellCardinal: spellVietnamese, hasDecimalComma: true, decimalPoint: 'phẩy' },
  zh: { spellCardinal: spellChinese, hasDecimalComma: false, decimalPoint: '点|點' },
};

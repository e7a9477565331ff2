export interface Language {
  /** A BCP 47 tag. `resolveLocale` maps it to the spelling that a platform uses. */
  locale: string;
  englishName: string;
  nativeName: string;
}

/**
 * The locales that on-device recognizers commonly offer, sorted by `englishName`. The names are a
 * table because Hermes has no `Intl.DisplayNames`.
 */
export const LANGUAGES: readonly Language[] = [
  { locale: 'ar-SA', englishName: 'Arabic', nativeName: 'العربية' },
  { locale: 'zh-HK', englishName: 'Cantonese', nativeName: '粵語' },
  { locale: 'ca-ES', englishName: 'Catalan', nativeName: 'Català' },
  {
    locale: 'zh-CN',
    englishName: 'Chinese (Mandarin, Simplified)',
    nativeName: '普通话（简体中文）',
  },
  {
    locale: 'zh-TW',
    englishName: 'Chinese (Mandarin, Traditional)',
    nativeName: '國語（繁體中文）',
  },
  { locale: 'hr-HR', englishName: 'Croatian', nativeName: 'Hrvatski' },
  { locale: 'cs-CZ', englishName: 'Czech', nativeName: 'Čeština' },
  { locale: 'da-DK', englishName: 'Danish', nativeName: 'Dansk' },
  { locale: 'nl-BE', englishName: 'Dutch (Belgium)', nativeName: 'Nederlands (België)' },
  { locale: 'nl-NL', englishName: 'Dutch (Netherlands)', nativeName: 'Nederlands (Nederland)' },
  { locale: 'en-AU', englishName: 'English (Australia)', nativeName: 'English (Australia)' },
  { locale: 'en-CA', englishName: 'English (Canada)', nativeName: 'English (Canada)' },
  { locale: 'en-IN', englishName: 'English (India)', nativeName: 'English (India)' },
  { locale: 'en-IE', englishName: 'English (Ireland)', nativeName: 'English (Ireland)' },
  { locale: 'en-NZ', englishName: 'English (New Zealand)', nativeName: 'English (New Zealand)' },
  { locale: 'en-SG', englishName: 'English (Singapore)', nativeName: 'English (Singapore)' },
  { locale: 'en-ZA', englishName: 'English (South Africa)', nativeName: 'English (South Africa)' },
  { locale: 'en-GB', englishName: 'English (UK)', nativeName: 'English (UK)' },
  { locale: 'en-US', englishName: 'English (US)', nativeName: 'English (US)' },
  { locale: 'fi-FI', englishName: 'Finnish', nativeName: 'Suomi' },
  { locale: 'fr-BE', englishName: 'French (Belgium)', nativeName: 'Français (Belgique)' },
  { locale: 'fr-CA', englishName: 'French (Canada)', nativeName: 'Français (Canada)' },
  { locale: 'fr-FR', englishName: 'French (France)', nativeName: 'Français (France)' },
  { locale: 'fr-CH', englishName: 'French (Switzerland)', nativeName: 'Français (Suisse)' },
  { locale: 'de-AT', englishName: 'German (Austria)', nativeName: 'Deutsch (Österreich)' },
  { locale: 'de-DE', englishName: 'German (Germany)', nativeName: 'Deutsch (Deutschland)' },
  { locale: 'de-CH', englishName: 'German (Switzerland)', nativeName: 'Deutsch (Schweiz)' },
  { locale: 'el-GR', englishName: 'Greek', nativeName: 'Ελληνικά' },
  { locale: 'he-IL', englishName: 'Hebrew', nativeName: 'עברית' },
  { locale: 'hi-IN', englishName: 'Hindi', nativeName: 'हिन्दी' },
  { locale: 'hu-HU', englishName: 'Hungarian', nativeName: 'Magyar' },
  { locale: 'id-ID', englishName: 'Indonesian', nativeName: 'Bahasa Indonesia' },
  { locale: 'it-IT', englishName: 'Italian (Italy)', nativeName: 'Italiano (Italia)' },
  { locale: 'it-CH', englishName: 'Italian (Switzerland)', nativeName: 'Italiano (Svizzera)' },
  { locale: 'ja-JP', englishName: 'Japanese', nativeName: '日本語' },
  { locale: 'ko-KR', englishName: 'Korean', nativeName: '한국어' },
  { locale: 'ms-MY', englishName: 'Malay', nativeName: 'Bahasa Melayu' },
  { locale: 'nb-NO', englishName: 'Norwegian', nativeName: 'Norsk bokmål' },
  { locale: 'pl-PL', englishName: 'Polish', nativeName: 'Polski' },
  { locale: 'pt-BR', englishName: 'Portuguese (Brazil)', nativeName: 'Português (Brasil)' },
  { locale: 'pt-PT', englishName: 'Portuguese (Portugal)', nativeName: 'Português (Portugal)' },
  { locale: 'ro-RO', englishName: 'Romanian', nativeName: 'Română' },
  { locale: 'ru-RU', englishName: 'Russian', nativeName: 'Русский' },
  { locale: 'sk-SK', englishName: 'Slovak', nativeName: 'Slovenčina' },
  { locale: 'es-CL', englishName: 'Spanish (Chile)', nativeName: 'Español (Chile)' },
  { locale: 'es-CO', englishName: 'Spanish (Colombia)', nativeName: 'Español (Colombia)' },
  { locale: 'es-MX', englishName: 'Spanish (Mexico)', nativeName: 'Español (México)' },
  { locale: 'es-ES', englishName: 'Spanish (Spain)', nativeName: 'Español (España)' },
  { locale: 'es-US', englishName: 'Spanish (US)', nativeName: 'Español (EE. UU.)' },
  { locale: 'sv-SE', englishName: 'Swedish', nativeName: 'Svenska' },
  { locale: 'tr-TR', englishName: 'Turkish', nativeName: 'Türkçe' },
  { locale: 'uk-UA', englishName: 'Ukrainian', nativeName: 'Українська' },
  { locale: 'vi-VN', englishName: 'Vietnamese', nativeName: 'Tiếng Việt' },
];

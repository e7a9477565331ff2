/** Legacy ISO 639 codes, and the codes that Android uses for Mandarin and Norwegian. */
const LANGUAGE_ALIASES = new Map([
  ['cmn', 'zh'],
  ['in', 'id'],
  ['iw', 'he'],
  ['no', 'nb'],
]);

/** The fallback region of a language, where it differs from the language code (fr-FR, de-DE). */
const DEFAULT_REGIONS = new Map([
  ['en', 'us'],
  ['pt', 'br'],
  ['zh', 'cn'],
]);

const TRADITIONAL_CHINESE_REGIONS = new Set(['hk', 'mo', 'tw']);

interface ParsedTag {
  tag: string;
  normalizedTag: string;
  language: string;
  script: string;
  region: string;
}

function parseTag(tag: string): ParsedTag {
  const normalizedTag = tag.toLowerCase().replaceAll('_', '-');
  const [, code = '', writtenScript = '', region = ''] =
    /^([a-z]+)(?:-([a-z]{4})\b)?(?:-([a-z]{2}|\d{3})\b)?/.exec(normalizedTag) ?? [];
  // On Apple systems, zh-HK is Cantonese.
  const language = code === 'zh' && region === 'hk' ? 'yue' : (LANGUAGE_ALIASES.get(code) ?? code);
  // Apple's hi-IN-translit writes Hindi in Latin letters.
  const script = normalizedTag.endsWith('-translit')
    ? 'latn'
    : writtenScript || inferScript(language, region);
  return { tag, normalizedTag, language, script, region };
}

function inferScript(language: string, region: string): string {
  if (language !== 'zh' && language !== 'yue') return '';
  return TRADITIONAL_CHINESE_REGIONS.has(region) ? 'hant' : 'hans';
}

/**
 * Returns the member of `candidateTags` that is closest to `tag`: the exact tag, then the same
 * language and region, then the same language. Returns null if no candidate has that language.
 */
export function resolveLocale(tag: string, candidateTags: readonly string[]): string | null {
  const target = parseTag(tag);
  const defaultRegion = DEFAULT_REGIONS.get(target.language) ?? target.language;
  const sameLanguage = candidateTags
    .map(parseTag)
    .filter(({ language }) => language === target.language);
  const sameScript = sameLanguage.filter(({ script }) => script === target.script);
  const candidates = sameScript.length > 0 ? sameScript : sameLanguage;

  const match =
    candidates.find(({ normalizedTag }) => normalizedTag === target.normalizedTag) ??
    candidates.find(({ region }) => region === target.region) ??
    candidates.find(({ region }) => region === defaultRegion) ??
    candidates[0];
  return match?.tag ?? null;
}

/** Whether two tags of one language share a writing system, unlike zh-CN and zh-TW. */
export function hasSameScript(tag: string, otherTag: string): boolean {
  return parseTag(tag).script === parseTag(otherTag).script;
}

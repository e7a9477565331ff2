import { createTemplateMap } from './types';

/** Each rule replaces a British spelling with the American one. */
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [/our(?<=[aeiou].{0,3}[bdgilmnprv]our)/, 'or'],
  [/re(?<=[aeiou].?(?:[bgtv]|ch)re)(?=s?$|piece|line|fold|glass)/, 'er'],
  [/r(?<=(?:cent|mit|uv)r)(?=ed$|ing$)/, 'er'],
  [/s(?<=.{3}[iy]s)(?=(?:e[dsr]?|ers|ing|ingly|abl[ey]|ation(?:s|al)?)$)/, 'z'],
  [/ll(?<=[aeiou].{0,3}[aeio]ll)(?=(?:ed|ing|[eo]rs?|ous|ously|en|ists?)$)/, 'l'],
  [/ence(?<=(?:def|off|lic|pret)ence)/, 'ense'],
  [/ogue(?<=[lg]ogue)(?=s?$)/, 'og'],
  [/[ao]e(?=[cdmo]|sth|uv|t[aiu]|stro|soph|val|a$)(?<!^poe)/, 'e'],
  [/gramme(?=s?$)/, 'gram'],
  [/dgement/, 'dgment'],
];

/** Stems that follow no rule. */
const IRREGULAR_STEMS = createTemplateMap(`
  aeroplane = airplane; ageing = aging; aluminium = aluminum; artefact = artifact; cheque = check
  chequered = checkered; cosy = cozy; doughnut = donut; draught = draft; gaol = jail; grey = gray
  jewellery = jewelry; kerb = curb; liquorice = licorice; mould = mold; moult = molt
  moustache = mustache; omelette = omelet; plough = plow; practis = practic; pyjama = pajama
  sceptic = skeptic; storey = story; storeys = stories; sulph = sulf; tyre = tire; yoghurt = yogurt`);

// Reversed, so that "storeys" is tried before "storey".
const IRREGULAR_STEM = new RegExp([...IRREGULAR_STEMS.keys()].reverse().join('|'));

/**
 * Converts a folded British spelling to the American one. A rule may also change a word that has
 * one spelling ("promise" to "promize"), which is harmless because no other word is spelled so.
 */
export function convertToAmerican(key: string): string {
  return SPELLING_RULES.reduce(
    (spelling, [british, american]) => spelling.replace(british, american),
    key.replace(IRREGULAR_STEM, (stem) => IRREGULAR_STEMS.get(stem) ?? stem),
  );
}

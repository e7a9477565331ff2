const ORDINAL_NOUN_PATTERN =
  /^(?:Januar|Jänner|Februar|März|April|Mai|Juni|Juli|August|September|Oktober|November|Dezember|Jahrhunderts?|(?:Geburts|Hochzeits|Jahres)?tag|Jubiläum|Klasse|Platz)\b/i;

const DETERMINER_PATTERN =
  /^(?:am|im|vom|beim|zu[mr]|d(?:e[mnrs]|ie|as)|jede[mnrs]?|(?:[mds]?ein|ihr|unser|euer|eur)(?:e[mnrs]?)?)$/i;

/** Whether a number and period between these neighbors is an ordinal: "3. Mai", "zum 50. Mal". */
export function isGermanOrdinalContext(previousWord: string, nextText: string): boolean {
  if (ORDINAL_NOUN_PATTERN.test(nextText)) return true;
  // "am" is also English: "I am 40. Life is good."
  return previousWord !== 'am' && DETERMINER_PATTERN.test(previousWord);
}

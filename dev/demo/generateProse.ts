const OPENINGS = [
  'Last spring',
  'In the end',
  'Year after year',
  'Against all advice',
  'By morning',
  'Even so',
  'At first',
];
const SUBJECTS = [
  'our small team',
  'the harbour council',
  'a patient nurse',
  'every apprentice',
  'the night crew',
  'one stubborn farmer',
  'the village school',
  'my grandmother',
  'a travelling orchestra',
  'the youngest engineer',
  'our first customer',
];
const PREDICATES = [
  'rebuilt',
  'measured',
  'questioned',
  'quietly repaired',
  'almost abandoned',
  'mapped',
  'defended',
  'simplified',
  'borrowed',
  'carefully described',
  'rediscovered',
  'celebrated',
  'outgrew',
];
const OBJECTS = [
  'the old bridge',
  'a difficult promise',
  'the winter timetable',
  'an unlikely idea',
  'the river crossing',
];
const ENDINGS = [
  'before anyone thought to ask',
  'with the tools that were at hand',
  'because waiting had a price',
  'while the rest of the town slept',
  'and never mentioned it again',
  'for the people who came next',
  'without a single complaint',
  'in spite of the weather',
  'as if nothing could be simpler',
];

const SENTENCES_PER_PARAGRAPH = 5;

function createSentence(index: number): string {
  // The list lengths are coprime, so no sentence repeats.
  const selectPhrase = (phrases: string[]) => phrases[index % phrases.length] ?? '';
  const clause = [SUBJECTS, PREDICATES, OBJECTS, ENDINGS].map(selectPhrase).join(' ');
  return `${selectPhrase(OPENINGS)}, ${clause}.`;
}

/** Returns deterministic English paragraphs of at most `maxLength` characters. */
export function generateProse(maxLength: number): string {
  let prose = createSentence(0);
  for (let index = 1; ; index += 1) {
    const separator = index % SENTENCES_PER_PARAGRAPH === 0 ? '\n\n' : ' ';
    const extendedProse = prose + separator + createSentence(index);
    if (extendedProse.length > maxLength) return prose;
    prose = extendedProse;
  }
}

import { textFormSchema, type TextFormValues } from '../textFormSchema';

const VALID_VALUES: TextFormValues = {
  title: 'Toast',
  body: 'To the happy couple',
  slot: '',
  talkAt: null,
  remindersOn: false,
  locale: 'en-US',
};

function parseForm(overrides: Partial<TextFormValues>) {
  return textFormSchema.safeParse({ ...VALID_VALUES, ...overrides });
}

it.each([
  ['an empty title', { title: '' }, 'Give your talk a title.'],
  ['a title of invisible characters', { title: ' \u200B ' }, 'Give your talk a title.'],
  ['a title of 121 characters', { title: 'a'.repeat(121) }, 'Keep the title to 120 characters.'],
  ['a body of whitespace', { body: ' \n' }, 'Paste or type the text you want to learn.'],
  [
    'a body of annotations',
    { body: '# Opening\n[pause]' },
    "There are no words to say here. Headings and cues in [brackets] aren't spoken.",
  ],
  [
    'a body of 20,001 characters',
    { body: 'a'.repeat(20_001) },
    "That's 1 over the limit of 20,000 characters. Shorten it, or split it into two talks.",
  ],
  ['a slot that is not a number', { slot: 'ten' }, 'Enter minutes, like 5, 2.5 or 2:30.'],
  ['a slot under 30 seconds', { slot: '0.4' }, 'The shortest slot is 30 seconds.'],
  ['a slot over 180 minutes', { slot: '181' }, 'The longest slot is 180 minutes.'],
])('rejects %s', (_description, overrides, expectedMessage) => {
  expect(parseForm(overrides).error?.issues.map(({ message }) => message)).toEqual([
    expectedMessage,
  ]);
});

it('accepts a body of exactly 20,000 characters', () => {
  expect(parseForm({ body: 'word '.repeat(4_000) }).success).toBe(true);
});

it('keeps the body exactly as pasted', () => {
  expect(parseForm({ body: '  One\r\n\r\ntwo ' }).data?.body).toBe('  One\r\n\r\ntwo ');
});

it('collapses the whitespace of a pasted title', () => {
  expect(parseForm({ title: ' Best man\nspeech ' }).data?.title).toBe('Best man speech');
});

it('converts the slot to slotSeconds', () => {
  expect(parseForm({ slot: '2:30' }).data?.slotSeconds).toBe(150);
});

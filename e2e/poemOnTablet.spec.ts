import { expect } from '@playwright/test';

import { test } from './support/test';
import { addFirstTalk, expectScore, reciteTranscript } from './support/userSteps';

/** The first stanza of Edgar Allan Poe's "The Raven" (1845), which is in the public domain. */
const STANZA = `Once upon a midnight dreary, while I pondered, weak and weary,
Over many a quaint and curious volume of forgotten lore—
While I nodded, nearly napping, suddenly there came a tapping,
As of some one gently rapping, rapping at my chamber door.
“’Tis some visitor,” I muttered, “tapping at my chamber door—
Only this and nothing more.”`;

const FIRST_LETTERS = [
  'ouamdwipwaw',
  'omaqacvofl',
  'winnnstcat',
  'aosogrramcd',
  'tsvimtamcd',
  'otanm',
];

test.use({ viewport: { width: 820, height: 1180 }, colorScheme: 'light' });

test.beforeEach(({ app }) => addFirstTalk(app, { title: 'The Raven', body: STANZA }));

test('Read-back moves through the lines', async ({ app }) => {
  await app.pressButton('Read-back');

  await app.pressButton('Play');

  await app.expectText(/2 of 6/);
});

test('typed recall continues across a rotation', async ({ app, page }) => {
  await app.pressButton('Practice');
  await app.pressControl('radio', 'First letter');
  await app.pressControl('checkbox', 'Typed recall');
  await expect(page.getByLabel('First letters')).toBeFocused();

  await page.keyboard.type(FIRST_LETTERS.slice(0, 3).join(''));
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.keyboard.type(FIRST_LETTERS.slice(3).join(''));

  await app.expectText('Perfect round');
});

test('revealing a word moves no other word', async ({ app, page }) => {
  await app.pressButton('Practice');
  await app.pressControl('radio', 'First letter');
  const getWord = (wordIndex: number) =>
    page.getByTestId(`word-${wordIndex}`).filter({ visible: true });
  const initialBox = await getWord(4).boundingBox();

  await getWord(3).click();

  await expect(page.getByLabel(/midnight d blank/)).toBeVisible();
  expect(await getWord(4).boundingBox()).toEqual(initialBox);
});

test('"I said this" corrects a misheard word', async ({ app, page }) => {
  await app.pressButton('Recite');
  await reciteTranscript(app, STANZA.replace('lore', 'law').replace('some one', 'someone'));
  await expectScore(app, 98);

  await page.getByTestId('word-20').filter({ visible: true }).click();
  await app.pressButton('I said this');

  await expectScore(app, 100);
});

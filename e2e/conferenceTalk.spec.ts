import { expect } from '@playwright/test';

import { generateProse } from '@dev/demo/generateProse';

import { test } from './support/test';
import { addFirstTalk, expectScore, reciteTranscript } from './support/userSteps';

const OPENING_FROM_PDF = `[Slide 1] In 2019 our ﬁrst clinic lost 40% of its calls, and it cost them
$2.5M a year. Nobody had planned it that way, and nobody expected a transfor-
mation. This is the story of what twelve people did about it in one summer.`;

const OPENING_AS_HEARD =
  'in twenty nineteen our 1st clinic lost forty percent of its calls and it cost them $2.5 million a year ' +
  'nobody had planned it that way and nobody expected a transformation ' +
  'this is the story of what 12 people did about it in one summer';

const REMAINDER = generateProse(13_500);
const HARD_WRAPPED_REMAINDER = REMAINDER.replace(/(.{62,76}) /g, '$1\n');

test.beforeEach(({ app }) =>
  addFirstTalk(app, {
    title: 'Nobody has to wait',
    body: `${OPENING_FROM_PDF}\n\n[Slide 2]\n\n${HARD_WRAPPED_REMAINDER}`,
    daysUntilTalk: 12,
    slot: '18',
  }),
);

test('the Library starts the first step of the plan in one tap', async ({ app }) => {
  await app.pressButton('Back');
  await app.expectText(/^in 12 days/);

  await app.pressButton(/^Start: Learn section 1/);

  await expect(app.getControl('button', 'Passage: Section 1')).toBeVisible();
});

test('a section with figures is word perfect as a recognizer writes it', async ({ app }) => {
  await app.pressButton(/^Section 1,/);
  await app.pressButton('Recite section 1');

  await reciteTranscript(app, OPENING_AS_HEARD);

  await app.expectText(/word perfect/i);
});

test('a whole run with a skipped paragraph leads to its weak lines', async ({ app }) => {
  const spokenParagraphs = REMAINDER.split('\n\n').filter((_, index) => index !== 10);
  await app.pressButton('Recite');
  await reciteTranscript(app, [OPENING_AS_HEARD, ...spokenParagraphs].join(' '));
  await expectScore(app, 97);

  await app.pressButton('Practice weak lines');

  await expect(app.getControl('button', 'Passage: Weak lines')).toBeVisible();
});

test('the passage keeps the next word in view, also after a rotation', async ({ app, page }) => {
  const spokenWords = REMAINDER.split(/\s+/).slice(0, 1_000);
  const openingWordCount = 42;
  const nextWord = page
    .getByTestId(`word-${openingWordCount + spokenWords.length}`)
    .filter({ visible: true });
  await page.evaluate(() => (heartsay.fakes.recognizer.transcript = ''));
  await app.pressButton('Recite');
  await app.pressButton('Start');
  await app.expectText('Listening on this device');

  await page.evaluate(
    (segments) =>
      segments.forEach((segment) => heartsay.fakes.recognizer.emitResult(segment, true)),
    [OPENING_AS_HEARD, ...spokenWords],
  );
  await expect(nextWord).toBeInViewport();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(nextWord).toBeInViewport();
});

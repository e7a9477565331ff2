import { generateProse } from '@dev/demo/generateProse';

import { captureState } from './captureState';
import { getTalkAt, LONG_TITLE } from './libraryFixtures';
import { test } from '../support/test';

test('review', async ({ app }) => {
  await app.loadDemoLibrary();
  await app.pressControl('tab', /^Review/);
  await captureState(app, 'review');
});

test('review-limit-reached', async ({ app }) => {
  await app.page.evaluate(() => heartsay.spendFreeRecitations(10));
  await app.addText({ title: LONG_TITLE, body: generateProse(19_866), talkAt: getTalkAt(0) });
  await app.pressControl('tab', /^Review/);
  await captureState(app, 'review-limit-reached');
});

test('review-nothing-due', async ({ app }) => {
  const textId = await app.addText({ talkAt: getTalkAt(4) });
  await app.page.evaluate((input) => heartsay.saveTranscript(input), {
    textId,
    transcript: 'one two three four',
  });
  await app.restart();
  await app.pressControl('tab', 'Review');
  await captureState(app, 'review-nothing-due');
});

test('review-no-texts', async ({ app }) => {
  await app.restart();
  await app.pressControl('tab', 'Review');
  await captureState(app, 'review-no-texts');
});

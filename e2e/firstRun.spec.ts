import { expect } from '@playwright/test';

import { test } from './support/test';
import { addFirstTalk, expectScore, reciteTranscript } from './support/userSteps';

test('the sample reaches a result in three taps', async ({ app }) => {
  await app.pressButton('Try with a sample');
  await reciteTranscript(app, null);

  await app.expectText('Used 1 free recitation · 9 left');
});

test('a text and its score are still there after a reload', async ({ app, page }) => {
  await addFirstTalk(app, { title: 'Counting', body: 'one two three four' });
  await app.pressButton('Recite');
  await reciteTranscript(app, 'one two four');
  await expectScore(app, 75);

  await page.reload();
  await app.pressButton(/^Counting,/);
  await app.pressButton(/^Score 75%/);

  await expect(page.getByLabel('one two three (missed) four')).toBeVisible();
});

test('the dev controls switch the state of a fake', async ({ app, page }) => {
  await page.goto('/');

  await app.pressButton('Dev controls');
  await app.pressControl('radio', 'Unavailable');
  await app.pressButton('Try with a sample');

  await expect(app.getControl('button', 'Start')).toBeDisabled();
});

import { generateProse } from '@dev/demo/generateProse';

import { captureState } from './captureState';
import { getTalkAt, LONG_TITLE } from './libraryFixtures';
import { test } from '../support/test';

test('library', async ({ app }) => {
  await app.loadDemoLibrary();
  await captureState(app, 'library');
});

test('library-empty', async ({ app }) => {
  await app.restart();
  await captureState(app, 'library-empty');
});

test('library-day-finished', async ({ app }) => {
  const textId = await app.addText({ talkAt: getTalkAt(10) });
  await app.page.evaluate((input) => heartsay.saveTranscript(input), {
    textId,
    transcript: 'one two three four',
  });
  await app.addText({ title: 'Club speech', body: generateProse(2000), talkAt: getTalkAt(-2) });
  await captureState(app, 'library-day-finished');
});

test('library-lapsed-plan', async ({ app }) => {
  const longText = { title: LONG_TITLE, body: generateProse(19_866), talkAt: getTalkAt(1) };
  await app.loadDemoLibrary();
  await app.page.evaluate(() => heartsay.fakes.billing.setOwnedPlans([{ planId: 'lifetime' }]));
  for (const text of [
    longText,
    { title: 'Debate opening' },
    { title: 'Eulogy' },
    { title: 'Vows' },
  ]) {
    await app.addText(text);
  }
  await app.page.evaluate(() => heartsay.fakes.billing.setOwnedPlans([]));
  await app.expectText('Texts 7/5');
  await captureState(app, 'library-lapsed-plan');
});

test('library-unreadable-record', async ({ app }) => {
  await app.loadDemoLibrary();
  await app.page.evaluate(() => heartsay.services.keyValueStore.setItem('text:demo-poem', '{'));
  await app.restart();
  await captureState(app, 'library-unreadable-record');
});

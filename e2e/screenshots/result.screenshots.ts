import { DEMO_TEXTS } from '@dev/demo/demoTexts';
import { generateProse } from '@dev/demo/generateProse';
import type { TranscriptInput } from '@dev/demo/saveTranscript';

import { captureState } from './captureState';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/test';

const TOAST_BODY = DEMO_TEXTS.find(({ id }) => id === 'demo-toast')?.body ?? '';
const PERFECT_TRANSCRIPT = TOAST_BODY.replace('[Raise glass]', '');
const FLAWED_TRANSCRIPT = PERFECT_TRANSCRIPT.replace('everyone', 'everybody')
  .replace('older ', '')
  .replace('which', 'um so which')
  .replace('of our street ', '')
  .replace('card game', 'party game');

async function openResult(
  app: AppDriver,
  run: Omit<TranscriptInput, 'textId'>,
  text = { title: 'Wedding toast', body: TOAST_BODY },
) {
  const textId = await app.addText({ ...text, slotSeconds: 90 });
  const { id } = await app.page.evaluate((input) => heartsay.saveTranscript(input), {
    ...run,
    textId,
  });
  await app.restart();
  await app.openScreen('Result', { textId, recitationId: id, isNewRun: true });
  await app.expectText('dropped');
}

test('result-misses', async ({ app }) => {
  await openResult(app, { transcript: FLAWED_TRANSCRIPT });
  await captureState(app, 'result-misses');
  await app.pressControl('radio', 'Only misses');
  await app.pressControl('checkbox', 'Extras');
  await captureState(app, 'result-only-misses');
});

test('result-correction', async ({ app }) => {
  await openResult(app, { transcript: FLAWED_TRANSCRIPT, hintedIndexes: [7, 8], durationSec: 104 });
  await app.page.getByTestId('word-2').click();
  await captureState(app, 'result-correction-sheet');
  await app.pressButton('I said this');
  await captureState(app, 'result-adjusted');
});

test('result-word-perfect', async ({ app }) => {
  await openResult(app, { transcript: PERFECT_TRANSCRIPT });
  await app.page.waitForTimeout(800);
  await app.page.screenshot({ path: 'screenshots/result-celebration/phone-dark.png' });
  await captureState(app, 'result-word-perfect');
});

test('result-not-reached', async ({ app }) => {
  await openResult(app, {
    transcript: PERFECT_TRANSCRIPT.slice(0, 77),
    sectionRange: { start: 0, end: 2 },
  });
  await captureState(app, 'result-not-reached');
});

test('result-longest-text', async ({ app }) => {
  const body = generateProse(19_866);
  const title = 'What twelve years of building clinics taught me about waiting rooms and trust';
  await app.page.evaluate(() => heartsay.spendFreeRecitations(9));
  await openResult(app, { transcript: body.replaceAll(' the ', ' ') }, { title, body });
  await captureState(app, 'result-longest-text');
});

test('result-old-revision', async ({ app }) => {
  await app.loadDemoLibrary();
  await app.page.evaluate(async () => {
    const { library } = await heartsay.openStores();
    await library.getState().updateText('demo-pitch', { body: 'A shorter pitch.' });
  });
  await app.restart();
  await app.openScreen('Result', {
    textId: 'demo-pitch',
    recitationId: 'demo-pitch-run-4',
    isNewRun: false,
  });
  await captureState(app, 'result-old-revision');
});

test('result-loading', async ({ app }) => {
  await app.loadDemoLibrary();
  await app.page.evaluate(() => {
    heartsay.services.keyValueStore.getItems = () => new Promise(() => undefined);
  });
  await app.openScreen('Result', {
    textId: 'demo-toast',
    recitationId: 'demo-toast-run-1',
    isNewRun: false,
  });
  await captureState(app, 'result-loading');
});

test('result-unreadable', async ({ app }) => {
  await app.loadDemoLibrary();
  await app.openScreen('Result', {
    textId: 'demo-toast',
    recitationId: 'missing',
    isNewRun: false,
  });
  await captureState(app, 'result-unreadable');
});

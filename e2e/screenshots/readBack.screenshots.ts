import type { FakeSynthesizer } from '@dev/FakeSynthesizer';
import { generateProse } from '@dev/demo/generateProse';

import { captureState } from './captureState';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/test';

/** Keeps one sentence current while its screenshots are taken. */
const STALLED_SPEECH = { wordDurationMs: 600_000 };

async function configureEngine(app: AppDriver, fields: Partial<FakeSynthesizer>): Promise<void> {
  await app.page.evaluate(
    (changes) => void Object.assign(heartsay.fakes.reader.engine, changes),
    fields,
  );
}

async function openToast(app: AppDriver, engineFields: Partial<FakeSynthesizer>): Promise<void> {
  await app.loadDemoLibrary();
  await configureEngine(app, engineFields);
  await app.openScreen('ReadBack', { textId: 'demo-toast' });
}

test('read-back-playing', async ({ app }) => {
  await openToast(app, STALLED_SPEECH);
  await app.pressButton('Next sentence');
  await app.pressButton('Next sentence');
  await app.pressButton('Play');
  await captureState(app, 'read-back-playing');
});

test('read-back-your-turn', async ({ app }) => {
  await openToast(app, { wordDurationMs: 1_000 });
  await app.pressControl('checkbox', 'Pause to repeat');
  // The gap lasts as long as the sentence took, so a backdated start makes it outlast the capture.
  await app.page.evaluate(() => {
    const getRealNow = performance.now.bind(performance);
    performance.now = () => getRealNow() - 60_000;
  });
  await app.pressButton('Play');
  await app.getControl('button', 'Pause').waitFor();
  await app.page.evaluate(() => Reflect.deleteProperty(performance, 'now'));
  await app.expectText('Your turn');
  await captureState(app, 'read-back-your-turn');
});

test('read-back-section', async ({ app }) => {
  await app.loadDemoLibrary();
  await app.openScreen('ReadBack', { textId: 'demo-pitch', sectionRange: { start: 1, end: 3 } });
  await captureState(app, 'read-back-section');
});

test('read-back-verse', async ({ app }) => {
  await app.loadDemoLibrary();
  await app.openScreen('ReadBack', { textId: 'demo-poem' });
  await captureState(app, 'read-back-verse');
});

test('read-back-checking-voice', async ({ app }) => {
  await openToast(app, { voiceCheckDelayMs: 600_000 });
  await captureState(app, 'read-back-checking-voice');
});

test('read-back-no-voice', async ({ app }) => {
  await openToast(app, { voiceStatus: 'unavailable' });
  await captureState(app, 'read-back-no-voice');
});

test('read-back-error', async ({ app }) => {
  await openToast(app, { failure: 'error' });
  await app.pressButton('Play');
  await captureState(app, 'read-back-error');
});

test('read-back-longest', async ({ app }) => {
  const textId = await app.addText({ title: 'Keynote', body: generateProse(19_866) });
  await app.openScreen('ReadBack', { textId });
  await app.pressControl('checkbox', 'Loop');
  await app.pressButton('Previous sentence');
  await captureState(app, 'read-back-longest');
});

import { generateProse } from '@dev/demo/generateProse';

import { captureState } from './captureState';
import { getTalkAt, LONG_TITLE } from './libraryFixtures';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/test';

async function openDemoText(app: AppDriver, textId = 'demo-pitch'): Promise<void> {
  await app.loadDemoLibrary();
  await app.openScreen('TextDetail', { textId });
}

async function openLongestText(app: AppDriver): Promise<void> {
  const textId = await app.addText({
    title: LONG_TITLE,
    body: generateProse(19_866),
    talkAt: getTalkAt(12, '14:30'),
    slotSeconds: 18 * 60,
  });
  await app.openScreen('TextDetail', { textId });
}

test('detail', async ({ app }) => {
  await openDemoText(app);
  await captureState(app, 'detail');
});

test('detail-new-text', async ({ app }) => {
  await openDemoText(app, 'demo-poem');
  await captureState(app, 'detail-new-text');
});

test('detail-longest-text', async ({ app }) => {
  await openLongestText(app);
  await captureState(app, 'detail-longest-text');
});

test('detail-talk-done', async ({ app }) => {
  const textId = await app.addText({
    title: 'Club speech',
    body: generateProse(2000),
    talkAt: getTalkAt(-2),
  });
  await app.page.evaluate((input) => heartsay.saveTranscript(input), {
    textId,
    transcript: generateProse(400),
    sectionRange: { start: 0, end: 1 },
  });
  await app.restart();
  await app.openScreen('TextDetail', { textId });
  await captureState(app, 'detail-talk-done');
});

test('detail-full-text', async ({ app }) => {
  await openDemoText(app);
  await app.pressControl('tab', 'Full text');
  await captureState(app, 'detail-full-text');
});

test('detail-plan', async ({ app }) => {
  await openDemoText(app, 'demo-toast');
  await app.pressControl('tab', 'Plan');
  await captureState(app, 'detail-plan');
});

test('detail-readiness', async ({ app }) => {
  await openDemoText(app);
  await app.pressButton(/^Readiness/);
  await captureState(app, 'detail-readiness');
});

test('detail-readiness-unmeasured', async ({ app }) => {
  await openDemoText(app, 'demo-poem');
  await app.pressButton(/^Readiness/);
  await captureState(app, 'detail-readiness-unmeasured');
});

test('detail-history', async ({ app }) => {
  await openDemoText(app);
  await app.pressButton('History');
  await captureState(app, 'detail-history');
});

test('detail-section', async ({ app }) => {
  await openDemoText(app);
  await app.pressButton(/^Section 2/);
  await captureState(app, 'detail-section');
});

test('detail-delete', async ({ app }) => {
  await openLongestText(app);
  await app.pressButton('Delete text');
  await captureState(app, 'detail-delete');
});

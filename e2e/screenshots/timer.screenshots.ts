import type { TextInput } from '@/domain/library/editText';
import { generateProse } from '@dev/demo/generateProse';

import { captureState } from './captureState';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/test';

/** Opens the demo toast, whose slot is 2:00, or a new text with `overrides`. */
async function openTimer(app: AppDriver, overrides?: Partial<TextInput>): Promise<void> {
  if (!overrides) await app.loadDemoLibrary();
  const textId = overrides ? await app.addText(overrides) : 'demo-toast';
  await app.openScreen('Timer', { textId });
}

/** Starts the timer, then fixes `Date.now` at `elapsedSeconds` later. */
async function runTimer(app: AppDriver, elapsedSeconds: number): Promise<void> {
  const fixTime = (timeMs: number) =>
    app.page.evaluate((nowMs) => {
      Date.now = () => nowMs;
    }, timeMs);
  const startMs = Date.now();
  await fixTime(startMs);
  await app.pressButton('Start');
  await fixTime(startMs + elapsedSeconds * 1000);
  await app.page.evaluate(() => heartsay.fakes.appLifecycle.setState('active'));
}

test('timer-ready', async ({ app }) => {
  await openTimer(app);
  await captureState(app, 'timer-ready');
});

const RUN_STATES = [
  { name: 'timer-running', elapsedSeconds: 42 },
  { name: 'timer-paused', elapsedSeconds: 42, buttonName: 'Pause' },
  { name: 'timer-mark-75', elapsedSeconds: 95 },
  { name: 'timer-mark-90', elapsedSeconds: 111 },
  { name: 'timer-overtime', elapsedSeconds: 130 },
  { name: 'timer-finished', elapsedSeconds: 104, buttonName: 'Finish' },
  { name: 'timer-finished-overtime', elapsedSeconds: 134, buttonName: 'Finish' },
  { name: 'timer-too-short', elapsedSeconds: 2, buttonName: 'Finish' },
  { name: 'timer-leave-dialog', elapsedSeconds: 42, buttonName: 'Back' },
];

for (const { name, elapsedSeconds, buttonName } of RUN_STATES) {
  test(name, async ({ app }) => {
    await openTimer(app);
    await runTimer(app, elapsedSeconds);
    if (buttonName) await app.pressButton(buttonName);
    await captureState(app, name);
  });
}

test('timer-save-error', async ({ app }) => {
  await openTimer(app);
  await runTimer(app, 104);
  await app.page.evaluate(() => {
    heartsay.services.keyValueStore.setItem = () => Promise.reject(new Error('Disk full'));
  });
  await app.pressButton('Finish');
  await app.expectText("Couldn't save this run");
  await captureState(app, 'timer-save-error');
});

test('timer-no-slot', async ({ app }) => {
  await openTimer(app, { title: 'Club speech', body: generateProse(2_000) });
  await runTimer(app, 83);
  await captureState(app, 'timer-no-slot');
});

test('timer-slot-sheet', async ({ app }) => {
  await openTimer(app, { title: 'Club speech', body: generateProse(2_000) });
  await app.pressButton('Set a time slot');
  await app.page.getByRole('textbox', { name: 'Minutes' }).fill('200');
  await app.pressButton('Save');
  await captureState(app, 'timer-slot-sheet');
});

test('timer-longest', async ({ app }) => {
  const title = 'What twenty years of keeping bees taught me about running a hospital pharmacy';
  await openTimer(app, { title, body: generateProse(19_866), slotSeconds: 10_800 });
  await runTimer(app, 3_700);
  await captureState(app, 'timer-longest');
});

import { generateProse } from '@dev/demo/generateProse';

import { captureState } from './captureState';
import { test } from '../support/test';

test('text-editor-empty', async ({ app }) => {
  await app.pressButton('Add my own talk');
  await captureState(app, 'text-editor-empty');
});

test('text-editor-errors', async ({ app, page }) => {
  await app.pressButton('Add my own talk');
  await page.getByLabel('Text', { exact: true }).fill(generateProse(21_000));
  await page.getByLabel('Time slot in minutes').fill('ten');
  await app.pressButton('Save');
  await captureState(app, 'text-editor-errors');
});

test('text-editor-other-script', async ({ app, page }) => {
  await app.pressButton('Add my own talk');
  await page.getByLabel('Text', { exact: true }).fill('Я помню чудное мгновенье');
  await app.pressButton(/^When is your talk/);
  await app.pressControl('switch', 'Add a time');
  await app.pressButton('Set date');
  await captureState(app, 'text-editor-other-script');
});

test.describe('with a stored text', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.loadDemoLibrary();
    await app.openScreen('TextEditor', { textId: 'demo-pitch' });
    await page.getByLabel('Time slot in minutes').fill('1');
  });

  test('text-editor-over-slot', async ({ app }) => {
    await app.pressControl('switch', 'Reminders');
    await captureState(app, 'text-editor-over-slot');
  });

  test('text-editor-date', async ({ app }) => {
    await app.pressButton(/^When is your talk/);
    await app.pressControl('switch', 'Add a time');
    await captureState(app, 'text-editor-date');
  });

  test('text-editor-discard', async ({ app }) => {
    await app.pressButton('Close');
    await captureState(app, 'text-editor-discard');
  });

  test('text-editor-save-failed', async ({ app, page }) => {
    await page.evaluate(() => {
      heartsay.services.keyValueStore.setItem = () => Promise.reject(new Error('Disk is full'));
    });
    await app.pressButton('Save');
    await captureState(app, 'text-editor-save-failed');
  });
});

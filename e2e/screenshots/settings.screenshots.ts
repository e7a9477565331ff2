import { captureState } from './captureState';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/test';

const SHEET_ROWS = {
  language: /^Recognition language/,
  appearance: /^Appearance/,
  'reminder-time': /^Reminder time/,
  export: /^Export backup/,
};

async function importFile(app: AppDriver, content: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(/^Import backup/);
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

test.beforeEach(async ({ app }) => {
  await app.loadDemoLibrary();
  await app.pressControl('tab', 'Settings');
});

test('settings', async ({ app }) => {
  await captureState(app, 'settings');
});

for (const [sheetName, rowName] of Object.entries(SHEET_ROWS)) {
  test(`settings-${sheetName}`, async ({ app }) => {
    await app.pressButton(rowName);
    await captureState(app, `settings-${sheetName}`);
  });
}

test('settings-notifications-off', async ({ app, page }) => {
  await page.evaluate(() => (heartsay.fakes.reminderScheduler.permission = 'blocked'));
  await app.addText({ remindersOn: true });
  await app.pressControl('tab', 'Settings');
  await captureState(app, 'settings-notifications-off');
});

test('settings-import-refused', async ({ app }) => {
  await importFile(app, 'Shopping list');
  await captureState(app, 'settings-import-refused');
});

test('settings-import-skipped', async ({ app, page }) => {
  const backup = await page.evaluate(async () =>
    (await heartsay.openStores()).library.getState().exportBackup({ includeHeardWords: false }),
  );
  await importFile(app, backup.content.replaceAll('demo-', 'copy-'));
  await captureState(app, 'settings-import-skipped');
});

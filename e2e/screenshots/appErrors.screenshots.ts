import { captureState } from './captureState';
import { test } from '../support/test';

test('app-storage-failed', async ({ app, page }) => {
  await page.evaluate(() => {
    heartsay.services.keyValueStore.getAllKeys = () =>
      Promise.reject(new Error('Database is locked'));
    heartsay.restartApp();
  });
  await app.expectText("Couldn't open your library");
  await captureState(app, 'app-storage-failed');
});

test('app-render-error', async ({ app, page }) => {
  await app.restart();
  // React logs every error that a boundary catches, and the dev server shows it in an overlay.
  await page.evaluate(() => void (console.error = () => undefined));
  await app.openScreen('TextDetail', { textId: 'missing' });
  await app.expectText('Something went wrong');
  await captureState(app, 'app-render-error');
});

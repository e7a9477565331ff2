import { captureState } from './captureState';
import { test } from '../support/test';

test('welcome', async ({ app }) => {
  await captureState(app, 'welcome');
});

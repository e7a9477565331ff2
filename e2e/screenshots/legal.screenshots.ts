import { captureState } from './captureState';
import { test } from '../support/test';

for (const page of ['privacy', 'terms', 'licences'] as const) {
  test(`legal-${page}`, async ({ app }) => {
    await app.openScreen('Legal', { page });
    await captureState(app, `legal-${page}`);
  });
}

import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Gives each test a fresh install. A console error or an outside request fails the test. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) problems.push(`Request to ${request.url()}`);
    });

    // Disconnects Fast Refresh, so that saving a file does not reload the page during a test.
    await page.routeWebSocket('**/hot', () => undefined);

    const app = new AppDriver(page);
    await app.launch();
    await runTest(app);
    expect(problems).toEqual([]);
  },
});

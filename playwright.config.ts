import { defineConfig } from '@playwright/test';

import { createPreviewConfig } from './e2e/support/createPreviewConfig';

export default defineConfig({
  ...createPreviewConfig({ port: 8090 }),
  // The first test also waits for Metro to build the bundle.
  timeout: 360_000,
  fullyParallel: true,
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screenshots.ts' },
  ],
});

import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from '../../scripts/findChromium';

interface PreviewOptions {
  port: number;
  expoFlags?: string[];
  chromiumFlags?: string[];
}

/** Serves the browser preview and opens it in the system's Chromium, at the size of a phone. */
export function createPreviewConfig({
  port,
  expoFlags = [],
  chromiumFlags,
}: PreviewOptions): PlaywrightTestConfig {
  const url = `http://localhost:${port}`;
  return {
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
      baseURL: url,
      viewport: { width: 390, height: 844 },
      colorScheme: 'dark',
      locale: 'en-US',
      actionTimeout: 60_000,
      launchOptions: { executablePath: findChromium(), args: chromiumFlags },
    },
    webServer: {
      command: ['npm run dev -- --port', port, ...expoFlags].join(' '),
      url,
      env: { EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
  };
}

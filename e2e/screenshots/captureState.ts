import type { AppDriver } from '../support/AppDriver';

/** Long enough for the longest transition, a sheet's 300 ms. */
const SETTLE_MS = 350;

/** Window sizes with the safe area insets of a device of that size. */
const WINDOWS = [
  { name: 'small', width: 320, height: 568, insets: { top: 20 } },
  { name: 'landscape', width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { name: 'tablet', width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { name: 'tablet-landscape', width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  { name: 'phone', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

/** Saves the current state in every window size and both schemes, under screenshots/. */
export async function captureState({ page }: AppDriver, stateName: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const { name, width, height, insets } of WINDOWS) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      // Headless Chromium sometimes starts no idle period, even with no script running.
      await page.evaluate(
        () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })),
      );
      await page.screenshot({ path: `screenshots/${stateName}/${name}-${colorScheme}.png` });
    }
  }
}

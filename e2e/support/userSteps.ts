import { expect } from '@playwright/test';

import { addDays, toLocalDate } from '@/domain/scheduling/localDate';

import type { AppDriver } from './AppDriver';

interface TalkForm {
  title: string;
  body: string;
  daysUntilTalk?: number;
  slot?: string;
}

/** Goes from Welcome through the form to Text Detail, pasting the body from the clipboard. */
export async function addFirstTalk(
  app: AppDriver,
  { title, body, daysUntilTalk, slot = '' }: TalkForm,
): Promise<void> {
  const { page } = app;
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), body);

  await app.pressButton('Add my own talk');
  await page.getByLabel('Title').fill(title);
  await app.pressButton('Paste');
  await app.expectText(/words · about/);
  await page.getByLabel('Time slot in minutes').fill(slot);
  await app.pressButton('Save');

  if (daysUntilTalk === undefined) {
    await app.pressButton('No date');
  } else {
    const today = toLocalDate(await page.evaluate(() => new Date().toISOString()));
    await page.getByLabel('Date', { exact: true }).fill(addDays(today, daysUntilTalk));
    await app.pressButton('Save date');
  }
}

/** Goes from a ready Recite screen to Result. Null recites the text's first words. */
export async function reciteTranscript(app: AppDriver, transcript: string | null): Promise<void> {
  await app.page.evaluate((script) => (heartsay.fakes.recognizer.transcript = script), transcript);
  await app.pressButton('Start');
  // A run of under 2 seconds counts as silent.
  await expect(app.page.getByLabel(/^Elapsed time (?!0:0[0-2])/)).toBeVisible();
  await app.pressButton('Stop');
}

export async function expectScore({ page }: AppDriver, scorePct: number): Promise<void> {
  await expect(page.getByRole('img', { name: `Score ${scorePct}%` })).toBeVisible();
}

import type { TextInput } from '@/domain/library/editText';
import { addText } from '@dev/demo/arrangeLibrary';
import { advanceTime, openScreen, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

/** Three sections of 40 words each. */
const BODY = ['Opening', 'Story', 'Close']
  .map((heading) => `# ${heading}\n\nSay${' again'.repeat(39)}.`)
  .join('\n\n');

/** Opens the Timer for a text with a slot of 60 seconds, unless `overrides` says otherwise. */
export async function openTimer(overrides: Partial<TextInput> = {}) {
  let textId = '';
  const app = await renderApp({
    arrange: async (stores) => {
      textId = (await addText(stores, { body: BODY, slotSeconds: 60, ...overrides })).id;
    },
  });
  await openScreen('Timer', { textId });

  const readEntry = async () => (await app.readStores()).library.getState().entries.get(textId);
  const readStoredDurations = async () =>
    (await readEntry())?.timedRuns.map(({ durationSec }) => durationSec);
  return { ...app, readEntry, readStoredDurations };
}

export async function runTimer(elapsedSeconds: number, overrides?: Partial<TextInput>) {
  const app = await openTimer(overrides);
  await pressButton('Start');
  await advanceTime(elapsedSeconds * 1000);
  return app;
}

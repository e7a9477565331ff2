import { fireEvent, screen } from '@testing-library/react-native';

import { parseBackup } from '@/domain/backup/parseBackup';
import type { HidingMode } from '@/domain/records/fields';
import type { Stores } from '@/stores/createStores';
import { addText } from '@dev/demo/arrangeLibrary';
import { openScreen, runAction } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

import type { PracticeParams } from '../usePractice';

export const TEN_WORDS = 'alpha bravo charlie delta echo foxtrot golf hotel india juliet';

interface PracticeSetup extends PracticeParams {
  body?: string;
  mode?: HidingMode;
  arrange?: (stores: Stores) => Promise<unknown>;
}

/** Launches the app with one text, "one two three four" by default, and opens it in Practice. */
export async function openPractice({
  body = 'one two three four',
  mode,
  arrange,
  ...params
}: PracticeSetup = {}) {
  let textId = '';
  const app = await renderApp({
    arrange: async (stores) => {
      await arrange?.(stores);
      textId = (await addText(stores, { body })).id;
      if (mode) await stores.library.getState().setLastHidingMode(textId, mode);
    },
  });
  await openScreen('Practice', { textId, ...params });

  const readArchive = async () => {
    const { library } = await app.readStores();
    const { content } = await library.getState().exportBackup({ includeHeardWords: false });
    const archive = parseBackup(content).find(({ text }) => text.id === textId);
    if (!archive) throw new Error(`No text is stored with textId ${textId}`);
    return archive;
  };
  /** Returns each stored pass over a line, with one `WORD_OUTCOME` character per word. */
  const readAttempts = async () =>
    Object.values((await readArchive()).mastery.lines).flatMap(({ attempts }) => attempts);

  return { ...app, textId, readArchive, readAttempts };
}

/** Returns the screen reader's text of the lines that have a hidden word. */
export function getMaskedText(): string {
  const lines = screen.queryAllByLabelText(/\bblank\b/);
  return lines.map((line) => String(line.props['aria-label'])).join(' ');
}

export function countHiddenWords(): number {
  return getMaskedText().match(/\bblank\b/g)?.length ?? 0;
}

export async function setDensity(densityPct: number): Promise<void> {
  const slider = screen.getByRole('slider', { name: 'Words hidden' });
  await runAction(() => fireEvent(slider, 'valueChange', densityPct));
}

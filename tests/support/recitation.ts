import type { TextInput } from '@/domain/library/editText';
import type { RootStackParamList } from '@/routes';
import type { Services } from '@/services/Services';
import type { FakeRecognizer } from '@dev/FakeRecognizer';
import { addText, spendFreeRecitations } from '@dev/demo/arrangeLibrary';

import { advanceTime, openScreen, pressButton, runAction } from './interactions';
import { renderApp } from './renderApp';

export const TWO_SECTION_BODY =
  '# Opening\nRed foxes run home.\n\n# Closing\nBlue whales swim away.';

interface ReciteOptions {
  text?: Partial<TextInput>;
  params?: Omit<RootStackParamList['Recite'], 'textId'>;
  recognizer?: Partial<FakeRecognizer>;
  usedRecitationCount?: number;
  overrides?: Partial<Services>;
}

/** Launches the app and opens Recite on "one two three four", with a silent recognizer. */
export async function openRecite({
  text,
  params,
  recognizer,
  usedRecitationCount = 0,
  overrides,
}: ReciteOptions = {}) {
  let textId = '';
  const app = await renderApp({
    overrides,
    arrange: async (stores, fakes) => {
      await spendFreeRecitations(stores, usedRecitationCount);
      textId = (await addText(stores, text)).id;
      Object.assign(fakes.recognizer, { transcript: '' }, recognizer);
    },
  });
  await openScreen('Recite', { textId, ...params });

  const emitTranscript = (transcript: string) =>
    runAction(() => app.recognizer.emitResult(transcript));

  /** Presses Start and says `transcript` over three seconds. */
  const startReciting = async (transcript: string) => {
    await pressButton('Start');
    await advanceTime(3000);
    await emitTranscript(transcript);
  };

  const readRecitations = async () => {
    const { library } = await app.readStores();
    return library.getState().entries.get(textId)?.recitations;
  };

  const readUsedCount = async () => (await app.readStores()).usage.getState().freeRecitationsUsed;

  return { ...app, textId, emitTranscript, startReciting, readRecitations, readUsedCount };
}

import type { TextInput } from '@/domain/library/editText';
import type { Stores } from '@/stores/createStores';
import { addText, spendFreeRecitations } from '@dev/demo/arrangeLibrary';
import { saveTranscript, type TranscriptInput } from '@dev/demo/saveTranscript';
import { openScreen } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

interface ResultOptions extends Omit<TranscriptInput, 'textId' | 'transcript'> {
  text?: Partial<TextInput>;
  usedRecitationCount?: number;
  afterRun?: (stores: Stores, textId: string) => Promise<unknown>;
}

/** Stores a run of "one two three four", launches the app and opens its Result. */
export async function openResult(
  transcript: string,
  { text, usedRecitationCount = 0, afterRun, ...run }: ResultOptions = {},
) {
  let textId = '';
  let recitationId = '';
  const app = await renderApp({
    arrange: async (stores) => {
      await spendFreeRecitations(stores, usedRecitationCount);
      textId = (await addText(stores, text)).id;
      recitationId = (await saveTranscript(stores, { ...run, textId, transcript })).id;
      await afterRun?.(stores, textId);
    },
  });
  await openScreen('Result', { textId, recitationId, isNewRun: true });
  return { ...app, textId, recitationId };
}

import type { TextInput } from '@/domain/library/editText';
import type { TextRecord } from '@/domain/records/text';
import type { Stores } from '@/stores/createStores';

import { buildTextInput } from './buildTextInput';
import { saveTranscript } from './saveTranscript';

/** Adds "Counting", whose body is "one two three four", unless `overrides` says otherwise. */
export function addText(
  { library }: Stores,
  overrides: Partial<TextInput> = {},
): Promise<TextRecord> {
  return library.getState().addText(buildTextInput(overrides));
}

/** Uses free recitations on a temporary text, which needs one free text slot. */
export async function spendFreeRecitations(stores: Stores, recitationCount: number): Promise<void> {
  const { id: textId } = await addText(stores);
  for (let runIndex = 0; runIndex < recitationCount; runIndex += 1) {
    await saveTranscript(stores, { textId, transcript: 'one' });
  }
  await stores.library.getState().deleteText(textId);
}

/** Adds one text per body, each with `runCount` word-perfect runs. */
export async function addRecitedTexts(
  stores: Stores,
  bodies: string[],
  runCount: number,
): Promise<void> {
  for (const body of bodies) {
    const { id: textId } = await addText(stores, { body });
    for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
      await saveTranscript(stores, { textId, transcript: body });
    }
  }
}

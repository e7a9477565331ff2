import { screen } from '@testing-library/react-native';

import type { TextInput } from '@/domain/library/editText';
import { navigationRef } from '@/navigators/navigationRef';
import { addText } from '@dev/demo/arrangeLibrary';
import { saveTranscript, type TranscriptInput } from '@dev/demo/saveTranscript';

import { openScreen } from './interactions';
import { renderApp } from './renderApp';

type TextOptions = Parameters<typeof renderApp>[0] & {
  text?: Partial<TextInput>;
  runs?: Omit<TranscriptInput, 'textId'>[];
};

export const PERFECT_RUN = { transcript: 'one two three four' };

/** Launches the app on a Library with "Counting" and its `runs`, stored after `arrange`. */
export async function renderAppWithText({
  text,
  runs = [],
  arrange,
  ...options
}: TextOptions = {}) {
  let textId = '';
  const app = await renderApp({
    ...options,
    arrange: async (stores, fakes) => {
      await arrange?.(stores, fakes);
      textId = (await addText(stores, text)).id;
      for (const run of runs) await saveTranscript(stores, { textId, ...run });
    },
  });
  return { ...app, textId };
}

export async function openTextDetail(options?: TextOptions) {
  const app = await renderAppWithText(options);
  await openScreen('TextDetail', { textId: app.textId });
  return app;
}

export function getCurrentRoute() {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}

/** Returns the accessible names of the buttons that match `pattern`, in screen order. */
export function listButtonNames(pattern: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name: pattern })
    .map((button) => String(button.props.accessibilityLabel));
}

import { openScreen, typeText } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

export async function openEmptyForm(clipboardText = '') {
  const app = await renderApp({
    overrides: { readClipboardText: () => Promise.resolve(clipboardText) },
  });
  await openScreen('TextEditor', undefined);
  return app;
}

export async function openFilledForm(clipboardText?: string) {
  const app = await openEmptyForm(clipboardText);
  await typeText('Title', 'Toast');
  await typeText('Text', 'To the happy couple');
  return app;
}

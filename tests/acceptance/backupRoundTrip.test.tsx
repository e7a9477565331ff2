import { screen } from '@testing-library/react-native';

import { addText } from '@dev/demo/arrangeLibrary';
import { saveTranscript } from '@dev/demo/saveTranscript';
import { pressButton, pressControl } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const TITLES = ['Toast', 'Pitch'];

async function deleteText(title: string) {
  await pressButton(new RegExp(`^${title},`));
  await pressButton('Delete text');
  await pressButton('Delete');
}

async function exportDeleteAndImport() {
  const { readStores } = await renderApp({
    arrange: async (stores) => {
      for (const title of TITLES) {
        const { id: textId } = await addText(stores, { title });
        await saveTranscript(stores, { textId, transcript: 'one two four' });
      }
    },
  });
  const readEntries = async () => (await readStores()).library.getState().entries;
  const exportedEntries = await readEntries();

  await pressControl('tab', 'Settings');
  await pressButton(/^Export backup/);
  await pressButton('Share backup');
  await pressControl('tab', 'Library');
  for (const title of TITLES) await deleteText(title);
  await pressControl('tab', 'Settings');
  await pressButton(/^Import backup/);

  return { exportedEntries, importedEntries: await readEntries() };
}

it('reports the deleted texts as added', async () => {
  await exportDeleteAndImport();

  expect(screen.getByText('2 added · 0 updated · 0 skipped')).toBeOnTheScreen();
});

it('restores the texts, schedules and history', async () => {
  const { exportedEntries, importedEntries } = await exportDeleteAndImport();

  expect(importedEntries).toEqual(exportedEntries);
});

it('opens a restored result with its dropped word', async () => {
  await exportDeleteAndImport();

  await pressControl('tab', 'Library');
  await pressButton(/^Toast,/);
  await pressButton(/^Score 75%/);

  expect(screen.getByLabelText('one two three (missed) four')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { addText } from '@dev/demo/arrangeLibrary';
import { getCurrentRouteName, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

it('opens Plans instead of adding a sixth text on the free plan', async () => {
  const { readTexts } = await renderApp({
    arrange: (stores) => Promise.all(Array.from({ length: 5 }, () => addText(stores))),
  });

  await pressButton('Add a talk');

  expect(getCurrentRouteName()).toBe('Plans');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
  expect(await readTexts()).toHaveLength(5);
});

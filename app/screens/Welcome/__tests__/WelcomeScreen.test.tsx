import { screen } from '@testing-library/react-native';

import { getCurrentRouteName, goBack, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

it('opens on the first launch', async () => {
  await renderApp({ isFirstLaunch: true });

  expect(screen.getByRole('heading', { name: 'Say it by heart.' })).toBeOnTheScreen();
});

it('opens the text editor from "Add my own talk"', async () => {
  await renderApp({ isFirstLaunch: true });

  await pressButton('Add my own talk');

  expect(getCurrentRouteName()).toBe('TextEditor');
});

it('is replaced by the Library in the back stack', async () => {
  await renderApp({ isFirstLaunch: true });
  await pressButton('Try with a sample');

  await goBack();

  expect(getCurrentRouteName()).toBe('Library');
});

it('does not open on the next launch', async () => {
  const { restartApp } = await renderApp({ isFirstLaunch: true });
  await pressButton('Add my own talk');

  await restartApp();

  expect(getCurrentRouteName()).toBe('Library');
});

it('shows a message when the sample cannot be stored', async () => {
  const { keyValueStore } = await renderApp({ isFirstLaunch: true });
  keyValueStore.remainingWriteCount = 0;

  await pressButton('Try with a sample');

  expect(screen.getByRole('alert', { name: /^Couldn't save/ })).toBeOnTheScreen();
});

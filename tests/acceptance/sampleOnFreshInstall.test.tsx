import { screen } from '@testing-library/react-native';

import { getCurrentRouteName, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const SAMPLE_CARD_NAME = /^If I can stop one heart from breaking, No date/;

async function openSampleOffline() {
  const app = await renderApp({
    isFirstLaunch: true,
    arrange: (_stores, { network }) => {
      network.isConnected = false;
    },
  });
  await pressButton('Try with a sample');
  return app;
}

it('opens Recite with the sample on an offline fresh install', async () => {
  await openSampleOffline();

  expect(getCurrentRouteName()).toBe('Recite');
  expect(screen.getByText('If I can stop one heart from breaking')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

it('lists the sample in the Library', async () => {
  await openSampleOffline();

  await pressButton('Close');

  expect(screen.getByRole('button', { name: SAMPLE_CARD_NAME })).toBeOnTheScreen();
});

it('deletes the sample', async () => {
  const { readTexts } = await openSampleOffline();
  await pressButton('Close');
  await pressButton(SAMPLE_CARD_NAME);

  await pressButton('Delete text');
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: 'No talks yet' })).toBeOnTheScreen();
  expect(await readTexts()).toEqual([]);
});

import { getCurrentRouteName, openScreen, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

it('hides the splash screen once the library has loaded', async () => {
  const hideSplashScreen = jest.fn();

  await renderApp({ overrides: { hideSplashScreen } });

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

it('opens the Library on a retry after storage failed at launch', async () => {
  const { keyValueStore, restartApp } = await renderApp();
  const getAllKeys = jest
    .spyOn(keyValueStore, 'getAllKeys')
    .mockRejectedValue(new Error('Database is locked'));
  await restartApp();
  getAllKeys.mockRestore();

  await pressButton('Try again');

  expect(getCurrentRouteName()).toBe('Library');
});

it('returns to the Library from a render error', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp();
  await openScreen('TextDetail', { textId: 'missing' });

  await pressButton('Back to Library');

  expect(getCurrentRouteName()).toBe('Library');
});

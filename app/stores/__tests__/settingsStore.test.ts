import { launchStores } from './support/launchStores';

describe('settings store', () => {
  it('starts with the defaults', async () => {
    const { stores } = await launchStores({ preferredLocale: 'fr-CA' });

    expect(stores.settings.getState().settings).toEqual({
      locale: 'fr-CA',
      theme: 'system',
      reminderHour: 18,
      passageTextSize: 'medium',
      hasSeenWelcome: false,
      hasRequestedNotifications: false,
    });
  });

  it.each([
    ['en-DE', 'en-US'],
    ['sw-KE', 'sw-KE'],
    ['', 'en-US'],
  ])('turns the preferred locale "%s" into %s', async (preferredLocale, expectedLocale) => {
    const { stores } = await launchStores({ preferredLocale });

    expect(stores.settings.getState().settings.locale).toBe(expectedLocale);
  });

  it('stores both of two concurrent updates', async () => {
    const { stores, items } = await launchStores();
    const { updateSettings } = stores.settings.getState();

    await Promise.all([updateSettings({ theme: 'dark' }), updateSettings({ reminderHour: 7 })]);

    const restarted = await launchStores({ items });
    expect(restarted.stores.settings.getState().settings).toMatchObject({
      theme: 'dark',
      reminderHour: 7,
    });
  });

  it('rejects and keeps the state when the write fails', async () => {
    const { stores, services } = await launchStores();
    services.keyValueStore.remainingWriteCount = 0;

    await expect(stores.settings.getState().updateSettings({ theme: 'dark' })).rejects.toThrow(
      'write failure',
    );

    expect(stores.settings.getState().settings.theme).toBe('system');
  });
});

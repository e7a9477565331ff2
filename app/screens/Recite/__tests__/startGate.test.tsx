import { screen } from '@testing-library/react-native';

import type { PermissionStatus } from '@/services/PermissionStatus';
import {
  getCurrentRouteName,
  goBack,
  pressButton,
  pressControl,
  runAction,
  typeText,
} from '@tests/support/interactions';
import { openRecite } from '@tests/support/recitation';

const getStartButton = () => screen.getByRole('button', { name: 'Start' });

describe('availability', () => {
  it('disables Start while the check is pending', async () => {
    await openRecite({ recognizer: { getAvailability: () => new Promise(() => undefined) } });

    expect(getStartButton()).toBeDisabled();
  });

  it.each(['checkFailed', 'unavailable'] as const)(
    'recovers from %s with "Check again"',
    async (availability) => {
      const { recognizer } = await openRecite({ recognizer: { availability } });
      recognizer.availability = 'available';

      await pressButton('Check again');

      expect(getStartButton()).toBeEnabled();
    },
  );

  it('checks again on foreground', async () => {
    const { recognizer, appLifecycle } = await openRecite({
      recognizer: { availability: 'unavailable' },
    });
    recognizer.availability = 'available';

    await runAction(() => appLifecycle.setState('active'));

    expect(getStartButton()).toBeEnabled();
  });

  it('disables Start when the language fails after a positive check', async () => {
    const { recognizer } = await openRecite();
    await pressButton('Start');

    await runAction(() => recognizer.emitError('languageUnavailable'));

    expect(getStartButton()).toBeDisabled();
  });

  it('opens Practice from "Practice instead"', async () => {
    await openRecite({ recognizer: { availability: 'unavailable' } });

    await pressButton('Practice instead');

    expect(getCurrentRouteName()).toBe('Practice');
  });

  it.each([
    ['installed', 'Free recitations left: 10'],
    ['started', /^Your device is downloading it/],
    ['failed', /^The download didn't go through/],
  ] as const)('reports a download whose result is %s', async (downloadResult, expectedText) => {
    await openRecite({ recognizer: { availability: 'downloadNeeded', downloadResult } });

    await pressButton('Download language');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('language sheet', () => {
  async function openLanguageSheet() {
    const app = await openRecite({
      recognizer: {
        availability: 'unavailable',
        availabilityByLocale: new Map([['it-IT', 'available']]),
      },
    });
    await pressButton('Change language');
    return app;
  }

  it('lists the ready languages right after the selected one', async () => {
    await openLanguageSheet();

    expect(screen.getAllByRole('radio')[1]).toHaveAccessibleName(/^Italian/);
  });

  it('filters the languages by name', async () => {
    await openLanguageSheet();

    await typeText('Search languages', 'catala');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Catalan, Català');
  });

  it('shows a message when no language matches', async () => {
    await openLanguageSheet();

    await typeText('Search languages', 'klingon');

    expect(screen.getByText(/^No language by that name/)).toBeOnTheScreen();
  });

  it('starts the recognizer with the selected locale', async () => {
    const { recognizer } = await openLanguageSheet();
    await typeText('Search languages', 'it-IT');

    await pressControl('radio', /^Italian/);
    await pressButton('Start');

    expect(recognizer.lastRequest?.locale).toBe('it-IT');
  });
});

describe('permission', () => {
  it('requests the permission and listens on one press of Start', async () => {
    const { recognizer } = await openRecite({ recognizer: { permission: 'askable' } });

    await pressButton('Start');

    expect(recognizer.isListening).toBe(true);
  });

  it.each(['askable', 'blocked'] as const)(
    'explains a refusal that leaves it %s',
    async (permissionAfterRequest) => {
      await openRecite({ recognizer: { permission: 'askable', permissionAfterRequest } });

      await pressButton('Start');

      expect(screen.getByRole('heading', { name: "Heartsay can't hear you" })).toBeOnTheScreen();
    },
  );

  it("listens after a grant in Android's dialog, which reports the background state", async () => {
    const { recognizer, appLifecycle } = await openRecite({
      recognizer: { permission: 'askable' },
    });
    const { requestPermission } = recognizer;
    recognizer.requestPermission = () => {
      appLifecycle.setState('background');
      return requestPermission();
    };

    await pressButton('Start');
    await runAction(() => appLifecycle.setState('active'));

    expect(recognizer.isListening).toBe(true);
  });

  it('opens the system settings', async () => {
    const openSystemSettings = jest.fn(() => Promise.resolve());
    await openRecite({ recognizer: { permission: 'blocked' }, overrides: { openSystemSettings } });

    await pressButton('Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('reads the permission again on foreground', async () => {
    const { recognizer, appLifecycle } = await openRecite({
      recognizer: { permission: 'blocked' },
    });
    recognizer.permission = 'granted';

    await runAction(() => appLifecycle.setState('active'));

    expect(getStartButton()).toBeEnabled();
  });

  it('does not listen when the permission is granted after the screen has closed', async () => {
    let resolveRequest: (status: PermissionStatus) => void = () => undefined;
    const request = new Promise<PermissionStatus>((resolve) => (resolveRequest = resolve));
    const { recognizer } = await openRecite({
      recognizer: { permission: 'askable', requestPermission: () => request },
    });
    await pressButton('Start');
    await goBack();

    await runAction(() => resolveRequest('granted'));

    expect(recognizer.lastRequest).toBeNull();
  });
});

it('opens Plans from Start when no free recitation is left', async () => {
  const { recognizer } = await openRecite({ usedRecitationCount: 10 });

  await pressButton('Start');

  expect(getCurrentRouteName()).toBe('Plans');
  expect(recognizer.lastRequest).toBeNull();
});

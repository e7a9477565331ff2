import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/createFakeServices';
import { addText } from '@dev/demo/arrangeLibrary';
import { saveTranscript } from '@dev/demo/saveTranscript';
import { openStores } from '@dev/openStores';
import {
  pressButton,
  pressControl,
  runAction,
  setSwitch,
  typeText,
} from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

import { formatHour } from '../ReminderTimeSheet';

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('tab', 'Settings');
  return app;
}

async function createBackupWithText(title: string): Promise<string> {
  const stores = await openStores({ ...createFakeServices(), createId: () => 'imported' });
  await addText(stores, { title });
  return (await stores.library.getState().exportBackup({ includeHeardWords: false })).content;
}

describe('preferences', () => {
  it('shows the chosen recognition language with its availability', async () => {
    const { recognizer } = await openSettings();
    recognizer.availabilityByLocale.set('en-GB', 'downloadNeeded');

    await pressButton('Recognition language, English (US) · ready on this device');
    await typeText('Search languages', 'english');
    await pressControl('radio', /^English \(UK\)/);

    expect(screen.getByText('English (UK) · needs a download')).toBeOnTheScreen();
  });

  it('lists the selected language first even when it is unavailable', async () => {
    const { recognizer } = await openSettings();
    recognizer.availabilityByLocale.set('en-US', 'unavailable');

    await pressButton(/^Recognition language/);

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('English (US)');
  });

  it('says that the language is the default for new texts', async () => {
    await openSettings();

    await pressButton(/^Recognition language/);

    expect(screen.getByText(/^The default for new texts/)).toBeOnTheScreen();
  });

  it('applies the dark theme on a light system', async () => {
    await openSettings();

    await pressButton(/^Appearance/);
    await pressControl('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FFFFFF' });
  });

  it('stores the reminder hour', async () => {
    const { readStores } = await openSettings();

    await pressButton(/^Reminder time/);
    await pressControl('radio', formatHour(7));

    expect((await readStores()).settings.getState().settings.reminderHour).toBe(7);
  });
});

it.each([
  /Copyright \(C\) 1993-2015 Carnegie Mellon University/,
  /Copyright 2000-2016 by Kevin Atkinson/,
])('links to the licence notice %s', async (expectedNotice) => {
  await openSettings();

  await pressControl('link', 'Licences');

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

describe('the notification notice', () => {
  const openAfterRefusal = (openSystemSettings = jest.fn()) =>
    openSettings({
      overrides: { openSystemSettings },
      arrange: (stores, { reminderScheduler }) => {
        reminderScheduler.permission = 'blocked';
        return stores.settings.getState().updateSettings({ hasRequestedNotifications: true });
      },
    });

  it('is absent before the permission was requested', async () => {
    await openSettings();

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('opens the system settings after a refusal', async () => {
    const openSystemSettings = jest.fn();
    await openAfterRefusal(openSystemSettings);

    await pressButton('Open system settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('disappears when the app returns with the permission granted', async () => {
    const { reminderScheduler, appLifecycle } = await openAfterRefusal();

    reminderScheduler.permission = 'granted';
    await runAction(() => appLifecycle.setState('active'));

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

describe('export', () => {
  async function openExportSheet() {
    const app = await openSettings({
      arrange: async (stores) =>
        saveTranscript(stores, { textId: (await addText(stores)).id, transcript: 'one two' }),
    });
    await pressButton(/^Export backup/);
    return app;
  }

  it('leaves out the heard words by default', async () => {
    const { backupFiles } = await openExportSheet();

    await pressButton('Share backup');

    expect(backupFiles.sharedFiles[0]?.content).toContain('"heardWords":null');
  });

  it('includes the heard words on request', async () => {
    const { backupFiles } = await openExportSheet();

    await setSwitch('Include heard words', true);
    await pressButton('Share backup');

    expect(backupFiles.sharedFiles[0]?.content).toContain('"heardWords":["one","two"]');
  });

  it('names the switch with accessibilityLabel, which its native view reads', async () => {
    await openExportSheet();

    expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Include heard words');
  });

  it('toggles the switch from a tap on its label', async () => {
    await openExportSheet();

    await runAction(() => fireEvent.press(screen.getByText('Include heard words')));

    expect(screen.getByRole('switch', { name: 'Include heard words' })).toBeChecked();
  });

  it('shows a message when the file cannot be written', async () => {
    const { backupFiles } = await openExportSheet();
    backupFiles.error = new Error('No space left on device');

    await pressButton('Share backup');

    expect(screen.getByRole('alert', { name: /^Couldn't create the backup/ })).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('shows no outcome when the picker is cancelled', async () => {
    await openSettings();

    await pressButton(/^Import backup/);

    expect(screen.queryByRole('button', { name: 'OK' })).not.toBeOnTheScreen();
  });

  it('names the cause of a refused file', async () => {
    const { backupFiles } = await openSettings();
    backupFiles.pickedContent = '{"name":"other"}';

    await pressButton(/^Import backup/);

    expect(screen.getByText(/^This file isn't a Heartsay backup/)).toBeOnTheScreen();
  });

  it('lists the title of a text that is skipped at the free limit', async () => {
    const { backupFiles } = await openSettings({
      arrange: (stores) => Promise.all(Array.from({ length: 5 }, () => addText(stores))),
    });
    backupFiles.pickedContent = await createBackupWithText('Keynote');

    await pressButton(/^Import backup/);

    expect(screen.getByText('0 added · 0 updated · 1 skipped')).toBeOnTheScreen();
    expect(screen.getByText('Keynote')).toBeOnTheScreen();
  });

  it('shows a message when a write fails', async () => {
    const { backupFiles, keyValueStore } = await openSettings();
    backupFiles.pickedContent = await createBackupWithText('Keynote');
    keyValueStore.remainingWriteCount = 0;

    await pressButton(/^Import backup/);

    expect(screen.getByRole('heading', { name: "The import didn't finish" })).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { addText } from '@dev/demo/arrangeLibrary';
import { saveTranscript } from '@dev/demo/saveTranscript';
import {
  getCurrentRouteName,
  goBack,
  openScreen,
  pressButton,
  pressControl,
  runAction,
  setSwitch,
  typeText,
} from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

import { openEmptyForm, openFilledForm } from './openForm';

async function openRecitedText() {
  const app = await renderApp({
    arrange: async (stores) => {
      const { id: textId } = await addText(stores, { slotSeconds: 150 });
      await saveTranscript(stores, { textId, transcript: 'one two' });
    },
  });
  const [text] = await app.readTexts();
  await openScreen('TextEditor', text && { textId: text.id });
  return app;
}

async function saveWithoutDate() {
  await pressButton('Save');
  await pressButton('No date');
}

describe('saving', () => {
  it('stores the entered fields', async () => {
    const { readTexts } = await openFilledForm();
    await typeText('Time slot in minutes', '2,5');
    await pressButton('Language, English (US)');
    await pressControl('radio', /^English \(UK\)/);

    await saveWithoutDate();

    expect(await readTexts()).toMatchObject([
      {
        title: 'Toast',
        body: 'To the happy couple',
        slotSeconds: 150,
        locale: 'en-GB',
        talkAt: null,
      },
    ]);
  });

  it('opens Text Detail', async () => {
    await openFilledForm();

    await saveWithoutDate();

    expect(getCurrentRouteName()).toBe('TextDetail');
  });

  it('stores one text after a double tap', async () => {
    const { readTexts } = await openFilledForm();
    await pressButton('Save');
    const button = screen.getByRole('button', { name: 'No date' });

    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await readTexts()).toHaveLength(1);
  });

  it('can be retried after a failed write', async () => {
    const { keyValueStore, readTexts } = await openFilledForm();
    keyValueStore.remainingWriteCount = 0;
    await saveWithoutDate();
    keyValueStore.remainingWriteCount = Infinity;

    await pressButton('Save');

    expect(await readTexts()).toHaveLength(1);
  });

  it('shows the error of an invalid time slot', async () => {
    await openFilledForm();
    await typeText('Time slot in minutes', 'ten');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /^Enter minutes/ })).toBeOnTheScreen();
  });

  it('shows the error of a missing title', async () => {
    await openEmptyForm();

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Give your talk a title.' })).toBeOnTheScreen();
  });

  it('shows a message when the write fails', async () => {
    const { keyValueStore } = await openFilledForm();
    keyValueStore.remainingWriteCount = 0;

    await saveWithoutDate();

    expect(screen.getByRole('alert', { name: /^Couldn't save/ })).toBeOnTheScreen();
  });

  it('keeps the input when the write fails', async () => {
    const { keyValueStore } = await openFilledForm();
    keyValueStore.remainingWriteCount = 0;

    await saveWithoutDate();

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('To the happy couple');
  });
});

describe('the talk date', () => {
  it('is stored with its time from the prompt that Save opens', async () => {
    const { datePicker, readTexts } = await openFilledForm();
    datePicker.pickedValues.date = new Date(2027, 0, 18);
    datePicker.pickedValues.time = new Date(2027, 0, 18, 9, 30);

    await pressButton('Save');
    await pressButton(/^Date/);
    await setSwitch('Add a time', true);
    await pressButton(/^Time/);
    await pressButton('Save date');

    expect(await readTexts()).toMatchObject([{ talkAt: { date: '2027-01-18', time: '09:30' } }]);
  });

  it('gets a note when its time has passed', async () => {
    const { datePicker } = await openFilledForm();
    datePicker.pickedValues.date = new Date(2027, 0, 8);
    datePicker.pickedValues.time = new Date(2027, 0, 8, 9);

    await pressButton(/^When is your talk/);
    await pressButton(/^Date/);
    await setSwitch('Add a time', true);
    await pressButton(/^Time/);
    await pressButton('Set date');

    expect(screen.getByText(/^That time has passed/)).toBeOnTheScreen();
  });

  it('leaves reminders off after the user turned them off', async () => {
    await openFilledForm();
    await setSwitch('Reminders', false);

    await pressButton(/^When is your talk/);
    await pressButton('Set date');

    expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
  });
});

it('requests the notification permission when reminders are turned on', async () => {
  const { reminderScheduler } = await openEmptyForm();

  await setSwitch('Reminders', true);

  expect(reminderScheduler.promptCount).toBe(1);
});

describe('leaving', () => {
  it('needs no confirmation without changes', async () => {
    await openEmptyForm();

    await goBack();

    expect(getCurrentRouteName()).toBe('Library');
  });

  it('keeps the changes after "Keep editing"', async () => {
    await openFilledForm();

    await goBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Toast');
  });

  it('closes the form after "Discard"', async () => {
    await openFilledForm();

    await pressButton('Close');
    await pressButton('Discard');

    expect(getCurrentRouteName()).toBe('Library');
  });
});

describe('editing', () => {
  it('changes only the edited field', async () => {
    const { readTexts } = await openRecitedText();

    await typeText('Title', 'Numbers');
    await pressButton('Save');

    expect(await readTexts()).toMatchObject([
      { title: 'Numbers', body: 'one two three four', slotSeconds: 150 },
    ]);
  });

  it('says that a changed body resets readiness', async () => {
    await openRecitedText();

    await typeText('Text', 'one two five');

    expect(screen.getByText(/^Changing the text resets readiness/)).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { addText } from '@dev/demo/arrangeLibrary';
import { saveTranscript } from '@dev/demo/saveTranscript';
import {
  getCurrentRouteName,
  goBack,
  openScreen,
  pressButton,
  pressControl,
  setSwitch,
  typeText,
} from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

async function openEmptyForm(clipboardText = '') {
  const app = await renderApp({
    overrides: { readClipboardText: () => Promise.resolve(clipboardText) },
  });
  await openScreen('TextEditor', undefined);
  return app;
}

async function openFilledForm(clipboardText?: string) {
  const app = await openEmptyForm(clipboardText);
  await typeText('Title', 'Toast');
  await typeText('Text', 'To the happy couple');
  return app;
}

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

  it('shows the error of an invalid field', async () => {
    await openEmptyForm();

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Give your talk a title.' })).toBeOnTheScreen();
  });

  it('shows a message and keeps the input when the write fails', async () => {
    const { keyValueStore } = await openFilledForm();
    keyValueStore.remainingWriteCount = 0;

    await saveWithoutDate();

    expect(screen.getByRole('alert', { name: /^Couldn't save/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('To the happy couple');
  });
});

describe('the body', () => {
  it('is filled from the clipboard', async () => {
    await openEmptyForm('Good evening');

    await pressButton('Paste');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Good evening');
  });

  it('keeps its content when the clipboard is pasted', async () => {
    await openFilledForm('Cheers');

    await pressButton('Paste');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('To the happy couple\n\nCheers');
  });

  it('is summarized without its annotations', async () => {
    await openEmptyForm();

    await typeText('Text', `[Slide 1] ${'word '.repeat(130)}`);

    expect(
      screen.getByText("130 words · about 1:00 · 1 cue in [brackets] isn't scored"),
    ).toBeOnTheScreen();
  });

  it('shows the length error before Save is pressed', async () => {
    await openEmptyForm();

    await typeText('Text', 'a'.repeat(21_500));

    expect(screen.getByRole('alert', { name: /^That's 1,500 over the limit/ })).toBeOnTheScreen();
  });

  it('gets a warning when it is longer than the slot', async () => {
    await openEmptyForm();

    await typeText('Text', 'word '.repeat(195));
    await typeText('Time slot in minutes', '1');

    expect(screen.getByText('This runs about 0:30 over your 1:00 slot.')).toBeOnTheScreen();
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

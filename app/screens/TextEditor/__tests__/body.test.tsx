import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '@tests/support/interactions';

import { openEmptyForm, openFilledForm } from './openForm';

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

describe('the language notice', () => {
  it('appears for a body in another script', async () => {
    await openEmptyForm();

    await typeText('Text', 'Я помню чудное мгновенье');

    expect(screen.getByText("This doesn't look like English (US)")).toBeOnTheScreen();
  });

  it('disappears once the matching language is chosen', async () => {
    await openEmptyForm();
    await typeText('Text', 'Я помню чудное мгновенье');

    await pressButton('Choose language');
    await pressControl('radio', /^Russian/);

    expect(screen.queryByText(/^This doesn't look like/)).not.toBeOnTheScreen();
  });
});

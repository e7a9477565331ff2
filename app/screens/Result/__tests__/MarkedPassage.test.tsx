import { screen } from '@testing-library/react-native';

import { saveTranscript } from '@dev/demo/saveTranscript';
import { pressButton, pressControl, pressWord, setWindowSize } from '@tests/support/interactions';

import { openResult } from './openResult';

const LONG_LINE =
  'we walked along the quiet river until evening came and every window in town began to glow';
const LONG_TEXT = { text: { body: LONG_LINE } };

describe('filters', () => {
  it('shows a miss with three words on each side under "Only misses"', async () => {
    await openResult(LONG_LINE.replace('evening ', ''), LONG_TEXT);

    await pressControl('radio', 'Only misses');

    expect(
      screen.getByLabelText('quiet river until evening (missed) came and every'),
    ).toBeOnTheScreen();
  });

  it('shows a message under "Only misses" when there are none', async () => {
    await openResult('one two three four');

    await pressControl('radio', 'Only misses');

    expect(screen.getByText('Not a single miss.')).toBeOnTheScreen();
  });

  it('hides extra words by default', async () => {
    await openResult('one um two three four thanks');

    expect(screen.getByLabelText('one two three four')).toBeOnTheScreen();
  });

  it('shows extra words on request', async () => {
    await openResult('one um two three four thanks');

    await pressControl('checkbox', 'Extras');

    expect(
      screen.getByLabelText('one (extra: um) two three four (extra: thanks)'),
    ).toBeOnTheScreen();
  });

  it('keeps the filter through a rotation', async () => {
    await openResult('one two four');
    await pressControl('radio', 'Only misses');

    await setWindowSize({ width: 1180, height: 820 });

    expect(screen.getByRole('radio', { name: 'Only misses' })).toBeChecked();
  });
});

it('replaces the words that were not reached with one block', async () => {
  await openResult('we walked along the', LONG_TEXT);

  expect(screen.getByRole('heading', { name: '13 words not reached' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/\(missed\)/)).not.toBeOnTheScreen();
});

describe('"I said this"', () => {
  async function correctThirdWord() {
    await pressWord(2);
    await pressButton('I said this');
  }

  it('is explained when the run has a substitution', async () => {
    await openResult('one two apple four');

    expect(screen.getByText(/Tap a swapped word/)).toBeOnTheScreen();
  });

  it('rescores the run', async () => {
    await openResult('one two apple four');

    await correctThirdWord();

    expect(screen.getByRole('img', { name: 'Score 100%' })).toBeOnTheScreen();
  });

  it('marks the word and the run as adjusted', async () => {
    await openResult('one two apple four');

    await correctThirdWord();

    expect(screen.getByLabelText('one two three (marked as said) four')).toBeOnTheScreen();
    expect(screen.getByText('Adjusted')).toBeOnTheScreen();
  });

  it('restores the substitution on Undo', async () => {
    await openResult('one two apple four');
    await correctThirdWord();

    await pressWord(2);
    await pressButton('Undo');

    expect(screen.getByLabelText('one two three (heard “apple”) four')).toBeOnTheScreen();
  });

  it('is not offered on an earlier run', async () => {
    await openResult('one two apple four', {
      afterRun: (stores, textId) => saveTranscript(stores, { textId, transcript: 'one' }),
    });

    await pressWord(2);

    expect(screen.queryByRole('button', { name: 'I said this' })).not.toBeOnTheScreen();
  });

  it('shows a message when the write fails', async () => {
    const { keyValueStore } = await openResult('one two apple four');
    keyValueStore.remainingWriteCount = 0;

    await correctThirdWord();

    expect(screen.getByRole('alert', { name: /^Couldn't save/ })).toBeOnTheScreen();
  });
});

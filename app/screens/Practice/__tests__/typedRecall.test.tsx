import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  pressButton,
  pressControl,
  pressWord,
  setWindowSize,
  typeText,
} from '@tests/support/interactions';

import { getMaskedText, openPractice } from './openPractice';

const FIELD_LABEL = 'First letters';

const openTypedRecall = () => openPractice({ startsWithTypedRecall: true });

beforeEach(() => {
  jest.mocked(useKeyboardState).mockReturnValue(false);
});

it('hides the first letters while it is on', async () => {
  await openPractice({ mode: 'firstLetter' });

  await pressControl('checkbox', 'Typed recall');

  expect(getMaskedText()).toBe('blank blank blank blank');
});

it('hides every word with startsWithTypedRecall, whatever the last mode', async () => {
  await openPractice({ mode: 'randomWords', startsWithTypedRecall: true });

  expect(getMaskedText()).toBe('blank blank blank blank');
});

it('is not offered for a Chinese text', async () => {
  await openPractice({ body: '床前明月光，疑是地上霜。', startsWithTypedRecall: true });

  expect(screen.queryByRole('checkbox', { name: 'Typed recall' })).not.toBeOnTheScreen();
  expect(screen.queryByLabelText(FIELD_LABEL)).not.toBeOnTheScreen();
});

it.each([
  ['a correct letter', ['o'], 'one blank blank blank'],
  ['a wrong letter', ['x'], 'one (missed) blank blank blank'],
  ['several letters in one event', ['ott'], 'one two three blank'],
  ['composing text that is reported twice', ['o', 'ot', 'ot', 'ot '], 'one two blank blank'],
  ['a letter after a deletion', ['o', '', 't'], 'one two blank blank'],
])('handles %s', async (_input, fieldValues, expectedText) => {
  await openTypedRecall();

  for (const fieldValue of fieldValues) await typeText(FIELD_LABEL, fieldValue);

  expect(getMaskedText()).toBe(expectedText);
});

it('counts the misses while typing', async () => {
  await openTypedRecall();

  await typeText(FIELD_LABEL, 'ox');

  expect(screen.getByText('2 of 4 · 1 missed')).toBeOnTheScreen();
});

describe('after the last word', () => {
  it.each([
    ['otxf', '3 of 4 right, 1 missed'],
    ['ottf', 'Perfect round'],
  ])('summarizes %s as "%s"', async (letters, expectedSummary) => {
    await openTypedRecall();

    await typeText(FIELD_LABEL, letters);

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });

  it('stores the evidence without another press', async () => {
    const { readAttempts } = await openTypedRecall();

    await typeText(FIELD_LABEL, 'otxf');

    expect(await readAttempts()).toEqual(['rrmr']);
  });

  it('stores no recall for the words typed after a peek', async () => {
    const { readAttempts } = await openTypedRecall();
    await typeText(FIELD_LABEL, 'o');
    await pressControl('checkbox', 'Peek at all words');

    await typeText(FIELD_LABEL, 'ottf');

    expect(await readAttempts()).toEqual(['r---']);
  });

  it('has used no free recitation', async () => {
    const { readStores } = await openTypedRecall();

    await typeText(FIELD_LABEL, 'ottf');

    expect((await readStores()).usage.getState().freeRecitationsUsed).toBe(0);
  });

  it('accepts input again in the next round', async () => {
    await openTypedRecall();
    await typeText(FIELD_LABEL, 'ottf');
    await pressButton('Next round');

    await typeText(FIELD_LABEL, 'o');

    expect(getMaskedText()).toBe('one blank blank blank');
  });
});

describe('keyboard', () => {
  it('has autocorrection and suggestions turned off', async () => {
    await openTypedRecall();

    expect(screen.getByLabelText(FIELD_LABEL).props).toMatchObject({
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
      spellCheck: false,
    });
  });

  it.each([
    ['a rotation', () => setWindowSize({ width: 844, height: 390 })],
    ['a reveal', () => pressWord(0)],
  ])('keeps its input mounted across %s', async (_change, applyChange) => {
    jest.mocked(useKeyboardState).mockReturnValue(true);
    await openTypedRecall();
    const field = screen.getByLabelText(FIELD_LABEL);

    await applyChange();

    expect(field).toBeOnTheScreen();
  });

  it.each([
    ['"Show keyboard"', () => pressButton('Show keyboard')],
    ['a reveal', () => pressWord(0)],
  ])('focuses the input on %s', async (_trigger, pressTarget) => {
    await openTypedRecall();
    const focusInput = jest.spyOn(TextInput.prototype, 'focus').mockClear();

    await pressTarget();

    expect(focusInput).toHaveBeenCalledTimes(1);
  });

  it('hides the mode picker while it is visible with large text', async () => {
    jest.mocked(useKeyboardState).mockReturnValue(true);
    await openTypedRecall();

    await setWindowSize({ width: 390, height: 844, fontScale: 2 });

    expect(screen.queryByLabelText('Hiding mode')).not.toBeOnTheScreen();
  });

  it('hides the header and the actions while it is visible on a small phone', async () => {
    jest.mocked(useKeyboardState).mockReturnValue(true);
    await openTypedRecall();

    await setWindowSize({ width: 320, height: 568 });

    expect(screen.queryByRole('heading', { name: 'Practice' })).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next round' })).not.toBeOnTheScreen();
  });
});

import { screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  openScreen,
  pressButton,
  pressControl,
  pressWord,
  setWindowSize,
} from '@tests/support/interactions';

import {
  countHiddenWords,
  getMaskedText,
  openPractice,
  setDensity,
  TEN_WORDS,
} from './openPractice';

/** Waits after the press, so that the next one is not the second half of a double tap. */
async function pressAndWait(name: string): Promise<void> {
  await pressButton(name);
  await advanceTime(300);
}

describe('mode picker', () => {
  it.each([
    { width: 320, height: 568 },
    { width: 390, height: 844 },
  ])('names all five modes in a $width × $height window', async (windowSize) => {
    await openPractice({ mode: 'fillBlanks' });

    await setWindowSize(windowSize);

    expect(screen.getByLabelText('Hiding mode')).toHaveTextContent(
      ['First letter', 'Random words', 'Whole lines', 'Fill in the blanks', 'Progressive'].join(''),
    );
  });

  it('prefers initialMode to the last mode', async () => {
    await openPractice({ mode: 'wholeLines', initialMode: 'progressive' });

    expect(screen.getByRole('radio', { name: 'Progressive' })).toBeChecked();
  });

  it('remembers the last mode after a restart', async () => {
    const { restartApp, textId } = await openPractice();
    await pressControl('radio', 'Whole lines');

    await restartApp();
    await openScreen('Practice', { textId });

    expect(screen.getByRole('radio', { name: 'Whole lines' })).toBeChecked();
  });
});

describe('first letter', () => {
  it('shows the first letter of each word', async () => {
    await openPractice({ mode: 'firstLetter' });

    expect(getMaskedText()).toBe('o blank t blank t blank f blank');
  });

  it('reveals a pressed word', async () => {
    await openPractice({ mode: 'firstLetter' });

    await pressWord(2);

    expect(getMaskedText()).toBe('o blank t blank three f blank');
  });
});

describe('random words', () => {
  it.each([
    [10, 1],
    [50, 5],
    [90, 9],
  ])('at density %i hides %i of 10 words', async (densityPct, expectedCount) => {
    await openPractice({ body: TEN_WORDS, mode: 'randomWords' });

    await setDensity(densityPct);

    expect(countHiddenWords()).toBe(expectedCount);
  });
});

describe('whole lines', () => {
  it('swaps the hidden lines in the next round', async () => {
    await openPractice({ body: 'One two. Three four.', mode: 'wholeLines' });
    expect(screen.getByLabelText('One two.')).toBeOnTheScreen();

    await pressButton('Next round');

    expect(screen.queryByLabelText('One two.')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Three four.')).toBeOnTheScreen();
  });
});

describe('progressive', () => {
  it('raises the level on each press of "Next round", up to 100%', async () => {
    await openPractice({ body: TEN_WORDS, mode: 'progressive' });
    const hiddenCounts = [countHiddenWords()];

    for (let pressCount = 0; pressCount < 5; pressCount += 1) {
      await pressAndWait('Next round');
      hiddenCounts.push(countHiddenWords());
    }

    expect(hiddenCounts).toEqual([2, 4, 6, 8, 10, 10]);
  });

  it('raises the level once on a double tap', async () => {
    await openPractice({ mode: 'progressive' });

    await pressButton('Next round');
    await pressButton('Next round');

    expect(screen.getByText('Level 2 of 5')).toBeOnTheScreen();
  });

  it('returns to the previous mask on "Step back"', async () => {
    await openPractice({ body: TEN_WORDS, mode: 'progressive' });
    const firstMaskedText = getMaskedText();
    await pressButton('Next round');

    await pressButton('Step back');

    expect(getMaskedText()).toBe(firstMaskedText);
  });

  it('steps back to level 4 after several rounds at level 5', async () => {
    await openPractice({ mode: 'progressive' });
    for (let pressCount = 0; pressCount < 6; pressCount += 1) await pressAndWait('Next round');

    await pressButton('Step back');

    expect(screen.getByText('Level 4 of 5')).toBeOnTheScreen();
  });

  it('disables "Step back" at level 1', async () => {
    await openPractice({ mode: 'progressive' });

    expect(screen.getByRole('button', { name: 'Step back' })).toBeDisabled();
  });
});

describe('fill in the blanks', () => {
  // The default density blanks two of the seven words, and only two are content words.
  const openBlanks = () =>
    openPractice({ body: 'the raven is on the door of', mode: 'fillBlanks' });

  it('offers four choices', async () => {
    await openBlanks();

    expect(within(screen.getByLabelText('Choices')).getAllByRole('button')).toHaveLength(4);
  });

  describe.each([
    {
      choice: 'raven',
      expectedText: 'the raven is on the blank of',
      expectedFeedback: 'Right: “raven”',
      expectedHaptic: 'selection',
    },
    {
      choice: 'door',
      expectedText: 'the raven (missed) is on the blank of',
      expectedFeedback: 'It was “raven”',
      expectedHaptic: 'error',
    },
  ])('choosing $choice for raven', ({ choice, expectedText, expectedFeedback, expectedHaptic }) => {
    it('fills the blank', async () => {
      await openBlanks();

      await pressButton(choice);

      expect(getMaskedText()).toBe(expectedText);
    });

    it('states the result in words', async () => {
      await openBlanks();

      await pressButton(choice);

      expect(screen.getByText(expectedFeedback)).toBeOnTheScreen();
    });

    it('plays one haptic', async () => {
      const { haptics } = await openBlanks();

      await pressButton(choice);

      expect(haptics.playedKinds).toEqual([expectedHaptic]);
    });
  });

  it('answers one blank on a double tap', async () => {
    await openBlanks();

    await pressButton('raven');
    await pressButton('raven');

    expect(getMaskedText()).toBe('the raven is on the blank of');
  });

  it('reveals a pressed blank as a miss', async () => {
    await openBlanks();

    await pressWord(5);

    expect(getMaskedText()).toBe('the blank is on the door (missed) of');
  });

  it('stores evidence for the blanks alone after the last answer', async () => {
    const { readAttempts } = await openBlanks();

    await pressAndWait('raven');
    await pressButton('raven');

    expect(await readAttempts()).toEqual(['-r---m-']);
  });
});

describe('revealAllWords', () => {
  it('shows every word', async () => {
    await openPractice({ body: TEN_WORDS });

    await pressControl('checkbox', 'Peek at all words');

    expect(screen.getByLabelText(TEN_WORDS)).toBeOnTheScreen();
  });

  it('returns to the same mask', async () => {
    await openPractice({ body: TEN_WORDS });
    const maskedText = getMaskedText();

    await pressControl('checkbox', 'Peek at all words');
    await pressControl('checkbox', 'Peek at all words');

    expect(getMaskedText()).toBe(maskedText);
  });
});

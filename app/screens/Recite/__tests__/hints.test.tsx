import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, pressButton, runAction } from '@tests/support/interactions';
import { openRecite } from '@tests/support/recitation';

import { ALL_HIDDEN, BLANK_VIEW } from './hidingParams';

afterEach(() => jest.restoreAllMocks());

describe('hints', () => {
  it.each([
    [1, 'one t blank blank blank'],
    [2, 'one two three four'],
  ])('shows after %i presses "%s"', async (pressCount, expectedLine) => {
    const { startReciting } = await openRecite({ params: ALL_HIDDEN });
    await startReciting('one');

    for (let index = 0; index < pressCount; index += 1) await pressButton('Hint');

    expect(screen.getByLabelText(expectedLine)).toBeOnTheScreen();
  });

  it('shows the hint in the blank view', async () => {
    const { startReciting } = await openRecite({ params: BLANK_VIEW });
    await startReciting('one');

    await pressButton('Hint');

    expect(screen.getByText('t…')).toBeOnTheScreen();
  });

  it('announces a hint once, although the run is interrupted and resumed', async () => {
    const { startReciting, recognizer } = await openRecite({ params: ALL_HIDDEN });
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await startReciting('one');

    await pressButton('Hint');
    await runAction(() => recognizer.emitError('interrupted'));
    await pressButton('Keep going');

    expect(announce.mock.calls.filter(([message]) => message === 't…')).toHaveLength(1);
  });

  it('marks a hinted word in the Result', async () => {
    const { startReciting, emitTranscript } = await openRecite({ params: ALL_HIDDEN });
    await startReciting('one');
    await pressButton('Hint');

    await emitTranscript('one two three four');
    await pressButton('Stop');

    expect(screen.getByLabelText('one two (hinted) three four')).toBeOnTheScreen();
  });
});

describe('silence', () => {
  it.each([
    [3900, 0],
    [4000, 1],
  ])('after %i ms has %i suggested Hint buttons', async (silenceMs, expectedCount) => {
    const { startReciting } = await openRecite();
    await startReciting('one');

    await advanceTime(silenceMs);

    expect(screen.queryAllByHintText(/^Stuck\?/)).toHaveLength(expectedCount);
  });

  it('shows "Not hearing anything" after 12 seconds', async () => {
    const { startReciting } = await openRecite();
    await startReciting('one');

    await advanceTime(12_000);

    expect(screen.getByText(/^Not hearing anything/)).toBeOnTheScreen();
  });

  it('removes "Not hearing anything" at the next word', async () => {
    const { startReciting, emitTranscript } = await openRecite();
    await startReciting('one');
    await advanceTime(12_000);

    await emitTranscript('one two');

    expect(screen.queryByText(/^Not hearing anything/)).not.toBeOnTheScreen();
  });
});

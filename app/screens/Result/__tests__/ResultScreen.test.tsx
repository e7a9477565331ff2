import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigators/navigationRef';
import type { Stores } from '@/stores/createStores';
import {
  advanceTime,
  getCurrentRouteName,
  openScreen,
  pressButton,
  setWindowSize,
} from '@tests/support/interactions';
import { openRecite, TWO_SECTION_BODY } from '@tests/support/recitation';

import { openResult } from './openResult';

const SECOND_SECTION = { text: { body: TWO_SECTION_BODY }, sectionRange: { start: 1, end: 2 } };

const replaceBody = ({ library }: Stores, textId: string) =>
  library.getState().updateText(textId, { body: 'five six' });

describe('summary', () => {
  it('counts up to the score', async () => {
    await openResult('one two four');
    expect(screen.queryByText('75%')).not.toBeOnTheScreen();

    await advanceTime(800);

    expect(screen.getByText('75%')).toBeOnTheScreen();
  });

  it('does not count up again after a rotation', async () => {
    await openResult('one two four');
    await setWindowSize({ width: 390, height: 844 });
    await advanceTime(800);

    await setWindowSize({ width: 844, height: 390 });

    expect(screen.getByText('75%')).toBeOnTheScreen();
  });

  it.each(['2 dropped', '1 swapped', '3 extra'])('shows the count "%s"', async (expectedLabel) => {
    await openResult('well okay so red cats run home away', {
      text: { body: 'Red foxes run home and swim away.' },
    });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    [180, '2:14 of a 3:00 slot'],
    [120, '0:14 over'],
    [null, 'Took 2:14'],
  ])('compares the duration with slotSeconds %s', async (slotSeconds, expectedText) => {
    await openResult('one two', { text: { slotSeconds }, durationSec: 134 });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [3, 'Used 1 free recitation · 6 left'],
    [9, 'Used 1 free recitation · 0 left'],
    [10, 'No free recitation used'],
  ])(
    'reports the usage of a run after %i used recitations',
    async (usedRecitationCount, expectedText) => {
      await openResult('one two', { usedRecitationCount });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('labels a section run', async () => {
    await openResult('blue whales', SECOND_SECTION);

    expect(screen.getByText('Section 2')).toBeOnTheScreen();
  });

  it('counts the hinted words', async () => {
    await openResult('one two three four', { hintedIndexes: [1, 2] });

    expect(screen.getByText('2 words hinted')).toBeOnTheScreen();
  });

  it.each([
    ['one two three four', 1],
    ['one two three', 0],
  ])('renders for "%s" %i celebrations', async (transcript, expectedCount) => {
    await openResult(transcript);

    expect(screen.queryAllByTestId('celebration', { includeHiddenElements: true })).toHaveLength(
      expectedCount,
    );
  });
});

describe('loading', () => {
  it('shows an old result against its own revision', async () => {
    await openResult('one two four', { afterRun: replaceBody });

    expect(screen.getByLabelText('one two three (missed) four')).toBeOnTheScreen();
  });

  it('shows a spinner while the read is pending', async () => {
    const { keyValueStore, textId, recitationId } = await openResult('one');
    await pressButton('Done');
    keyValueStore.getItems = () => new Promise(() => undefined);

    await openScreen('Result', { textId, recitationId, isNewRun: false });

    expect(screen.getByLabelText('Loading the result')).toBeOnTheScreen();
  });

  it('reports an unreadable record', async () => {
    const { keyValueStore, textId, recitationId } = await openResult('one');
    await pressButton('Done');
    keyValueStore.getItems = (keys) => Promise.resolve(keys.map(() => '{'));

    await openScreen('Result', { textId, recitationId, isNewRun: false });

    expect(screen.getByRole('heading', { name: "Couldn't open this result" })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('retries the same section', async () => {
    await openResult('blue whales', SECOND_SECTION);

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Passage: Section 2' })).toBeOnTheScreen();
  });

  it('retries the whole text after the body has changed', async () => {
    await openResult('blue whales', { ...SECOND_SECTION, afterRun: replaceBody });

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Passage: Whole text' })).toBeOnTheScreen();
  });

  it('retries with the same hiding', async () => {
    const { startReciting } = await openRecite({
      params: { hiding: { mode: 'progressive', densityPct: 50, round: 5 } },
    });
    await startReciting('one two');
    await pressButton('Stop');

    await pressButton('Retry');

    expect(screen.getByLabelText('blank blank blank blank')).toBeOnTheScreen();
  });

  it('shows the tenth result, whose Retry opens Plans', async () => {
    const { startReciting } = await openRecite({ usedRecitationCount: 9 });
    await startReciting('one two');
    await pressButton('Stop');

    await pressButton('Retry');

    expect(getCurrentRouteName()).toBe('Plans');
  });

  it('opens Practice on the weak lines', async () => {
    await openResult('red foxes run home blue swim away', { text: { body: TWO_SECTION_BODY } });

    await pressButton('Practice weak lines');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Practice',
      params: { weakLineRanges: [{ start: 1, end: 2 }] },
    });
  });

  it('returns from Done to the screen that opened Recite', async () => {
    const { startReciting } = await openRecite();
    await startReciting('one two');
    await pressButton('Stop');

    await pressButton('Done');

    expect(getCurrentRouteName()).toBe('Library');
  });
});

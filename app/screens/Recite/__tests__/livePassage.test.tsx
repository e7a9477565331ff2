import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as accessibleLinesModule from '@/components/PassageView/AccessibleLines';
import * as passageViewModule from '@/components/PassageView/PassageView';
import {
  advanceTime,
  pressButton,
  pressControl,
  runAction,
  setWindowSize,
} from '@tests/support/interactions';
import { openRecite, TWO_SECTION_BODY } from '@tests/support/recitation';
import { renderApp } from '@tests/support/renderApp';

const ALL_HIDDEN = { hiding: { mode: 'progressive', densityPct: 50, round: 5 } } as const;
const BLANK_VIEW = { hiding: { mode: 'none', densityPct: 50, round: 1 } } as const;

afterEach(() => jest.restoreAllMocks());

describe('modes', () => {
  it('shows the opening line of the sample in full', async () => {
    await renderApp({ isFirstLaunch: true });

    await pressButton('Try with a sample');

    expect(screen.getByLabelText('If I can stop one heart from breaking,')).toBeOnTheScreen();
  });

  it.each([
    [/^First letter/, 'firstLetter'],
    [/^Random words/, 'randomWords'],
    [/^Whole lines/, 'wholeLines'],
    [/^Fill in the blanks/, 'fillBlanks'],
    [/^Progressive/, 'progressive'],
    [/^Blank view/, 'none'],
  ])('stores the option %s as mode %s', async (optionName, mode) => {
    const { startReciting, readRecitations } = await openRecite();
    await pressButton(/^Hiding mode/);
    await pressControl('radio', optionName);
    await pressButton('Done');

    await startReciting('one');
    await pressButton('Stop');

    expect(await readRecitations()).toMatchObject([{ mode }]);
  });

  it('starts progressive mode at the highest level', async () => {
    await openRecite();
    await pressButton(/^Hiding mode/);

    await pressControl('radio', /^Progressive/);
    await pressButton('Done');

    expect(screen.getByLabelText('blank blank blank blank')).toBeOnTheScreen();
  });

  it('applies the level from the mode sheet to the passage', async () => {
    await openRecite({ params: { hiding: { ...ALL_HIDDEN.hiding, round: 1 } } });
    await pressButton(/^Hiding mode/);

    await runAction(() =>
      fireEvent(screen.getByRole('slider', { name: 'Level' }), 'valueChange', 5),
    );
    await pressButton('Done');

    expect(screen.getByLabelText('blank blank blank blank')).toBeOnTheScreen();
  });

  it('shows only progress in the blank view', async () => {
    const { startReciting } = await openRecite({ params: BLANK_VIEW });

    await startReciting('one two');

    expect(screen.getByRole('progressbar', { name: '2 of 4 words' })).toBeOnTheScreen();
    expect(screen.queryByText('two', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('sections', () => {
  const sectionOptions = {
    text: { body: TWO_SECTION_BODY },
    params: { sectionRange: { start: 1, end: 2 } },
  };

  it('shows the preceding line unmasked', async () => {
    await openRecite(sectionOptions);

    expect(screen.getByLabelText('Red foxes run home.')).toBeOnTheScreen();
  });

  it('scores a section on its own words', async () => {
    const { startReciting, readRecitations } = await openRecite(sectionOptions);

    await startReciting('blue whales swim away');
    await pressButton('Stop');

    expect(await readRecitations()).toMatchObject([
      { scorePct: 100, sectionRange: { start: 1, end: 2 } },
    ]);
  });
});

describe('tracking', () => {
  it('reveals the words that were said', async () => {
    const { startReciting } = await openRecite({ params: ALL_HIDDEN });

    await startReciting('one two');

    expect(screen.getByLabelText('one two blank blank')).toBeOnTheScreen();
  });

  it('keeps a skipped word hidden', async () => {
    const { startReciting } = await openRecite({ params: ALL_HIDDEN });

    await startReciting('one three four');

    expect(screen.getByLabelText('one blank three four')).toBeOnTheScreen();
  });

  it('outlines and scrolls to the next word', async () => {
    const renderPassage = jest.spyOn(passageViewModule, 'PassageView');
    const { startReciting } = await openRecite();

    await startReciting('one two');

    expect(renderPassage.mock.lastCall?.[0]).toMatchObject({
      outlinedWordIndex: 2,
      scrollWordIndex: 2,
    });
  });

  it('reports the progress of the run', async () => {
    const { startReciting } = await openRecite();

    await startReciting('one two three');

    expect(screen.getByRole('progressbar', { name: 'Progress' })).toHaveAccessibilityValue({
      now: 75,
    });
  });

  it('keeps a running recitation through a rotation', async () => {
    const { startReciting, emitTranscript } = await openRecite({ params: ALL_HIDDEN });
    await startReciting('one two');

    await setWindowSize({ width: 844, height: 390 });
    await emitTranscript('one two three');

    expect(screen.getByLabelText('one two three blank')).toBeOnTheScreen();
  });

  it('does not render the passage for clock ticks and volume events', async () => {
    const renderPassage = jest.spyOn(passageViewModule, 'PassageView');
    const { startReciting } = await openRecite();
    await startReciting('one');
    renderPassage.mockClear();

    await advanceTime(15_000);

    expect(renderPassage).not.toHaveBeenCalled();
  });

  it('renders only the block that holds a newly spoken word', async () => {
    const renderBlockLines = jest.spyOn(accessibleLinesModule, 'AccessibleLines');
    const { startReciting, emitTranscript } = await openRecite({
      text: { body: TWO_SECTION_BODY },
    });
    await startReciting('red');
    renderBlockLines.mockClear();

    await emitTranscript('red foxes');

    const renderedRanges = renderBlockLines.mock.calls.map(([{ block }]) => block.wordRange);
    expect(renderedRanges).toEqual([{ start: 0, end: 4 }]);
  });
});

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

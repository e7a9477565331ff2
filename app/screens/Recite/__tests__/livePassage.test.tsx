import { screen } from '@testing-library/react-native';

import * as accessibleLinesModule from '@/components/PassageView/AccessibleLines';
import * as passageViewModule from '@/components/PassageView/PassageView';
import { advanceTime, setWindowSize } from '@tests/support/interactions';
import { openRecite, TWO_SECTION_BODY } from '@tests/support/recitation';

import { ALL_HIDDEN } from './hidingParams';

afterEach(() => jest.restoreAllMocks());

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

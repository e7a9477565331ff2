import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, runAction } from '@tests/support/interactions';
import { openRecite, TWO_SECTION_BODY } from '@tests/support/recitation';
import { renderApp } from '@tests/support/renderApp';

import { ALL_HIDDEN, BLANK_VIEW } from './hidingParams';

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

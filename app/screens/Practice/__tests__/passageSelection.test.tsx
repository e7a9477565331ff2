import { screen } from '@testing-library/react-native';

import * as masteryLevels from '@/domain/mastery/masteryLevels';
import { navigationRef } from '@/navigators/navigationRef';
import { generateProse } from '@dev/demo/generateProse';
import { pressButton, pressControl, pressWord, setWindowSize } from '@tests/support/interactions';

import { countHiddenWords, getMaskedText, openPractice } from './openPractice';

/** Three sections of 33 words. Each has a line of 30 words, then a line such as "Alpha ends here." */
const BODY = ['Alpha', 'Bravo', 'Charlie']
  .map((name) => `${name}${' word'.repeat(29)}. ${name} ends here.`)
  .join('\n\n');
const SECOND_SECTION = { start: 1, end: 2 };
const TABLET_WINDOW = { width: 1180, height: 820 };

describe('a section', () => {
  const openSection = () =>
    openPractice({ body: BODY, mode: 'firstLetter', sectionRange: SECOND_SECTION });

  it('hides only its own words', async () => {
    await openSection();

    expect(countHiddenWords()).toBe(33);
  });

  it('follows its context line', async () => {
    await openSection();

    expect(screen.getByLabelText('Alpha ends here.')).toBeOnTheScreen();
  });

  it('is passed on to Recite', async () => {
    const { textId } = await openSection();
    await pressButton('Next round');

    await pressButton('Recite');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Recite',
      params: { textId, sectionRange: SECOND_SECTION },
    });
  });

  it('can be selected in the side pane', async () => {
    await openPractice({ body: BODY });
    await setWindowSize(TABLET_WINDOW);

    await pressControl('checkbox', /^Section 3,/);

    expect(screen.getByRole('button', { name: 'Passage: Section 3' })).toBeOnTheScreen();
  });
});

describe('weak lines', () => {
  const weakLineRanges = [
    { start: 1, end: 2 },
    { start: 5, end: 6 },
  ];
  const openWeakLines = () => openPractice({ body: BODY, mode: 'firstLetter', weakLineRanges });

  it('are the only lines with hidden words', async () => {
    await openWeakLines();

    expect(getMaskedText()).toBe('A blank e blank h blank. C blank e blank h blank.');
  });

  it('start with every word hidden, whatever the last mode', async () => {
    await openPractice({ body: BODY, mode: 'randomWords', weakLineRanges });

    expect(countHiddenWords()).toBe(6);
  });

  it('each follow the end of their context line', async () => {
    await openWeakLines();

    expect(screen.getAllByLabelText(/^word word/)).toHaveLength(2);
  });

  it('are the only lines stored as practiced', async () => {
    const { readAttempts } = await openWeakLines();

    await pressButton('Next round');

    expect(await readAttempts()).toEqual(['---', '---']);
  });

  it('are replaced by a selection in the passage sheet', async () => {
    await openWeakLines();

    await pressButton('Passage: Weak lines');
    await pressControl('radio', /^Whole text/);
    await pressButton('Done');

    expect(countHiddenWords()).toBe(99);
  });
});

describe('a 19,866-character text', () => {
  const openLongText = () => openPractice({ body: generateProse(19_866), mode: 'firstLetter' });

  it('renders no word far below the viewport', async () => {
    await openLongText();

    expect(screen.getByTestId('word-0', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByTestId('word-2500', { includeHiddenElements: true })).toBeNull();
  });

  it('does not re-render the section list on a reveal', async () => {
    await openLongText();
    const getSectionLevels = jest.spyOn(masteryLevels, 'getSectionLevels');
    await setWindowSize(TABLET_WINDOW);
    expect(getSectionLevels).toHaveBeenCalled();
    getSectionLevels.mockClear();

    await pressWord(0);

    expect(getSectionLevels).toHaveBeenCalledTimes(0);
  });
});

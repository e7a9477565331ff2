import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigators/navigationRef';
import { addText, spendFreeRecitations } from '@dev/demo/arrangeLibrary';
import {
  advanceTime,
  goBack,
  openScreen,
  pressButton,
  pressControl,
  setWindowSize,
  typeText,
} from '@tests/support/interactions';
import { TWO_SECTION_BODY } from '@tests/support/recitation';
import { renderApp } from '@tests/support/renderApp';

/** Each recitation of the text misses one word. */
async function openTextDetail({ usedRecitationCount = 0 } = {}) {
  let textId = '';
  const app = await renderApp({
    arrange: async (stores, { recognizer }) => {
      await spendFreeRecitations(stores, usedRecitationCount);
      textId = (await addText(stores, { body: TWO_SECTION_BODY })).id;
      recognizer.transcript = 'red foxes run home blue swim away';
    },
  });
  await openScreen('TextDetail', { textId });
  return { ...app, textId };
}

async function completeRun(): Promise<void> {
  await pressButton('Start');
  await advanceTime(3000);
  await pressButton('Stop');
}

async function openReciteFromPractice(): Promise<void> {
  await pressButton('Next round');
  await pressButton('Recite');
}

const listRouteNames = () => navigationRef.getRootState()?.routes.map(({ name }) => name);

describe.each(['Practice', 'ReadBack', 'Recite', 'Timer'] as const)('keep-awake in %s', (name) => {
  it.each([
    { state: 'focused', changeFocus: () => Promise.resolve(), isActive: true },
    {
      state: 'covered',
      changeFocus: () => openScreen('Legal', { page: 'terms' }),
      isActive: false,
    },
    { state: 'removed', changeFocus: goBack, isActive: false },
  ])('has isActive $isActive when the screen is $state', async ({ changeFocus, isActive }) => {
    const { textId, keepAwake } = await openTextDetail();
    await openScreen(name, { textId });

    await changeFocus();

    expect(keepAwake.isActive).toBe(isActive);
  });
});

describe.each(['Practice', 'ReadBack', 'Recite'] as const)('the passage of %s', (name) => {
  it('is the whole text when every section is selected in the side pane', async () => {
    const { textId } = await openTextDetail();
    await openScreen(name, { textId, sectionRange: { start: 0, end: 1 } });
    await setWindowSize({ width: 1180, height: 820 });

    await pressControl('checkbox', /^Section 2,/);

    expect(screen.getByRole('button', { name: 'Passage: Whole text' })).toBeOnTheScreen();
  });

  it('is the whole text after the body is edited on a covering screen', async () => {
    const { textId } = await openTextDetail();
    await openScreen(name, { textId, sectionRange: { start: 1, end: 2 } });
    await openScreen('TextDetail', { textId });
    await openScreen('TextEditor', { textId });
    await typeText('Text', 'five six');
    await pressButton('Save');

    await goBack();

    expect(screen.getByRole('button', { name: 'Passage: Whole text' })).toBeOnTheScreen();
  });
});

describe('the stack', () => {
  it('holds only the last Result after repeated Practice and Recite', async () => {
    await openTextDetail();
    await pressButton('Practice');
    await openReciteFromPractice();
    await completeRun();

    await pressButton('Practice weak lines');
    await openReciteFromPractice();
    await completeRun();

    expect(listRouteNames()).toEqual(['Tabs', 'TextDetail', 'Result']);
  });

  it('keeps the Practice round when Recite is closed without a run', async () => {
    await openTextDetail();
    await pressButton('Practice');
    await openReciteFromPractice();

    await pressButton('Close');

    expect(screen.getByText(/^Round 2/)).toBeOnTheScreen();
  });

  it('holds one Practice after "Practice instead"', async () => {
    const { recognizer } = await openTextDetail();
    recognizer.availability = 'unavailable';
    await pressButton('Practice');
    await openReciteFromPractice();

    await pressButton('Practice instead');

    expect(listRouteNames()).toEqual(['Tabs', 'TextDetail', 'Practice']);
  });

  it('holds one Result after a Retry that led to a purchase', async () => {
    await openTextDetail({ usedRecitationCount: 9 });
    await pressButton('Recite');
    await completeRun();
    await pressButton('Retry');
    await pressButton(/^Confirm/);
    await advanceTime(2000);

    await pressButton('Start reciting');
    await completeRun();

    expect(listRouteNames()).toEqual(['Tabs', 'TextDetail', 'Result']);
  });
});

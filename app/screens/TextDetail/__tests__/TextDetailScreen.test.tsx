import { screen } from '@testing-library/react-native';

import { addText } from '@dev/demo/arrangeLibrary';
import {
  advanceTime,
  getCurrentRouteName,
  openScreen,
  pressButton,
  pressControl,
  runAction,
  setWindowSize,
} from '@tests/support/interactions';
import { getCurrentRoute, openTextDetail, PERFECT_RUN } from '@tests/support/library';
import { TWO_SECTION_BODY } from '@tests/support/recitation';

const TABLET = { width: 1180, height: 820 };
const TWO_MINUTE_BODY = 'word '.repeat(260);

describe('heading', () => {
  it('shows the countdown and the date', async () => {
    await openTextDetail({ text: { talkAt: { date: '2027-01-20', time: null } } });

    expect(screen.getByText('in 12 days · Wed 20 Jan')).toBeOnTheScreen();
  });

  it('updates the countdown at midnight', async () => {
    await openTextDetail({
      now: new Date(2027, 0, 8, 23, 59),
      text: { talkAt: { date: '2027-01-09', time: null } },
    });

    await advanceTime(60_000);

    expect(screen.getByText('today · Sat 9 Jan')).toBeOnTheScreen();
  });

  it('shows the speaking time against the slot', async () => {
    await openTextDetail({ text: { body: TWO_MINUTE_BODY, slotSeconds: 120 } });

    expect(screen.getByText('260 words · about 2:00 of your 2:00 slot')).toBeOnTheScreen();
    expect(screen.queryByText(/too long/)).not.toBeOnTheScreen();
  });

  it('warns when the text is longer than its slot', async () => {
    await openTextDetail({ text: { body: TWO_MINUTE_BODY, slotSeconds: 90 } });

    expect(screen.getByText('About 0:30 too long for your slot')).toBeOnTheScreen();
  });
});

describe('tools', () => {
  it.each([
    ['Practice', 'Practice'],
    ['Read-back', 'ReadBack'],
    ['Timer', 'Timer'],
    ['Recite', 'Recite'],
    ['Edit', 'TextEditor'],
  ])('"%s" opens %s for the whole text', async (label, expectedName) => {
    const { textId } = await openTextDetail();

    await pressButton(label);

    expect(getCurrentRoute()).toEqual({ name: expectedName, params: { textId } });
  });

  it.each([
    ['Practice section 2', 'Practice'],
    ['Read-back section 2', 'ReadBack'],
    ['Recite section 2', 'Recite'],
  ])('"%s" opens %s for that section', async (label, expectedName) => {
    const { textId } = await openTextDetail({ text: { body: TWO_SECTION_BODY } });
    await pressButton('Section 2, Closing, 4 words, New');

    await pressButton(label);

    expect(getCurrentRoute()).toEqual({
      name: expectedName,
      params: { textId, sectionRange: { start: 1, end: 2 } },
    });
  });

  it('opens only the missed lines from "Practice weak lines"', async () => {
    const { textId } = await openTextDetail({
      text: { body: TWO_SECTION_BODY },
      runs: [{ transcript: 'red foxes run home blue whales away' }],
    });

    await pressButton('Practice weak lines');

    expect(getCurrentRoute()).toEqual({
      name: 'Practice',
      params: { textId, weakLineRanges: [{ start: 1, end: 2 }] },
    });
  });

  it('hides "Practice weak lines" when no line is weak', async () => {
    await openTextDetail({ runs: [PERFECT_RUN] });

    expect(screen.queryByRole('button', { name: 'Practice weak lines' })).not.toBeOnTheScreen();
  });
});

describe('full text', () => {
  it('is not rendered under the Sections tab of a phone', async () => {
    await openTextDetail();

    expect(screen.queryByLabelText('one two three four')).not.toBeOnTheScreen();
  });

  it('marks a word that was missed twice', async () => {
    await openTextDetail({
      runs: [{ transcript: 'one two four' }, { transcript: 'one two four' }],
    });

    await pressControl('tab', 'Full text');

    expect(screen.getByLabelText('one two three (often missed) four')).toBeOnTheScreen();
  });

  it('is shown beside the sections on a tablet', async () => {
    await openTextDetail();
    await pressControl('tab', 'Full text');

    await setWindowSize(TABLET);

    expect(screen.getByLabelText('one two three four')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Section 1/ })).toBeOnTheScreen();
  });
});

it('keeps the selected tab after rotation', async () => {
  await openTextDetail();
  await pressControl('tab', 'Plan');

  await setWindowSize({ width: 844, height: 390 });

  expect(screen.getByRole('tab', { name: 'Plan' })).toBeSelected();
});

describe('after the talk', () => {
  const doneTalk = { text: { talkAt: { date: '2027-01-07', time: null } } };

  it('shows "Done" with the date', async () => {
    await openTextDetail(doneTalk);

    expect(screen.getByText('Done · Thu 7 Jan')).toBeOnTheScreen();
  });

  it('has no next review', async () => {
    await openTextDetail(doneTalk);

    expect(screen.getByText('Next review: None')).toBeOnTheScreen();
  });

  it('clears the date on "Keep it fresh"', async () => {
    const { readTexts } = await openTextDetail(doneTalk);

    await pressButton('Keep it fresh');

    expect(await readTexts()).toMatchObject([{ talkAt: null }]);
  });

  it('resumes reviews on "Keep it fresh"', async () => {
    await openTextDetail(doneTalk);

    await pressButton('Keep it fresh');

    expect(screen.getByText('Next review: Today')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('keeps the text when it is cancelled', async () => {
    const { readTexts } = await openTextDetail();
    await pressButton('Delete text');

    await pressButton('Keep it');

    expect(await readTexts()).toHaveLength(1);
  });

  it('closes every screen of the text', async () => {
    const { textId, reminderScheduler } = await openTextDetail();
    await pressButton('Timer');
    await runAction(() => reminderScheduler.tapReminder(textId));
    await pressButton('Delete text');

    await pressButton('Delete');

    expect(getCurrentRouteName()).toBe('Library');
  });

  it('shows a message when the write fails', async () => {
    const { keyValueStore } = await openTextDetail();
    keyValueStore.remainingWriteCount = 0;
    await pressButton('Delete text');

    await pressButton('Delete');

    expect(screen.getByRole('alert', { name: /^Couldn't delete/ })).toBeOnTheScreen();
  });

  it('stays on Text Detail when the write fails', async () => {
    const { keyValueStore } = await openTextDetail();
    keyValueStore.remainingWriteCount = 0;
    await pressButton('Delete text');

    await pressButton('Delete');

    expect(getCurrentRouteName()).toBe('TextDetail');
  });

  it('closes the dialog when the screen switches to another text', async () => {
    let otherTextId = '';
    await openTextDetail({
      arrange: async (stores) => {
        otherTextId = (await addText(stores, { title: 'Other' })).id;
      },
    });
    await pressButton('Delete text');

    await openScreen('TextDetail', { textId: otherTextId });

    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  });
});

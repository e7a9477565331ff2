import { screen } from '@testing-library/react-native';

import type { Stores } from '@/stores/createStores';
import { spendFreeRecitations } from '@dev/demo/arrangeLibrary';
import { generateProse } from '@dev/demo/generateProse';
import { pressButton, pressControl } from '@tests/support/interactions';
import {
  getCurrentRoute,
  listButtonNames,
  openTextDetail,
  PERFECT_RUN,
} from '@tests/support/library';
import { TWO_SECTION_BODY } from '@tests/support/recitation';

const YESTERDAY = new Date(2027, 0, 7, 10);
const YESTERDAY_RUN = { ...PERFECT_RUN, startedAt: YESTERDAY };

const spendAllRecitations = (stores: Stores) => spendFreeRecitations(stores, 10);

async function openPlan(options?: Parameters<typeof openTextDetail>[0]) {
  const app = await openTextDetail(options);
  await pressControl('tab', 'Plan');
  return app;
}

it('marks the steps of today that are done', async () => {
  await openPlan({
    text: { body: TWO_SECTION_BODY },
    runs: [{ transcript: 'red foxes run home', sectionRange: { start: 0, end: 1 } }],
  });

  expect(listButtonNames(/^Learn /)).toEqual([
    'Learn section 1, Practice · Done',
    'Learn section 2, Practice · 1 min',
  ]);
});

it('says when every step is done', async () => {
  await openPlan({ runs: [PERFECT_RUN] });

  expect(screen.getByText('All done')).toBeOnTheScreen();
});

it('opens a weak-lines step in typed recall with its line ranges', async () => {
  const { textId } = await openPlan({
    text: { body: TWO_SECTION_BODY },
    runs: [{ transcript: 'red foxes run home blue whales away', startedAt: YESTERDAY }],
  });

  await pressButton(/^Practice 1 weak line/);

  expect(getCurrentRoute()).toEqual({
    name: 'Practice',
    params: { textId, weakLineRanges: [{ start: 1, end: 2 }], startsWithTypedRecall: true },
  });
});

describe('with no recitation left', () => {
  it('runs the text as typed recall', async () => {
    const { textId } = await openPlan({ arrange: spendAllRecitations, runs: [YESTERDAY_RUN] });

    await pressButton('Run the whole text, Type it · 1 min');

    expect(getCurrentRoute()).toEqual({
      name: 'Practice',
      params: { textId, startsWithTypedRecall: true },
    });
  });

  it('runs a Chinese text in Practice, because it cannot be typed by first letter', async () => {
    await openPlan({
      arrange: spendAllRecitations,
      text: { body: '床前明月光', locale: 'zh-CN' },
      runs: [{ transcript: '床前明月光', startedAt: YESTERDAY }],
    });

    expect(listButtonNames(/^Run /)).toEqual(['Run the whole text, Practice · 1 min']);
  });

  it('runs the text on the Timer in the last days', async () => {
    const { textId } = await openPlan({
      arrange: spendAllRecitations,
      text: { talkAt: { date: '2027-01-10', time: null } },
      runs: [YESTERDAY_RUN],
    });

    await pressButton(/^Run it against the clock/);

    expect(getCurrentRoute()).toEqual({ name: 'Timer', params: { textId } });
  });
});

describe('days ahead', () => {
  it('marks the day of the talk', async () => {
    await openPlan({ text: { talkAt: { date: '2027-01-11', time: null } } });

    expect(screen.getByText('Talk day')).toBeOnTheScreen();
  });

  it('joins the steps over adjacent sections', async () => {
    await openPlan({ text: { body: generateProse(3000) } });

    expect(screen.getByText('Recall sections 1–2 Learn sections 3–4')).toBeOnTheScreen();
  });
});

it('has no steps after the talk', async () => {
  await openPlan({ text: { talkAt: { date: '2027-01-07', time: null } } });

  expect(screen.getByText('Your talk is done, so there is nothing to plan.')).toBeOnTheScreen();
});

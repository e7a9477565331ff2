import { screen } from '@testing-library/react-native';

import type { Stores } from '@/stores/createStores';
import type { FakeServices } from '@dev/createFakeServices';
import { addText, spendFreeRecitations } from '@dev/demo/arrangeLibrary';
import {
  advanceTime,
  getCurrentRouteName,
  pressButton,
  runAction,
  setWindowSize,
} from '@tests/support/interactions';
import {
  getCurrentRoute,
  listButtonNames,
  PERFECT_RUN,
  renderAppWithText,
} from '@tests/support/library';
import { renderApp } from '@tests/support/renderApp';

async function arrangePaidLibrary(stores: Stores, { billing }: FakeServices) {
  billing.ownedPlans = [{ planId: 'lifetime' }];
  await stores.entitlement.getState().refresh();
  for (let textIndex = 0; textIndex < 7; textIndex += 1) await addText(stores);
}

describe('empty state', () => {
  it('says that there are no talks', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'No talks yet' })).toBeOnTheScreen();
  });

  it.each([
    ['Add my own talk', 'TextEditor'],
    ['Try with a sample', 'Recite'],
  ])('"%s" opens %s', async (label, expectedRouteName) => {
    await renderApp();

    await pressButton(label);

    expect(getCurrentRouteName()).toBe(expectedRouteName);
  });
});

describe('cards', () => {
  it('describes a new text', async () => {
    await renderAppWithText({ text: { talkAt: { date: '2027-01-20', time: null } } });

    expect(listButtonNames(/solid$/)).toEqual([
      'Counting, in 12 days, 4 words, review due, not scored yet, 0 of 1 section solid',
    ]);
  });

  it('describes a text that was recalled on two days', async () => {
    await renderAppWithText({
      runs: [{ ...PERFECT_RUN, startedAt: new Date(2027, 0, 7, 10) }, PERFECT_RUN],
    });

    expect(listButtonNames(/solid$/)).toEqual([
      'Counting, No date, 4 words, 100% ready, 1 of 1 section solid',
    ]);
  });

  it('shows the due badge', async () => {
    await renderAppWithText();

    expect(screen.getByText('Review due')).toBeOnTheScreen();
  });

  it.each([
    ['phone', { width: 390, height: 844 }],
    ['tablet', { width: 820, height: 1180 }],
  ])('lists the nearest talk first and a done talk last on a %s', async (_device, windowSize) => {
    await renderApp({
      arrange: async (stores) => {
        await addText(stores, { title: 'Past', talkAt: { date: '2027-01-02', time: null } });
        await addText(stores, { title: 'Undated' });
        await addText(stores, { title: 'Near', talkAt: { date: '2027-01-11', time: null } });
      },
    });

    await setWindowSize(windowSize);

    const titles = listButtonNames(/solid$/).map((name) => name.split(',')[0]);
    expect(titles).toEqual(['Near', 'Undated', 'Past']);
  });

  it('shows the opening words without annotations on a tablet', async () => {
    await renderAppWithText({ text: { body: '[Slide 1] Good evening, everyone' } });

    await setWindowSize({ width: 820, height: 1180 });

    expect(screen.getByText('Good evening, everyone')).toBeOnTheScreen();
  });

  it('opens Text Detail', async () => {
    const { textId } = await renderAppWithText();

    await pressButton(/^Counting,/);

    expect(getCurrentRoute()).toEqual({ name: 'TextDetail', params: { textId } });
  });
});

describe('countdown', () => {
  it('updates at midnight', async () => {
    await renderAppWithText({
      now: new Date(2027, 0, 8, 23, 59),
      text: { talkAt: { date: '2027-01-20', time: null } },
    });

    await advanceTime(60_000);

    expect(screen.getByText('in 11 days · 4 words')).toBeOnTheScreen();
  });

  it('updates on foreground', async () => {
    const { appLifecycle } = await renderAppWithText({
      text: { talkAt: { date: '2027-01-20', time: null } },
    });
    jest.setSystemTime(new Date(2027, 0, 17, 9));

    await runAction(() => appLifecycle.setState('active'));

    expect(screen.getByText('in 3 days · 4 words')).toBeOnTheScreen();
  });

  it('changes to "Done" at the time of the talk', async () => {
    await renderAppWithText({ text: { talkAt: { date: '2027-01-08', time: '10:01' } } });

    await advanceTime(60_000);

    expect(screen.getByText('Done · 4 words')).toBeOnTheScreen();
  });
});

describe('free limits', () => {
  it('opens the text editor from the add button', async () => {
    await renderAppWithText();

    await pressButton('Add a talk');

    expect(getCurrentRouteName()).toBe('TextEditor');
  });

  it('shows both counters on the free plan', async () => {
    await renderAppWithText({ arrange: (stores) => spendFreeRecitations(stores, 3) });

    expect(screen.getByText('Texts 1/5')).toBeOnTheScreen();
    expect(screen.getByText('Free recitations left: 7')).toBeOnTheScreen();
  });

  it('hides both counters on a paid plan', async () => {
    await renderApp({ arrange: arrangePaidLibrary });

    expect(screen.queryByText(/^Texts|^Free recitations/)).not.toBeOnTheScreen();
  });

  it('counts all seven texts after a lapse', async () => {
    const { billing } = await renderApp({ arrange: arrangePaidLibrary });

    await runAction(() => billing.setOwnedPlans([]));

    expect(screen.getByText('Texts 7/5')).toBeOnTheScreen();
  });

  it('explains the text count after a lapse', async () => {
    const { billing } = await renderApp({ arrange: arrangePaidLibrary });

    await runAction(() => billing.setOwnedPlans([]));

    expect(screen.getByText(/^All your texts stay yours/)).toBeOnTheScreen();
  });

  it('lists all seven texts after a lapse', async () => {
    const { billing } = await renderApp({ arrange: arrangePaidLibrary });

    await runAction(() => billing.setOwnedPlans([]));

    expect(listButtonNames(/solid$/)).toHaveLength(7);
  });
});

describe('unreadable records', () => {
  const storeDamagedText = (_stores: Stores, { keyValueStore }: FakeServices) =>
    keyValueStore.setItem('text:damaged', '{');

  it('reports them above the readable texts', async () => {
    await renderAppWithText({ arrange: storeDamagedText });

    expect(screen.getByText("1 saved item couldn't be read")).toBeOnTheScreen();
    expect(listButtonNames(/solid$/)).toHaveLength(1);
  });

  it('reports them when no text is readable', async () => {
    await renderApp({ arrange: storeDamagedText });

    expect(screen.getByText("1 saved item couldn't be read")).toBeOnTheScreen();
  });
});

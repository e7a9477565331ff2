import { screen } from '@testing-library/react-native';

import { listTodaySteps } from '@/domain/studyPlan/listTodaySteps';
import type { Stores } from '@/stores/createStores';
import { getParsedText } from '@/stores/getParsedText';
import type { FakeServices } from '@dev/createFakeServices';
import { addText } from '@dev/demo/arrangeLibrary';
import { saveTranscript } from '@dev/demo/saveTranscript';
import {
  advanceTime,
  goBack,
  openScreen,
  pressButton,
  runAction,
} from '@tests/support/interactions';
import {
  getCurrentRoute,
  listButtonNames,
  PERFECT_RUN,
  renderAppWithText,
} from '@tests/support/library';
import { TWO_SECTION_BODY } from '@tests/support/recitation';
import { renderApp } from '@tests/support/renderApp';

// Both functions keep their behaviour. The mocks only count calls.
jest.mock('@/domain/studyPlan/listTodaySteps', () => {
  const actual = jest.requireActual<{ listTodaySteps: () => unknown }>(
    '@/domain/studyPlan/listTodaySteps',
  );
  return { ...actual, listTodaySteps: jest.fn(actual.listTodaySteps) };
});
jest.mock('@/stores/getParsedText', () => {
  const actual = jest.requireActual<{ getParsedText: () => unknown }>('@/stores/getParsedText');
  return { getParsedText: jest.fn(actual.getParsedText) };
});

const YESTERDAY_RUN = { ...PERFECT_RUN, startedAt: new Date(2027, 0, 7, 10) };

describe('step', () => {
  it('opens a Learn step in progressive mode in one tap', async () => {
    const { textId } = await renderAppWithText({ text: { body: TWO_SECTION_BODY } });

    await pressButton('Start: Learn section 1, Counting');

    expect(getCurrentRoute()).toEqual({
      name: 'Practice',
      params: { textId, sectionRange: { start: 0, end: 1 }, initialMode: 'progressive' },
    });
  });

  it('skips a step that is done', async () => {
    await renderAppWithText({
      text: { body: TWO_SECTION_BODY },
      runs: [{ transcript: 'red foxes run home', sectionRange: { start: 0, end: 1 } }],
    });

    expect(listButtonNames(/^Start: /)).toEqual(['Start: Learn section 2, Counting']);
  });

  it('belongs to the nearest talk', async () => {
    await renderAppWithText({
      arrange: (stores) =>
        addText(stores, { title: 'Toast', talkAt: { date: '2027-01-20', time: null } }),
    });

    expect(listButtonNames(/^Start: /)).toEqual(['Start: Learn the whole text, Toast']);
  });

  it('opens a recall step on a paid plan with every word hidden', async () => {
    await renderAppWithText({
      arrange: (_stores, { billing }) => billing.setOwnedPlans([{ planId: 'lifetime' }]),
      text: { body: TWO_SECTION_BODY },
      runs: [
        { ...YESTERDAY_RUN, transcript: 'red foxes run home', sectionRange: { start: 0, end: 1 } },
      ],
    });

    await pressButton('Start: Recall section 1, Counting');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Recite',
      params: { hiding: { mode: 'firstLetter' } },
    });
  });

  it('opens a whole-text run in Recite without a section range', async () => {
    const { textId } = await renderAppWithText({ runs: [YESTERDAY_RUN] });

    await pressButton('Start: Run the whole text, Counting');

    expect(getCurrentRoute()).toEqual({ name: 'Recite', params: { textId } });
  });

  it('opens typed recall when the device cannot score the language', async () => {
    const { textId } = await renderAppWithText({
      runs: [YESTERDAY_RUN],
      arrange: (_stores, { recognizer }) =>
        recognizer.availabilityByLocale.set('en-US', 'unavailable'),
    });

    await pressButton(/^Start: /);

    expect(getCurrentRoute()).toEqual({
      name: 'Practice',
      params: { textId, startsWithTypedRecall: true },
    });
  });
});

describe('without an open step', () => {
  it('says that the day is finished', async () => {
    await renderAppWithText({ runs: [PERFECT_RUN] });

    expect(screen.getByRole('heading', { name: "You're all set" })).toBeOnTheScreen();
  });

  it('offers the first step of the next day at midnight', async () => {
    await renderAppWithText({ now: new Date(2027, 0, 8, 23, 59), runs: [PERFECT_RUN] });

    await advanceTime(60_000);

    expect(listButtonNames(/^Start: /)).toEqual(['Start: Run the whole text, Counting']);
  });

  it('is hidden when every talk is done', async () => {
    await renderAppWithText({ text: { talkAt: { date: '2027-01-02', time: null } } });

    expect(screen.queryByText(/^Up next|all set/)).not.toBeOnTheScreen();
  });
});

describe('cost', () => {
  async function addTexts(stores: Stores, { billing }: FakeServices, textCount: number) {
    billing.ownedPlans = [{ planId: 'lifetime' }];
    await stores.entitlement.getState().refresh();
    const talkAt = { date: '2027-02-01', time: null };
    return Promise.all(
      Array.from({ length: textCount }, (_, index) =>
        addText(stores, { body: `text number ${index}`, talkAt }),
      ),
    );
  }

  it('plans one text when launching with 100', async () => {
    await renderApp({
      arrange: async (stores, fakes) => {
        await addTexts(stores, fakes, 100);
        jest.clearAllMocks();
      },
    });

    expect(listTodaySteps).toHaveBeenCalledTimes(1);
  });

  it('parses under 20 texts when launching with 100', async () => {
    await renderApp({
      arrange: async (stores, fakes) => {
        await addTexts(stores, fakes, 100);
        jest.clearAllMocks();
      },
    });

    const parsedBodies = new Set(jest.mocked(getParsedText).mock.calls.map(([{ body }]) => body));
    expect(parsedBodies.size).toBeLessThan(20);
  });

  it('finds a step behind ten finished texts after yielding', async () => {
    await renderAppWithText({
      text: { title: 'Last' },
      arrange: async (stores, fakes) => {
        for (const { id: textId, body } of await addTexts(stores, fakes, 10)) {
          await saveTranscript(stores, { textId, transcript: body });
        }
      },
    });
    expect(screen.getByText('Looking for your next step.')).toBeOnTheScreen();

    await advanceTime(100);

    expect(listButtonNames(/^Start: /)).toEqual(['Start: Learn the whole text, Last']);
  });

  it('reads no text when a minute passes', async () => {
    await renderAppWithText();
    jest.clearAllMocks();

    await advanceTime(60_000);

    expect(getParsedText).not.toHaveBeenCalled();
  });

  it('plans a new day only once the Library is uncovered', async () => {
    const { appLifecycle } = await renderAppWithText();
    await openScreen('Legal', { page: 'privacy' });
    jest.clearAllMocks();

    jest.setSystemTime(new Date(2027, 0, 9, 9));
    await runAction(() => appLifecycle.setState('active'));
    expect(listTodaySteps).not.toHaveBeenCalled();

    await goBack();
    expect(listTodaySteps).toHaveBeenLastCalledWith(
      expect.objectContaining({ now: new Date(2027, 0, 9) }),
    );
  });
});

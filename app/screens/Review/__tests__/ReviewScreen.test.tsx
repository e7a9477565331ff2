import { fireEvent, screen } from '@testing-library/react-native';

import { addText, spendFreeRecitations } from '@dev/demo/arrangeLibrary';
import {
  advanceTime,
  getCurrentRouteName,
  pressButton,
  pressControl,
  runAction,
} from '@tests/support/interactions';
import {
  getCurrentRoute,
  listButtonNames,
  PERFECT_RUN,
  renderAppWithText,
} from '@tests/support/library';

const EMPTY_MESSAGE = "Nothing due — you're on track.";

async function openReview(options?: Parameters<typeof renderAppWithText>[0]) {
  const app = await renderAppWithText(options);
  await pressControl('tab', /^Review/);
  return app;
}

describe('queue', () => {
  it('lists due texts by talk date, with undated ones last', async () => {
    await openReview({
      arrange: async (stores) => {
        await addText(stores, { title: 'Pitch', talkAt: { date: '2027-01-20', time: null } });
        await addText(stores, { title: 'Toast', talkAt: { date: '2027-01-11', time: null } });
      },
    });

    expect(listButtonNames(/^Recite /)).toEqual([
      'Recite Toast',
      'Recite Pitch',
      'Recite Counting',
    ]);
  });

  it('offers the next Learn step of a text that is not learned yet', async () => {
    await openReview();

    await pressButton('Learn the whole text first, Counting');

    expect(getCurrentRouteName()).toBe('Practice');
  });

  it('leaves out a done talk', async () => {
    await openReview({ text: { talkAt: { date: '2027-01-07', time: null } } });

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('sums the minutes of the due texts', async () => {
    await openReview({ text: { body: 'word '.repeat(390) }, arrange: (stores) => addText(stores) });

    expect(screen.getByText('2 talks due today · about 4 min')).toBeOnTheScreen();
  });

  it('adds a text with its last score at midnight', async () => {
    await openReview({ now: new Date(2027, 0, 8, 23, 59), runs: [{ transcript: 'one two four' }] });

    await advanceTime(60_000);

    expect(screen.getByText('Last score 75% · about 1 min')).toBeOnTheScreen();
  });

  it('shows the due count on the tab', async () => {
    await renderAppWithText();

    expect(screen.getByRole('tab', { name: 'Review, 1 due' })).toBeOnTheScreen();
  });
});

describe('starting a review', () => {
  it('opens Recite', async () => {
    const { textId } = await openReview();

    await pressButton('Recite Counting');

    expect(getCurrentRoute()).toEqual({ name: 'Recite', params: { textId } });
  });

  it('accepts a tap anywhere on the card', async () => {
    await openReview();

    await runAction(() => fireEvent.press(screen.getByRole('heading', { name: 'Counting' })));

    expect(getCurrentRouteName()).toBe('Recite');
  });

  it('opens Practice when no recitation is left', async () => {
    const { textId } = await openReview({ arrange: (stores) => spendFreeRecitations(stores, 10) });

    await pressButton('Practice Counting');

    expect(getCurrentRoute()).toEqual({ name: 'Practice', params: { textId } });
  });

  it('offers Practice only for the language that the device cannot score', async () => {
    await openReview({
      arrange: async (stores, { recognizer }) => {
        recognizer.availabilityByLocale.set('de-DE', 'unavailable');
        await addText(stores, {
          title: 'Rede',
          locale: 'de-DE',
          talkAt: { date: '2027-01-11', time: null },
        });
      },
    });

    expect(listButtonNames(/^(Recite|Practice) /)).toEqual(['Practice Rede', 'Recite Counting']);
  });

  it('offers Recite after the language was installed in the background', async () => {
    const { recognizer, appLifecycle } = await openReview({
      arrange: (_stores, fakes) =>
        fakes.recognizer.availabilityByLocale.set('en-US', 'unavailable'),
    });
    recognizer.availabilityByLocale.clear();

    await runAction(() => appLifecycle.setState('active'));

    expect(screen.getByRole('button', { name: 'Recite Counting' })).toBeOnTheScreen();
  });
});

describe('week ahead', () => {
  const reviewedTalk = {
    text: { talkAt: { date: '2027-01-11', time: null } },
    runs: [PERFECT_RUN],
  };

  it('marks the days of reviews and talks', async () => {
    await openReview(reviewedTalk);

    expect(screen.getByLabelText('Today, no reviews')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saturday, 1 review')).toBeOnTheScreen();
    expect(screen.getByLabelText('Monday, no reviews, 1 talk')).toBeOnTheScreen();
  });

  it('lists upcoming reviews and talks soonest first', async () => {
    await openReview(reviewedTalk);

    expect(listButtonNames(/^Counting, /)).toEqual([
      'Counting, Review · Tomorrow',
      'Counting, Talk · Mon 11 Jan',
    ]);
  });

  it('opens the text of an upcoming review', async () => {
    const { textId } = await openReview(reviewedTalk);

    await pressButton('Counting, Review · Tomorrow');

    expect(getCurrentRoute()).toEqual({ name: 'TextDetail', params: { textId } });
  });
});

describe('a toast added the evening before the wedding', () => {
  async function reciteToast() {
    const app = await openReview({
      now: new Date(2027, 0, 8, 21),
      text: { title: 'Toast', talkAt: { date: '2027-01-09', time: null }, remindersOn: true },
      arrange: (_stores, { recognizer, reminderScheduler }) => {
        recognizer.transcript = PERFECT_RUN.transcript;
        reminderScheduler.permission = 'granted';
      },
    });
    await pressButton('Recite Toast');
    await pressButton('Start');
    await advanceTime(3000);
    await pressButton('Stop');
    await advanceTime(1000);
    await pressButton('Done');
    return app;
  }

  it('leaves the queue after a good run', async () => {
    await reciteToast();

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('has no reminder in the past', async () => {
    const { reminderScheduler } = await reciteToast();

    const triggerTimes = reminderScheduler.scheduledReminders.map(({ triggerAt }) => triggerAt);
    expect(triggerTimes).toEqual([new Date(2027, 0, 9, 18)]);
  });

  it('says "today" in the Library the next morning', async () => {
    const { appLifecycle } = await reciteToast();
    jest.setSystemTime(new Date(2027, 0, 9, 8));

    await runAction(() => appLifecycle.setState('active'));
    await pressControl('tab', 'Library');

    expect(screen.getByText('today · 4 words')).toBeOnTheScreen();
  });
});

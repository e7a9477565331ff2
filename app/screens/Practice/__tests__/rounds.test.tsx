import { screen } from '@testing-library/react-native';

import { spendFreeRecitations } from '@dev/demo/arrangeLibrary';
import {
  getCurrentRouteName,
  goBack,
  openScreen,
  pressButton,
  pressControl,
  pressWord,
  runAction,
  typeText,
} from '@tests/support/interactions';

import { countHiddenWords, openPractice, setDensity, TEN_WORDS } from './openPractice';

describe('"Next round"', () => {
  it('stores a PracticeSession', async () => {
    const { readArchive } = await openPractice({ mode: 'randomWords' });
    await setDensity(50);

    await pressButton('Next round');

    expect((await readArchive()).practiceSessions).toMatchObject([
      { mode: 'randomWords', density: 50, round: 1 },
    ]);
  });

  it('stores a revealed word as missed and unchecked words as untested', async () => {
    const { readAttempts } = await openPractice({ mode: 'firstLetter' });
    await pressWord(1);

    await pressButton('Next round');

    expect(await readAttempts()).toEqual(['-m--']);
  });

  it('advances the review schedule after the whole text', async () => {
    const { readArchive } = await openPractice();

    await pressButton('Next round');

    expect((await readArchive()).schedule.dueAt).toBe('2027-01-09');
  });

  it('does not store a completed round a second time', async () => {
    const { readArchive } = await openPractice({ startsWithTypedRecall: true });
    await typeText('First letters', 'ottf');

    await pressButton('Next round');

    expect((await readArchive()).practiceSessions).toHaveLength(1);
  });

  it('shows a summary of the previous round', async () => {
    await openPractice({ mode: 'firstLetter' });
    await pressWord(1);

    await pressButton('Next round');

    expect(screen.getByRole('heading', { name: 'Round 1 done' })).toBeOnTheScreen();
    expect(screen.getByText('1 of 4 revealed')).toBeOnTheScreen();
  });

  it('leads to Recite with the current mode and density', async () => {
    await openPractice({ body: TEN_WORDS, initialMode: 'randomWords' });
    await setDensity(80);
    await pressButton('Next round');

    await pressButton('Recite');

    expect(countHiddenWords()).toBe(8);
  });

  it('leads to Plans instead of Recite when no free recitation is left', async () => {
    await openPractice({ arrange: (stores) => spendFreeRecitations(stores, 10) });
    await pressButton('Next round');

    await pressButton('Recite');

    expect(getCurrentRouteName()).toBe('Plans');
  });
});

describe('an unfinished round', () => {
  async function answerTwoWords() {
    const app = await openPractice({ body: 'One two. Three four.', startsWithTypedRecall: true });
    await typeText('First letters', 'ox');
    return app;
  }

  it.each([
    ['leaving', goBack],
    ['switching mode', () => pressControl('radio', 'Progressive')],
    ['opening another screen', () => openScreen('Legal', { page: 'terms' })],
  ])('stores its answered lines on %s', async (_trigger, endRound) => {
    const { readAttempts } = await answerTwoWords();

    await endRound();

    expect(await readAttempts()).toEqual(['rm']);
  });

  it('stores its answered lines on backgrounding', async () => {
    const { appLifecycle, readAttempts } = await answerTwoWords();

    await runAction(() => appLifecycle.setState('background'));

    expect(await readAttempts()).toEqual(['rm']);
  });

  it('stores no answer twice when it is completed after backgrounding', async () => {
    const { appLifecycle, readAttempts } = await answerTwoWords();
    await runAction(() => appLifecycle.setState('background'));

    await typeText('First letters', 'oxtf');

    expect(await readAttempts()).toEqual(['rm', '--', 'rr']);
  });

  it('reports a write that fails after leaving', async () => {
    const { keyValueStore } = await answerTwoWords();
    keyValueStore.remainingWriteCount = 0;

    await goBack();

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });

  it('does not advance the review schedule', async () => {
    const { readArchive } = await answerTwoWords();

    await goBack();

    expect((await readArchive()).schedule.dueAt).toBe('2027-01-08');
  });

  it('is not stored without an answer or a reveal', async () => {
    const { readArchive } = await openPractice();

    await goBack();

    expect((await readArchive()).practiceSessions).toEqual([]);
  });
});

describe('a failed save', () => {
  async function failSave() {
    const app = await openPractice({ startsWithTypedRecall: true });
    app.keyValueStore.remainingWriteCount = 0;
    await typeText('First letters', 'ottf');
    app.keyValueStore.remainingWriteCount = Infinity;
    return app;
  }

  it('is shown until a retry succeeds', async () => {
    await failSave();
    expect(screen.getByRole('heading', { name: 'Not saved yet' })).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.queryByRole('heading', { name: 'Not saved yet' })).not.toBeOnTheScreen();
  });

  it('is stored by "Try again"', async () => {
    const { readAttempts } = await failSave();

    await pressButton('Try again');

    expect(await readAttempts()).toEqual(['rrrr']);
  });

  it('on leaving can be retried from the next visit', async () => {
    const { keyValueStore, readAttempts, readTexts } = await openPractice({
      startsWithTypedRecall: true,
    });
    const [text] = await readTexts();
    await typeText('First letters', 'ot');
    keyValueStore.remainingWriteCount = 0;
    await goBack();
    keyValueStore.remainingWriteCount = Infinity;

    await openScreen('Practice', { textId: text?.id ?? '' });
    await pressButton('Try again');

    expect(await readAttempts()).toEqual(['rr--']);
  });

  it('is stored before the next round is', async () => {
    const { readAttempts } = await failSave();
    await pressButton('Next round');

    await typeText('First letters', 'xttf');

    expect(await readAttempts()).toEqual(['rrrr', 'mrrr']);
  });

  it.each([
    ['going back', goBack],
    ['opening Recite', () => pressButton('Recite')],
  ])('asks for confirmation before %s', async (_trigger, leaveScreen) => {
    await failSave();

    await leaveScreen();

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });
});

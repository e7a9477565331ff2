import { fireEvent, screen } from '@testing-library/react-native';

import * as scoringModule from '@/domain/scoring/scoreRecitation';
import {
  advanceTime,
  getCurrentRouteName,
  goBack,
  openScreen,
  pressButton,
  runAction,
} from '@tests/support/interactions';
import { openRecite } from '@tests/support/recitation';
import { renderApp } from '@tests/support/renderApp';

type App = Awaited<ReturnType<typeof openRecite>>;

async function openListeningRun(transcript = 'one two'): Promise<App> {
  const app = await openRecite();
  await app.startReciting(transcript);
  return app;
}

const moveToBackground = (app: App) => runAction(() => app.appLifecycle.setState('background'));

it('reaches a Result in three taps from the first launch', async () => {
  await renderApp({ isFirstLaunch: true });

  await pressButton('Try with a sample');
  await pressButton('Start');
  await advanceTime(20_000);
  await pressButton('Stop');

  expect(screen.getByRole('img', { name: 'Score 95%' })).toBeOnTheScreen();
});

describe('haptics', () => {
  it('plays the start haptic before the recognizer starts', async () => {
    const { recognizer, haptics } = await openRecite();
    let kindsBeforeStart: string[] = [];
    recognizer.start = () => void (kindsBeforeStart = [...haptics.playedKinds]);

    await pressButton('Start');

    expect(kindsBeforeStart).toEqual(['impact']);
  });

  it('plays one haptic each for start, stop and the outcome', async () => {
    const { haptics } = await openListeningRun();

    await pressButton('Stop');
    await advanceTime(1000);

    expect(haptics.playedKinds).toEqual(['impact', 'impact', 'success']);
  });
});

describe('stopping', () => {
  it('shows the scoring state until the recognizer ends', async () => {
    const { recognizer } = await openListeningRun();
    recognizer.stop = () => undefined;

    await pressButton('Stop');

    expect(screen.getByText('Scoring…')).toBeOnTheScreen();
  });

  it('scores the words that arrive after Stop, even if an error follows them', async () => {
    const { recognizer, emitTranscript, readRecitations } = await openListeningRun();
    recognizer.stop = () => undefined;
    await pressButton('Stop');

    await emitTranscript('one two three four');
    await runAction(() => recognizer.emitError('failed'));

    expect(await readRecitations()).toMatchObject([{ scorePct: 100 }]);
  });

  it('treats a run shorter than 2 seconds as silent', async () => {
    await openRecite({ recognizer: { transcript: 'one two' } });
    await pressButton('Start');
    await advanceTime(1900);

    await pressButton('Stop');

    expect(screen.getByText(/^Didn't hear anything/)).toBeOnTheScreen();
  });

  it('shows the failed state after an error before the first word', async () => {
    const { recognizer } = await openListeningRun('');

    await runAction(() => recognizer.emitError('failed'));

    expect(screen.getByRole('heading', { name: "Couldn't listen" })).toBeOnTheScreen();
  });

  it('stores and counts a run once when its failed save is retried', async () => {
    const { keyValueStore, readRecitations, readUsedCount } = await openListeningRun();
    keyValueStore.remainingWriteCount = 0;
    await pressButton('Stop');
    keyValueStore.remainingWriteCount = Infinity;

    await pressButton('Try again');

    expect(await readRecitations()).toMatchObject([{ scorePct: 50, durationSec: 3 }]);
    expect(await readUsedCount()).toBe(1);
  });
});

describe('interruptions', () => {
  it.each([
    ['a call', (app: App) => runAction(() => app.recognizer.emitError('interrupted'))],
    ['backgrounding', moveToBackground],
    ['losing focus', () => openScreen('Legal', { page: 'terms' }).then(goBack)],
  ])('stops listening after %s', async (_cause, interruptRun) => {
    const app = await openListeningRun();

    await interruptRun(app);

    expect(app.recognizer.isListening).toBe(false);
    expect(screen.getByText('We heard 2 words before the interruption.')).toBeOnTheScreen();
  });

  it('keeps listening while the app is inactive', async () => {
    const { recognizer, appLifecycle } = await openListeningRun();

    await runAction(() => appLifecycle.setState('inactive'));

    expect(recognizer.isListening).toBe(true);
  });

  it('ignores backgrounding before Start', async () => {
    await moveToBackground(await openRecite());

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('scores the words from before and after "Keep going"', async () => {
    const app = await openListeningRun();
    await moveToBackground(app);

    await pressButton('Keep going');
    await app.emitTranscript('three four');
    await pressButton('Stop');

    expect(await app.readRecitations()).toMatchObject([{ scorePct: 100 }]);
  });

  it('excludes paused time from the elapsed time', async () => {
    await moveToBackground(await openListeningRun());
    await advanceTime(30_000);

    await pressButton('Keep going');
    await advanceTime(2000);

    expect(screen.getByRole('timer', { name: 'Elapsed time 0:05' })).toBeOnTheScreen();
  });

  it.each(['interrupted', 'failed'] as const)(
    'scores what was heard before the error %s',
    async (cause) => {
      const { recognizer } = await openListeningRun();
      await runAction(() => recognizer.emitError(cause));

      await pressButton('Score what was heard');

      expect(screen.getByRole('img', { name: 'Score 50%' })).toBeOnTheScreen();
    },
  );

  it('renders the scoring state before scoring starts', async () => {
    await moveToBackground(await openListeningRun());
    const scoreRecitation = jest.spyOn(scoringModule, 'scoreRecitation');

    fireEvent.press(screen.getByRole('button', { name: 'Score what was heard' }));

    expect(screen.getByText('Scoring…')).toBeOnTheScreen();
    expect(scoreRecitation).not.toHaveBeenCalled();
  });

  it('does not count a discarded run', async () => {
    await moveToBackground(await openListeningRun());

    await pressButton('Discard');

    expect(screen.getByText('Free recitations left: 10')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('turns the microphone off without asking when nothing was heard', async () => {
    const { recognizer } = await openListeningRun('');

    await pressButton('Close');

    expect(getCurrentRouteName()).toBe('Library');
    expect(recognizer.isListening).toBe(false);
  });

  it('continues the run after "Stay"', async () => {
    const { recognizer } = await openListeningRun();
    await goBack();

    await pressButton('Stay');

    expect(recognizer.isListening).toBe(true);
  });

  it('discards the run after "Discard and leave"', async () => {
    const { recognizer, readRecitations } = await openListeningRun();
    await goBack();

    await pressButton('Discard and leave');

    expect(recognizer.isListening).toBe(false);
    expect(await readRecitations()).toEqual([]);
  });

  it('turns the microphone off while Stop has no reply', async () => {
    const { recognizer } = await openListeningRun('');
    recognizer.stop = () => undefined;
    await pressButton('Stop');

    await goBack();

    expect(recognizer.isListening).toBe(false);
  });
});

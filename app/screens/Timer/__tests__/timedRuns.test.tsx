import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, runAction } from '@tests/support/interactions';

import { runTimer } from './openTimer';

describe('stored runs', () => {
  it.each([
    { seconds: 2, buttonNames: ['Finish'], expectedDurations: [] },
    { seconds: 5, buttonNames: ['Finish'], expectedDurations: [5] },
    { seconds: 50, buttonNames: ['Finish', 'Finish', 'Back'], expectedDurations: [50] },
    { seconds: 50, buttonNames: ['Pause', 'Finish'], expectedDurations: [50] },
    { seconds: 50, buttonNames: ['Back', 'Leave'], expectedDurations: [] },
    { seconds: 60, buttonNames: ['Reset'], expectedDurations: [] },
  ])(
    'are $expectedDurations after $seconds s and $buttonNames',
    async ({ seconds, buttonNames, expectedDurations }) => {
      const { readStoredDurations } = await runTimer(seconds);
      for (const name of buttonNames) await pressButton(name);
      expect(await readStoredDurations()).toEqual(expectedDurations);
    },
  );

  it('include a run as soon as it passes the slot', async () => {
    const { readStoredDurations } = await runTimer(61);
    await advanceTime(0);
    expect(await readStoredDurations()).toEqual([61]);
  });

  it.each([
    { buttonNames: ['Finish'] },
    { buttonNames: ['Reset'] },
    { buttonNames: ['Pause'] },
    { buttonNames: ['Back', 'Leave'] },
    { buttonNames: ['Pause', 'Resume', 'Finish', 'Reset', 'Back'] },
  ])('include an overtime run once after $buttonNames', async ({ buttonNames }) => {
    const { readStoredDurations } = await runTimer(61);
    await advanceTime(9_000);
    for (const name of buttonNames) await pressButton(name);
    expect(await readStoredDurations()).toEqual([70]);
  });

  it('include the overtime so far when the app enters the background', async () => {
    const { appLifecycle, readStoredDurations } = await runTimer(61);
    await advanceTime(9_000);
    await runAction(() => appLifecycle.setState('background'));
    expect(await readStoredDurations()).toEqual([70]);
  });

  it('include a finished run without a slot', async () => {
    const { readStoredDurations } = await runTimer(12, { slotSeconds: null });
    await pressButton('Finish');
    expect(await readStoredDurations()).toEqual([12]);
  });

  it('include each of two consecutive runs', async () => {
    const { readStoredDurations } = await runTimer(20);
    await pressButton('Finish');
    await pressButton('Restart');
    await advanceTime(10_000);
    await pressButton('Finish');
    expect(await readStoredDurations()).toEqual([20, 10]);
  });

  it('include a run whose failed save was retried', async () => {
    const { keyValueStore, readStoredDurations } = await runTimer(20);
    keyValueStore.remainingWriteCount = 0;
    await pressButton('Finish');
    keyValueStore.remainingWriteCount = Infinity;
    await pressButton('Try again');
    expect(await readStoredDurations()).toEqual([20]);
  });
});

describe('the outcome', () => {
  it.each([
    { seconds: 2, slotSeconds: 60, title: 'Too short to count', message: /after your last line/ },
    { seconds: 6, slotSeconds: 60, title: '0:54 to spare', message: /too quick/ },
    { seconds: 48, slotSeconds: 60, title: '0:12 to spare', message: /150 words a minute/ },
    { seconds: 60, slotSeconds: 60, title: 'Right on time', message: /120 words a minute/ },
    {
      seconds: 80,
      slotSeconds: 60,
      title: '0:20 over your slot',
      message: /cutting about 30 words/,
    },
    { seconds: 72, slotSeconds: null, title: 'You took 1:12', message: /100 words a minute/ },
  ])('is "$title" after $seconds s', async ({ seconds, slotSeconds, title, message }) => {
    await runTimer(seconds, { slotSeconds });
    await pressButton('Finish');
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

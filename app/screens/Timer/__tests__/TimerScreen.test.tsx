import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  getCurrentRouteName,
  goBack,
  openScreen,
  pressButton,
  pressControl,
  runAction,
  setWindowSize,
  typeText,
} from '@tests/support/interactions';

import { openTimer, runTimer } from './openTimer';

const getDial = () => screen.getByRole('timer');

describe('the clock', () => {
  it('shows the whole slot before Start', async () => {
    await openTimer();
    expect(getDial()).toHaveAccessibleName('Ready, 1:00 left of 1:00');
  });

  it.each([
    { seconds: 44, clock: '0:16', color: '#141311', name: '0:16 left of 1:00' },
    { seconds: 45, clock: '0:15', color: '#141311', name: 'Past 75%, 0:15 left of 1:00' },
    { seconds: 54, clock: '0:06', color: '#141311', name: 'Past 90%, 0:06 left of 1:00' },
    { seconds: 60, clock: '0:00', color: '#B43236', name: "Time's up, 0:00 left of 1:00" },
    { seconds: 61, clock: '0:01', color: '#B43236', name: 'Overtime, 0:01 over 1:00' },
  ])('reads "$name" in $color after $seconds s', async ({ seconds, clock, color, name }) => {
    await runTimer(seconds);
    expect(getDial()).toHaveAccessibleName(name);
    expect(screen.getByText(clock)).toHaveStyle({ color });
  });

  it('shows the total duration after Finish', async () => {
    await runTimer(70);
    await pressButton('Finish');
    expect(getDial()).toHaveAccessibleName('Finished, 1:10 of 1:00');
  });

  it.each([
    { seconds: 50, expectedName: 'Paused, 0:10 left of 1:00' },
    { seconds: 70, expectedName: 'Paused, 0:10 over 1:00' },
  ])('reads "$expectedName" after Pause at $seconds s', async ({ seconds, expectedName }) => {
    await runTimer(seconds);
    await pressButton('Pause');
    expect(getDial()).toHaveAccessibleName(expectedName);
  });

  it('does not count paused time', async () => {
    await runTimer(10.5);
    await pressButton('Pause');
    await advanceTime(30_000);
    await pressButton('Resume');
    await advanceTime(4_500);
    expect(getDial()).toHaveAccessibleName('0:45 left of 1:00');
  });

  it('returns to the whole slot on Reset', async () => {
    await runTimer(10);
    await pressButton('Reset');
    await advanceTime(5_000);
    expect(getDial()).toHaveAccessibleName('Ready, 1:00 left of 1:00');
  });

  it('counts time in the background, where no timer fires', async () => {
    const { appLifecycle } = await runTimer(10);
    await runAction(() => appLifecycle.setState('background'));
    jest.setSystemTime(Date.now() + 25_000);
    await runAction(() => appLifecycle.setState('active'));
    expect(getDial()).toHaveAccessibleName('0:25 left of 1:00');
  });

  it.each([
    { width: 844, height: 390 },
    { width: 820, height: 1180 },
  ])('keeps running when the window becomes $width × $height', async (windowSize) => {
    await runTimer(10);
    await setWindowSize(windowSize);
    await advanceTime(5_000);
    expect(getDial()).toHaveAccessibleName('0:45 left of 1:00');
  });

  it('pauses while another screen covers it', async () => {
    await runTimer(10);
    await openScreen('Legal', { page: 'privacy' });
    await advanceTime(90_000);
    await goBack();
    expect(getDial()).toHaveAccessibleName('Paused, 0:50 left of 1:00');
  });
});

describe('marks', () => {
  it('plays one haptic at Start and one at each mark', async () => {
    const { haptics } = await runTimer(40);
    for (let second = 0; second < 25; second += 1) await advanceTime(1_000);
    expect(haptics.playedKinds).toEqual(['impact', 'warning', 'warning', 'error']);
  });

  it('announces a mark', async () => {
    await runTimer(45);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Past 75%');
  });

  it('gives no signal at a mark that is turned off', async () => {
    const { haptics } = await runTimer(0);
    await pressControl('checkbox', 'Warn at 75%');
    await advanceTime(50_000);
    expect(getDial()).toHaveAccessibleName('0:10 left of 1:00');
    expect(haptics.playedKinds).toEqual(['impact']);
  });

  it('plays no haptic when a passed mark is toggled', async () => {
    const { haptics } = await runTimer(55);
    await pressControl('checkbox', 'Warn at 90%');
    await pressControl('checkbox', 'Warn at 90%');
    expect(haptics.playedKinds).toEqual(['impact', 'warning']);
  });
});

describe('pacing', () => {
  it.each([
    { seconds: 19, expectedPart: '1 · Opening' },
    { seconds: 20, expectedPart: '2 · Story' },
    { seconds: 70, expectedPart: '3 · Close' },
  ])('shows "$expectedPart" after $seconds s', async ({ seconds, expectedPart }) => {
    await runTimer(seconds);
    expect(screen.getByText(expectedPart)).toBeOnTheScreen();
  });

  it('shows the due line of a text with one section', async () => {
    await runTimer(15, { body: 'Hello. Thanks for coming.' });
    expect(screen.getByText('2 · Thanks for coming.')).toBeOnTheScreen();
  });

  it("lists each section's remaining time on a tablet", async () => {
    await openTimer();
    await setWindowSize({ width: 1180, height: 820 });
    expect(screen.root).toHaveTextContent(/1\. Opening1:002\. Story0:403\. Close0:20/);
  });
});

describe('the slot', () => {
  it('counts up without one', async () => {
    await runTimer(12, { slotSeconds: null });
    expect(getDial()).toHaveAccessibleName('0:12 elapsed');
  });

  it('keeps the elapsed time when it is set during a run', async () => {
    await runTimer(12, { slotSeconds: null });
    await pressButton('Set a time slot');
    await typeText('Minutes', '2,5');
    await pressButton('Save');
    expect(getDial()).toHaveAccessibleName('2:18 left of 2:30');
  });

  it('is stored on the text', async () => {
    const { readEntry } = await openTimer();
    await pressButton('1:00 slot');
    await typeText('Minutes', '1:30');
    await pressButton('Save');
    expect((await readEntry())?.text.slotSeconds).toBe(90);
  });

  it.each([
    { input: 'soon', expectedError: 'Enter minutes, like 5, 2.5 or 2:30.' },
    { input: '0:20', expectedError: 'The shortest slot is 30 seconds.' },
    { input: '200', expectedError: 'The longest slot is 180 minutes.' },
  ])('rejects "$input"', async ({ input, expectedError }) => {
    await openTimer();
    await pressButton('1:00 slot');
    await typeText('Minutes', input);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('reports a failed write beside the field', async () => {
    const { keyValueStore } = await openTimer();
    keyValueStore.remainingWriteCount = 0;
    await pressButton('1:00 slot');
    await typeText('Minutes', '2');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save/);
  });
});

describe('leaving', () => {
  it('needs no confirmation after Finish', async () => {
    await runTimer(10);
    await pressButton('Finish');
    await goBack();
    expect(getCurrentRouteName()).toBe('Library');
  });

  it('asks for confirmation after a failed save', async () => {
    const { keyValueStore } = await runTimer(10);
    keyValueStore.remainingWriteCount = 0;
    await pressButton('Finish');
    await goBack();
    expect(screen.getByText(/^This run couldn't be saved/)).toBeOnTheScreen();
  });

  it('keeps a run going after "Keep timing"', async () => {
    await runTimer(10);
    await goBack();
    await pressButton('Keep timing');
    await advanceTime(5_000);
    expect(getDial()).toHaveAccessibleName('0:45 left of 1:00');
  });

  it('removes the screen after "Leave"', async () => {
    await runTimer(10);
    await pressButton('Back');
    await pressButton('Leave');
    expect(getCurrentRouteName()).toBe('Library');
  });
});

import { screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { advanceTime, pressButton } from '@tests/support/interactions';
import { openRecite } from '@tests/support/recitation';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

async function openWordPerfectResult(): Promise<void> {
  const { startReciting } = await openRecite();
  await startReciting('one two three four');
  await pressButton('Stop');
}

describe.each([
  { isMotionReduced: false, initialScore: '0%', celebrationCount: 1, peakScale: 1.06 },
  { isMotionReduced: true, initialScore: '100%', celebrationCount: 0, peakScale: 1 },
])('with isMotionReduced $isMotionReduced', ({ isMotionReduced, ...expected }) => {
  beforeEach(() => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  });

  it(`first draws a perfect score as ${expected.initialScore}`, async () => {
    await openWordPerfectResult();

    expect(screen.getByText(expected.initialScore)).toBeOnTheScreen();
  });

  it(`renders ${expected.celebrationCount} celebrations`, async () => {
    await openWordPerfectResult();

    const celebrations = screen.queryAllByTestId('celebration', { includeHiddenElements: true });
    expect(celebrations).toHaveLength(expected.celebrationCount);
  });

  it(`scales the suggested Hint button to ${expected.peakScale}`, async () => {
    const { startReciting } = await openRecite();
    await startReciting('one');
    await advanceTime(4000);

    await advanceTime(300);

    const scale: unknown = expect.closeTo(expected.peakScale);
    expect(getAnimatedStyle(screen.getByTestId('hint-pulse'))).toEqual({ transform: [{ scale }] });
  });
});

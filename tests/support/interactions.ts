import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { navigationRef } from '@/navigators/navigationRef';
import type { RootStackParamList } from '@/routes';

/** Runs `action`, then the promises and renders that follow from it. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
  await advanceTime(0);
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'link',
  name: string | RegExp,
): Promise<void> {
  const control = screen.getByRole(role, { name });
  await runAction(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Words are hidden from screen readers, which get whole lines, so a word is found by its index. */
export async function pressWord(wordIndex: number): Promise<void> {
  // Covered screens stay mounted, and the top screen is rendered last.
  const word = screen.getAllByTestId(`word-${wordIndex}`, { includeHiddenElements: true }).at(-1);
  if (!word) throw new Error(`No word is rendered at wordIndex ${wordIndex}`);
  await runAction(() => fireEvent.press(word));
}

export async function typeText(label: string, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  await runAction(() => fireEvent.changeText(field, text));
}

export async function setSwitch(name: string, value: boolean): Promise<void> {
  const control = screen.getByRole('switch', { name });
  await runAction(() => fireEvent(control, 'valueChange', value));
}

export function openScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
): Promise<void> {
  return runAction(() => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
}

/** Dispatches the action of Android's back button and iOS's back swipe. */
export function goBack(): Promise<void> {
  return runAction(() => navigationRef.goBack());
}

export function getCurrentRouteName(): string | undefined {
  return navigationRef.getCurrentRoute()?.name;
}

export function setWindowSize(size: {
  width: number;
  height: number;
  fontScale?: number;
}): Promise<void> {
  const metrics = { scale: 2, fontScale: 1, ...size };
  return runAction(() => Dimensions.set({ window: metrics, screen: metrics }));
}

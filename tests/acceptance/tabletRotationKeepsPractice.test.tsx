import { fireEvent, screen } from '@testing-library/react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { addText } from '@dev/demo/arrangeLibrary';
import {
  openScreen,
  pressButton,
  pressControl,
  runAction,
  setWindowSize,
  typeText,
} from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const PORTRAIT = { width: 820, height: 1180 };
const LANDSCAPE = { width: 1180, height: 820 };

async function openPractice(windowSize: typeof PORTRAIT): Promise<void> {
  let textId = '';
  await renderApp({
    arrange: async (stores) => {
      const body = 'alpha bravo charlie delta echo foxtrot golf hotel india juliet';
      textId = (await addText(stores, { body })).id;
    },
  });
  await setWindowSize(windowSize);
  await openScreen('Practice', { textId });
}

const getPassageLine = () => screen.getByLabelText(/\bblank\b/);

/** Returns the `width` styles of the native views around `element`, innermost first. */
function listAncestorWidths(element: ReturnType<typeof screen.getByLabelText>): unknown[] {
  const widths = [];
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    const { width } = StyleSheet.flatten([ancestor.props.style as StyleProp<ViewStyle>]);
    if (typeof ancestor.type === 'string' && width !== undefined) widths.push(width);
  }
  return widths;
}

describe.each([
  { orientation: 'landscape', from: PORTRAIT, to: LANDSCAPE, expectedPaneWidth: 400 },
  { orientation: 'portrait', from: LANDSCAPE, to: PORTRAIT, expectedPaneWidth: 320 },
])('rotating a tablet to $orientation during Practice', ({ from, to, expectedPaneWidth }) => {
  it('resizes the side pane and fixes the width of no container around it', async () => {
    await openPractice(from);

    await setWindowSize(to);

    expect(listAncestorWidths(screen.getByLabelText('Hiding mode'))).toEqual([expectedPaneWidth]);
  });

  it('keeps the mode, the density and the round', async () => {
    await openPractice(from);
    await pressControl('radio', 'Fill in the blanks');
    await runAction(() => fireEvent(screen.getByRole('slider'), 'valueChange', 60));
    await pressButton('Next round');

    await setWindowSize(to);

    expect(screen.getByRole('radio', { name: 'Fill in the blanks' })).toBeChecked();
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '60%' });
    expect(screen.getByText('Round 2 · Counting')).toBeOnTheScreen();
  });

  it('keeps the mask and the answers', async () => {
    await openPractice(from);
    await pressControl('checkbox', 'Typed recall');
    await typeText('First letters', 'x');
    const lineLabel = String(getPassageLine().props['aria-label']);

    await setWindowSize(to);

    expect(getPassageLine()).toHaveAccessibleName(lineLabel);
    expect(screen.getByText('1 of 3 · 1 missed')).toBeOnTheScreen();
  });
});

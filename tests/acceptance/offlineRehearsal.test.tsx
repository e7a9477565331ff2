import { screen } from '@testing-library/react-native';

import { addText } from '@dev/demo/arrangeLibrary';
import { advanceTime, pressButton, pressControl } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const BODY = 'Alpha bravo charlie delta echo. Foxtrot golf hotel india juliet.';

let consoleError: jest.SpyInstance;

async function openTextOffline(): Promise<void> {
  await renderApp({
    arrange: (stores, { network, billing }) => {
      network.isConnected = false;
      billing.isReachable = false;
      return addText(stores, { title: 'Alphabet', body: BODY, slotSeconds: 60 });
    },
  });
  await pressButton(/^Alphabet,/);
}

function countHiddenWords(): number {
  const lineLabels = screen
    .getAllByLabelText(/\bblank\b/)
    .map((line) => String(line.props['aria-label']));
  return lineLabels.join(' ').split(/\bblank\b/).length - 1;
}

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => consoleError.mockRestore());

describe('in airplane mode', () => {
  it.each([
    { mode: 'First letter', expectedHiddenCount: 10 },
    { mode: 'Random words', expectedHiddenCount: 3 },
    { mode: 'Whole lines', expectedHiddenCount: 5 },
    { mode: 'Fill in the blanks', expectedHiddenCount: 3 },
    { mode: 'Progressive', expectedHiddenCount: 2 },
  ])(
    '$mode hides $expectedHiddenCount of 10 words without an error',
    async ({ mode, expectedHiddenCount }) => {
      await openTextOffline();
      await pressButton('Practice');

      await pressControl('radio', mode);

      expect(countHiddenWords()).toBe(expectedHiddenCount);
      expect(consoleError).not.toHaveBeenCalled();
    },
  );

  it('the Timer completes a run without an error', async () => {
    await openTextOffline();
    await pressButton('Timer');

    await pressButton('Start');
    await advanceTime(20_000);
    await pressButton('Finish');

    expect(screen.getByRole('heading', { name: '0:40 to spare' })).toBeOnTheScreen();
    expect(consoleError).not.toHaveBeenCalled();
  });
});

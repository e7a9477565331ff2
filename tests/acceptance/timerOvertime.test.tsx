import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { addText } from '@dev/demo/arrangeLibrary';
import { saveTranscript } from '@dev/demo/saveTranscript';
import { advanceTime, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const DANGER_TEXT_COLOR = '#B43236';

/** Opens a text with a 60-second slot and one perfect recitation within it. */
async function openReadyText(): Promise<void> {
  await renderApp({
    arrange: async (stores) => {
      const { id: textId, body: transcript } = await addText(stores, { slotSeconds: 60 });
      const startedAt = subHours(new Date(), 1);
      await saveTranscript(stores, { textId, transcript, startedAt, durationSec: 50 });
    },
  });
  await pressButton(/^Counting,/);
}

async function runTimerFor70Seconds(): Promise<void> {
  await pressButton('Timer');
  await pressButton('Start');
  await advanceTime(70_000);
}

async function readTimingComponent(): Promise<string | undefined> {
  await pressButton(/^Readiness/);
  const label = String(screen.getByLabelText(/^Timing/).props['aria-label']);
  await pressButton('Close');
  return /\d+%/.exec(label)?.[0];
}

describe('a 70-second Timer run in a 60-second slot', () => {
  it('shows 0:10 of overtime in red', async () => {
    await openReadyText();

    await runTimerFor70Seconds();

    expect(screen.getByRole('timer')).toHaveAccessibleName('Overtime, 0:10 over 1:00');
    expect(screen.getByText('0:10')).toHaveStyle({ color: DANGER_TEXT_COLOR });
  });

  it('lowers the timing component of readiness from 100% to 83%', async () => {
    await openReadyText();
    expect(await readTimingComponent()).toBe('100%');

    await runTimerFor70Seconds();
    await pressButton('Back');
    await pressButton('Leave');

    expect(await readTimingComponent()).toBe('83%');
  });
});

import { screen } from '@testing-library/react-native';

import type { Recitation } from '@/domain/records/recitation';
import { buildArchive, buildBackup, buildRecitation } from '@tests/support/builders';
import { openScreen, pressButton } from '@tests/support/interactions';
import {
  getCurrentRoute,
  listButtonNames,
  openTextDetail,
  PERFECT_RUN,
} from '@tests/support/library';
import { renderApp } from '@tests/support/renderApp';

/** Opens a text whose runs have the ids `run-0`, `run-1` and so on, oldest first. */
async function openHistory(runs: Partial<Recitation>[], editedBody?: string) {
  const recitations = runs.map((run, index) =>
    buildRecitation({
      id: `run-${index}`,
      startedAt: new Date(2027, 0, 7, 10, index).toISOString(),
      ...run,
    }),
  );
  await renderApp({
    arrange: async ({ library }) => {
      await library.getState().importBackup(buildBackup([buildArchive({ recitations })]));
      if (editedBody) await library.getState().updateText('text-1', { body: editedBody });
    },
  });
  await openScreen('TextDetail', { textId: 'text-1' });
}

function buildRisingRuns(runCount: number): Partial<Recitation>[] {
  return Array.from({ length: runCount }, (_, index) => ({ scorePct: index + 1 }));
}

describe('readiness', () => {
  it('asks for a whole-text recitation before the first score', async () => {
    await openTextDetail();

    await pressButton('Readiness not measured yet');

    expect(screen.getByText(/^Recite the whole text once/)).toBeOnTheScreen();
  });

  it('explains each part with its value and weight', async () => {
    await openTextDetail({
      text: { slotSeconds: 60 },
      runs: [{ transcript: 'one two four', durationSec: 70 }],
    });

    await pressButton('Readiness 81%');

    expect(screen.getByLabelText(/^Recent scores 75%\. Counts for 60%/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Timing 83%\. Counts for 25%.+1:10 of your 1:00 slot/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Reviews on time 100%\. Counts for 15%/)).toBeOnTheScreen();
  });

  it('says how to get a part that has no data', async () => {
    await openTextDetail({ runs: [PERFECT_RUN] });

    await pressButton('Readiness 100%');

    expect(
      screen.getByLabelText('Timing. Not counted yet. Give this text a time slot to measure it.'),
    ).toBeOnTheScreen();
  });
});

it('shows the next review', async () => {
  await openTextDetail({ runs: [PERFECT_RUN] });

  expect(screen.getByText('Next review: Tomorrow')).toBeOnTheScreen();
});

describe('chart', () => {
  it('shows the last five scores, oldest first', async () => {
    await openHistory(buildRisingRuns(6));

    const scores = listButtonNames(/^Score /).map((name) => name.split(',')[0]);
    expect(scores).toEqual(['Score 2%', 'Score 3%', 'Score 4%', 'Score 5%', 'Score 6%']);
  });

  it('opens the result of a bar', async () => {
    await openHistory(buildRisingRuns(3));

    await pressButton(/^Score 2%/);

    expect(getCurrentRoute()).toEqual({
      name: 'Result',
      params: { textId: 'text-1', recitationId: 'run-1', isNewRun: false },
    });
  });

  it.each([
    ['section', { sectionRange: { start: 0, end: 1 } }, /Section 1/, /Part$/],
    ['corrected', { isAdjusted: true }, /Adjusted/, /Adj\.$/],
  ])('labels a %s run', async (_kind, run, expectedName, expectedText) => {
    await openHistory([run]);

    expect(screen.getByRole('button', { name: /^Score / })).toHaveAccessibleName(expectedName);
    expect(screen.getByRole('button', { name: /^Score / })).toHaveTextContent(expectedText);
  });
});

describe('history', () => {
  it('reaches the oldest of 21 runs', async () => {
    await openHistory(buildRisingRuns(21));
    await pressButton('History');
    await pressButton('Show earlier runs');

    await pressButton(/^Score 1%/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Result', params: { recitationId: 'run-0' } });
  });

  it('labels a run of an earlier revision', async () => {
    await openHistory([{ isAdjusted: true }], 'five six seven');

    await pressButton('History');

    expect(screen.getByText('Whole text · 0:05 · Adjusted · Earlier version')).toBeOnTheScreen();
  });
});

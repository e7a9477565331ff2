import type { TextInput } from '@/domain/library/editText';
import { buildTextInput } from '@dev/demo/buildTextInput';
import { generateProse } from '@dev/demo/generateProse';

import { buildRecitationInput, buildRoundInput } from '../../__tests__/support/inputs';
import { launchStores } from '../../__tests__/support/launchStores';

const LONG_BODY = generateProse(5_000);
/** Covers the sections that the first day of an undated plan learns, and not the whole text. */
const FIRST_DAY_RANGE = { start: 0, end: 300 };

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 10, 12) }));

async function launchWithText(overrides: Partial<TextInput> = {}) {
  const app = await launchStores();
  const text = await app.actions.addText(buildTextInput(overrides));
  return { ...app, text, getSchedule: () => app.getEntry(text.id).schedule };
}

describe('savePracticeRound', () => {
  it('gives grade 3 for a whole-text round', async () => {
    const { actions, text, getSchedule } = await launchWithText({
      talkAt: { date: '2026-03-11', time: null },
    });

    await actions.savePracticeRound(buildRoundInput(text));

    expect(getSchedule()).toMatchObject({ reps: 1, ease: 2.36, dueAt: '2026-03-11' });
  });

  it('records the recall evidence', async () => {
    const { actions, text, getEntry } = await launchWithText();

    await actions.savePracticeRound(buildRoundInput(text));

    expect(Object.values(getEntry(text.id).mastery.lines)).toMatchObject([{ attempts: ['rrrr'] }]);
  });

  it('has its grade replaced by a recitation on the same day', async () => {
    const { actions, text, getSchedule } = await launchWithText();
    await actions.savePracticeRound(buildRoundInput(text));

    await actions.saveRecitation(buildRecitationInput(text, text.body));

    expect(getSchedule()).toMatchObject({ reps: 1, ease: 2.6 });
  });
});

describe('saveTimedRun', () => {
  it('replaces a run with the same id', async () => {
    const { actions, items, text } = await launchWithText();
    await actions.saveTimedRun({ id: 'run-1', textId: text.id, durationSec: 61 });

    await actions.saveTimedRun({ id: 'run-1', textId: text.id, durationSec: 70.2 });

    const { timedRuns } = (await launchStores({ items })).getEntry(text.id);
    expect(timedRuns).toMatchObject([{ durationSec: 70, revisionId: text.revisionId }]);
  });
});

describe('the study plan grade', () => {
  it('is not given while a step is unfinished', async () => {
    const { actions, text, getSchedule } = await launchWithText({ body: LONG_BODY });

    await actions.savePracticeRound(buildRoundInput(text, { start: 0, end: 10 }));

    expect(getSchedule().reps).toBe(0);
  });

  it('is given when a Practice round finishes the last step', async () => {
    const { actions, text, getSchedule } = await launchWithText({ body: LONG_BODY });

    await actions.savePracticeRound(buildRoundInput(text, FIRST_DAY_RANGE));

    expect(getSchedule()).toMatchObject({ reps: 1, ease: 2.36 });
  });

  it('is given when a section run finishes the last step', async () => {
    const { actions, text, getSchedule } = await launchWithText({ body: LONG_BODY });
    const ranges = { sectionRange: { start: 0, end: 4 }, wordRange: FIRST_DAY_RANGE };

    await actions.saveRecitation(buildRecitationInput(text, LONG_BODY, ranges));

    expect(getSchedule()).toMatchObject({ reps: 1, ease: 2.36 });
  });

  // Without scoring, a final day has a recall step as well as the Timer run.
  it.each([
    ['available', 2],
    ['unavailable', 1],
  ] as const)(
    'after a Timer run on a final day with scoring %s leaves reps at %i',
    async (availability, expectedReps) => {
      const { actions, services, text, getSchedule } = await launchWithText({
        talkAt: { date: '2026-03-13', time: null },
      });
      jest.spyOn(services.recognizer, 'getAvailability').mockResolvedValue(availability);
      await actions.savePracticeRound(buildRoundInput(text));
      jest.setSystemTime(new Date(2026, 2, 11, 12));

      await actions.saveTimedRun({ id: 'run-1', textId: text.id, durationSec: 40 });

      expect(getSchedule().reps).toBe(expectedReps);
    },
  );
});

import type { TextInput } from '@/domain/library/editText';
import { SAMPLE_TEXT } from '@/domain/library/sampleText';
import { getWeakLineRanges } from '@/domain/mastery/weakLines';
import { isReviewDue } from '@/domain/scheduling/reviewQueue';
import { buildTextInput } from '@dev/demo/buildTextInput';
import { generateProse } from '@dev/demo/generateProse';

import { getParsedText } from '../getParsedText';
import { listSteps, performStep, performSteps } from './support/followStudyPlan';
import { buildRecitationInput } from './support/inputs';
import { launchStores } from './support/launchStores';

/** About 18 minutes of speech, due on day 13. */
const TALK = { body: generateProse(14_000), talkAt: { date: '2026-03-13', time: '09:00' } };
const POEM = { body: SAMPLE_TEXT.body };
const TOAST = { body: generateProse(1_500), talkAt: { date: '2026-03-02', time: '17:00' } };

/** Day 1 is 2026-03-01. */
function setDay(dayNumber: number): void {
  jest.useFakeTimers({ now: new Date(2026, 2, dayNumber, 12) });
}

async function launchWithText(input: Partial<TextInput>, freeRecitationsUsed = 0) {
  setDay(1);
  const usage = JSON.stringify({ version: 1, data: { freeRecitationsUsed } });
  const app = await launchStores({ items: [['usage', usage]] });
  return { app, text: await app.actions.addText(buildTextInput(input)) };
}

/** Follows the plan on the free plan from day 1 to `dayCount`. */
async function followPlan(input: Partial<TextInput>, dayCount: number, freeRecitationsUsed = 0) {
  const { app, text } = await launchWithText(input, freeRecitationsUsed);
  const recitedDays = [];
  const unfinishedDays = [];
  for (let dayNumber = 1; dayNumber <= dayCount; dayNumber++) {
    setDay(dayNumber);
    const steps = await performSteps(app, text.id);
    if (steps.some(({ tool }) => tool === 'recite')) recitedDays.push(dayNumber);
    const hasOpenStep = listSteps(app, text.id).some(({ isDone }) => !isDone);
    if (hasOpenStep || isReviewDue(app.getEntry(text.id), new Date()))
      unfinishedDays.push(dayNumber);
  }
  return { recitedDays, unfinishedDays };
}

describe.each([
  ['a talk in 12 days with 10 recitations left', TALK, 12, 0, [9, 10, 11, 12]],
  ['a talk in 12 days with 2 recitations left', TALK, 12, 8, [11, 12]],
  ['a talk in 12 days with no recitation left', TALK, 12, 10, []],
  ['a poem in 12 days with 4 recitations left', { ...TALK, ...POEM }, 12, 6, [9, 10, 11, 12]],
  ['a poem without a date', POEM, 14, 0, [2, 5, 12]],
  ['a toast added the day before', TOAST, 2, 0, [1, 2]],
])('%s', (_, input, dayCount, freeRecitationsUsed, expectedRecitedDays) => {
  it(`is recited on days [${expectedRecitedDays.join(', ')}]`, async () => {
    const { recitedDays } = await followPlan(input, dayCount, freeRecitationsUsed);

    expect(recitedDays).toEqual(expectedRecitedDays);
  });

  it("has no open step and no due review after each day's steps", async () => {
    const { unfinishedDays } = await followPlan(input, dayCount, freeRecitationsUsed);

    expect(unfinishedDays).toEqual([]);
  });
});

it('adds no step to the day on which the last free recitation is spent', async () => {
  const talkAt = { date: '2026-03-03', time: null };

  expect(await followPlan({ ...POEM, talkAt }, 2, 9)).toEqual({
    recitedDays: [2],
    unfinishedDays: [],
  });
});

it('moves the whole-text run to the Timer when the last free recitation stops early', async () => {
  const { app, text } = await launchWithText(TOAST, 9);

  await app.actions.saveRecitation(buildRecitationInput(text, text.body.slice(0, 200)));

  expect(listSteps(app, text.id).at(-1)).toMatchObject({ tool: 'timer', isDone: false });
});

it('clears a weak line through the step that practices it', async () => {
  const { app, text } = await launchWithText(POEM);
  await app.actions.saveRecitation(buildRecitationInput(text, text.body.replace('robin', '')));
  setDay(2);
  const weakLineSteps = listSteps(app, text.id).filter(({ kind }) => kind === 'weakLines');

  for (const step of weakLineSteps) await performStep(app, text.id, step);

  expect(getWeakLineRanges(app.getEntry(text.id).mastery, getParsedText(text))).toEqual([]);
});

import fc from 'fast-check';

import type { TextRecord } from '@/domain/records/text';

import { buildRecitationInput, buildRoundInput } from '../../__tests__/support/inputs';
import { createId, type LaunchedStores, launchStores } from '../../__tests__/support/launchStores';
import { readLibrary } from '../../__tests__/support/readLibrary';

const PROPERTY_OPTIONS = { seed: 20260310, numRuns: 60, plugins: [fc.beforeEach(resetClock)] };
const HOUR_MS = 60 * 60 * 1000;

const wordArbitrary = fc.oneof(
  {
    weight: 9,
    arbitrary: fc.constantFrom(
      'heart',
      'robin',
      'nest.',
      'Café',
      '$2.5M',
      '心',
      '__proto__',
      '"so"',
      '\\',
      '\uFFFD',
      '\r\n',
      '\n\n',
    ),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
);
const passageArbitrary = fc
  .array(wordArbitrary, { maxLength: 12 })
  .map((words) => `Dear friends\n\n${words.join(' ')}`);
const textInputArbitrary = fc.record({
  title: fc.string({ unit: 'binary', minLength: 1, maxLength: 20 }),
  body: passageArbitrary,
  locale: fc.constantFrom('en-US', 'tr-TR', 'zh-CN'),
  talkAt: fc.option(
    fc.record({
      date: fc.constantFrom('2026-03-01', '2026-03-14', '2026-09-01'),
      time: fc.constantFrom(null, '09:30'),
    }),
  ),
  slotSeconds: fc.option(fc.integer({ min: 30, max: 10_800 })),
  remindersOn: fc.boolean(),
});
const stepArbitrary = fc.record({
  kind: fc.constantFrom('add', 'edit', 'recite', 'reciteAndCorrect', 'practice', 'time', 'setMode'),
  elapsedHours: fc.integer({ min: 0, max: 30 }),
  textIndex: fc.nat(),
  input: textInputArbitrary,
  transcript: passageArbitrary,
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 20, size: 'max' });
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function reciteAndCorrect({ actions }: LaunchedStores, text: TextRecord, transcript: string) {
  const input = buildRecitationInput(text, transcript);
  await actions.saveRecitation(input);
  const substitution = input.score.ops.find(({ type }) => type === 'sub');
  if (substitution) await actions.toggleCorrection(text.id, input.id, substitution.index);
}

function runStep(
  app: LaunchedStores,
  { kind, textIndex, input, transcript }: Step,
): Promise<unknown> {
  const { actions } = app;
  const text = [...app.getEntries().values()][textIndex % app.getEntries().size]?.text;
  if (!text) return actions.addText(input);
  switch (kind) {
    case 'add':
      return actions.addText(input);
    case 'edit':
      return actions.updateText(text.id, input);
    case 'recite':
      return actions.saveRecitation(buildRecitationInput(text, text.body, { hintedIndexes: [1] }));
    case 'reciteAndCorrect':
      return reciteAndCorrect(app, text, transcript);
    case 'practice':
      return actions.savePracticeRound(buildRoundInput(text));
    case 'time':
      return actions.saveTimedRun({ id: createId(), textId: text.id, durationSec: 70 });
    case 'setMode':
      return actions.setLastHidingMode(text.id, 'progressive');
  }
}

/** Runs `steps` on a library that starts from the backup `initialContent`, and exports it. */
async function buildLibrary(steps: Step[], initialContent?: string) {
  const app = await launchStores({ isPaid: true });
  if (initialContent) await app.actions.importBackup(initialContent);
  for (const step of steps) {
    jest.advanceTimersByTime(step.elapsedHours * HOUR_MS);
    await runStep(app, step);
  }
  const { content } = await app.actions.exportBackup({ includeHeardWords: true });
  return { ...app, content };
}

function resetClock(): void {
  jest.useFakeTimers({ now: new Date(2026, 2, 10, 12) });
}

function selectLibraryItems({ items }: LaunchedStores): Map<string, string> {
  return new Map([...items].filter(([key]) => key.includes(':')));
}

describe('backup round trip', () => {
  it('reproduces every stored value of any library', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const source = await buildLibrary(steps);

      const target = await buildLibrary([], source.content);

      expect(selectLibraryItems(target)).toEqual(selectLibraryItems(source));
      expect(target.getEntries()).toEqual(source.getEntries());
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('changes nothing on a second import, also into a library that has diverged', async () => {
    const property = fc.asyncProperty(
      stepsArbitrary,
      stepsArbitrary,
      stepsArbitrary,
      async (sharedSteps, sourceSteps, targetSteps) => {
        const { content: sharedContent } = await buildLibrary(sharedSteps);
        const target = await buildLibrary(targetSteps, sharedContent);
        const source = await buildLibrary(sourceSteps, sharedContent);

        for (const [app, content] of [
          [target, source.content],
          [source, target.content],
        ] as const) {
          await app.actions.importBackup(content);
          const expectedLibrary = await readLibrary(app);

          const report = await app.actions.importBackup(content);

          expect(report).toMatchObject({ addedTitles: [], updatedTitles: [] });
          expect(await readLibrary(app)).toEqual(expectedLibrary);
        }
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

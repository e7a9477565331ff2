import type { RootStackParamList } from '@/routes';
import { generateProse } from '@dev/demo/generateProse';

import { captureState } from './captureState';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/test';

/** The first line of `demo-poem`: "Hope is the thing with feathers". */
const FIRST_LINE = [{ start: 0, end: 1 }];

async function openPractice(app: AppDriver, params: Partial<RootStackParamList['Practice']> = {}) {
  await app.loadDemoLibrary();
  await app.openScreen('Practice', { textId: 'demo-pitch', ...params });
}

function typeLetters({ page }: AppDriver, letters: string): Promise<void> {
  return page.getByLabel('First letters').pressSequentially(letters);
}

for (const [stateName, modeLabel, textId] of [
  ['practice-first-letter', 'First letter', 'demo-toast'],
  ['practice-random-words', 'Random words', 'demo-pitch'],
  ['practice-whole-lines', 'Whole lines', 'demo-poem'],
  ['practice-blanks', 'Fill in the blanks', 'demo-toast'],
  ['practice-progressive', 'Progressive', 'demo-poem'],
] as const) {
  test(stateName, async ({ app }) => {
    await openPractice(app, { textId });
    await app.pressControl('radio', modeLabel);
    await captureState(app, stateName);
  });
}

test('practice-blanks-answered', async ({ app }) => {
  await openPractice(app);
  await app.pressControl('radio', 'Fill in the blanks');
  const choices = app.page.getByRole('group', { name: 'Choices' }).getByRole('button');
  // Without the delay, consecutive clicks count as a double tap.
  for (const choiceIndex of [0, 1, 2, 3]) await choices.nth(choiceIndex).click({ delay: 300 });
  await captureState(app, 'practice-blanks-answered');
});

test('practice-next-round', async ({ app }) => {
  await openPractice(app);
  await app.pressControl('radio', 'Progressive');
  await app.pressButton('Next round');
  await captureState(app, 'practice-next-round');
});

test('practice-peek', async ({ app }) => {
  await openPractice(app);
  await app.pressControl('checkbox', 'Peek at all words');
  await captureState(app, 'practice-peek');
});

test('practice-typed-recall', async ({ app }) => {
  await openPractice(app, { textId: 'demo-poem', startsWithTypedRecall: true });
  await typeLetters(app, 'hittwftxit');
  await captureState(app, 'practice-typed-recall');
});

test('practice-perfect-round', async ({ app }) => {
  await openPractice(app, {
    textId: 'demo-poem',
    weakLineRanges: FIRST_LINE,
    startsWithTypedRecall: true,
  });
  await typeLetters(app, 'hittwf');
  await captureState(app, 'practice-perfect-round');
});

test('practice-round-with-misses', async ({ app }) => {
  await openPractice(app, { textId: 'demo-poem', startsWithTypedRecall: true });
  await typeLetters(app, 'hittwf txits asttwtw ansaa asitxih asmbts tcxtlb tksmw');
  await typeLetters(app, 'ihiitxl aotss ynie iaacom');
  await captureState(app, 'practice-round-with-misses');
});

test('practice-section', async ({ app }) => {
  await openPractice(app, { sectionRange: { start: 1, end: 2 } });
  await captureState(app, 'practice-section');
});

test('practice-passage-sheet', async ({ app }) => {
  await openPractice(app, { sectionRange: { start: 1, end: 3 } });
  await app.pressButton(/^Passage:/);
  await captureState(app, 'practice-passage-sheet');
});

test('practice-weak-lines', async ({ app }) => {
  const weakLineRanges = [
    { start: 2, end: 4 },
    { start: 9, end: 10 },
  ];
  await openPractice(app, { textId: 'demo-poem', weakLineRanges });
  await captureState(app, 'practice-weak-lines');
});

test('practice-longest-text', async ({ app }) => {
  const title = 'What twelve clinics taught us about waiting, '.repeat(3).slice(0, 120);
  const textId = await app.addText({ title, body: generateProse(19_866) });
  await app.openScreen('Practice', { textId });
  await app.pressControl('radio', 'Fill in the blanks');
  await captureState(app, 'practice-longest-text');
});

test('practice-save-failed', async ({ app }) => {
  await openPractice(app);
  await app.page.evaluate(() => {
    heartsay.services.keyValueStore.setItem = () => Promise.reject(new Error('Storage is full'));
  });
  await app.pressButton('Next round');
  await app.expectText('Not saved yet');
  await captureState(app, 'practice-save-failed');
  await app.pressButton('Back');
  await captureState(app, 'practice-leave-dialog');
});

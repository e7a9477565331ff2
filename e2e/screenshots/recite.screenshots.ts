import type { ReciteMode } from '@/domain/records/recitation';
import type { IndexRange } from '@/domain/text/types';
import type { FakeRecognizer } from '@dev/FakeRecognizer';
import { generateProse } from '@dev/demo/generateProse';

import { captureState } from './captureState';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/test';

const OPENING = "good evening everyone for those who don't know me I'm Maya's brother which means";

interface ReciteOptions {
  mode?: ReciteMode;
  sectionRange?: IndexRange;
  recognizer?: Partial<Pick<FakeRecognizer, 'availability' | 'permission' | 'downloadResult'>>;
}

async function openRecite(
  app: AppDriver,
  { mode = 'progressive', sectionRange, recognizer }: ReciteOptions = {},
) {
  await app.loadDemoLibrary();
  await app.page.evaluate((fields) => void Object.assign(heartsay.fakes.recognizer, fields), {
    transcript: '',
    ...recognizer,
  });
  const hiding = { mode, densityPct: 30, round: 5 };
  await app.openScreen('Recite', { textId: 'demo-toast', sectionRange, hiding });
}

async function startAndSay(app: AppDriver, transcript: string) {
  await app.pressButton('Start');
  await app.expectText('Listening on this device');
  await app.page.evaluate((words) => heartsay.fakes.recognizer.emitResult(words), transcript);
}

test('recite-sample', async ({ app }) => {
  await app.pressButton('Try with a sample');
  await captureState(app, 'recite-sample');
});

const IDLE_STATES: Record<string, ReciteOptions> = {
  'recite-ready': { mode: 'firstLetter' },
  'recite-section': { mode: 'fillBlanks', sectionRange: { start: 1, end: 2 } },
  'recite-blank-lead-in': { mode: 'none', sectionRange: { start: 1, end: 2 } },
  'recite-unavailable': { mode: 'randomWords', recognizer: { availability: 'unavailable' } },
  'recite-check-failed': { mode: 'wholeLines', recognizer: { availability: 'checkFailed' } },
  'recite-download': { mode: 'firstLetter', recognizer: { availability: 'downloadNeeded' } },
  'recite-permission': { mode: 'firstLetter', recognizer: { permission: 'blocked' } },
};

for (const [stateName, options] of Object.entries(IDLE_STATES)) {
  test(stateName, async ({ app }) => {
    await openRecite(app, options);
    await captureState(app, stateName);
  });
}

test('recite-checking', async ({ app }) => {
  await app.loadDemoLibrary();
  await app.page.evaluate(() => {
    heartsay.fakes.recognizer.getAvailability = () => new Promise(() => undefined);
  });
  await app.openScreen('Recite', { textId: 'demo-poem' });
  await captureState(app, 'recite-checking');
});

test('recite-mode-sheet', async ({ app }) => {
  await openRecite(app, { mode: 'randomWords' });
  await app.pressButton('Hiding mode: Random words');
  await captureState(app, 'recite-mode-sheet');
});

test('recite-language-sheet', async ({ app }) => {
  await openRecite(app, { recognizer: { availability: 'unavailable' } });
  await app.page.evaluate(() => {
    const { availabilityByLocale } = heartsay.fakes.recognizer;
    availabilityByLocale.set('en-GB', 'available').set('fr-FR', 'available');
    availabilityByLocale.set('de-DE', 'downloadNeeded');
  });
  await app.pressButton('Change language');
  await captureState(app, 'recite-language-sheet');
});

test('recite-listening', async ({ app }) => {
  await openRecite(app);
  await app.page.evaluate(() => (heartsay.fakes.recognizer.transcript = null));
  await app.pressButton('Start');
  await app.expectText('0:04');
  await captureState(app, 'recite-listening');
});

test('recite-hint-and-silence', async ({ app }) => {
  await openRecite(app);
  await startAndSay(app, OPENING);
  await app.pressButton('Hint');
  await app.pressButton('Hint');
  await app.expectText('Not hearing anything');
  await captureState(app, 'recite-hint-and-silence');
});

test('recite-blank-hint', async ({ app }) => {
  await openRecite(app, { mode: 'none' });
  await startAndSay(app, OPENING);
  await app.pressButton('Hint');
  await app.pressButton('Hint');
  await captureState(app, 'recite-blank-hint');
});

test('recite-interrupted', async ({ app }) => {
  await openRecite(app);
  await startAndSay(app, OPENING);
  await app.expectText('0:02');
  await app.page.evaluate(() => heartsay.fakes.recognizer.emitError('interrupted'));
  await captureState(app, 'recite-interrupted');
  await app.pressButton('Close');
  await captureState(app, 'recite-leave-dialog');
});

test('recite-scoring', async ({ app }) => {
  await openRecite(app);
  await startAndSay(app, OPENING);
  await app.page.evaluate(() => {
    heartsay.fakes.recognizer.stop = () => undefined;
  });
  await app.pressButton('Stop');
  await captureState(app, 'recite-scoring');
});

test('recite-silent', async ({ app }) => {
  await openRecite(app, { mode: 'firstLetter' });
  await app.pressButton('Start');
  await app.pressButton('Stop');
  await captureState(app, 'recite-silent');
});

test('recite-failed', async ({ app }) => {
  await openRecite(app, { mode: 'firstLetter' });
  await startAndSay(app, '');
  await app.page.evaluate(() => heartsay.fakes.recognizer.emitError('failed'));
  await captureState(app, 'recite-failed');
});

test('recite-save-failed', async ({ app }) => {
  await openRecite(app);
  await startAndSay(app, OPENING);
  await app.expectText('0:03');
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Simulated storage quota error');
    };
  });
  await app.pressButton('Stop');
  await captureState(app, 'recite-save-failed');
});

test('recite-longest-text', async ({ app }) => {
  const body = generateProse(19_866);
  const title = 'What twelve years of building clinics taught me about waiting rooms and trust';
  const textId = await app.addText({ title, body });
  await app.page.evaluate(() => (heartsay.fakes.recognizer.transcript = ''));
  await app.openScreen('Recite', { textId });
  await startAndSay(app, body.slice(0, 15_000));
  await captureState(app, 'recite-longest-text');
});

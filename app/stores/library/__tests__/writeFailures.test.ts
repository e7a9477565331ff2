import { buildTextInput } from '@dev/demo/buildTextInput';
import {
  buildArchive,
  buildBackup,
  buildRecitation,
  buildRecitationDetail,
  buildText,
  buildTimedRun,
} from '@tests/support/builders';

import { buildRecitationInput, buildRoundInput } from '../../__tests__/support/inputs';
import { type LaunchedStores, launchStores } from '../../__tests__/support/launchStores';
import { readLibrary } from '../../__tests__/support/readLibrary';
import type { LibraryState } from '../../libraryStore';

jest.useFakeTimers({ now: new Date(2026, 2, 10, 12) });

type Action = (actions: LibraryState) => Promise<unknown>;

const DETAIL = buildRecitationDetail({ ops: [{ index: 2, type: 'sub', heard: 'banana' }] });
const INITIAL_BACKUP = buildBackup([
  buildArchive({ recitationDetails: [DETAIL], timedRuns: [buildTimedRun()] }),
  buildArchive({ text: buildText({ id: 'text-2' }) }),
]);
/** Adds a text, and updates text-1 with a corrected run and a new one. */
const IMPORTED_BACKUP = buildBackup([
  buildArchive({ text: buildText({ id: 'text-3' }) }),
  buildArchive({
    text: buildText({ title: 'Imported', updatedAt: '2026-03-05T12:00:00.000Z' }),
    recitations: [
      buildRecitation({ scorePct: 100, isAdjusted: true }),
      buildRecitation({ id: 'recitation-2', startedAt: '2026-03-04T12:00:00.000Z' }),
    ],
    recitationDetails: [
      { ...DETAIL, correctedIndexes: [2] },
      { ...DETAIL, id: 'recitation-2' },
    ],
  }),
]);
const RUN = buildRecitationInput(buildText(), 'one two four', { id: 'new-run' });

const saveRun: Action = (actions) => actions.saveRecitation(RUN);
const importBackup: Action = (actions) => actions.importBackup(IMPORTED_BACKUP);
const ATOMIC_ACTIONS: [string, Action][] = [
  ['addText', (actions) => actions.addText(buildTextInput())],
  ['updateText', (actions) => actions.updateText('text-1', { body: 'five six' })],
  ['saveRecitation', saveRun],
  ['toggleCorrection', (actions) => actions.toggleCorrection('text-1', 'recitation-1', 2)],
  ['savePracticeRound', (actions) => actions.savePracticeRound(buildRoundInput(buildText()))],
  ['deleteText', (actions) => actions.deleteText('text-1')],
];

async function launchInitialLibrary(): Promise<LaunchedStores> {
  const app = await launchStores();
  await app.actions.importBackup(INITIAL_BACKUP);
  return app;
}

/** Lists the stored items with the generated ids masked, so that two launches can be compared. */
function listItems({ items }: LaunchedStores): string[] {
  return [...items].map((item) => item.join(' ').replace(/\bid-\d+/g, 'id')).sort();
}

/** Runs `action` on a fresh library once per write that it makes, failing from that write on. */
async function failEachWrite(action: Action) {
  const completedApp = await launchInitialLibrary();
  completedApp.services.keyValueStore.remainingWriteCount = 1000;
  await action(completedApp.actions);
  const writeCount = 1000 - completedApp.services.keyValueStore.remainingWriteCount;

  const failures = [];
  for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
    const app = await launchInitialLibrary();
    app.services.keyValueStore.remainingWriteCount = writeIndex;
    const [{ status }] = await Promise.allSettled([action(app.actions)]);
    app.services.keyValueStore.remainingWriteCount = Infinity;
    const restarted = await launchStores({ items: app.items });
    failures.push({ app, restarted, isRejected: status === 'rejected' });
  }
  return { failures, completedApp };
}

beforeEach(() => expect.hasAssertions());

describe.each(ATOMIC_ACTIONS)('%s with storage failing at each write', (_, action) => {
  it('restarts unchanged if it rejected, and complete if it resolved', async () => {
    const initialApp = await launchInitialLibrary();
    const { failures, completedApp } = await failEachWrite(action);

    for (const { restarted, isRejected } of failures) {
      expect(listItems(restarted)).toEqual(listItems(isRejected ? initialApp : completedApp));
    }
  });

  it('shows the state that a restart shows', async () => {
    for (const { app, restarted } of (await failEachWrite(action)).failures) {
      expect(app.getEntries()).toEqual(restarted.getEntries());
      expect(await readLibrary(app)).toEqual(await readLibrary(restarted));
    }
  });
});

describe('retrying after a failed write', () => {
  it.each([...ATOMIC_ACTIONS, ['importBackup', importBackup]])(
    'completes %s',
    async (_, action) => {
      const { failures, completedApp } = await failEachWrite(action);

      for (const { app } of failures.filter(({ isRejected }) => isRejected)) {
        await action(app.actions);
        expect(listItems(app)).toEqual(listItems(completedApp));
      }
    },
  );

  it.each(['app', 'restarted'] as const)(
    'counts a run once when %s saves it again',
    async (launch) => {
      for (const failure of (await failEachWrite(saveRun)).failures) {
        await saveRun(failure[launch].actions);
        expect((await launchStores({ items: failure[launch].items })).getUsedCount()).toBe(1);
      }
    },
  );
});

describe('importBackup with storage failing at each write', () => {
  it('loses no earlier record', async () => {
    const initialKeys = [...(await launchInitialLibrary()).items.keys()];

    for (const { restarted } of (await failEachWrite(importBackup)).failures) {
      expect(initialKeys.filter((key) => !restarted.items.has(key))).toEqual([]);
    }
  });

  it('restarts with the score of a rescored run matching its corrections', async () => {
    for (const { restarted } of (await failEachWrite(importBackup)).failures) {
      const archive = (await readLibrary(restarted)).get('text-1');
      const scorePct = archive?.recitations.get('recitation-1')?.scorePct;
      const detail = archive?.recitationDetails.get('recitation-1');
      expect(detail?.correctedIndexes).toEqual(scorePct === 100 ? [2] : []);
    }
  });

  it('restarts with all six records of a new text or none', async () => {
    const { failures } = await failEachWrite(importBackup);

    const keyCounts = failures.map(
      ({ restarted }) => [...restarted.items.keys()].filter((key) => key.includes('text-3')).length,
    );

    expect(new Set(keyCounts)).toEqual(new Set([0, 6]));
  });
});

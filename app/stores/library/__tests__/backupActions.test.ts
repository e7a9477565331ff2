import { BackupError } from '@/domain/backup/BackupError';
import type { TextRecord } from '@/domain/records/text';
import { buildTextInput } from '@dev/demo/buildTextInput';
import { buildArchive, buildBackup, buildRecitation, buildText } from '@tests/support/builders';

import { buildRecitationInput } from '../../__tests__/support/inputs';
import { launchStores } from '../../__tests__/support/launchStores';
import { readLibrary } from '../../__tests__/support/readLibrary';

const NEWER = '2026-03-05T12:00:00.000Z';
const OLDER = '2026-02-01T12:00:00.000Z';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 10, 12) }));

async function launchWithArchive(archive = buildArchive()) {
  const app = await launchStores();
  await app.actions.importBackup(buildBackup([archive]));
  return app;
}

function buildTextsBackup(...texts: Partial<TextRecord>[]): string {
  return buildBackup(texts.map((overrides) => buildArchive({ text: buildText(overrides) })));
}

function buildTalk(title: string, date: string | null): Partial<TextRecord> {
  return { id: title, title, talkAt: date === null ? null : { date, time: null } };
}

describe('exportBackup', () => {
  it('names the file after the local date', async () => {
    const { actions } = await launchStores();

    expect((await actions.exportBackup({ includeHeardWords: false })).name).toBe(
      'heartsay-backup-2026-03-10.json',
    );
  });

  it('keeps the ops when the heard words are left out', async () => {
    const { content } = await (
      await launchWithArchive()
    ).actions.exportBackup({ includeHeardWords: false });
    const { actions } = await launchStores();

    await actions.importBackup(content);

    const { detail } = await actions.loadRecitationDetail('text-1', 'recitation-1');
    expect(detail).toMatchObject({ heardWords: null, ops: [{ index: 2, type: 'drop' }] });
  });

  it('holds neither the entitlement nor the usage', async () => {
    const { actions, setPaid } = await launchWithArchive();
    await actions.saveRecitation(buildRecitationInput(buildText(), 'one two'));
    await setPaid(true);

    const { content } = await actions.exportBackup({ includeHeardWords: true });

    expect(content).not.toMatch(/lifetime|freeRecitationsUsed/);
  });
});

describe('importBackup', () => {
  it('restores a deleted text with its schedule and history', async () => {
    const app = await launchStores();
    const text = await app.actions.addText(buildTextInput());
    await app.actions.saveRecitation(buildRecitationInput(text, 'one two four'));
    const expectedEntry = app.getEntry(text.id);
    const { content } = await app.actions.exportBackup({ includeHeardWords: false });
    await app.actions.deleteText(text.id);

    await app.actions.importBackup(content);

    expect(app.getEntry(text.id)).toEqual(expectedEntry);
  });

  it('does not raise the free counter', async () => {
    const { items } = await launchWithArchive();

    expect((await launchStores({ items })).getUsedCount()).toBe(0);
  });

  it.each([
    [NEWER, { updatedTitles: ['Imported'], unchangedTitles: [] }],
    [OLDER, { updatedTitles: [], unchangedTitles: ['Counting'] }],
  ])(
    'keeps the newer text when the imported updatedAt is %s',
    async (updatedAt, expectedReport) => {
      const { actions } = await launchWithArchive();

      expect(
        await actions.importBackup(buildTextsBackup({ title: 'Imported', updatedAt })),
      ).toMatchObject(expectedReport);
    },
  );

  it('unites the histories, oldest first', async () => {
    const { actions, getEntry } = await launchWithArchive();
    const recitations = [buildRecitation({ id: 'earlier', startedAt: OLDER })];

    await actions.importBackup(buildBackup([buildArchive({ recitations })]));

    expect(getEntry('text-1').recitations.map(({ id }) => id)).toEqual(['earlier', 'recitation-1']);
  });

  it('keeps the body of a local run when the imported body wins', async () => {
    const { actions } = await launchWithArchive();
    const text = buildText({ body: 'five six', revisionId: 'revision-2', updatedAt: NEWER });

    await actions.importBackup(buildBackup([buildArchive({ text, recitations: [] })]));

    expect((await actions.loadRecitationDetail('text-1', 'recitation-1')).body).toBe(
      'one two three four',
    );
  });

  it('caps the local schedule at an imported talk date', async () => {
    const schedule = { ...buildArchive().schedule, intervalDays: 30, dueAt: '2026-03-31' };
    const { actions, getEntry } = await launchWithArchive(buildArchive({ schedule }));

    await actions.importBackup(
      buildTextsBackup({ talkAt: { date: '2026-03-15', time: null }, updatedAt: NEWER }),
    );

    expect(getEntry('text-1').schedule.dueAt).toBe('2026-03-14');
  });

  it('keeps a later correction and the heard words when an earlier backup lacks them', async () => {
    const app = await launchWithArchive();
    const { id } = await app.actions.saveRecitation(
      buildRecitationInput(buildText(), 'one two banana four'),
    );
    const { content } = await app.actions.exportBackup({ includeHeardWords: false });
    await app.actions.toggleCorrection('text-1', id, 2);
    const expectedLibrary = await readLibrary(app);

    await app.actions.importBackup(content);

    expect(await readLibrary(app)).toEqual(expectedLibrary);
  });

  it('merges the sample of another device into the local one', async () => {
    const source = await launchStores();
    await source.actions.saveRecitation(
      buildRecitationInput(await source.actions.addSampleText(), 'if I can'),
    );
    const { content } = await source.actions.exportBackup({ includeHeardWords: false });
    const { actions, getEntries } = await launchStores();
    const { id } = await actions.addSampleText();

    await actions.importBackup(content);

    expect([...getEntries().values()]).toMatchObject([{ recitations: [{ textId: id }] }]);
  });

  it.each([
    ['is invalid', { id: 'text-3', body: '…' }],
    ['gives a stored revision another body', { body: 'a b c d e f', updatedAt: NEWER }],
  ])('writes nothing when the last text %s', async (_, lastText) => {
    const { actions, items } = await launchWithArchive();
    const expectedItems = new Map(items);

    await expect(
      actions.importBackup(buildTextsBackup({ id: 'text-2' }, lastText)),
    ).rejects.toThrow(BackupError);

    expect(items).toEqual(expectedItems);
  });
});

describe('importBackup on the free plan', () => {
  const TALKS = [
    buildTalk('Finished', '2026-03-01'),
    buildTalk('Undated', null),
    buildTalk('July', '2026-07-01'),
    buildTalk('June', '2026-06-01'),
    buildTalk('May', '2026-05-01'),
    buildTalk('April', '2026-04-01'),
    buildTalk('Today', '2026-03-10'),
  ];

  it('fills the free slots by nearest talk date and lists the rest', async () => {
    const { actions } = await launchWithArchive();

    expect(await actions.importBackup(buildTextsBackup(...TALKS))).toEqual({
      addedTitles: ['Today', 'April', 'May', 'June'],
      updatedTitles: [],
      unchangedTitles: [],
      skippedTitles: ['July', 'Undated', 'Finished'],
    });
  });

  it('updates an existing text when no slot is left', async () => {
    const { actions } = await launchWithArchive();
    await actions.importBackup(buildTextsBackup(...TALKS));

    const report = await actions.importBackup(
      buildTextsBackup({ title: 'Imported', updatedAt: NEWER }),
    );

    expect(report.updatedTitles).toEqual(['Imported']);
  });

  it('adds the skipped texts after a purchase', async () => {
    const { actions, setPaid } = await launchWithArchive();
    await actions.importBackup(buildTextsBackup(...TALKS));
    await setPaid(true);

    const report = await actions.importBackup(buildTextsBackup(...TALKS));

    expect(report.addedTitles).toEqual(['July', 'Undated', 'Finished']);
  });
});

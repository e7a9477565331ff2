import { parseText } from '@/domain/text/parseText';
import { buildArchive, buildBackup, buildText } from '@tests/support/builders';

import { createStores, loadStores } from '../createStores';
import { getParsedText } from '../getParsedText';
import { buildRecitationInput } from './support/inputs';
import { createStoreServices, launchStores } from './support/launchStores';

jest.mock('@/domain/text/parseText', () => {
  const actual = jest.requireActual<{ parseText: typeof parseText }>('@/domain/text/parseText');
  return { parseText: jest.fn(actual.parseText) };
});

const BACKUP = buildBackup([buildArchive(), buildArchive({ text: buildText({ id: 'text-2' }) })]);

async function createItems(): Promise<Map<string, string>> {
  const { actions, items } = await launchStores();
  await actions.importBackup(BACKUP);
  return items;
}

async function launchWithValue(key: string, value: string) {
  return launchStores({ items: (await createItems()).set(key, value) });
}

describe('loadStores', () => {
  it('reads no word detail or revision', async () => {
    const services = createStoreServices({ items: await createItems() });
    const getItems = jest.spyOn(services.keyValueStore, 'getItems');

    await loadStores(createStores(services));

    const readKinds = getItems.mock.calls.flatMap(([keys]) => keys.map((key) => key.split(':')[0]));
    expect(new Set(readKinds)).toEqual(
      new Set(['settings', 'usage', 'entitlement', 'text', 'schedule', 'mastery', 'recitation']),
    );
  });

  it('parses no text', async () => {
    const { actions, items } = await launchStores();
    await actions.importBackup(
      buildBackup([buildArchive({ text: buildText({ body: 'not yet in the cache' }) })]),
    );
    jest.mocked(parseText).mockClear();

    await launchStores({ items });

    expect(parseText).not.toHaveBeenCalled();
  });

  it('can be retried after storage was unavailable', async () => {
    const services = createStoreServices({ items: await createItems() });
    jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('Locked'));
    const stores = createStores(services);
    await expect(loadStores(stores)).rejects.toThrow('Locked');

    await loadStores(stores);

    expect(stores.library.getState().entries.size).toBe(2);
  });

  it('keeps a key of an unknown kind', async () => {
    const { items } = await launchWithValue('cueCard:text-9:card-1', '{}');

    expect(items.get('cueCard:text-9:card-1')).toBe('{}');
  });
});

describe('getParsedText', () => {
  it('returns the same object until the body changes', () => {
    expect(getParsedText(buildText({ title: 'Renamed' }))).toBe(getParsedText(buildText()));
  });
});

describe.each([
  ['truncated', '{"version":1,"data":{"id":'],
  ['invalid', '{"version":1,"data":{"id":"text-1"}}'],
  ['from a newer version', JSON.stringify({ version: 2, data: buildText() })],
])('a text record that is %s', (_, value) => {
  it('is reported', async () => {
    const app = await launchWithValue('text:text-1', value);

    expect(app.getUnreadableCount()).toBe(1);
  });

  it('lets the other texts open', async () => {
    const app = await launchWithValue('text:text-1', value);

    expect([...app.getEntries().keys()]).toEqual(['text-2']);
  });

  it('keeps its value and its children when another text is deleted', async () => {
    const { actions, items } = await launchWithValue('text:text-1', value);
    const listOwnItems = () => [...items].filter(([key]) => key.includes('text-1'));

    await actions.deleteText('text-2');

    expect(listOwnItems()).toHaveLength(6);
    expect(items.get('text:text-1')).toBe(value);
  });

  it('is restored from a backup without being overwritten', async () => {
    const { actions, items } = await launchWithValue('text:text-1', value);

    await actions.importBackup(BACKUP);

    const restarted = await launchStores({ items });
    expect(restarted.getEntry('text-1').text).toEqual(buildText());
    expect(restarted.items.get('text:text-1')).toBe(value);
  });
});

describe('other unreadable records', () => {
  it.each(['usage', 'schedule:text-1', 'mastery:text-1'])(
    'saves a run without overwriting %s',
    async (key) => {
      const { actions, items } = await launchWithValue(key, 'unreadable');

      await actions.saveRecitation(buildRecitationInput(buildText(), 'one two three four'));

      expect(items.get(key)).toBe('unreadable');
    },
  );

  it('saves a run without overwriting a revision whose recitations are unreadable too', async () => {
    const storedItems = await createItems();
    storedItems.set('recitation:text-1:recitation-1', 'unreadable');
    storedItems.set('revision:text-1:revision-1', 'unreadable');
    const { actions, items } = await launchStores({ items: storedItems });

    await actions.saveRecitation(buildRecitationInput(buildText(), 'one two three four'));

    expect(items.get('revision:text-1:revision-1')).toBe('unreadable');
  });

  it('reports a word detail once opening it has failed', async () => {
    const app = await launchWithValue('recitationDetail:text-1:recitation-1', 'unreadable');

    await expect(app.actions.loadRecitationDetail('text-1', 'recitation-1')).rejects.toThrow(
      'unreadable',
    );

    expect(app.getUnreadableCount()).toBe(1);
  });

  it.each([
    'recitation:text-1:recitation-1',
    'recitationDetail:text-1:recitation-1',
    'revision:text-1:revision-1',
    'schedule:text-1',
  ])('exports an importable backup without %s', async (key) => {
    const { actions } = await launchWithValue(key, 'unreadable');
    const { content } = await actions.exportBackup({ includeHeardWords: true });

    const report = await (await launchStores()).actions.importBackup(content);

    expect(report.addedTitles).toHaveLength(2);
  });
});

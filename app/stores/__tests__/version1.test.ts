import { getLineLevels } from '@/domain/mastery/masteryLevels';

import { createStores, loadStores } from '../createStores';
import { getParsedText } from '../getParsedText';
import backup from './fixtures/backup-v1.json';
import records from './fixtures/records-v1.json';
import { createStoreServices, launchStores } from './support/launchStores';

// The fixtures stand for data on users' devices. When a test here fails, add a migration.
const ITEMS = new Map(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]));
const TOAST_ID = 'id-4';

async function importBackup() {
  const app = await launchStores();
  await app.actions.importBackup(JSON.stringify(backup));
  return app;
}

describe.each([
  ['stored records', () => launchStores({ items: ITEMS })],
  ['backup', importBackup],
])('the version 1 %s', (_, openFixture) => {
  it('opens with every field of every record', async () => {
    const { actions } = await openFixture();

    const { content } = await actions.exportBackup({ includeHeardWords: true });

    const { texts } = JSON.parse(content) as typeof backup;
    texts.sort((first, second) => first.text.id.localeCompare(second.text.id));
    expect(texts).toMatchObject(backup.texts);
  });

  it('opens a run of an earlier revision', async () => {
    const { actions } = await openFixture();

    expect(await actions.loadRecitationDetail(TOAST_ID, 'id-5')).toMatchObject({
      body: 'Please raise your glasses.',
      recitation: { scorePct: 75 },
    });
  });

  it('keeps its mastery attached to the lines of the text', async () => {
    const { text, mastery } = (await openFixture()).getEntry(TOAST_ID);

    expect(getLineLevels(mastery, getParsedText(text))).toEqual(['learning']);
  });
});

describe('the version 1 singleton records', () => {
  it('open with their values', async () => {
    const services = createStoreServices({ items: ITEMS });
    services.network.isConnected = false;
    const stores = createStores(services);

    await loadStores(stores);

    expect(stores.settings.getState().settings).toMatchObject(records.settings.data);
    expect(stores.usage.getState().freeRecitationsUsed).toBe(3);
    expect(stores.entitlement.getState().entitlement).toMatchObject(records.entitlement.data);
  });
});

import type { TextInput } from '@/domain/library/editText';
import { buildTextInput } from '@dev/demo/buildTextInput';

import { buildRecitationInput } from '../../__tests__/support/inputs';
import { type LaunchedStores, launchStores } from '../../__tests__/support/launchStores';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 10, 12) }));

async function transferBackup(source: LaunchedStores, target: LaunchedStores) {
  const { content } = await source.actions.exportBackup({ includeHeardWords: false });
  return target.actions.importBackup(content);
}

function listTexts({ getEntries }: LaunchedStores): string[] {
  return [...getEntries().values()].map(({ text }) => `${text.title}: ${text.body}`).sort();
}

/** Both devices start with the same text. Each edit or correction is later than the previous. */
async function launchDevices() {
  const phone = await launchStores();
  const tablet = await launchStores();
  const text = await phone.actions.addText(buildTextInput());
  await transferBackup(phone, tablet);

  async function updateText({ actions }: LaunchedStores, changes: Partial<TextInput>) {
    jest.advanceTimersByTime(MINUTE_MS);
    await actions.updateText(text.id, changes);
  }

  async function correctThirdWord({ actions }: LaunchedStores, heard: string) {
    jest.advanceTimersByTime(MINUTE_MS);
    const { id } = await actions.saveRecitation(
      buildRecitationInput(text, `one two ${heard} four`),
    );
    await actions.toggleCorrection(text.id, id, 2);
  }

  return { phone, tablet, text, updateText, correctThirdWord };
}

describe('a body edited on one device', () => {
  it('replaces the unedited body without a conflict copy', async () => {
    const { phone, tablet, updateText } = await launchDevices();
    await updateText(phone, { body: 'first draft' });
    await updateText(phone, { body: 'second draft' });

    await transferBackup(phone, tablet);

    expect(listTexts(tablet)).toEqual(['Counting: second draft']);
  });

  it('is kept when the other device changes the title later', async () => {
    const { phone, tablet, updateText } = await launchDevices();
    await updateText(phone, { body: 'phone draft' });
    await updateText(tablet, { title: 'Renamed' });

    await transferBackup(tablet, phone);

    expect(listTexts(phone)).toEqual(['Renamed: phone draft']);
  });
});

describe('a body edited on both devices', () => {
  const EXPECTED_TEXTS = ['Counting (other version): phone draft', 'Counting: tablet draft'];

  async function launchWithConflict() {
    const { phone, tablet, updateText } = await launchDevices();
    await updateText(phone, { body: 'phone draft' });
    await updateText(tablet, { body: 'tablet draft' });
    return { phone, tablet };
  }

  it('keeps an older local body as a separate text', async () => {
    const { phone, tablet } = await launchWithConflict();

    await transferBackup(tablet, phone);

    expect(listTexts(phone)).toEqual(EXPECTED_TEXTS);
  });

  it('keeps an older imported body as a separate text', async () => {
    const { phone, tablet } = await launchWithConflict();

    await transferBackup(phone, tablet);

    expect(listTexts(tablet)).toEqual(EXPECTED_TEXTS);
  });

  it('has one copy after an exchange in both directions', async () => {
    const { phone, tablet } = await launchWithConflict();
    await transferBackup(phone, tablet);

    await transferBackup(tablet, phone);

    expect(listTexts(phone)).toEqual(EXPECTED_TEXTS);
  });

  it('is skipped when the free plan has no slot for the copy', async () => {
    const { phone, tablet } = await launchWithConflict();
    while (phone.getEntries().size < 5) await phone.actions.addText(buildTextInput());

    expect(await transferBackup(tablet, phone)).toMatchObject({
      updatedTitles: [],
      skippedTitles: ['Counting'],
    });
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'keeps the local body when storage fails after %i writes',
    async (writeCount) => {
      const { phone, tablet } = await launchWithConflict();
      phone.services.keyValueStore.remainingWriteCount = writeCount;

      await Promise.allSettled([transferBackup(tablet, phone)]);

      const restarted = await launchStores({ items: phone.items });
      expect(listTexts(restarted)).toContainEqual(expect.stringContaining('phone draft'));
    },
  );
});

describe('a correction', () => {
  it("does not revert the other device's earlier edit", async () => {
    const { phone, tablet, text, updateText, correctThirdWord } = await launchDevices();
    await updateText(phone, { talkAt: { date: '2026-04-01', time: null } });
    await correctThirdWord(tablet, 'banana');

    await transferBackup(tablet, phone);

    expect(phone.getEntry(text.id).text.talkAt?.date).toBe('2026-04-01');
  });

  it('on each device leaves both spellings accepted', async () => {
    const { phone, tablet, text, correctThirdWord } = await launchDevices();
    await correctThirdWord(phone, 'apple');
    await correctThirdWord(tablet, 'banana');

    await transferBackup(tablet, phone);

    expect(phone.getEntry(text.id).text.acceptedSpellings).toEqual([
      { word: 'three', heard: 'apple' },
      { word: 'three', heard: 'banana' },
    ]);
  });

  it('rescores its run on a device whose text is newer', async () => {
    const { phone, tablet, text, updateText } = await launchDevices();
    const { id } = await tablet.actions.saveRecitation(
      buildRecitationInput(text, 'one two banana four'),
    );
    await transferBackup(tablet, phone);
    await tablet.actions.toggleCorrection(text.id, id, 2);
    await updateText(phone, { title: 'Renamed' });

    await transferBackup(tablet, phone);

    expect(phone.getEntry(text.id).recitations).toMatchObject([{ scorePct: 100 }]);
  });
});

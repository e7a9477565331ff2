import { TextLimitError } from '@/domain/library/TextLimitError';
import { buildTextInput } from '@dev/demo/buildTextInput';

import { buildRecitationInput, buildRoundInput } from '../../__tests__/support/inputs';
import { launchStores } from '../../__tests__/support/launchStores';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 10, 12) }));

/** Adds the texts on a paid plan, which then lapses. `text` is the first of them. */
async function launchWithTexts(textCount: number) {
  const app = await launchStores({ isPaid: true });
  const text = await app.actions.addText(buildTextInput());
  while (app.getEntries().size < textCount) await app.actions.addText(buildTextInput());
  await app.setPaid(false);
  return { ...app, text };
}

describe('addText', () => {
  it('stores a text that is due on the day of creation', async () => {
    const { items, text } = await launchWithTexts(1);

    expect((await launchStores({ items })).getEntry(text.id)).toMatchObject({
      text: { title: 'Counting', body: 'one two three four', wordCount: 4, isSample: false },
      schedule: { dueAt: '2026-03-10', ease: 2.5 },
    });
  });

  it.each([
    ['no speakable word', { body: '[pause] …' }],
    ['a body over the limit', { body: 'word '.repeat(4001) }],
    ['an empty title', { title: '' }],
  ])('rejects %s', async (_, overrides) => {
    const { actions } = await launchStores();

    await expect(actions.addText(buildTextInput(overrides))).rejects.toThrow();
  });

  it('gives the last free slot to only one of two concurrent calls', async () => {
    const { actions, getEntries } = await launchWithTexts(4);

    await Promise.allSettled([
      actions.addText(buildTextInput()),
      actions.addText(buildTextInput()),
    ]);

    expect(getEntries().size).toBe(5);
  });
});

describe('addSampleText', () => {
  it('adds one sample for two concurrent calls', async () => {
    const { actions, getEntries } = await launchStores();

    await Promise.all([actions.addSampleText(), actions.addSampleText()]);

    expect([...getEntries().values()]).toMatchObject([{ text: { isSample: true, wordCount: 41 } }]);
  });

  it.each([
    ['en-GB', 'en-GB'],
    ['de-DE', 'en-US'],
  ])('with default locale %s uses %s', async (preferredLocale, expectedLocale) => {
    const { actions } = await launchStores({ preferredLocale });

    expect((await actions.addSampleText()).locale).toBe(expectedLocale);
  });

  it('rejects at the free limit', async () => {
    const { actions } = await launchWithTexts(5);

    await expect(actions.addSampleText()).rejects.toThrow(TextLimitError);
  });

  it('returns the existing sample at the free limit', async () => {
    const { actions } = await launchWithTexts(4);
    const sample = await actions.addSampleText();

    expect(await actions.addSampleText()).toBe(sample);
  });
});

describe('updateText', () => {
  it('keeps the revision when the body is unchanged', async () => {
    const { actions, getEntry, text } = await launchWithTexts(1);

    await actions.updateText(text.id, buildTextInput({ title: 'Renamed' }));

    expect(getEntry(text.id).text).toMatchObject({ title: 'Renamed', revisionId: text.revisionId });
  });

  it('starts a revision when the body changes', async () => {
    const { actions, getEntry, text } = await launchWithTexts(1);

    await actions.updateText(text.id, { body: 'five six' });

    expect(getEntry(text.id).text.revisionId).not.toBe(text.revisionId);
    expect(getEntry(text.id).text.wordCount).toBe(2);
  });

  it('keeps the body that an old run was scored against', async () => {
    const { actions, text } = await launchWithTexts(1);
    const { id } = await actions.saveRecitation(buildRecitationInput(text, 'one two four'));

    await actions.updateText(text.id, { body: 'five six' });

    expect((await actions.loadRecitationDetail(text.id, id)).body).toBe('one two three four');
  });

  it('clears isSample when the body changes', async () => {
    const { actions, getEntry } = await launchStores();
    const { id } = await actions.addSampleText();

    await actions.updateText(id, { body: 'My own toast' });

    expect(getEntry(id).text.isSample).toBe(false);
  });

  it('caps dueAt at the day before a new talk date', async () => {
    const { actions, getEntry, text } = await launchWithTexts(1);
    await actions.saveRecitation(buildRecitationInput(text, text.body));
    jest.setSystemTime(new Date(2026, 2, 11, 12));
    await actions.saveRecitation(buildRecitationInput(text, text.body));

    await actions.updateText(text.id, { talkAt: { date: '2026-03-13', time: null } });

    expect(getEntry(text.id).schedule.dueAt).toBe('2026-03-12');
  });

  it('increases updatedAt when the clock has gone back', async () => {
    const { actions, getEntry, text } = await launchWithTexts(1);
    jest.setSystemTime(new Date(2026, 2, 1));

    await actions.updateText(text.id, { title: 'Renamed' });

    expect(Date.parse(getEntry(text.id).text.updatedAt) - Date.parse(text.updatedAt)).toBe(1);
  });

  it('keeps the identity of the entry when no field differs', async () => {
    const { actions, getEntry, text } = await launchWithTexts(1);
    const entry = getEntry(text.id);

    await actions.updateText(text.id, buildTextInput());

    expect(getEntry(text.id)).toBe(entry);
  });

  it('keeps the identity of other entries', async () => {
    const { actions, getEntry, text } = await launchWithTexts(1);
    const otherEntry = getEntry((await actions.addSampleText()).id);

    await actions.updateText(text.id, { title: 'Renamed' });

    expect(getEntry(otherEntry.text.id)).toBe(otherEntry);
  });
});

describe('setLastHidingMode', () => {
  it('stores the mode and changes no other field', async () => {
    const { actions, items, text } = await launchWithTexts(1);

    await actions.setLastHidingMode(text.id, 'wholeLines');

    const restarted = await launchStores({ items });
    expect(restarted.getEntry(text.id).text).toEqual({ ...text, lastHidingMode: 'wholeLines' });
  });
});

describe('deleteText', () => {
  it('leaves no record of the text', async () => {
    const { actions, items, text } = await launchWithTexts(1);
    await actions.saveRecitation(buildRecitationInput(text, 'one two four'));
    await actions.savePracticeRound(buildRoundInput(text));
    await actions.saveTimedRun({ id: 'timed-run-1', textId: text.id, durationSec: 70 });
    await actions.updateText(text.id, { body: 'five six' });

    await actions.deleteText(text.id);

    expect([...items.keys()].sort()).toEqual(['entitlement', 'usage']);
  });

  it('does not lower the free counter', async () => {
    const { actions, items, text } = await launchWithTexts(1);
    await actions.saveRecitation(buildRecitationInput(text, 'one two four'));

    await actions.deleteText(text.id);

    expect((await launchStores({ items })).getUsedCount()).toBe(1);
  });
});

describe('a lapsed plan with seven texts', () => {
  it('opens all seven', async () => {
    const { items } = await launchWithTexts(7);

    expect((await launchStores({ items })).getEntries().size).toBe(7);
  });

  it('saves a Practice round on each', async () => {
    const { actions, getEntries } = await launchWithTexts(7);

    for (const { text } of getEntries().values())
      await actions.savePracticeRound(buildRoundInput(text));

    expect([...getEntries().values()].map(({ schedule }) => schedule.reps)).toEqual([
      1, 1, 1, 1, 1, 1, 1,
    ]);
  });

  it.each([
    [7, 'rejected'],
    [5, 'rejected'],
    [4, 'fulfilled'],
  ])('with %i texts left, addText is %s', async (textCount, expectedStatus) => {
    const { actions, getEntries } = await launchWithTexts(7);
    await Promise.all(
      [...getEntries().keys()].slice(textCount).map((id) => actions.deleteText(id)),
    );

    const [result] = await Promise.allSettled([actions.addText(buildTextInput())]);

    expect(result.status).toBe(expectedStatus);
  });
});

import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import type { RecitationInput } from '@/domain/library/recordRecitation';
import { buildTextInput } from '@dev/demo/buildTextInput';

import { buildRecitationInput } from '../../__tests__/support/inputs';
import { launchStores } from '../../__tests__/support/launchStores';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 10, 12) }));

interface RunOptions extends Partial<RecitationInput> {
  body?: string;
  isPaid?: boolean;
}

async function launchWithRun(
  transcript: string,
  { body = 'one two three four', isPaid, ...overrides }: RunOptions = {},
) {
  const app = await launchStores({ isPaid });
  const text = await app.actions.addText(buildTextInput({ body }));
  const input = buildRecitationInput(text, transcript, overrides);
  const recitation = await app.actions.saveRecitation(input);
  const toggleWord = (wordIndex: number) =>
    app.actions.toggleCorrection(text.id, input.id, wordIndex);
  return { ...app, text, input, recitation, toggleWord };
}

function listAttempts({ mastery }: LibraryEntry): string[] {
  return Object.values(mastery.lines).flatMap(({ attempts }) => attempts);
}

describe('saveRecitation', () => {
  it('stores the summary and only the ops that are not matches', async () => {
    const { items, text, input } = await launchWithRun('one two four');

    const { actions } = await launchStores({ items });

    expect(await actions.loadRecitationDetail(text.id, input.id)).toMatchObject({
      recitation: { scorePct: 75, counted: true },
      detail: {
        ops: [{ index: 2, type: 'drop', heard: null }],
        heardWords: ['one', 'two', 'four'],
      },
    });
  });

  it('grades the schedule', async () => {
    const { getEntry, text } = await launchWithRun('one two three four');

    expect(getEntry(text.id).schedule).toMatchObject({ reps: 1, ease: 2.6, dueAt: '2026-03-11' });
  });

  it('records mastery only for hidden words', async () => {
    const { getEntry, text } = await launchWithRun('one two four', { hiddenIndexes: [2, 3] });

    expect(listAttempts(getEntry(text.id))).toEqual(['--mr']);
  });

  it('treats a sectionRange that covers every word as the whole text', async () => {
    const { recitation } = await launchWithRun('one two', { sectionRange: { start: 0, end: 1 } });

    expect(recitation.sectionRange).toBeNull();
  });

  it('leaves out hints beyond wordRange, which would make a backup invalid', async () => {
    const { actions, text, input } = await launchWithRun('one two', { hintedIndexes: [3, 4, 5] });

    const { detail } = await actions.loadRecitationDetail(text.id, input.id);

    expect(detail.hintedIndexes).toEqual([3]);
  });

  it('writes nothing for a repeated id', async () => {
    const { actions, items, input } = await launchWithRun('one two four');
    const expectedItems = new Map(items);

    await actions.saveRecitation(input);

    expect(items).toEqual(expectedItems);
  });

  it('counts two concurrent saves of one run once', async () => {
    const { actions, getUsedCount } = await launchStores();
    const input = buildRecitationInput(await actions.addText(buildTextInput()), 'one two');

    await Promise.all([actions.saveRecitation(input), actions.saveRecitation(input)]);

    expect(getUsedCount()).toBe(1);
  });

  it('does not count a run on a paid plan', async () => {
    const { recitation, getUsedCount } = await launchWithRun('one two four', { isPaid: true });

    expect(recitation.counted).toBe(false);
    expect(getUsedCount()).toBe(0);
  });

  it('saves an eleventh run without raising the counter above 10', async () => {
    const { actions, getEntry, getUsedCount, text } = await launchWithRun('one two four');

    for (let runIndex = 0; runIndex < 10; runIndex++) {
      await actions.saveRecitation(buildRecitationInput(text, 'one two'));
    }

    expect(getEntry(text.id).recitations).toHaveLength(11);
    expect(getUsedCount()).toBe(10);
  });
});

describe('toggleCorrection', () => {
  it('rescores the run and marks it as adjusted', async () => {
    const { toggleWord, items, text } = await launchWithRun('one two banana four');

    await toggleWord(2);

    const { recitations } = (await launchStores({ items })).getEntry(text.id);
    expect(recitations).toMatchObject([{ scorePct: 100, isAdjusted: true }]);
  });

  it('makes later runs accept the spelling', async () => {
    const { toggleWord, getEntry, text } = await launchWithRun('one two banana four');

    await toggleWord(2);

    expect(buildRecitationInput(getEntry(text.id).text, 'one two banana four').score.scorePct).toBe(
      100,
    );
  });

  it('replaces the failing grade of the day', async () => {
    const { toggleWord, getEntry, text } = await launchWithRun('one apple banana four');

    await toggleWord(2);

    expect(getEntry(text.id).schedule).toMatchObject({ reps: 1, ease: 2.5 });
  });

  it.each([
    [[], 'rrcr'],
    [[2], 'rrmr'],
  ])('with hintedIndexes %j leaves the attempt %s', async (hintedIndexes, expectedAttempt) => {
    const { toggleWord, getEntry, text } = await launchWithRun('one two banana four', {
      hintedIndexes,
    });

    await toggleWord(2);

    expect(listAttempts(getEntry(text.id))).toEqual([expectedAttempt]);
  });

  it('uses no free recitation', async () => {
    const { toggleWord, getUsedCount } = await launchWithRun('one two banana four');

    await toggleWord(2);

    expect(getUsedCount()).toBe(1);
  });

  it('restores the entry when toggled twice', async () => {
    const { toggleWord, getEntry, text } = await launchWithRun('one apple banana four');
    const { schedule, mastery, recitations } = getEntry(text.id);

    await Promise.all([toggleWord(2), toggleWord(2)]);

    expect(getEntry(text.id)).toMatchObject({
      text: { acceptedSpellings: [] },
      schedule,
      mastery,
      recitations,
    });
  });

  it('keeps a spelling while another occurrence is corrected', async () => {
    const { toggleWord, getEntry, text } = await launchWithRun(
      'thank chevron and toast chevron tonight',
      {
        body: 'Thank Siobhan and toast Siobhan tonight',
      },
    );
    await Promise.all([toggleWord(1), toggleWord(4)]);

    await toggleWord(1);

    expect(getEntry(text.id).text.acceptedSpellings).toEqual([
      { word: 'Siobhan', heard: 'chevron' },
    ]);
  });

  it('rejects a word that was not substituted', async () => {
    const { toggleWord } = await launchWithRun('one two four');

    await expect(toggleWord(2)).rejects.toThrow('substitution');
  });

  it('rejects a run that is not the latest', async () => {
    const { actions, toggleWord, text } = await launchWithRun('one two banana four');
    await actions.saveRecitation(buildRecitationInput(text, 'one two'));

    await expect(toggleWord(2)).rejects.toThrow('latest');
  });
});

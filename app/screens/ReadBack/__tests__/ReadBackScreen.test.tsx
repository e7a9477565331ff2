import { fireEvent, screen } from '@testing-library/react-native';

import { PassageView } from '@/components/PassageView/PassageView';
import type { IndexRange } from '@/domain/text/types';
import type { FakeSynthesizer } from '@dev/FakeSynthesizer';
import { addText } from '@dev/demo/arrangeLibrary';
import {
  advanceTime,
  goBack,
  openScreen,
  pressButton,
  pressControl,
  pressWord,
  runAction,
  setWindowSize,
} from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const SENTENCES = ['One two three four five.', 'Six seven eight.', 'Nine ten.'];
/** The first sentence's duration, at the fake's 400 ms a word. */
const FIRST_SENTENCE_MS = 2_000;
const SECTIONS = ['Alpha', 'Bravo', 'Charlie'].map((word) => `${word}${' again'.repeat(34)}.`);

interface ScreenOptions {
  body?: string;
  locale?: string;
  sectionRange?: IndexRange;
  engineFields?: Partial<FakeSynthesizer>;
}

async function openReadBack({
  body = SENTENCES.join(' '),
  locale = 'en-US',
  sectionRange,
  engineFields,
}: ScreenOptions = {}) {
  let textId = '';
  const app = await renderApp({
    arrange: async (stores) => (textId = (await addText(stores, { body, locale })).id),
  });
  const engine = Object.assign(app.reader.engine, engineFields);
  await openScreen('ReadBack', { textId, sectionRange });
  return { ...app, engine };
}

async function startReadBack(options?: ScreenOptions) {
  const app = await openReadBack(options);
  await pressButton('Play');
  return app;
}

describe('playback', () => {
  it('reads every sentence once', async () => {
    const { engine } = await startReadBack();
    await advanceTime(10_000);
    expect(engine.spokenTexts).toEqual(SENTENCES);
  });

  it("uses a voice in the text's language", async () => {
    const { engine } = await startReadBack({ locale: 'de-DE' });
    expect(engine.utterances[0]?.voice.locale).toBe('de-DE');
  });

  it('does not read annotations', async () => {
    const { engine } = await startReadBack({ body: '# Opening\n\n[Slide 1] Hello [smile] there.' });
    expect(engine.spokenTexts).toEqual(['Hello there.']);
  });

  it.each([
    { word: 'One', color: '#57534D' },
    { word: 'Six', color: '#141311' },
  ])('draws "$word" in $color during the second sentence', async ({ word, color }) => {
    await startReadBack();
    await advanceTime(FIRST_SENTENCE_MS + 100);
    expect(screen.getByText(word, { includeHiddenElements: true })).toHaveStyle({ color });
  });

  it('scrolls through a long sentence in steps of ten words', async () => {
    await startReadBack({ body: SECTIONS[0] });
    await advanceTime(25 * 400);
    expect(screen.UNSAFE_getByType(PassageView).props).toMatchObject({ scrollWordIndex: 20 });
  });

  it('is silent after Pause', async () => {
    const { engine } = await startReadBack();
    await pressButton('Pause');
    expect(engine.isSpeaking).toBe(false);
  });

  it('continues with the paused sentence', async () => {
    const { engine } = await startReadBack();
    await advanceTime(FIRST_SENTENCE_MS + 100);
    await pressButton('Pause');
    await pressButton('Play');
    expect(engine.spokenTexts.slice(1)).toEqual(['Six seven eight.', 'Six seven eight.']);
  });

  it('starts from the first sentence after the end', async () => {
    const { engine } = await startReadBack();
    await advanceTime(10_000);
    await pressButton('Play');
    expect(engine.spokenTexts.at(-1)).toBe('One two three four five.');
  });

  it('applies a new speed to the current sentence', async () => {
    const { engine } = await startReadBack();
    await runAction(() =>
      fireEvent(screen.getByRole('slider', { name: 'Speed' }), 'valueChange', 150),
    );
    await advanceTime(300);
    expect(engine.utterances.at(-1)).toMatchObject({ text: 'One two three four five.', rate: 1.5 });
  });

  it('starts over with Loop on', async () => {
    const { engine } = await startReadBack();
    await pressControl('checkbox', 'Loop');
    await advanceTime(4_100);
    expect(engine.spokenTexts).toEqual([...SENTENCES, 'One two three four five.']);
  });

  it.each([
    { elapsedMs: 1_900, promptCount: 0 },
    { elapsedMs: 2_100, promptCount: 1 },
    { elapsedMs: 3_900, promptCount: 1 },
    { elapsedMs: 4_100, promptCount: 0 },
  ])('shows $promptCount "Your turn" at $elapsedMs ms', async ({ elapsedMs, promptCount }) => {
    await startReadBack();
    await pressControl('checkbox', 'Pause to repeat');
    await advanceTime(elapsedMs);
    expect(screen.queryAllByText('Your turn')).toHaveLength(promptCount);
  });
});

describe('moving through the text', () => {
  it('skips to the next sentence', async () => {
    const { engine } = await startReadBack();
    await pressButton('Next sentence');
    expect(engine.spokenTexts.at(-1)).toBe('Six seven eight.');
  });

  it('returns to the previous sentence', async () => {
    const { engine } = await openReadBack();
    await pressWord(9);
    await pressButton('Previous sentence');
    expect(engine.spokenTexts.at(-1)).toBe('Six seven eight.');
  });

  it('plays from the sentence that was chosen while paused', async () => {
    const { engine } = await startReadBack();
    await pressButton('Pause');
    await pressButton('Next sentence');
    await pressButton('Next sentence');
    await pressButton('Play');
    expect(engine.spokenTexts).toEqual(['One two three four five.', 'Nine ten.']);
  });

  it('disables Previous on the first sentence', async () => {
    await openReadBack();
    expect(screen.getByRole('button', { name: 'Previous sentence' })).toBeDisabled();
  });

  it('starts at the beginning of a tapped sentence', async () => {
    const { engine } = await openReadBack();
    await pressWord(7);
    expect(engine.spokenTexts).toEqual(['Six seven eight.']);
  });

  it('keeps its position when the window rotates', async () => {
    await startReadBack();
    await setWindowSize({ width: 844, height: 390 });
    await advanceTime(FIRST_SENTENCE_MS + 100);
    expect(screen.getByText('Sentence 2 of 3')).toBeOnTheScreen();
  });
});

describe('sections', () => {
  const secondSection = { body: SECTIONS.join('\n\n'), sectionRange: { start: 1, end: 2 } };

  it('reads only the selected section', async () => {
    const { engine } = await startReadBack(secondSection);
    await advanceTime(20_000);
    expect(engine.spokenTexts).toEqual([SECTIONS[1]]);
  });

  it('shows the preceding line as context', async () => {
    await openReadBack(secondSection);
    expect(screen.getByTestId('word-34', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('plays a section that is chosen during playback', async () => {
    const { engine } = await startReadBack({ body: secondSection.body });
    await pressButton('Passage: Whole text');
    await pressControl('checkbox', /^Section 3/);
    await pressButton('Done');
    await pressButton('Play');
    expect(engine.spokenTexts).toEqual([SECTIONS[0], SECTIONS[2]]);
  });
});

describe('focus', () => {
  it('stops speaking when the screen is removed', async () => {
    const { engine } = await startReadBack();
    await goBack();
    expect(engine.isSpeaking).toBe(false);
  });

  it('stops speaking when the screen is covered', async () => {
    const { engine } = await startReadBack();
    await openScreen('Legal', { page: 'privacy' });
    expect(engine.isSpeaking).toBe(false);
  });

  it.each([
    { state: 'background', isSpeaking: false },
    { state: 'inactive', isSpeaking: true },
  ] as const)('has isSpeaking $isSpeaking in state $state', async ({ state, isSpeaking }) => {
    const { engine, appLifecycle } = await startReadBack();
    await runAction(() => appLifecycle.setState(state));
    expect(engine.isSpeaking).toBe(isSpeaking);
  });
});

describe('voice problems', () => {
  it('disables Play until the voice check ends', async () => {
    await openReadBack({ engineFields: { voiceCheckDelayMs: 1_000 } });
    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  });

  it('names the language that has no voice', async () => {
    await openReadBack({ locale: 'ar-SA', engineFields: { voiceStatus: 'unavailable' } });
    expect(screen.getByRole('heading', { name: 'No offline voice for Arabic' })).toBeOnTheScreen();
  });

  it('finds a newly installed voice on foreground', async () => {
    const app = await openReadBack({ engineFields: { voiceStatus: 'unavailable' } });
    app.engine.voiceStatus = 'available';
    await runAction(() => app.appLifecycle.setState('active'));
    expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
  });

  it('does not report a failed check as a missing voice', async () => {
    await openReadBack({ engineFields: { voiceStatus: 'checkFailed' } });
    expect(screen.getByRole('heading', { name: "Couldn't read aloud" })).toBeOnTheScreen();
  });

  it('returns to the failed sentence after Try again', async () => {
    const { engine } = await openReadBack({ engineFields: { failure: 'error' } });
    await pressWord(9);
    await pressButton('Try again');
    await pressButton('Play');
    expect(engine.spokenTexts).toEqual(['Nine ten.', 'Nine ten.']);
  });
});

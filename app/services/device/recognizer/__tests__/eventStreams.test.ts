import { setUpRecognizer } from './setUpRecognizer';

const FIRST_LINE = 'the woods are lovely dark and deep';
const SECOND_LINE = 'but I have promises to keep';
const REFRAIN = 'and miles to go before I sleep';

async function startListening() {
  const context = setUpRecognizer();
  await context.startRun();
  return context;
}

describe('native event streams', () => {
  it('keeps the last partial when stop is answered by "client" and two ends', async () => {
    const { library, recognizer, getSegments, getLifecycle } = await startListening();
    library.emitPartials(FIRST_LINE);
    library.emitResult(FIRST_LINE, true);
    library.emitPartials(SECOND_LINE);

    recognizer.stop();
    library.failSession('client');
    library.endSession();
    await jest.advanceTimersByTimeAsync(5000);

    expect(getSegments()).toEqual([FIRST_LINE, SECOND_LINE]);
    expect(getLifecycle()).toEqual(['start', 'end']);
  });

  it('keeps the earlier text when partials collapse to one word without a final', async () => {
    const { library, stopRun, getSegments } = await startListening();
    library.emitPartials(FIRST_LINE);
    library.emitPartials(SECOND_LINE);
    await stopRun();

    expect(getSegments()).toEqual([FIRST_LINE, SECOND_LINE]);
  });

  it('treats a slightly shorter partial as a revision', async () => {
    const { library, stopRun, getSegments } = await startListening();
    library.emitPartials('the woods are love lee dark and deep in');
    library.emitResult(FIRST_LINE);
    await stopRun();

    expect(getSegments()).toEqual([FIRST_LINE]);
  });

  it('keeps finals with leading spaces that are followed by an empty final', async () => {
    const { library, stopRun, getSegments } = await startListening();
    for (const transcript of [FIRST_LINE, ` ${SECOND_LINE}`, ` ${REFRAIN}`, '']) {
      library.emitResult(transcript, true);
    }
    await stopRun();

    expect(getSegments()).toEqual([FIRST_LINE, SECOND_LINE, REFRAIN]);
  });

  it('does not duplicate a final that later results repeat and extend', async () => {
    const { library, stopRun, getSegments } = await startListening();
    library.emitResult(FIRST_LINE, true);
    library.emitResult(` ${FIRST_LINE} but`);
    library.emitResult(` ${FIRST_LINE} ${SECOND_LINE}`, true);
    await stopRun();

    expect(getSegments()).toEqual([`${FIRST_LINE} ${SECOND_LINE}`]);
  });

  it.each([REFRAIN, 'never more', 'nevermore'])('keeps "%s" spoken twice', async (refrain) => {
    const { library, stopRun, getSegments } = await startListening();
    library.emitPartials(refrain);
    library.emitResult(refrain, true);
    library.emitPartials(refrain);
    library.emitResult(refrain, true);
    await stopRun();

    expect(getSegments()).toEqual([refrain, refrain]);
  });

  it('keeps the words before and after a "no-speech" error', async () => {
    const { library, stopRun, getSegments } = await startListening();
    library.emitPartials(FIRST_LINE);
    library.failSession('no-speech');
    await jest.advanceTimersByTimeAsync(400);
    library.emitPartials(SECOND_LINE);
    await stopRun();

    expect(getSegments()).toEqual([FIRST_LINE, SECOND_LINE]);
  });

  it('closes the segment, then fails and ends, when an error has no end', async () => {
    const { library, events } = await startListening();
    library.emitPartials(FIRST_LINE);
    library.emit('error', { error: 'audio-capture' });
    await jest.advanceTimersByTimeAsync(500);

    expect(events.slice(-3)).toEqual([
      { type: 'result', transcript: FIRST_LINE, isFinal: true },
      { type: 'error', cause: 'failed' },
      { type: 'end' },
    ]);
  });

  it('ends the run 3 s after a stop that gets no reply', async () => {
    const { library, recognizer, events } = await startListening();
    library.stop.mockImplementation(() => undefined);
    library.emitPartials(FIRST_LINE);

    recognizer.stop();
    await jest.advanceTimersByTimeAsync(3000);

    expect(events.slice(-2)).toEqual([
      { type: 'result', transcript: FIRST_LINE, isFinal: true },
      { type: 'end' },
    ]);
  });

  it('closes the microphone 3 s after a stop that gets no reply', async () => {
    const { library, recognizer } = await startListening();
    library.stop.mockImplementation(() => undefined);

    recognizer.stop();
    await jest.advanceTimersByTimeAsync(3000);

    expect(library.isMicrophoneOpen).toBe(false);
  });

  it('includes a result that arrives between stop and end', async () => {
    const { library, recognizer, getSegments } = await startListening();
    library.emitPartials('the woods are lovely');

    recognizer.stop();
    library.emitResult(FIRST_LINE, true);
    await jest.advanceTimersByTimeAsync(10);

    expect(getSegments()).toEqual([FIRST_LINE]);
  });

  it.each([
    [-5, 0],
    [4, 0.5],
    [14, 1],
  ])('maps native volume %d to level %d', async (value, level) => {
    const { library, events } = await startListening();
    library.emit('volumechange', { value });

    expect(events.at(-1)).toEqual({ type: 'volume', level });
  });
});

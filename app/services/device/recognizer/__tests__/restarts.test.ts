import { setPlatform, setUpRecognizer } from './setUpRecognizer';

describe('restarting', () => {
  it.each(['no-speech', 'speech-timeout', 'busy', 'network', 'client', 'too-many-requests'])(
    'continues the same run after "%s"',
    async (errorCode) => {
      const { library, startRun, getLifecycle } = setUpRecognizer();
      await startRun();
      library.failSession(errorCode);
      await jest.advanceTimersByTimeAsync(1000);

      expect(library.isMicrophoneOpen).toBe(true);
      expect(getLifecycle()).toEqual(['start']);
    },
  );

  it('restarts once after an unrequested end that is emitted twice', async () => {
    const { library, startRun } = setUpRecognizer();
    await startRun();
    library.endSession();
    await jest.advanceTimersByTimeAsync(100);
    library.endSession();
    await jest.advanceTimersByTimeAsync(5000);

    expect(library.start).toHaveBeenCalledTimes(2);
  });

  it.each([
    [549, 1],
    [550, 2],
    [1599, 2],
    [1600, 3],
    [3649, 3],
    [3650, 4],
  ])('backs off: after %d ms of failures, startCount is %d', async (elapsedMs, startCount) => {
    const { library, requestRun } = setUpRecognizer();
    library.startErrorCodes = ['busy', 'busy', 'busy'];
    requestRun();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(library.start).toHaveBeenCalledTimes(startCount);
  });

  it.each(['busy', 'no-speech'])('fails after four immediate "%s" errors', async (errorCode) => {
    const { library, requestRun, getLifecycle } = setUpRecognizer();
    library.startErrorCodes = [errorCode, errorCode, errorCode, errorCode];
    requestRun();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getLifecycle()).toEqual(['failed', 'end']);
  });

  it('resets the failure count when a session hears a word', async () => {
    const { library, requestRun } = setUpRecognizer();
    library.startErrorCodes = ['busy', 'busy', 'busy'];
    requestRun();
    await jest.advanceTimersByTimeAsync(5000);
    library.emitResult('hello');
    library.failSession('busy');
    await jest.advanceTimersByTimeAsync(400);

    expect(library.isMicrophoneOpen).toBe(true);
  });

  it('does not count long silent sessions as failures', async () => {
    const { library, startRun } = setUpRecognizer();
    await startRun();
    for (let sessionIndex = 0; sessionIndex < 10; sessionIndex += 1) {
      library.failSession('no-speech');
      await jest.advanceTimersByTimeAsync(5000);
    }

    expect(library.isMicrophoneOpen).toBe(true);
  });

  it('does not restart after the on-device model is removed', async () => {
    const { library, startRun, getLifecycle } = setUpRecognizer();
    await startRun();
    library.onDeviceLocales = [];
    library.endSession();
    await jest.advanceTimersByTimeAsync(1000);

    expect(library.start).toHaveBeenCalledTimes(1);
    expect(getLifecycle()).toEqual(['start', 'languageUnavailable', 'end']);
  });
});

describe('fatal errors', () => {
  it.each([
    ['ios', 'interrupted', 'interrupted'],
    ['ios', 'service-not-allowed', 'languageUnavailable'],
    ['ios', 'audio-capture', 'failed'],
    ['android', 'language-not-supported', 'languageUnavailable'],
    ['android', 'service-not-allowed', 'permissionDenied'],
    ['android', 'unknown', 'failed'],
  ] as const)('reports the %s error "%s" as %s', async (platform, errorCode, expectedCause) => {
    setPlatform(platform);
    const { library, startRun, getLifecycle } = setUpRecognizer();
    await startRun();
    library.failSession(errorCode);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getLifecycle()).toEqual(['start', expectedCause, 'end']);
  });
});

describe('a call on Android', () => {
  beforeEach(() => setPlatform('android'));

  it.each([
    ['MODE_RINGTONE', 1],
    ['MODE_IN_CALL', 2],
    ['MODE_IN_COMMUNICATION', 3],
  ])('interrupts the run in %s', async (_, audioMode) => {
    const { library, getAudioMode, startRun, events } = setUpRecognizer();
    await startRun();
    library.emitResult('four score');
    getAudioMode.mockReturnValue(audioMode);
    await jest.advanceTimersByTimeAsync(500);

    expect(events.slice(-3)).toEqual([
      { type: 'result', transcript: 'four score', isFinal: true },
      { type: 'error', cause: 'interrupted' },
      { type: 'end' },
    ]);
  });

  it('closes the microphone', async () => {
    const { library, getAudioMode, startRun } = setUpRecognizer();
    await startRun();
    getAudioMode.mockReturnValue(2);
    await jest.advanceTimersByTimeAsync(500);

    expect(library.isMicrophoneOpen).toBe(false);
  });

  it('prevents a session from starting', async () => {
    const { getAudioMode, startRun, getLifecycle } = setUpRecognizer();
    getAudioMode.mockReturnValue(2);
    await startRun();

    expect(getLifecycle()).toEqual(['interrupted', 'end']);
  });
});

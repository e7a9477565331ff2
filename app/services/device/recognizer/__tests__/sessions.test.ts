import { parseText } from '@/domain/text/parseText';

import { setPlatform, setUpRecognizer } from './setUpRecognizer';

describe('starting', () => {
  it('requests on-device recognition with no recording option', async () => {
    const { library, startRun } = setUpRecognizer();
    await startRun();

    expect(library.start).toHaveBeenCalledWith({
      lang: 'en-US',
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      contextualStrings: [],
      iosTaskHint: 'dictation',
      androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
      volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
    });
  });

  it('passes the names in expectedWords as contextual strings', async () => {
    const { library, startRun } = setUpRecognizer();
    await startRun({ expectedWords: parseText('It was for the lost Lenore.').words });

    expect(library.start.mock.lastCall?.[0].contextualStrings).toContain('Lenore');
  });

  it("passes the platform's own tag for the locale", async () => {
    const { library, startRun } = setUpRecognizer();
    library.locales = ['cmn-Hans-CN'];
    library.onDeviceLocales = ['cmn-Hans-CN'];
    await startRun({ locale: 'zh-CN' });

    expect(library.start.mock.lastCall?.[0].lang).toBe('cmn-Hans-CN');
  });

  it('starts no session for a locale without an on-device model', async () => {
    const { library, startRun, getLifecycle } = setUpRecognizer();
    await startRun({ locale: 'de-DE' });

    expect(library.start).not.toHaveBeenCalled();
    expect(getLifecycle()).toEqual(['languageUnavailable', 'end']);
  });

  it('starts no session when the availability check fails', async () => {
    const { library, requestRun, getLifecycle } = setUpRecognizer();
    library.getSupportedLocales.mockRejectedValue(new Error('error_14'));
    requestRun();
    await jest.advanceTimersByTimeAsync(1000);

    expect(library.start).not.toHaveBeenCalled();
    expect(getLifecycle()).toEqual(['failed', 'end']);
  });

  it('fails when no start event arrives in 10 s', async () => {
    const { library, requestRun, getLifecycle } = setUpRecognizer();
    library.startDelayMs = 60_000;
    requestRun();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getLifecycle()).toEqual(['failed', 'end']);
  });

  it("waits for the previous run's teardown", async () => {
    const { library, startRun, requestRun } = setUpRecognizer();
    await startRun();
    requestRun();

    await jest.advanceTimersByTimeAsync(299);
    expect(library.start).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(100);
    expect(library.isMicrophoneOpen).toBe(true);
  });
});

describe.each(['stop', 'abort'] as const)('%s', (command) => {
  it('prevents the session when called during the availability check', async () => {
    const { library, recognizer, requestRun } = setUpRecognizer();
    requestRun();
    recognizer[command]();
    await jest.advanceTimersByTimeAsync(1000);

    expect(library.start).not.toHaveBeenCalled();
  });

  it.each([
    ['before the start event', 10],
    ['while listening', 100],
  ])('closes the microphone when called %s', async (_, delayMs) => {
    const { library, recognizer, requestRun } = setUpRecognizer();
    requestRun();
    await jest.advanceTimersByTimeAsync(delayMs);
    recognizer[command]();
    await jest.advanceTimersByTimeAsync(100);

    expect(library.isMicrophoneOpen).toBe(false);
  });

  it('cancels a pending restart', async () => {
    const { library, recognizer, startRun } = setUpRecognizer();
    await startRun();
    library.failSession('busy');
    await jest.advanceTimersByTimeAsync(100);
    recognizer[command]();
    await jest.advanceTimersByTimeAsync(5000);

    expect(library.start).toHaveBeenCalledTimes(1);
  });

  it('leaves no timer running', async () => {
    const { recognizer, startRun } = setUpRecognizer();
    await startRun();
    recognizer[command]();
    await jest.advanceTimersByTimeAsync(1000);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('deactivates the iOS audio session', async () => {
    setPlatform('ios');
    const { library, recognizer, startRun } = setUpRecognizer();
    await startRun();
    recognizer[command]();
    await jest.advanceTimersByTimeAsync(10);

    expect(library.setAudioSessionActiveIOS.mock.calls).toEqual([
      [false, { notifyOthersOnDeactivation: true }],
    ]);
  });
});

describe('ending', () => {
  it('sends no event after abort', async () => {
    const { library, recognizer, startRun, events } = setUpRecognizer();
    await startRun();
    library.emitResult('hello');
    recognizer.abort();
    await jest.advanceTimersByTimeAsync(5000);

    expect(events).toEqual([
      { type: 'start' },
      { type: 'result', transcript: 'hello', isFinal: false },
    ]);
  });

  it('ends once when stop is called twice', async () => {
    const { recognizer, startRun, stopRun, getLifecycle } = setUpRecognizer();
    await startRun();
    recognizer.stop();
    await stopRun();

    expect(getLifecycle()).toEqual(['start', 'end']);
  });

  it('aborts an iOS session that starts after its timeout', async () => {
    setPlatform('ios');
    const { library, requestRun } = setUpRecognizer();
    library.startDelayMs = 15_000;
    requestRun();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(library.isMicrophoneOpen).toBe(false);
  });

  it('ends normally when deactivating the iOS audio session throws', async () => {
    setPlatform('ios');
    const { library, startRun, stopRun, getLifecycle } = setUpRecognizer();
    library.setAudioSessionActiveIOS.mockImplementation(() => {
      throw new Error('Session deactivation failed');
    });
    await startRun();
    await stopRun();

    expect(getLifecycle()).toEqual(['start', 'end']);
  });
});

describe('launch on Android', () => {
  it('deletes only the session files from the cache', () => {
    setPlatform('android');
    const deletedNames: string[] = [];
    const names = ['temp_3f2b8c1e-77aa-4d0e-9b21-0c5d6e7f8a90.pcm', 'backup.json', 'temp_1.json'];
    setUpRecognizer(names.map((name) => ({ name, delete: () => deletedNames.push(name) })));

    expect(deletedNames).toEqual(['temp_3f2b8c1e-77aa-4d0e-9b21-0c5d6e7f8a90.pcm']);
  });
});

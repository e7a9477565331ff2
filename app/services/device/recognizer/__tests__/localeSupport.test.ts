import { setApiLevel, setPlatform, setUpRecognizer } from './setUpRecognizer';

describe('availability', () => {
  it.each([
    ['an installed locale', 'en-US', 'available'],
    ['another region of an installed language', 'en-GB', 'available'],
    ['an unknown language', 'cy-GB', 'unavailable'],
  ])('reports %s (%s) as %s', async (_, locale, expectedAvailability) => {
    const { recognizer } = setUpRecognizer();

    expect(await recognizer.getAvailability(locale)).toBe(expectedAvailability);
  });

  it('does not use a Simplified Chinese model for Traditional Chinese', async () => {
    const { library, recognizer } = setUpRecognizer();
    library.locales = ['zh-CN'];
    library.onDeviceLocales = ['zh-CN'];

    expect(await recognizer.getAvailability('zh-TW')).toBe('unavailable');
  });

  it('lists several locales in order', async () => {
    const { recognizer } = setUpRecognizer();

    expect(await recognizer.listAvailabilities(['cy-GB', 'en-US'])).toEqual([
      'unavailable',
      'available',
    ]);
  });

  it('retries a rejected query', async () => {
    const { library, recognizer } = setUpRecognizer();
    library.getSupportedLocales.mockRejectedValueOnce(new Error('error_14'));
    const availability = recognizer.getAvailability('en-US');
    await jest.runAllTimersAsync();

    expect(await availability).toBe('available');
  });

  it('reports checkFailed when the query never settles', async () => {
    const { library, recognizer } = setUpRecognizer();
    library.getSupportedLocales.mockReturnValue(new Promise(() => undefined));
    const availability = recognizer.getAvailability('en-US');
    await jest.runAllTimersAsync();

    expect(await availability).toBe('checkFailed');
  });
});

describe('availability on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  it('reports a server-only locale as unavailable although the library lists it', async () => {
    const { recognizer } = setUpRecognizer();

    expect(await recognizer.getAvailability('de-DE')).toBe('unavailable');
  });

  it('asks again after a negative answer', async () => {
    const { filterOnDeviceLocales, recognizer } = setUpRecognizer();
    filterOnDeviceLocales.mockResolvedValueOnce([]);

    expect(await recognizer.getAvailability('en-US')).toBe('available');
  });
});

describe('availability on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('reports a supported locale that is not installed as downloadNeeded', async () => {
    const { recognizer } = setUpRecognizer();

    expect(await recognizer.getAvailability('de-DE')).toBe('downloadNeeded');
  });

  it.each([
    [32, 'unavailable'],
    [33, 'available'],
  ])('reports API level %d as %s', async (apiLevel, expectedAvailability) => {
    setApiLevel(apiLevel);
    const { recognizer } = setUpRecognizer();

    expect(await recognizer.getAvailability('en-US')).toBe(expectedAvailability);
  });
});

describe('downloadLanguage on Android', () => {
  beforeEach(() => setPlatform('android'));

  it.each([
    ['download_success', 'installed'],
    ['download_scheduled', 'started'],
    ['opened_dialog', 'started'],
  ])('maps %s to %s', async (status, expectedResult) => {
    const { library, recognizer } = setUpRecognizer();
    library.androidTriggerOfflineModelDownload.mockResolvedValue({ status });

    expect(await recognizer.downloadLanguage('de-DE')).toBe(expectedResult);
  });

  it('returns failed when the download rejects', async () => {
    const { library, recognizer } = setUpRecognizer();
    library.androidTriggerOfflineModelDownload.mockRejectedValue(new Error('error_7'));

    expect(await recognizer.downloadLanguage('de-DE')).toBe('failed');
  });

  it('returns started when the download takes over 30 s', async () => {
    const { library, recognizer } = setUpRecognizer();
    library.androidTriggerOfflineModelDownload.mockReturnValue(new Promise(() => undefined));
    const result = recognizer.downloadLanguage('de-DE');
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await result).toBe('started');
  });

  it('makes no native call on a device without an on-device service', async () => {
    const { library, recognizer } = setUpRecognizer();
    library.supportsOnDeviceRecognition.mockReturnValue(false);

    expect(await recognizer.downloadLanguage('de-DE')).toBe('failed');
    expect(library.androidTriggerOfflineModelDownload).not.toHaveBeenCalled();
  });
});

import { DENIED, GRANTED, UNDETERMINED } from './MockSpeechLibrary';
import { setPlatform, setUpRecognizer } from './setUpRecognizer';

describe('the microphone permission', () => {
  it.each([
    [GRANTED, 'granted'],
    [UNDETERMINED, 'askable'],
    [DENIED, 'blocked'],
  ])('maps %j to %s', async (response, expectedStatus) => {
    const { library, recognizer } = setUpRecognizer();
    library.getMicrophonePermissionsAsync.mockResolvedValue(response);

    expect(await recognizer.getPermission()).toBe(expectedStatus);
  });

  it('is the only permission requested at first', async () => {
    const { library, recognizer } = setUpRecognizer();

    expect(await recognizer.requestPermission()).toBe('granted');
    expect(library.requestSpeechRecognizerPermissionsAsync).not.toHaveBeenCalled();
  });

  it('ends the run with permissionDenied when it is missing', async () => {
    const { library, startRun, getLifecycle } = setUpRecognizer();
    library.getMicrophonePermissionsAsync.mockResolvedValue(DENIED);
    library.startErrorCodes = ['not-allowed'];
    await startRun();

    expect(getLifecycle()).toEqual(['permissionDenied', 'end']);
  });
});

describe('an iOS session that is refused although the microphone is granted', () => {
  async function startRefusedRun(speechResponse: typeof GRANTED) {
    setPlatform('ios');
    const context = setUpRecognizer();
    context.library.startErrorCodes = ['not-allowed'];
    context.library.getSpeechRecognizerPermissionsAsync.mockResolvedValue(speechResponse);
    context.library.requestSpeechRecognizerPermissionsAsync.mockResolvedValue(speechResponse);
    context.requestRun();
    await jest.advanceTimersByTimeAsync(1000);
    return context;
  }

  it('restarts after the user grants speech recognition', async () => {
    const { library, getLifecycle } = await startRefusedRun(GRANTED);

    expect(library.requestSpeechRecognizerPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(getLifecycle()).toEqual(['start']);
  });

  it('ends with permissionDenied after the user denies speech recognition', async () => {
    const { getLifecycle } = await startRefusedRun(DENIED);

    expect(getLifecycle()).toEqual(['permissionDenied', 'end']);
  });

  it('makes getPermission include the speech recognition permission', async () => {
    const { recognizer } = await startRefusedRun(DENIED);

    expect(await recognizer.getPermission()).toBe('blocked');
  });
});

import { Platform } from 'react-native';

import { Microphone } from './Microphone';
import { RecognitionPermission } from './RecognitionPermission';
import { RecognitionRun } from './RecognitionRun';
import { deleteSessionFiles } from './deleteSessionFiles';
import { checkLocaleSupport, downloadLanguage, listAvailabilities } from './localeSupport';
import type { Recognizer } from '../../Recognizer';

/** Call once: an instance aborts every native session that it did not start. */
export function createDeviceRecognizer(): Recognizer {
  if (Platform.OS === 'android') deleteSessionFiles();

  const microphone = new Microphone();
  const permission = new RecognitionPermission();
  let run: RecognitionRun | null = null;

  return {
    getAvailability: async (locale) => (await checkLocaleSupport(locale)).availability,
    listAvailabilities,
    downloadLanguage,
    getPermission: permission.getStatus,
    requestPermission: permission.request,
    start: (request, listener) => {
      run?.abort();
      run = new RecognitionRun(microphone, permission, request, listener);
      run.start();
    },
    stop: () => run?.stop(),
    abort: () => run?.abort(),
  };
}

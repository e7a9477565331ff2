import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/**
 * expo-speech sets no category. The default one obeys the silent switch, and the one that a
 * recitation leaves behind is very quiet.
 */
export function setPlaybackCategory(): void {
  configureAudioSession(() =>
    ExpoSpeechRecognitionModule.setCategoryIOS({
      category: 'playback',
      categoryOptions: [],
      mode: 'spokenAudio',
    }),
  );
}

/** Lets the audio of other apps resume. Neither speech library deactivates the session. */
export function deactivateAudioSession(): void {
  configureAudioSession(() =>
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
      notifyOthersOnDeactivation: true,
    }),
  );
}

function configureAudioSession(callNativeModule: () => void): void {
  if (Platform.OS !== 'ios') return;
  try {
    callNativeModule();
  } catch {
    // iOS throws while the session is busy, as in a call. It keeps its previous configuration.
  }
}

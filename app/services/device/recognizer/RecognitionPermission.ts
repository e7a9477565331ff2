import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { PermissionStatus } from '../../PermissionStatus';
import { toPermissionStatus } from '../toPermissionStatus';

/**
 * On-device recognition normally needs only the microphone. The iOS speech recognition permission
 * counts only after the system has refused a session without it.
 */
export class RecognitionPermission {
  private needsSpeechPermission = false;

  getStatus = async (): Promise<PermissionStatus> => {
    let response = await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync();
    if (response.granted && this.needsSpeechPermission) {
      response = await ExpoSpeechRecognitionModule.getSpeechRecognizerPermissionsAsync();
    }
    return toPermissionStatus(response);
  };

  request = async (): Promise<PermissionStatus> => {
    let response = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
    if (response.granted && this.needsSpeechPermission) {
      response = await ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync();
    }
    return toPermissionStatus(response);
  };

  /** Returns the status after a `not-allowed` error, prompting for speech recognition on iOS. */
  async recoverFromRefusal(): Promise<PermissionStatus> {
    const status = await this.getStatus();
    if (status !== 'granted' || Platform.OS !== 'ios') return status;
    this.needsSpeechPermission = true;
    return this.request();
  }
}

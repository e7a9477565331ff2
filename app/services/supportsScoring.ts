import type { RecognizerAvailability } from './Recognizer';

/** Only a definite answer rules scoring out: Recite offers a download, or a second check. */
export function supportsScoring(availability: RecognizerAvailability | 'checking'): boolean {
  return availability !== 'unavailable';
}

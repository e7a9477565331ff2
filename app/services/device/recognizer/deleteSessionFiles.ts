import { Paths } from 'expo-file-system';

const SESSION_FILE_NAME = /^temp_[\da-f-]+\.pcm$/;

/** Deletes the empty file that each Android session leaves in the cache directory. */
export function deleteSessionFiles(): void {
  try {
    for (const entry of Paths.cache.list()) {
      if (SESSION_FILE_NAME.test(entry.name)) entry.delete();
    }
  } catch {
    // The files hold no audio, and the next launch tries again.
  }
}

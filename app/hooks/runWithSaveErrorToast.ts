import { showErrorToast } from '@/design-system';

export const SAVE_ERROR_MESSAGE = "Couldn't save. Free up some space on this device and try again.";

/** Starts an action that writes to storage, and tells the user if the write fails. */
export function runWithSaveErrorToast(action: () => Promise<unknown>): void {
  action().catch(() => showErrorToast(SAVE_ERROR_MESSAGE));
}

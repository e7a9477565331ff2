/**
 * iOS reports `inactive` behind a permission dialog, the store's sheet or the notification shade.
 * Android reports `background` on every activity pause, dialogs included.
 */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState: () => LifecycleState;
  /** Returns a function that removes the listener. */
  subscribe: (listener: (state: LifecycleState) => void) => () => void;
}

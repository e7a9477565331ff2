export type HapticKind = 'impact' | 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  /** iOS mutes haptics while the microphone is on, so play a start haptic before listening. */
  play: (kind: HapticKind) => void;
}

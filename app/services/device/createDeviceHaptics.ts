import {
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

import type { HapticKind, Haptics } from '../Haptics';

const PLAYERS: Record<HapticKind, () => Promise<void>> = {
  impact: () => impactAsync(),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createDeviceHaptics(): Haptics {
  // A haptic only accompanies a visible change, so a failed one needs no message.
  return { play: (kind) => void PLAYERS[kind]().catch(() => undefined) };
}

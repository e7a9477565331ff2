import type { HapticKind, Haptics } from '@/services/Haptics';

export class FakeHaptics implements Haptics {
  readonly playedKinds: HapticKind[] = [];

  play = (kind: HapticKind) => void this.playedKinds.push(kind);
}

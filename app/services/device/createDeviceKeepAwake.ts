import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../KeepAwake';

export function createDeviceKeepAwake(): KeepAwake {
  // Android rejects both calls when there is no activity, and then there is no screen to keep on.
  return {
    activate: (tag) => void activateKeepAwakeAsync(tag).catch(() => undefined),
    deactivate: (tag) => void deactivateKeepAwake(tag).catch(() => undefined),
  };
}

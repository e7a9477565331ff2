import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import type { Network } from '../Network';

export function createDeviceNetwork(): Network {
  return {
    // Not `isConnected`, which Android also sets to false for an unknown transport or an exception.
    isOnline: async () => (await getNetworkStateAsync()).type !== NetworkStateType.NONE,
  };
}

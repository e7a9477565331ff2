import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import { createDeviceNetwork } from '../createDeviceNetwork';

jest.mock('expo-network', () => ({
  ...jest.requireActual<object>('expo-network'),
  getNetworkStateAsync: jest.fn(),
}));

describe('isOnline', () => {
  it.each([
    { type: NetworkStateType.WIFI, isConnected: true, expectedIsOnline: true },
    { type: NetworkStateType.NONE, isConnected: false, expectedIsOnline: false },
    // Android returns this state for an unknown transport or an exception.
    { type: NetworkStateType.UNKNOWN, isConnected: false, expectedIsOnline: true },
  ])(
    'resolves to $expectedIsOnline for type $type',
    async ({ expectedIsOnline, ...networkState }) => {
      jest.mocked(getNetworkStateAsync).mockResolvedValue(networkState);

      expect(await createDeviceNetwork().isOnline()).toBe(expectedIsOnline);
    },
  );
});

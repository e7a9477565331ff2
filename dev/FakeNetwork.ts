import type { Network } from '@/services/Network';

export class FakeNetwork implements Network {
  isConnected = true;

  isOnline = () => Promise.resolve(this.isConnected);
}

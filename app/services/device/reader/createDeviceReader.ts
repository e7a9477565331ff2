import { DeviceSynthesizer } from './DeviceSynthesizer';
import type { Reader } from '../../Reader';
import { SentenceReader } from '../../SentenceReader';

export function createDeviceReader(): Reader {
  return new SentenceReader(new DeviceSynthesizer());
}

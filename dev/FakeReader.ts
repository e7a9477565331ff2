import { SentenceReader } from '@/services/SentenceReader';

import { FakeSynthesizer } from './FakeSynthesizer';

/** The release sequencing over a silent synthesizer, whose fields are set through `engine`. */
export class FakeReader extends SentenceReader {
  constructor(readonly engine = new FakeSynthesizer()) {
    super(engine);
  }
}

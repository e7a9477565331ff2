import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { inspectBundle } from '../../scripts/inspectBundle';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'heartsay-export-'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function inspectExport({ bundle = 'index.hbc', byteCount = 1, sources = ['/index.ts'] }) {
  const fileMetadata = { ios: { bundle }, android: { bundle } };
  writeFileSync(path.join(outputDirectory, 'metadata.json'), JSON.stringify({ fileMetadata }));
  writeFileSync(path.join(outputDirectory, bundle), Buffer.alloc(byteCount));
  writeFileSync(path.join(outputDirectory, `${bundle}.map`), JSON.stringify({ sources }));
  return inspectBundle(outputDirectory, 'ios');
}

describe('inspectBundle', () => {
  it.each([{ byteCount: 6_000_000 }, { sources: ['/index.ts', '/node_modules/a/dev/b.js'] }])(
    'accepts %j',
    (bundleOptions) => {
      expect(inspectExport(bundleOptions).errors).toEqual([]);
    },
  );

  it.each([
    [{ byteCount: 6_000_001 }, 'The bundle exceeds 6 MB'],
    [{ sources: ['/index.ts', '/dev/Fake.ts'] }, 'The bundle includes /dev/Fake.ts'],
    [{ sources: ['index.ts'] }, 'The source map lacks /index.ts'],
    [{ bundle: 'index.js' }, 'The bundle is not Hermes bytecode'],
  ])('rejects %j', (bundleOptions, expectedError) => {
    expect(inspectExport(bundleOptions).errors).toEqual([expectedError]);
  });
});

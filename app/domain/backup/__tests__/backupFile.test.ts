import { buildArchive, buildRecitationDetail } from '@tests/support/builders';

import { readBackupFile } from '../readBackupFile';
import { serializeBackup } from '../serializeBackup';

const LIMIT_BYTES = 52_428_800;

describe('readBackupFile', () => {
  it('reads a file of exactly 50 MB', async () => {
    const file = { sizeBytes: LIMIT_BYTES, readText: () => Promise.resolve('{}') };

    expect(await readBackupFile(file)).toBe('{}');
  });

  it('refuses a larger file without reading it', async () => {
    const readText = jest.fn<Promise<string>, []>();

    await expect(readBackupFile({ sizeBytes: LIMIT_BYTES + 1, readText })).rejects.toMatchObject({
      userMessage: 'This file is over 50 MB, too big to be a Heartsay backup.',
    });
    expect(readText).not.toHaveBeenCalled();
  });

  it('refuses a file that the device cannot decode', async () => {
    const file = { sizeBytes: 10, readText: () => Promise.reject(new Error('Unknown encoding')) };

    await expect(readBackupFile(file)).rejects.toMatchObject({ reason: 'unreadable' });
  });
});

describe('serializeBackup', () => {
  it('refuses to write a file that is too large to import', () => {
    const detail = buildRecitationDetail({ heardWords: ['é'.repeat(LIMIT_BYTES / 2)] });
    const archives = [buildArchive({ recitationDetails: [detail] })];

    expect(() => serializeBackup(archives, { includeHeardWords: true, now: new Date(0) })).toThrow(
      'exportTooLarge',
    );
  });
});

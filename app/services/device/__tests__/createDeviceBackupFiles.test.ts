import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceBackupFiles } from '../createDeviceBackupFiles';

// expo-file-system runs against the in-memory native module that it publishes for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SHARED_FILE = { name: 'backup.json', content: '{"title":"Café"}' };

function getExportedFile(): File {
  return new File(Paths.cache, 'exports', 'backup.json');
}

function stubPickedFile(content: string): void {
  const file = new File(Paths.cache, 'picked.json');
  file.write(content);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'picked.json', uri: file.uri, lastModified: 0 }],
  });
}

beforeEach(() => jest.clearAllMocks());

describe('shareFile', () => {
  it('writes the content to the cache directory', async () => {
    await createDeviceBackupFiles().shareFile(SHARED_FILE);

    expect(await getExportedFile().text()).toBe('{"title":"Café"}');
  });

  it('shares the file URL with its type and the iPad anchor', async () => {
    const anchor = { x: 10, y: 20, width: 300, height: 44 };

    await createDeviceBackupFiles().shareFile(SHARED_FILE, anchor);

    expect(shareAsync).toHaveBeenCalledWith(getExportedFile().uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
      anchor,
    });
  });

  it('replaces an export with the same name', async () => {
    const backupFiles = createDeviceBackupFiles();
    await backupFiles.shareFile(SHARED_FILE);

    await backupFiles.shareFile({ ...SHARED_FILE, content: '{}' });

    expect(await getExportedFile().text()).toBe('{}');
  });

  it('deletes the export at the next launch', async () => {
    await createDeviceBackupFiles().shareFile(SHARED_FILE);

    createDeviceBackupFiles();

    expect(getExportedFile().exists).toBe(false);
  });
});

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await createDeviceBackupFiles().pickFile()).toBeNull();
  });

  it('offers files of every MIME type', async () => {
    stubPickedFile('{}');

    await createDeviceBackupFiles().pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*' });
  });

  it('reports the size when the provider omits it', async () => {
    stubPickedFile('12345');

    expect(await createDeviceBackupFiles().pickFile()).toMatchObject({ sizeBytes: 5 });
  });

  it("deletes the picker's copy at the next launch", () => {
    const pickerDirectory = new Directory(Paths.cache, 'DocumentPicker');
    pickerDirectory.create();
    const copiedFile = new File(pickerDirectory, 'picked.json');
    copiedFile.write('{}');

    createDeviceBackupFiles();

    expect(copiedFile.exists).toBe(false);
  });

  it('reads the content on request', async () => {
    stubPickedFile('{"version":1}');

    const pickedFile = await createDeviceBackupFiles().pickFile();

    expect(await pickedFile?.readText()).toBe('{"version":1}');
  });
});

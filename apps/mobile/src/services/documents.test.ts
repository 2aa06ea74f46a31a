import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createDocumentService } from './documents';
import { createFileStorage } from './files';
import { listFilePaths, resetDisk, seedFile } from './testing/expoFileSystemMock';

jest.mock('expo-crypto', () => jest.requireActual('./testing/expoCryptoMock'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./testing/expoFileSystemMock'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const documents = createDocumentService();

/** iOS makes a copy in tmp/ regardless of copyToCacheDirectory. Android providers may omit the size. */
function mockPickedFile(text: string) {
  jest.mocked(getDocumentAsync).mockImplementation(({ copyToCacheDirectory = true } = {}) => {
    const sourceUri =
      Platform.OS === 'ios' ? seedFile('/tmp/Inbox/backup.json', text) : 'content://documents/1';
    const uri = copyToCacheDirectory ? seedFile('/cache/DocumentPicker/copy.json', text) : sourceUri;
    return Promise.resolve({ canceled: false, assets: [{ uri, name: 'backup.json', lastModified: 0 }] });
  });
}

beforeEach(() => {
  jest.useRealTimers();
  resetDisk();
});

describe('pickDocument', () => {
  test('resolves with null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    await expect(documents.pickDocument()).resolves.toBeNull();
  });

  test('reports the size in bytes', async () => {
    mockPickedFile('Übung');
    await expect(documents.pickDocument()).resolves.toMatchObject({ sizeBytes: 6 });
  });

  test('reads the text on request', async () => {
    mockPickedFile('Übung');
    const pickedDocument = await documents.pickDocument();
    await expect(pickedDocument?.readText()).resolves.toBe('Übung');
  });

  test('leaves no copy that deleteTemporaryFiles misses', async () => {
    mockPickedFile('diary');
    await documents.pickDocument();
    await createFileStorage().deleteTemporaryFiles();
    expect(listFilePaths()).toEqual([]);
  });
});

describe('createPdf', () => {
  const location = { directory: 'exports', name: 'report.pdf' } as const;

  beforeEach(() => {
    jest
      .mocked(printToFileAsync)
      .mockImplementation((options) =>
        Promise.resolve({ uri: seedFile('/cache/Print/output.pdf', options?.html), numberOfPages: 1 }),
      );
  });

  test('renders A4 pages', async () => {
    await documents.createPdf('<p>Report</p>', location);
    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  });

  test('moves the PDF out of the printer directory', async () => {
    await documents.createPdf('<p>Report</p>', location);
    expect(listFilePaths()).toEqual(['/cache/exports/report.pdf']);
  });

  test('replaces an earlier PDF', async () => {
    await documents.createPdf('first', location);
    await documents.createPdf('second', location);
    await expect(createFileStorage().readText(location)).resolves.toBe('second');
  });
});

import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  Directory,
  fileSystemMockState,
  resetFileSystemMock,
} from '../../../test/fakes/expoFileSystemMock';
import { expoDocuments } from './expoDocuments';
import { expoFileStore } from './expoFileStore';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystemMock'));
jest.mock('expo-file-system/legacy', () =>
  jest.requireActual('../../../test/fakes/expoFileSystemMock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-id' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_FILE = {
  name: 'assets.csv',
  uri: 'file:///cache/exports/assets.csv',
  mimeType: 'text/csv',
};
const PICKED_DIRECTORY_URI = 'file:///picked';

async function readText(uri: string) {
  return Buffer.from(await expoFileStore.readBytes(uri)).toString();
}

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystemMock();
});

describe('pickFile', () => {
  const IOS_INBOX_URI = 'file:///tmp/Inbox';

  // iOS always copies the file to an inbox. Android returns a content URI unless it is asked to copy.
  beforeEach(() => {
    jest.mocked(getDocumentAsync).mockImplementation(async (options) => {
      const uncopiedUri =
        Platform.OS === 'ios' ? `${IOS_INBOX_URI}/list.csv` : 'content://provider/1';
      const uri = options?.copyToCacheDirectory
        ? 'file:///cache/DocumentPicker/1.csv'
        : uncopiedUri;
      for (const fileUri of [uncopiedUri, uri].filter((value) => value.startsWith('file:'))) {
        await expoFileStore.writeFile(fileUri, 'code;name');
      }
      return { canceled: false, assets: [{ name: 'list.csv', uri, lastModified: 0 }] };
    });
  });

  it('prefers the MIME type and allows any file', async () => {
    await expoDocuments.pickFile('text/csv');

    expect(getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({ type: ['text/csv', '*/*'] }),
    );
  });

  it('returns a copy in the DocumentPicker cache directory', async () => {
    const file = await expoDocuments.pickFile('text/csv');

    expect(file).toEqual({
      name: 'list.csv',
      uri: expect.stringContaining('/cache/DocumentPicker/'),
    });
    expect(await readText(file!.uri)).toBe('code;name');
  });

  it('leaves no second copy', async () => {
    await expoDocuments.pickFile('text/csv');

    expect(await expoFileStore.listFileNames(IOS_INBOX_URI)).toEqual([]);
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoDocuments.pickFile('text/csv')).toBeNull();
  });
});

describe('shareFile', () => {
  it('passes the MIME type', async () => {
    await expoDocuments.shareFile(EXPORT_FILE);

    expect(shareAsync).toHaveBeenCalledWith(
      EXPORT_FILE.uri,
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });
});

describe('saveFileToDirectory', () => {
  beforeEach(async () => {
    const directory = new Directory(PICKED_DIRECTORY_URI);
    directory.create();
    Directory.pickDirectoryAsync.mockResolvedValue(directory);
    await expoFileStore.writeFile(EXPORT_FILE.uri, 'code;name');
  });

  it('copies a file that is larger than one chunk', async () => {
    const content = Buffer.alloc(9_000_000, 'abcdefg');
    await expoFileStore.writeFile(EXPORT_FILE.uri, content);

    expect(await expoDocuments.saveFileToDirectory(EXPORT_FILE)).toBe(true);
    expect(
      content.equals(await expoFileStore.readBytes(`${PICKED_DIRECTORY_URI}/assets.csv`)),
    ).toBe(true);
  });

  it('keeps an existing file of the same name', async () => {
    await expoFileStore.writeFile(`${PICKED_DIRECTORY_URI}/assets.csv`, 'earlier export');

    await expoDocuments.saveFileToDirectory(EXPORT_FILE);

    expect(await readText(`${PICKED_DIRECTORY_URI}/assets.csv`)).toBe('earlier export');
    expect(await readText(`${PICKED_DIRECTORY_URI}/assets%20(1).csv`)).toBe('code;name');
  });

  it('leaves no partial file or open handle when the disk is full', async () => {
    fileSystemMockState.maxFileByteCount = 4;

    await expect(expoDocuments.saveFileToDirectory(EXPORT_FILE)).rejects.toThrow('No space');

    expect(await expoFileStore.listFileNames(PICKED_DIRECTORY_URI)).toEqual([]);
    expect(fileSystemMockState.openHandleCount).toBe(0);
  });

  it('returns false when the user cancels', async () => {
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

    expect(await expoDocuments.saveFileToDirectory(EXPORT_FILE)).toBe(false);
  });

  it('rejects when the picker fails', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

    await expect(expoDocuments.saveFileToDirectory(EXPORT_FILE)).rejects.toThrow('No activity');
  });
});

describe('printToPdf', () => {
  it('prints on A4 and returns the URI', async () => {
    jest
      .mocked(printToFileAsync)
      .mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });

    expect(await expoDocuments.printToPdf('<p>Report</p>')).toBe('file:///cache/Print/1.pdf');
    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: '<p>Report</p>', width: 595, height: 842, textZoom: 100 }),
    );
  });

  it('rejects when the result has no uri', async () => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: '', numberOfPages: 0 });

    await expect(expoDocuments.printToPdf('')).rejects.toThrow('without a uri');
  });
});

import type { FileStore } from '../../src/device/fileStore';

interface ContractCase {
  title: string;
  /** Starts without a `data` directory. Playwright serializes it, so it uses only its parameter. */
  run: (files: FileStore) => Promise<unknown>;
  expected: unknown;
}

/** The behaviour that the app relies on, as data, so that both Jest and Playwright can run it. */
export const FILE_STORE_CONTRACT: ContractCase[] = [
  {
    title: 'writes text as UTF-8 and creates the parent directories',
    run: async (files) => {
      const uri = files.getDocumentUri('data/nested/a.txt');
      await files.writeFile(uri, '\uFEFFé');
      return Array.from(await files.readBytes(uri));
    },
    expected: [0xef, 0xbb, 0xbf, 0xc3, 0xa9],
  },
  {
    title: 'writes only the bytes of a subarray',
    run: async (files) => {
      const uri = files.getDocumentUri('data/a.bin');
      await files.writeFile(uri, new Uint8Array([1, 0, 255, 4]).subarray(1, 3));
      return Array.from(await files.readBytes(uri));
    },
    expected: [0, 255],
  },
  {
    title: 'replaces a longer file and reads it as base64',
    run: async (files) => {
      const uri = files.getDocumentUri('data/a.txt');
      await files.writeFile(uri, 'longer content');
      await files.writeFile(uri, 'abc');
      return files.readBase64(uri);
    },
    expected: 'YWJj',
  },
  {
    title: 'keeps the cache and documents directories apart',
    run: async (files) => {
      await files.writeFile(files.getCacheUri('data/a.txt'), 'abc');
      return files.getFileInfo(files.getDocumentUri('data/a.txt'));
    },
    expected: null,
  },
  {
    title: 'reports the size and modification time of a file',
    run: async (files) => {
      const uri = files.getDocumentUri('data/a.txt');
      await files.writeFile(uri, 'abc');
      const info = await files.getFileInfo(uri);
      const ageMs = Date.now() - Number(info?.modifiedAt.getTime());
      return { byteCount: info?.byteCount, isRecent: Math.abs(ageMs) < 3_600_000 };
    },
    expected: { byteCount: 3, isRecent: true },
  },
  {
    title: 'rejects reading, opening and moving a missing file',
    run: async (files) => {
      const uri = files.getDocumentUri('data/missing');
      const destinationUri = files.getDocumentUri('data/moved');
      const results = await Promise.allSettled([
        files.readBytes(uri),
        files.readBase64(uri),
        files.openForReading(uri),
        files.moveFile(uri, destinationUri),
      ]);
      return results.map((result) => result.status);
    },
    expected: ['rejected', 'rejected', 'rejected', 'rejected'],
  },
  {
    title: 'lists unencoded file names',
    run: async (files) => {
      await files.writeFile(files.getDocumentUri('data/Hal é 100% #1?.csv'), 'a');
      return files.listFileNames(files.getDocumentUri('data'));
    },
    expected: ['Hal é 100% #1?.csv'],
  },
  {
    title: 'treats a missing directory as empty',
    run: async (files) => {
      const uri = files.getDocumentUri('data');
      return [await files.listFileNames(uri), await files.getDirectoryByteCount(uri)];
    },
    expected: [[], 0],
  },
  {
    title: 'counts the bytes in subdirectories',
    run: async (files) => {
      await files.writeFile(files.getDocumentUri('data/a'), 'abc');
      await files.writeFile(files.getDocumentUri('data/nested/b'), 'de');
      return files.getDirectoryByteCount(files.getDocumentUri('data'));
    },
    expected: 5,
  },
  {
    title: 'reads at any offset, and fewer bytes at the end of the file',
    run: async (files) => {
      const uri = files.getDocumentUri('data/a.bin');
      await files.writeFile(uri, new Uint8Array([1, 2, 3, 4]));
      const handle = await files.openForReading(uri);
      const chunks = [await handle.read(3, 5), await handle.read(0, 2), await handle.read(4, 1)];
      await handle.close();
      return chunks.map((chunk) => Array.from(chunk));
    },
    expected: [[4], [1, 2], []],
  },
  {
    title: 'truncates a file on opening it for writing, and then appends',
    run: async (files) => {
      const uri = files.getDocumentUri('data/a.bin');
      await files.writeFile(uri, 'longer content');
      const handle = await files.openForWriting(uri);
      await handle.write(new Uint8Array([1, 2]));
      await handle.write(new Uint8Array([3]));
      await handle.close();
      return Array.from(await files.readBytes(uri));
    },
    expected: [1, 2, 3],
  },
  {
    title: 'creates the parent directories on opening a file for writing',
    run: async (files) => {
      await (await files.openForWriting(files.getCacheUri('data/a.zip'))).close();
      return files.listFileNames(files.getCacheUri('data'));
    },
    expected: ['a.zip'],
  },
  {
    title: 'keeps a moved file when its source URI is deleted afterwards',
    run: async (files) => {
      const sourceUri = files.getCacheUri('data/a');
      const destinationUri = files.getDocumentUri('data/b');
      await files.writeFile(sourceUri, 'abc');
      await files.moveFile(sourceUri, destinationUri);
      const sourceInfo = await files.getFileInfo(sourceUri);
      await files.deleteFile(sourceUri);
      return [sourceInfo, await files.readBase64(destinationUri)];
    },
    expected: [null, 'YWJj'],
  },
  {
    title: 'deletes one file',
    run: async (files) => {
      await files.writeFile(files.getDocumentUri('data/a'), 'a');
      await files.writeFile(files.getDocumentUri('data/b'), 'b');
      await files.deleteFile(files.getDocumentUri('data/a'));
      return files.listFileNames(files.getDocumentUri('data'));
    },
    expected: ['b'],
  },
  {
    title: 'deletes a directory recursively, but no sibling whose name starts the same',
    run: async (files) => {
      await files.writeFile(files.getDocumentUri('data/media/nested/a'), 'a');
      await files.writeFile(files.getDocumentUri('data/media2/b'), 'bc');
      await files.deleteDirectory(files.getDocumentUri('data/media'));
      return files.getDirectoryByteCount(files.getDocumentUri('data'));
    },
    expected: 2,
  },
  {
    title: 'resolves deleting a missing file or directory',
    run: async (files) => {
      const results = await Promise.allSettled([
        files.deleteFile(files.getDocumentUri('data/a')),
        files.deleteDirectory(files.getDocumentUri('data')),
      ]);
      return results.map((result) => result.status);
    },
    expected: ['fulfilled', 'fulfilled'],
  },
  {
    title: 'reports free space',
    run: async (files) => Number(await files.getFreeByteCount()) > 0,
    expected: true,
  },
];

import { readFromFile } from '../../src/services/archive/fileStreams';
import { readZipEntries, readZipEntry } from '../../src/services/archive/readZipArchive';
import { writeZipArchive } from '../../src/services/archive/writeZipArchive';
import { createBackup } from '../../src/services/backup/createBackup';
import { createMemoryFileStore } from '../fakes/memoryFileStore';
import type { TestContext } from './createTestContext';

/** The signatures of a local header, a data descriptor, a central header and the end records. */
export const ZIP_SIGNATURES = Buffer.from(
  'PK\x03\x04..PK\x07\x08..PK\x01\x02..PK\x06\x06..PK\x06\x07..PK\x05\x06\xff\x00',
  'latin1',
);

export async function createBackupBytes(context: TestContext) {
  return context.files.readBytes((await createBackup(context, null)).uri);
}

/** Returns the content of each entry by path, in the archive's order. */
export async function unzipBytes(bytes: Uint8Array) {
  const files = createMemoryFileStore();
  const uri = files.getCacheUri('archive.zip');
  await files.writeFile(uri, bytes);
  return readFromFile(files, uri, async (archive) => {
    const contents: Record<string, Buffer> = {};
    for (const [path, entry] of await readZipEntries(archive, bytes.length)) {
      contents[path] = Buffer.from(await readZipEntry(archive, entry));
    }
    return contents;
  });
}

export async function zipContents(contents: Record<string, Uint8Array | string>) {
  const files = createMemoryFileStore();
  const sources = [];
  for (const [path, content] of Object.entries(contents)) {
    const uri = files.getCacheUri(`source-${sources.length}`);
    await files.writeFile(uri, content);
    sources.push({ path, uri, byteCount: Buffer.from(content).length });
  }
  const uri = files.getCacheUri('archive.zip');
  await writeZipArchive({ files, getNow: () => new Date(2025, 5, 1) }, uri, sources);
  return files.readBytes(uri);
}

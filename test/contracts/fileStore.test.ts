import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDiskFileStore } from '../../dev/stand-ins/diskFileStore';
import { expoFileStore } from '../../src/device/expo/expoFileStore';
import { resetFileSystemMock } from '../fakes/expoFileSystemMock';
import { createMemoryFileStore } from '../fakes/memoryFileStore';
import { FILE_STORE_CONTRACT } from './fileStoreContract';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystemMock'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('../fakes/expoFileSystemMock'));

let rootDirectory: string;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'walkdown-'));
  resetFileSystemMock();
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

// test/e2e/browserFileStore.spec.ts runs the same contract against the browser's store.
describe.each([
  ['memory', () => createMemoryFileStore()],
  ['disk', () => createDiskFileStore(rootDirectory)],
  ['Expo', () => expoFileStore],
])('%s file store', (_name, createStore) => {
  it.each(FILE_STORE_CONTRACT)('$title', async ({ run, expected }) => {
    expect(await run(createStore())).toEqual(expected);
  });
});

import { randomUUID } from 'node:crypto';

import { View } from 'react-native';

import { createInMemorySqlite } from '../../dev/stand-ins/inMemorySqlite';
import type { DeviceAdapters } from '../../src/device/adapters';
import type { FileStore } from '../../src/device/fileStore';
import { createFakeCamera } from './fakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeDocuments } from './fakeDocuments';
import { createMemoryFileStore } from './memoryFileStore';

function createFakeImages(files: FileStore) {
  async function copyToCache(sourceUri: string, directoryName: string) {
    const uri = files.getCacheUri(`${directoryName}/${randomUUID()}.jpg`);
    await files.writeFile(uri, await files.readBytes(sourceUri));
    return uri;
  }

  return {
    resizeImage: jest.fn((sourceUri: string) => copyToCache(sourceUri, 'ImageManipulator')),
    extractVideoFrame: jest.fn((videoUri: string) => copyToCache(videoUri, 'VideoThumbnails')),
    clearImageCaches: jest.fn(async () => {}),
  };
}

function FakeVideoPlayer() {
  return <View testID="video-player" />;
}

/** The clock stands at 2025-06-01 09:30 local time until a test calls setNow. */
export function createFakeAdapters() {
  let now = new Date(2025, 5, 1, 9, 30);
  const getNow = () => now;
  const files = createMemoryFileStore(getNow);

  const adapters = {
    sqlite: createInMemorySqlite(),
    files,
    camera: createFakeCamera(files),
    images: createFakeImages(files),
    documents: createFakeDocuments(files),
    VideoPlayer: FakeVideoPlayer,
    DatePicker: FakeDatePicker,
    keepScreenOn: jest.fn(() => jest.fn()),
    playHapticFeedback: jest.fn(),
    getNow,
    createId: (): string => randomUUID(),
    getLanguageCodes: jest.fn(() => ['en']),
    appVersion: '1.0.0',
  } satisfies DeviceAdapters;

  return { ...adapters, setNow: (date: Date) => void (now = date) };
}

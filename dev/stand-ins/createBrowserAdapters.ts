import { version } from '../../package.json';
import type { DeviceAdapters } from '../../src/device/adapters';
import type { PlainDate } from '../../src/domain/entities';
import { createBrowserCamera } from './browserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserDocuments } from './browserDocuments';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserImages } from './browserImages';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { createFaultInjector } from './previewFaults';
import type { PreviewOptions } from './previewOptions';
import { createPreviewSqlite } from './previewSqlite';

function createClock(today: PlainDate | undefined): () => Date {
  const offsetMs = today === undefined ? 0 : new Date(`${today}T09:41`).getTime() - Date.now();
  return () => new Date(Date.now() + offsetMs);
}

export async function createBrowserAdapters(options: PreviewOptions) {
  const { freeMegabytes } = options;
  const getNow = createClock(options.today);
  const { setFault, wrapFileStore, wrapSqlite } = createFaultInjector();
  const files = await createBrowserFileStore(getNow);
  if (freeMegabytes !== undefined) {
    files.getFreeByteCount = () => Promise.resolve(freeMegabytes * 1024 * 1024);
  }

  // Only the app's own writes see a fileWrite fault: the camera and the picker keep working.
  const adapters: DeviceAdapters = {
    sqlite: wrapSqlite(createPreviewSqlite(files, options.database)),
    files: wrapFileStore(files),
    camera: createBrowserCamera(files, options.camera),
    images: createBrowserImages(files),
    documents: createBrowserDocuments(files),
    VideoPlayer: BrowserVideoPlayer,
    DatePicker: BrowserDatePicker,
    keepScreenOn: () => () => {},
    playHapticFeedback: () => {},
    getNow,
    createId: () => crypto.randomUUID(),
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    appVersion: version,
  };
  return { adapters, setFault };
}

import type { ComponentType } from 'react';

import type { CameraAdapter } from './camera';
import type { DatePickerProps } from './datePicker';
import type { DocumentAdapter } from './documents';
import type { FileStore } from './fileStore';
import type { ImageAdapter, VideoPlayerProps } from './media';
import type { SqliteAdapter } from './sqlite';

/** Everything that the app needs from the phone. An entry point constructs it and passes it to App. */
export interface DeviceAdapters {
  sqlite: SqliteAdapter;
  files: FileStore;
  camera: CameraAdapter;
  images: ImageAdapter;
  documents: DocumentAdapter;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Never throws, also on a phone without haptics. */
  playHapticFeedback: () => void;
  /** Suspends the automatic screen lock until the returned function is called. Never throws. */
  keepScreenOn: () => () => void;
  getNow: () => Date;
  /** Returns a UUID. */
  createId: () => string;
  /** Returns the phone's ISO 639-1 language codes, in order of preference. */
  getLanguageCodes: () => string[];
  appVersion: string;
}

import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceAdapters } from '../adapters';
import { AndroidDatePicker } from './AndroidDatePicker';
import { expoCamera } from './expoCamera';
import { expoDocuments } from './expoDocuments';
import { expoFileStore } from './expoFileStore';
import { expoImages } from './expoImages';
import { createExpoSqlite } from './expoSqlite';
import { ExpoVideoPlayer } from './ExpoVideoPlayer';
import { IosDatePicker } from './IosDatePicker';

function playHapticFeedback(): void {
  // The call rejects on a device without a vibration motor.
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}

function keepScreenOn(): () => void {
  const tag = randomUUID();
  // On Android both calls reject while the app has no activity.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}

export function createExpoAdapters(): DeviceAdapters {
  return {
    sqlite: createExpoSqlite(expoFileStore),
    files: expoFileStore,
    camera: expoCamera,
    images: expoImages,
    documents: expoDocuments,
    VideoPlayer: ExpoVideoPlayer,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    playHapticFeedback,
    keepScreenOn,
    getNow: () => new Date(),
    createId: randomUUID,
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    appVersion: Constants.expoConfig?.version ?? '',
  };
}

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// The default is the release configuration. docs/release.md explains each privacy setting.

const APP_ID = 'app.walkdown';
const BRAND_BLUE = '#12569B';

const CAMERA_USAGE = {
  en: 'Walkdown uses the camera to record photos and silent videos of assets. They stay on this device.',
  nl: "Walkdown gebruikt de camera voor foto's en video's zonder geluid van installaties. Ze blijven op dit apparaat.",
};

/** A development build loads its JavaScript from Metro, which takes the INTERNET permission. */
const isInternetAllowed = process.env.WALKDOWN_ALLOW_INTERNET === '1';

const BLOCKED_PERMISSIONS = [
  ...(isInternetAllowed ? [] : ['INTERNET']),
  'ACCESS_NETWORK_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

/** Apple's reason codes for the APIs that React Native, expo-file-system and SQLite call. */
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

const config: ExpoConfig = {
  name: 'Walkdown',
  slug: 'walkdown',
  version,
  // Phones only: iPads and large Android screens rotate regardless.
  orientation: 'portrait',
  icon: './src/assets/icon.png',
  primaryColor: BRAND_BLUE,
  userInterfaceStyle: 'automatic',
  locales: {
    en: { ios: { NSCameraUsageDescription: CAMERA_USAGE.en } },
    nl: { ios: { NSCameraUsageDescription: CAMERA_USAGE.nl } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    permissions: ['CAMERA', 'VIBRATE'].map(qualifyPermission),
    blockedPermissions: BLOCKED_PERMISSIONS.map(qualifyPermission),
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/monochrome-icon.png',
      backgroundColor: BRAND_BLUE,
    },
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE.en,
        microphonePermission: false,
        recordAudioAndroid: false,
        // On Android this takes effect through `expo.autolinking` in package.json.
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(CAMERA_USAGE) }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: { image: './src/assets/splash-dark.png', backgroundColor: '#0E151D' },
      },
    ],
    './plugins/withAndroidBackupDisabled',
    './plugins/withIcloudBackupDisabled',
    './plugins/withoutMlKitDownload',
  ],
};

export default config;

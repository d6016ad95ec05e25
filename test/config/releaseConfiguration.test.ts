import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import packageJson from '../../package.json';

// These tests read the native projects that `expo prebuild` generates in a temporary copy.

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'src/assets'];
const PREBUILD_TIMEOUT_MS = 300_000;
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

let copyDirectory: string;

function runExpo(commandArguments: string[], environment: Record<string, string> = {}) {
  const cliPath = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');
  return execFileSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: copyDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      WALKDOWN_ALLOW_INTERNET: '',
      ...environment,
    },
  });
}

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(copyDirectory, relativePath), 'utf8');
}

function readManifest() {
  return AndroidConfig.Manifest.readAndroidManifestAsync(path.join(copyDirectory, MANIFEST_PATH));
}

function listPermissions(
  { manifest }: AndroidConfig.Manifest.AndroidManifest,
  state: 'kept' | 'removed',
) {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (state === 'removed'))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

beforeAll(() => {
  copyDirectory = mkdtempSync(path.join(tmpdir(), 'walkdown-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(copyDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(copyDirectory, { recursive: true }));

describe('Android', () => {
  it('requests only CAMERA and VIBRATE', async () => {
    expect(listPermissions(await readManifest(), 'kept')).toEqual(['CAMERA', 'VIBRATE']);
  });

  it('removes the permissions that libraries merge in', async () => {
    expect(listPermissions(await readManifest(), 'removed')).toEqual(
      expect.arrayContaining([
        'ACCESS_NETWORK_STATE',
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  it('adds only INTERNET when WALKDOWN_ALLOW_INTERNET is 1', () => {
    // Introspection starts from an existing native project, so it runs on the project itself.
    const output = runExpo(['config', PROJECT_DIRECTORY, '--type', 'introspect', '--json'], {
      WALKDOWN_ALLOW_INTERNET: '1',
    });
    const { manifest } = JSON.parse(output)._internal.modResults.android;

    expect(listPermissions(manifest, 'kept')).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  it('turns backup off and refers to the extraction rules', async () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])("excludes the app's files from %s", (section) => {
    const rules = readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml');

    expect(rules).toMatch(
      new RegExp(`<${section}>.*<exclude domain="file" path="\\." />.*</${section}>`, 's'),
    );
  });

  it('builds expo-camera from source without the barcode scanner', () => {
    expect(readGeneratedFile('android/gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false',
    );
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });

  it('removes the ML Kit download request', () => {
    expect(readGeneratedFile(MANIFEST_PATH)).toContain(
      '"com.google.mlkit.vision.DEPENDENCIES" tools:node="remove"',
    );
  });

  it('has no update service', () => {
    expect(readGeneratedFile(MANIFEST_PATH)).toContain(
      '"expo.modules.updates.ENABLED" android:value="false"',
    );
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readGeneratedFile('ios/Walkdown/Info.plist');
  const readAppDelegate = () => readGeneratedFile('ios/Walkdown/AppDelegate.swift');

  it('has no usage description but the camera', () => {
    expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual(['NSCameraUsageDescription']);
  });

  it.each([
    ['en', 'uses the camera'],
    ['nl', 'gebruikt de camera'],
  ])('explains the camera in %s', (language, expectedText) => {
    expect(
      readGeneratedFile(`ios/Walkdown/Supporting/${language}.lproj/InfoPlist.strings`),
    ).toContain(expectedText);
  });

  it('declares no tracking and no collected data', () => {
    const privacyManifest = readGeneratedFile('ios/Walkdown/PrivacyInfo.xcprivacy');

    expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(privacyManifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  it.each(['DiskSpace', 'FileTimestamp'])('declares the %s API category', (category) => {
    expect(readGeneratedFile('ios/Walkdown/PrivacyInfo.xcprivacy')).toContain(
      `NSPrivacyAccessedAPICategory${category}`,
    );
  });

  it('adopts the scene lifecycle', () => {
    expect(readInfoPlist()).toContain('EXExpoAppSceneDelegate');
    expect(readAppDelegate()).toContain('ExpoReactNativeFactoryProvider');
  });

  it('excludes the documents directory from backup at launch', () => {
    expect(readAppDelegate()).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*let delegate/s,
    );
  });

  it('does not expose the documents directory to the Files app', () => {
    expect(readInfoPlist()).not.toMatch(/UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/);
  });

  it('leaves the barcode scanner out', () => {
    expect(JSON.parse(readGeneratedFile('ios/Podfile.properties.json'))).toMatchObject({
      'expo.camera.barcode-scanner-enabled': 'false',
    });
  });
});

import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'] as const;

/** Source maps give a project file as its path from the project root, after a slash. */
const RELEASE_ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string; ext: string }[] }>;
}

type AssetMap = Record<string, { name: string; type: string; fileHashes: string[] }>;

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function formatFileSize(relativePath: string): string {
  return `${(statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size / 1e6).toFixed(2)} MB`;
}

function exportBundles(): void {
  const exportArguments = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}

function assertReleaseSources(bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // Guards the check below against a change in the format of source paths.
  if (!sources.includes(RELEASE_ENTRY_SOURCE)) {
    throw new Error(`The source map of ${bundlePath} does not list ${RELEASE_ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${forbiddenSources.join(', ')}`);
  }
}

function reportBundle(platform: Platform): void {
  const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const assetMapEntries = Object.values(readJson<AssetMap>('assetmap.json'));
  assertReleaseSources(bundle);

  console.log(`\n${platform}: ${formatFileSize(bundle)} of bytecode, nothing from dev/ or test/`);
  for (const font of assets.filter(({ ext }) => ext === 'ttf' || ext === 'otf')) {
    const fileHash = path.basename(font.path);
    const entry = assetMapEntries.find(({ fileHashes }) => fileHashes.includes(fileHash));
    console.log(`  ${entry?.name ?? fileHash}.${font.ext}: ${formatFileSize(font.path)}`);
  }
}

exportBundles();
PLATFORMS.forEach(reportBundle);

// Usage: npm run -s handover:sample -- DIRECTORY [--language en|nl]
import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { type Browser, chromium } from '@playwright/test';

import { version as appVersion } from '../../package.json';
import { openDatabase } from '../../src/database/openDatabase';
import { type Language, LANGUAGES } from '../../src/domain/settings';
import { createBackup } from '../../src/services/backup/createBackup';
import { createHandoverPackage } from '../../src/services/handover/createHandoverPackage';
import { createReport } from '../../src/services/handover/createReport';
import { createLaunchOptions } from '../browser/findChromium';
import { seedDemoData } from '../demo/seedDemoData';
import { createChromiumMedia } from '../stand-ins/chromiumMedia';
import { createDiskFileStore } from '../stand-ins/diskFileStore';
import { createInMemorySqlite } from '../stand-ins/inMemorySqlite';

function parseArguments() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { language: { type: 'string', default: 'en' } },
  });
  const [directory] = positionals;
  const language = LANGUAGES.find((code) => code === values.language);
  if (directory === undefined || positionals.length > 1 || language === undefined) {
    throw new Error(`Usage: handover:sample -- DIRECTORY [--language ${LANGUAGES.join('|')}]`);
  }
  // npm runs a script in the package's directory and records the caller's in INIT_CWD.
  const callerDirectory = String(process.env.INIT_CWD ?? '.');
  return { outputDirectory: path.resolve(callerDirectory, directory), language };
}

/** Returns the function that generates each file, by its name in the output directory. */
async function createFileGenerators(
  browser: Browser,
  storageDirectory: string,
  language: Language,
) {
  const files = createDiskFileStore(storageDirectory);
  const { renderJpeg, resizeImage, printToPdf } = await createChromiumMedia(browser, files);
  const { database } = await openDatabase(createInMemorySqlite());
  const context = {
    database,
    files,
    images: { resizeImage },
    documents: { printToPdf },
    getNow: () => new Date(),
    createId: randomUUID,
    appVersion,
  };

  const { projectId } = await seedDemoData(context, { renderJpeg });
  const input = { scope: { kind: 'project', projectId }, language, delimiter: ';' } as const;
  return {
    'report.pdf': () => createReport(context, input),
    'handover.zip': () => createHandoverPackage(context, input),
    'backup.zip': () => createBackup(context, projectId),
  };
}

async function writeHandoverSample(): Promise<void> {
  const { outputDirectory, language } = parseArguments();
  await fs.mkdir(outputDirectory, { recursive: true });
  const browser = await chromium.launch(createLaunchOptions());
  const storageDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'walkdown-'));
  try {
    const generatorsByName = await createFileGenerators(browser, storageDirectory, language);
    // Writing an archive clears the export directory, so each file is copied before the next.
    for (const [name, generateFile] of Object.entries(generatorsByName)) {
      const { uri } = await generateFile();
      const outputPath = path.join(outputDirectory, name);
      await fs.copyFile(fileURLToPath(uri), outputPath);
      console.log(outputPath);
    }
  } finally {
    await browser.close();
    await fs.rm(storageDirectory, { recursive: true });
  }
}

writeHandoverSample().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

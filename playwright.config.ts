import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './dev/browser/findChromium';
import { DEV_SERVER_URL, PREVIEW_PATH } from './dev/browser/previewUrl';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  // The first test waits for a cold Metro bundle, which takes minutes on two cores.
  timeout: 420_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: DEV_SERVER_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: createLaunchOptions(),
  },
  webServer: {
    command: 'npm run dev',
    cwd: __dirname,
    url: `${DEV_SERVER_URL}${PREVIEW_PATH}`,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});

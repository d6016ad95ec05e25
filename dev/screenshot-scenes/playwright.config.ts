import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const PHONE = { width: 390, height: 844 };

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results/scenes',
  fullyParallel: true,
  workers: 2,
  projects: [
    { name: 'light-en', use: { viewport: PHONE, colorScheme: 'light', locale: 'en-GB' } },
    { name: 'dark-nl', use: { viewport: PHONE, colorScheme: 'dark', locale: 'nl-NL' } },
    {
      name: 'narrow-nl',
      grep: /@main/,
      use: { viewport: { width: 320, height: 640 }, locale: 'nl-NL' },
    },
    {
      name: 'tablet-en',
      grep: /@main/,
      use: { viewport: { width: 834, height: 1112 }, locale: 'en-GB' },
    },
  ],
});

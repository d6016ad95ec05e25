import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { createLaunchOptions } from '../browser/findChromium';

const ASSET_DIRECTORY = path.join(__dirname, '../../src/assets');
const SIZE_PIXELS = 1024;

interface IconVariant {
  fileName: string;
  /** Android can crop an icon layer to a circle, which a scale of 0.68 stays inside. */
  scale: number;
  /** Transparent when omitted. */
  background?: string;
  /** The custom properties of logo.svg. */
  colors: { building: string; badge: string; check: string };
}

const COLORS_ON_BLUE = { building: '#FFFFFF', badge: '#2FB463', check: '#FFFFFF' };

const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', scale: 1.02, background: '#12569B', colors: COLORS_ON_BLUE },
  { fileName: 'adaptive-icon.png', scale: 0.68, colors: COLORS_ON_BLUE },
  {
    fileName: 'monochrome-icon.png',
    scale: 0.68,
    colors: { building: '#FFFFFF', badge: '#FFFFFF', check: 'transparent' },
  },
  {
    fileName: 'splash-light.png',
    scale: 1,
    colors: { building: '#12569B', badge: '#17693A', check: '#FFFFFF' },
  },
  {
    fileName: 'splash-dark.png',
    scale: 1,
    colors: { building: '#8DBEF2', badge: '#7FD9A0', check: '#0E151D' },
  },
];

function createHtml(logoSvg: string, { scale, background = 'none', colors }: IconVariant): string {
  return `<style>
    body { margin: 0; overflow: hidden; background: ${background} }
    svg {
      display: block; transform: scale(${scale});
      --building: ${colors.building}; --badge: ${colors.badge}; --check: ${colors.check};
    }
  </style>${logoSvg}`;
}

async function renderIcons(): Promise<void> {
  const logoSvg = await readFile(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch(createLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: SIZE_PIXELS, height: SIZE_PIXELS } });
    for (const variant of VARIANTS) {
      await page.setContent(createHtml(logoSvg, variant));
      const outputPath = path.join(ASSET_DIRECTORY, variant.fileName);
      await page.screenshot({ path: outputPath, omitBackground: variant.background === undefined });
      console.log(path.relative(process.cwd(), outputPath));
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();

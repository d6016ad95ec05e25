import path from 'node:path';

import { type Page, test } from '@playwright/test';

import { selectLanguage } from '../../src/domain/settings';
import { createI18n } from '../../src/i18n/createI18n';
import { openPreview, setPreviewFault } from '../browser/openPreview';
import { createPreviewActions } from '../browser/previewActions';
import type { PreviewFault } from '../stand-ins/previewFaults';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots');
const ANIMATION_DURATION_MS = 1000;

function createSceneDriver(page: Page, locale: string, variantName: string) {
  const { t } = createI18n(selectLanguage([locale.slice(0, 2)]));
  const actions = createPreviewActions(page);

  /** Requires the query `demo` or `demo=long`. */
  async function openDashboard() {
    await actions.tapText(/^Harbour campus handover/);
    await actions.tapText(/^Main building/);
    await actions.waitForText(t('buildings.checkedLabel'));
  }

  return {
    ...actions,
    page,
    t,
    openDashboard,
    /** Requires the query `demo` or `demo=long`. */
    openRoom: async () => {
      await openDashboard();
      await actions.tapText(t('rooms.title'));
      await actions.tapText(/^Plant room/);
    },
    setFault: (fault: PreviewFault | null) => setPreviewFault(page, fault),
    /** Writes dev/screenshots/<variant>/<name>.png. */
    saveScreenshot: async (name: string) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
    },
  };
}

export type SceneDriver = ReturnType<typeof createSceneDriver>;

/**
 * Declares a test that opens the preview with query and runs in every language and theme.
 * A title that contains `@main` also runs at the narrowest and at the tablet width.
 */
export function defineScene(
  title: string,
  query: string,
  runScene: (app: SceneDriver) => Promise<void>,
) {
  test(title, async ({ page, locale }, testInfo) => {
    await openPreview(page, query);
    await runScene(createSceneDriver(page, locale ?? 'en', testInfo.project.name));
  });
}

import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/**
 * A user's actions in the preview. Covered screens stay in the document and dialogs come last in
 * it, so each action takes the last visible match.
 */
export function createPreviewActions(page: Page) {
  const getLastVisible = (locator: Locator) => locator.filter({ visible: true }).last();
  const getByText = (text: Name) => getLastVisible(page.getByText(text, { exact: true }));
  const getByRole = (role: Role, name: Name) =>
    getLastVisible(page.getByRole(role, { name, exact: true }));
  const tapButton = (name: Name) => getByRole('button', name).click();

  return {
    getByText,
    getByRole,
    waitForText: (text: Name) => getByText(text).waitFor(),
    tapText: (text: Name) => getByText(text).click(),
    tapButton,
    tapRole: (role: Role, name: Name) => getByRole(role, name).click(),
    typeText: (label: Name, text: string) =>
      getLastVisible(
        page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')),
      ).fill(text),
    /** Presses the button and answers the file picker that it opens. */
    pickFile: async (buttonName: Name, name: string, content: string | Buffer) => {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tapButton(buttonName),
      ]);
      await fileChooser.setFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      });
    },
    /** Presses the button and returns the file that it shares or saves. */
    downloadFile: async (buttonName: Name) => {
      const [download] = await Promise.all([page.waitForEvent('download'), tapButton(buttonName)]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
    scrollToText: (text: Name) => getByText(text).evaluate((element) => element.scrollIntoView()),
  };
}

export type PreviewActions = ReturnType<typeof createPreviewActions>;

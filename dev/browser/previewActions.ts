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

  return {
    getByText,
    getByRole,
    waitForText: (text: Name) => getByText(text).waitFor(),
    tapText: (text: Name) => getByText(text).click(),
    tapButton: (name: Name) => getByRole('button', name).click(),
    tapRole: (role: Role, name: Name) => getByRole(role, name).click(),
    typeText: (label: Name, text: string) =>
      getLastVisible(
        page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')),
      ).fill(text),
    scrollToText: (text: Name) => getByText(text).evaluate((element) => element.scrollIntoView()),
  };
}

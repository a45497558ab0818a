import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Asserts that the visible screen meets WCAG 2.1 AA, and saves its picture for review. */
export async function checkScreen(page: Page, name: string) {
  await page.screenshot({ path: `.cache/screens/${name}.png` });
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .setLegacyMode()
    .analyze();
  expect(
    violations.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) })),
  ).toEqual([]);
}

/** Screens behind the current one stay in the document, so text lookups must skip them. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await page.getByRole('button', { name: `${fieldLabel}, ` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionLabel, exact: true }).click();
}

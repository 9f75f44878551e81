import type { Page } from 'playwright-core';

/** `name` can be a part of the button's name, such as a row's title. */
export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).first().click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label }).fill(text);
}

/** Screens below the current one stay mounted, so only a visible match counts. */
export function waitForText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function scrollToText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
}

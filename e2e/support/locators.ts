import type { Page } from '@playwright/test';

// Role locators exclude the inactive screens that a stack keeps mounted.
export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Starts on any tab. */
export async function openAccountRow(page: Page, name: RegExp) {
  await openTab(page, 'Account');
  await getButton(page, name).click();
}

import { expect, type Page } from '@playwright/test';
import { getButton, getField, openAccountRow, openTab } from './locators';

/** Opens the customer's thread list from any tab. */
export async function openSupport(page: Page) {
  await openAccountRow(page, /^Support/);
}

/** Opens the admin's waiting thread whose row contains `text`, from any tab. */
export async function openInboxThread(page: Page, text: string) {
  await openTab(page, 'Support');
  await page.getByRole('button', { name: text }).click();
}

export function getMessage(page: Page, text: string | RegExp) {
  return page.getByRole('log').getByText(text);
}

/** Sends `text` in the open thread, as customer or admin, and waits until the server has stored it. */
export async function sendSupportMessage(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  const response = page.waitForResponse(
    candidate =>
      candidate.request().method() === 'POST' &&
      /\/support\/threads(\/\d+\/messages)?$/.test(candidate.url()),
  );
  await getButton(page, 'Send').click();
  expect((await response).status()).toBe(200);
}

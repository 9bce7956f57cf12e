import { expect, type Page } from '@playwright/test';
import type { DevApi } from '../../dev/client/devApi';
import { getButton } from './locators';

/** Presses the button that sends a code, and returns the code from the mail or SMS. */
export async function requestCode(
  page: Page,
  devApi: DevApi,
  buttonName = 'Text me a code',
) {
  await getButton(page, buttonName).click();
  await expect(getButton(page, 'Resend')).toBeVisible();
  await devApi.runJobs();
  return (await devApi.listMessages())
    .findLast(({ text }) => /^\d{6} is your/.test(text))
    .text.slice(0, 6);
}

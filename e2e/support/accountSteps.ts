import { LIMITS } from '@noonplate/contracts/constants';
import { expect, type Page } from '@playwright/test';
import { getButton, getField, openAccountRow } from './locators';
import { saveScreenshot } from './screenshots';

export const LONGEST_PROFILE = {
  name: 'Maximiliana-Alexandrina '.padEnd(LIMITS.nameLength, 'Wolfeschlegel'),
  // SMTP limits the local part to 64 characters.
  email: `${''.padEnd(64, 'maximiliana')}@students.engineering.example.edu`,
};

export async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Starts on any tab. */
export async function openSettings(page: Page) {
  await openAccountRow(page, /^Settings/);
}

/** Starts on Delete account and ends on its confirmation. */
export async function submitDeletion(page: Page, password: string) {
  await getField(page, 'Current password').fill(password);
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await expectHeading(page, 'Account deleted');
}

/** Submits a form that is expected to be refused, and captures `<name>-error`. */
export async function captureSubmitError(
  page: Page,
  name: string,
  buttonName: string,
  expectedMessages: (string | RegExp)[],
) {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('alert')).toHaveText(expectedMessages);
  await saveScreenshot(page, `${name}-error`);
}

/** Unlike `captureQueryScreen`, fails only `urlPattern`, since `openScreen` depends on other reads. */
export async function captureLoadError(
  page: Page,
  name: string,
  urlPattern: string,
  openScreen: () => Promise<unknown>,
) {
  await page.route(urlPattern, route => route.fulfill({ status: 500 }));
  await openScreen();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot(page, `${name}-error`);
  await page.unroute(urlPattern);
  await getButton(page, 'Retry').click();
}

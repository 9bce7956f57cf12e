import { expect, type Page } from '@playwright/test';
import { getButton, getField } from './locators';

/** Fills and submits the New address form. */
export async function saveAddress(page: Page, street: string, zip: string) {
  await getField(page, 'Street address').fill(street);
  await getField(page, 'ZIP code').fill(zip);
  await getButton(page, 'Save address').click();
  await expect(getField(page, 'Street address')).toBeHidden();
}

/** On the Delivery days screen, selects the address or "Day off" that matches `choiceName`. */
export async function assignWeekdays(
  page: Page,
  weekdayNames: string[],
  choiceName: string,
) {
  for (const weekdayName of weekdayNames) {
    await page.getByRole('button', { name: weekdayName }).click();
    await page.getByRole('radio', { name: choiceName }).click();
  }
}

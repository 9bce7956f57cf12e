import { expect, type Page } from '@playwright/test';
import { getButton, getField } from './locators';

export function getCapField(page: Page, dishName: string) {
  return getField(page, `Portion cap for ${dishName}`);
}

/** Starts on Menu, and adds the dish to the selected date's draft. */
export async function addMenuDish(page: Page, dishName: string) {
  await getButton(page, 'Add a dish').click();
  const sheet = page.getByRole('dialog');
  const row = sheet.getByRole('button', { name: dishName });
  await sheet.getByRole('textbox', { name: 'Search dishes' }).fill(dishName);
  await row.click();
  await expect(
    row.getByRole('img', { name: 'Added', exact: true }),
  ).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getCapField(page, dishName)).toBeVisible();
}

export async function publishMenu(
  page: Page,
  expectedEffect = 'No existing order is affected.',
) {
  await getButton(page, 'Publish menu').click();
  await expect(page.getByRole('dialog')).toContainText(expectedEffect);
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
}

/** Starts on Review. */
export async function overridePick(
  page: Page,
  customerName: string,
  dishName: string,
) {
  await getField(page, 'Customer or dish').fill(customerName);
  await expect(
    page.getByRole('radio', { name: 'All 1', exact: true }),
  ).toBeVisible();
  const row = page.getByRole('button', { name: customerName });
  await row.click();
  const option = page
    .getByRole('dialog')
    .getByRole('button', { name: dishName });
  await option.click();
  await expect(row.filter({ hasText: 'Chosen by chef' })).toContainText(
    dishName,
  );
}

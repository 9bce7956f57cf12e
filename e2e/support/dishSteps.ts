import { fileURLToPath } from 'node:url';
import { expect, type Page } from '@playwright/test';
import { getButton, getField } from './locators';

const PHOTO_PATH = fileURLToPath(
  new URL('../../dev/seed/pictures/shrimp-pad-thai.webp', import.meta.url),
);

export function openDishes(page: Page) {
  return page.getByRole('tab', { name: 'Dishes' }).click();
}

export async function openDish(page: Page, dishName: string) {
  await openDishes(page);
  await getField(page, 'Dish, ingredient or tag').fill(dishName);
  await page.getByRole('button', { name: dishName }).click();
}

export async function fillDishFields(
  page: Page,
  textByLabel: Record<string, string>,
) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getField(page, label).fill(text);
  }
}

export async function addDishPhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photo').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(getButton(page, 'Change photo')).toBeVisible();
}

/** `findingName` is such as "Milk in butter". */
export function getFindingButton(
  page: Page,
  findingName: string,
  action: 'Declare' | 'Dismiss',
) {
  return page
    .getByRole('group', { name: findingName })
    .getByRole('button', { name: action });
}

/** Saves a dish form that affects no order, and waits for the dish's detail. */
export async function saveDish(page: Page) {
  await getButton(page, 'Save dish').click();
  await expect(getButton(page, 'Edit dish')).toBeVisible();
}

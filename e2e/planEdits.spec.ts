import { expect, openApp, saveScreenshot, test } from './support';
import { saveAddress } from './support/addressSteps';
import { getButton, getField, openAccountRow } from './support/locators';
import {
  completeAddress,
  completePreferences,
  goToStep,
} from './support/onboardingSteps';
import { getTodayOrder } from './support/orderSteps';
import { listSeedDishes } from './support/seedDishes';

test('a new peanut allergy replaces planned peanut dishes and warns about the locked one', async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer();
  const peanutDishNames = [];
  for (const { order } of [
    await customer.get('/today'),
    ...(await customer.get('/week')).days,
  ]) {
    const dish = listSeedDishes(order).find(
      ({ isOnMenu, allergens }) => isOnMenu && allergens.includes('peanuts'),
    );
    if (dish) {
      await customer.post(`/orders/${order.id}/swap`, { dishId: dish.id });
      peanutDishNames.push(dish.name);
    }
  }
  const [lockedDishName, ...openDishNames] = peanutDishNames;
  expect(openDishNames.length).toBeGreaterThan(0);
  await clock.advanceTo('09:31');
  await openApp(page, customer);
  await openAccountRow(page, /^Diet and allergies/);
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await getButton(page, 'Save changes').click();

  const sheet = page.getByRole('dialog');
  await expect(
    sheet.getByText(`Do not eat the ${lockedDishName}`),
  ).toBeVisible();
  await expect(sheet.getByText(/^Replaces/)).toContainText(openDishNames);
  await expect(getButton(page, 'Close')).toBeDisabled();
  await saveScreenshot(page, 'preferences-do-not-eat');
  await getButton(page, "I won't eat it").click();
  await expect(sheet).toBeHidden();
  const { days } = await customer.get('/week');
  expect(days.flatMap(day => day.order.dish.allergens)).not.toContain(
    'peanuts',
  );
});

test('a stale preferences form reloads with its edits, and removing an allergen requires a confirmation', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.createCustomer();
  const sesameCheckbox = page.getByRole('checkbox', { name: 'Sesame' });
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, customer);
  await openAccountRow(page, /^Diet and allergies/);
  await page.getByRole('checkbox', { name: 'Soy' }).click();
  await getField(page, 'Calories per meal').fill('700');
  await customer.put('/preferences', {
    ...(await customer.get('/preferences')),
    allergens: ['sesame'],
    diets: ['halal'],
    dislikes: ['olives'],
  });
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('changed on another device')).toBeVisible();
  await expect(sesameCheckbox).toBeChecked();
  await saveScreenshot(page, 'preferences-stale');

  await sesameCheckbox.click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Preferences saved')).toBeVisible();
  expect(await customer.get('/preferences')).toMatchObject({
    allergens: ['soy'],
    diets: ['halal'],
    dislikes: ['olives'],
    calorieTarget: 700,
  });
});

test('open orders follow an address edit and move to the default on deletion', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.createCustomer();
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, customer);
  await openAccountRow(page, /^Addresses/);
  await getButton(page, /^Office/).click();
  await getField(page, 'Street address').fill('20 W 34th St');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('dialog').getByText('20 W 34th St')).toHaveCount(
    8,
  );
  await getButton(page, 'Done').click();

  await getButton(page, 'Add address').click();
  await saveAddress(page, '5 W 29th St', '10001');
  await getButton(page, 'Make default').click();
  await expect(page.getByText('Default address changed')).toBeVisible();
  await getButton(page, 'Delete 20 W 34th St').click();
  await getButton(page, 'Delete address').click();
  await getButton(page, 'Done').click();
  expect((await getTodayOrder(customer)).address.street).toBe('5 W 29th St');

  await getButton(page, /^Delete/).click();
  await expect(page.getByText('This is your only address.')).toBeVisible();
});

test('editing the saved address during onboarding updates it', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.signUp();
  await openApp(page, customer);
  await completePreferences(page);
  await completeAddress(page);
  await goToStep(page, 4, 'Back');
  await getField(page, 'Street address').fill('20 W 34th St');
  await goToStep(page, 5);

  expect((await customer.get('/addresses')).items).toMatchObject([
    { street: '20 W 34th St' },
  ]);
});

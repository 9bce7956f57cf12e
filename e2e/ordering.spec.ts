import type { Page } from '@playwright/test';
import {
  expect,
  openApp,
  saveScreenshot,
  setDeviceSettings,
  test,
  type TestSession,
} from './support';
import { getButton } from './support/locators';
import { getAlternatives, getTodayOrder } from './support/orderSteps';
import { listSeedDishes } from './support/seedDishes';

const TILE_NAMES = ['Swap', 'Address', 'Skip today', 'Cancel'];

async function expectTilesDisabled(page: Page) {
  for (const name of TILE_NAMES) {
    await expect(getButton(page, name)).toBeDisabled();
  }
}

async function addPeanutFavorites(customer: TestSession) {
  const dishes = listSeedDishes(await getTodayOrder(customer)).filter(dish =>
    dish.allergens.includes('peanuts'),
  );
  for (const { id, name } of dishes) {
    expect((await customer.put(`/favorites/${id}`)).dish.name).toBe(name);
  }
  return dishes;
}

test('acceptance 2: the Swap sheet offers no peanut dish to a customer with a peanut allergy', async ({
  page,
  accounts,
}) => {
  // Control: without the allergy, a peanut favorite on today's menu ranks first.
  const control = await accounts.createCustomer();
  await addPeanutFavorites(control);
  for (const { date } of (await control.get('/week')).days) {
    await control.post(`/days/${date}/skip`);
  }
  const controlOrder = await getTodayOrder(control);
  const { items } = await control.get(
    `/orders/${controlOrder.id}/alternatives`,
  );
  expect([
    ...controlOrder.dish.allergens,
    ...items[0].dish.allergens,
  ]).toContain('peanuts');

  const customer = await accounts.createCustomer({
    preferences: { allergens: ['peanuts'] },
  });
  const peanutDishes = await addPeanutFavorites(customer);
  await openApp(page, customer);
  await getButton(page, 'Swap').click();

  await expect(getAlternatives(page)).toHaveCount(3);
  await expect(page.getByText('None of these lists peanuts.')).toBeVisible();
  await expect(page.getByText(/Contains .*peanuts/)).toHaveCount(0);
  for (const { name } of peanutDishes) {
    await expect(page.getByText(name)).toHaveCount(0);
  }
});

test('acceptance 3: a swap at 09:29 shows the new dish as confirmed', async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer();
  await clock.advanceTo('09:29');
  const order = await getTodayOrder(customer);
  const [{ dish }] = (await customer.get(`/orders/${order.id}/alternatives`))
    .items;
  await openApp(page, customer);
  await getButton(page, 'Swap').click();
  await getButton(page, `Ingredients of ${dish.name}`).click();
  await expect(page.getByText(dish.ingredients.join(', '))).toBeVisible();
  await getAlternatives(page).filter({ hasText: dish.name }).click();

  await expect(page.getByRole('heading', { name: dish.name })).toBeVisible();
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  expect(await getTodayOrder(customer)).toMatchObject({
    state: 'confirmed',
    dishId: dish.id,
  });
});

test('acceptance 4: at 09:31 the order is locked and its actions are disabled', async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer();
  await clock.advanceTo('09:31');
  await openApp(page, customer);

  await expect(page.getByText('Locked', { exact: true })).toBeVisible();
  await expectTilesDisabled(page);
  expect((await getTodayOrder(customer)).state).toBe('locked');
});

test('offline, the actions are disabled and Today locks when the countdown ends', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.createCustomer();
  await page.clock.install();
  await openApp(page, customer);
  await expect(page.getByText(/^1 h 1\d min to change$/)).toBeVisible();
  await setDeviceSettings(page, { isAirplaneMode: true });
  await expectTilesDisabled(page);
  await expect(getButton(page, 'Review and confirm')).toBeDisabled();

  await page.clock.fastForward('01:15:00');
  await expect(page.getByText('Locked', { exact: true })).toBeVisible();
  await expect(page.getByText(/to change$/)).toBeHidden();
});

test('a skip refused with 409 shows the reason and reloads the order', async ({
  page,
  accounts,
  clock,
}) => {
  await openApp(page, await accounts.createCustomer());
  await expect(getButton(page, 'Skip today')).toBeEnabled();
  await clock.setTime('09:30');
  await getButton(page, 'Skip today').click();

  await expect(page.getByRole('alert')).toContainText("It's past 9:30");
  await expect(page.getByText('Payment in progress')).toBeVisible();
  await expectTilesDisabled(page);
  await saveScreenshot(page, 'today-refused');
});

test('the meal card lists every ingredient and toggles the favorite', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.createCustomer();
  const { dish } = await getTodayOrder(customer);
  await openApp(page, customer);
  await page.getByRole('checkbox', { name: `Favorite ${dish.name}` }).click();
  await expect
    .poll(async () => (await customer.get('/favorites')).items)
    .toMatchObject([{ dishId: dish.id }]);

  await getButton(page, 'Ingredients and details').click();
  await expect(page.getByText(dish.ingredients.join(', '))).toBeVisible();
  await expect(page.getByText('traces are possible')).toBeVisible();
});

test('one tap skips today, and Undo confirms the same dish', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.createCustomer();
  const { dishId } = await getTodayOrder(customer);
  await openApp(page, customer);
  await getButton(page, 'Skip today').click();
  await expect(page.getByText('You skipped this day.')).toBeVisible();
  expect((await getTodayOrder(customer)).state).toBe('skipped');
  await saveScreenshot(page, 'today-skipped');

  await getButton(page, 'Undo').click();
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  expect(await getTodayOrder(customer)).toMatchObject({
    state: 'confirmed',
    dishId,
  });
});

test('Cancel asks first, and the cancelled meal can be ordered again', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.createCustomer();
  await openApp(page, customer);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep meal').click();
  expect((await getTodayOrder(customer)).state).toBe('recommended');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel meal').click();
  await expect(page.getByText('Meal canceled')).toBeVisible();
  expect((await getTodayOrder(customer)).state).toBe('cancelled');

  await getButton(page, 'Order this meal').click();
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
});

test("the Address sheet changes only today's order", async ({
  page,
  accounts,
}) => {
  const customer = await accounts.createCustomer();
  const home = await customer.post('/addresses', {
    label: 'home',
    street: '88 Bedford St',
    zip: '10014',
    windowStart: '18:00',
    windowEnd: '19:00',
  });
  await openApp(page, customer);
  await getButton(page, 'Address').click();
  await getButton(page, 'Add address').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('radio', { name: '12 W 31st St' })).toBeChecked();
  await page.getByRole('radio', { name: '88 Bedford St' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Home · 6:00–7:00 PM')).toBeVisible();
  expect((await getTodayOrder(customer)).addressId).toBe(home.id);
  expect((await customer.get('/week')).days[0].order.address.label).toBe(
    'office',
  );
});

test.describe('with the phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('Today is March 10 for a Los Angeles address at 2027-03-11T02:00Z', async ({
    page,
    accounts,
    devApi,
  }) => {
    const customer = await accounts.createCustomer({ zip: '90012' });
    const now = new Date('2027-03-11T02:00:00Z');
    await devApi.setTime(now);
    await page.clock.install({ time: now });
    await openApp(page, customer);

    await expect(page.getByText('Wednesday, March 10')).toBeVisible();
    await expect(page.getByText('Good evening')).toBeVisible();
    await page.getByRole('tab', { name: 'Week' }).click();
    await expect(
      page.getByRole('button', { name: /^\w{3} \d+ / }).first(),
    ).toHaveAccessibleName(/^Thu 11/);
  });
});

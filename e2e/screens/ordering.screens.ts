import {
  expect,
  openApp,
  saveScreenshot,
  setDeviceSettings,
  test,
} from '../support';
import { getButton, getField, openAccountRow } from '../support/locators';
import { getAlternatives, getTodayOrder } from '../support/orderSteps';
import { captureQueryScreen, captureScreen } from './captureStates';
import { createLongTextCustomer } from './longTextCustomer';

/** The pick reasons of a customer without ratings, favorites or a calorie target. */
const REASON_TEXTS = {
  popular: 'Popular with other customers.',
  variety: 'Something different this week.',
  preference_match: 'Fits your preferences.',
};

test('Today, its sheets, Checkout and Preferences', async ({
  page,
  accounts,
  devApi,
}) => {
  const customer = await createLongTextCustomer(accounts);
  await devApi.creditWallet({
    userId: customer.user.id,
    coins: 300,
    cashCents: 500,
  });
  await captureQueryScreen(page, 'today', () => openApp(page, customer));
  await expect(getButton(page, 'Increase meals')).toBeDisabled();
  const { dish, reason } = await getTodayOrder(customer);
  expect(REASON_TEXTS).toHaveProperty(reason);
  await expect(page.getByText(REASON_TEXTS[reason])).toBeVisible();
  await expect(page.getByText(`Chef's note · ${dish.chefNote}`)).toBeVisible();
  await expect(page.getByText(`${dish.calories}calories`)).toBeVisible();
  expect(dish.allergens).not.toEqual([]);
  await expect(page.getByText(/^Contains /)).toHaveText(
    dish.allergens.map(allergen => `Contains ${allergen}`),
  );

  await getButton(page, 'Ingredients and details').click();
  await expect(page.getByText('traces are possible')).toBeVisible();
  await saveScreenshot(page, 'meal-ingredients');
  await getButton(page, 'Close').click();

  await getButton(page, 'Swap').click();
  await expect(getAlternatives(page)).toHaveText([
    /6 × \$/,
    /6 × \$/,
    /6 × \$/,
  ]);
  await saveScreenshot(page, 'swap');
  await getButton(page, 'Close').click();

  await getButton(page, 'Cancel').click();
  await saveScreenshot(page, 'cancel-meal');
  await getButton(page, 'Keep meal').click();

  await captureQueryScreen(page, 'checkout', () =>
    getButton(page, 'Review and confirm').click(),
  );
  await expect(page.getByRole('listitem')).toHaveText([
    /Coins/,
    /Wallet/,
    /Visa/,
  ]);
  await getButton(page, 'Back').click();

  // The Swap sheet has cached the preferences.
  await page.reload();
  await captureQueryScreen(page, 'preferences', async () => {
    await openAccountRow(page, /^Diet and allergies/);
  });
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await expect(page.getByText('dishes with peanuts')).toBeVisible();
  await saveScreenshot(page, 'preferences-allergy-removal');
  await getButton(page, 'Keep').click();
  await getField(page, 'Calories per meal').fill('90');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Enter a whole number from 300')).toBeInViewport({
    ratio: 1,
  });
  await saveScreenshot(page, 'preferences-invalid');
});

test('a link to a later order opens its day', async ({
  page,
  accounts,
  devApi,
}) => {
  const customer = await accounts.createCustomer();
  await devApi.creditWallet({ userId: customer.user.id, cashCents: 2500 });
  const { order } = (await customer.get('/week')).days[1];
  const orderPattern = `**/api/orders/${order.id}`;
  await page.route('**/api/week', route => route.fulfill({ status: 500 }));
  let failOrderRequest;
  const failure = new Promise(resolve => (failOrderRequest = resolve));
  await page.route(orderPattern, route =>
    failure.then(() => route.fulfill({ status: 500 })),
  );
  await openApp(page, customer);
  await expect(getButton(page, 'Swap')).toBeVisible();

  // This screen redirects once the order has loaded, so its regular state is the spinner.
  await page.goto(`/#noonplate://orders/${order.id}/day`);
  await expect(page.getByRole('heading', { name: 'Your meal' })).toBeVisible();
  await saveScreenshot(page, 'order-day');
  await setDeviceSettings(page, { isAirplaneMode: true });
  await expect(page.getByText('No connection')).toBeVisible();
  await saveScreenshot(page, 'order-day-offline');
  await setDeviceSettings(page, { isAirplaneMode: false });
  failOrderRequest();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot(page, 'order-day-error');
  await page.unroute(orderPattern);
  await getButton(page, 'Retry').click();

  await expect(page.getByText("Thursday's meal")).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot(page, 'day-error');
  await page.unroute('**/api/week');
  await getButton(page, 'Retry').click();
  await expect(
    page.getByRole('heading', { name: order.dish.name }),
  ).toBeVisible();
  await captureScreen(page, 'day');

  await getButton(page, 'Review and confirm').click();
  await expect(page.getByText('Earlier meals use your coins')).toBeVisible();
  await saveScreenshot(page, 'checkout-later-day');
});

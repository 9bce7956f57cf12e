import type { Page } from '@playwright/test';
import {
  expect,
  openApp,
  saveScreenshot,
  test,
  TEST_CARD_NUMBERS,
  type TestSession,
} from './support';
import {
  addPeanuts,
  deliverTodayOrder,
  getTodayOrder,
} from './support/orderSteps';
import { CARD_NUMBER, listChargedCents } from './support/paymentSteps';
import { listSeedDishes } from './support/seedDishes';

async function openAppWithPush(page: Page, customer: TestSession) {
  const deviceResponse = page.waitForResponse(response =>
    response.url().endsWith('/devices'),
  );
  await openApp(page, customer);
  await deviceResponse;
}

test('acceptance 5: a skipped day creates no charge and no wallet transaction', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  // After today's cutoff the schedule starts tomorrow.
  await clock.advanceTo('10:00');
  const customer = await accounts.createCustomer({ cardNumber: CARD_NUMBER });
  const control = await accounts.createCustomer();
  await devApi.creditWallet({
    userId: customer.user.id,
    coins: 100,
    cashCents: 200,
  });
  const initialTransactions = await customer.get('/wallet/transactions');
  await openApp(page, customer);
  await page.getByRole('tab', { name: 'Week' }).click();
  await page.getByRole('button', { name: 'Wed 3' }).click();
  await page.getByRole('button', { name: 'Skip day' }).click();
  await expect(page.getByText('You skipped this day.')).toBeVisible();

  await clock.advanceTo('09:31', 1);
  await page.reload();

  await expect(page.getByText('Ordering closed at 9:30 AM ET.')).toBeVisible();
  expect((await getTodayOrder(control)).paymentStatus).toBe('paid');
  expect(await getTodayOrder(customer)).toMatchObject({
    state: 'skipped',
    paymentStatus: null,
  });
  expect(await listChargedCents(devApi)).toEqual([]);
  expect(await customer.get('/wallet/transactions')).toEqual(
    initialTransactions,
  );
  await saveScreenshot(page, 'today-skipped-closed');
});

test('acceptance 6: a $12 order takes 300 coins, $5 of wallet cash and $4 from the card', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  const customer = await accounts.createCustomer({ cardNumber: CARD_NUMBER });
  await devApi.creditWallet({
    userId: customer.user.id,
    coins: 300,
    cashCents: 500,
  });
  const { order } = await customer.get('/today');
  const [dish] = listSeedDishes(order).filter(
    ({ isOnMenu, priceCents }) => isOnMenu && priceCents === 1200,
  );
  await customer.post(`/orders/${order.id}/swap`, { dishId: dish.id });
  await openAppWithPush(page, customer);
  await page.getByRole('button', { name: 'Review payment' }).click();
  await expect(page.getByRole('listitem')).toHaveText([
    /Coins300 of 300 coins\$3\.00/,
    /WalletBalance \$5\.00\$5\.00/,
    /Visa ending 5556Covers the rest\$4\.00/,
  ]);
  await page.getByRole('button', { name: 'Done' }).click();

  await clock.advanceTo('09:31');

  await expect(
    page.getByRole('list', { name: 'How you paid' }).getByRole('listitem'),
  ).toHaveText([/Coins300 coins\$3\.00/, /Wallet\$5\.00/, /Card\$4\.00/]);
  expect(await customer.get('/wallet')).toMatchObject({
    coins: 0,
    cashCents: 0,
  });
  expect(await listChargedCents(devApi)).toEqual([400]);
  await saveScreenshot(page, 'today-paid');
});

test('acceptance 11: a declined card fails the order and shows a push', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  const customer = await accounts.createCustomer({
    cardNumber: TEST_CARD_NUMBERS.declined,
  });
  await devApi.creditWallet({
    userId: customer.user.id,
    coins: 300,
    cashCents: 500,
  });
  await openAppWithPush(page, customer);

  // The toast can expire before the jobs return, so wait for it concurrently.
  await Promise.all([
    page.getByText("Your payment didn't go through").waitFor({ timeout: 0 }),
    clock.advanceTo('09:31'),
  ]);

  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
  await expect(
    page.getByText("Your card was declined. You weren't charged"),
  ).toBeVisible();
  expect(await getTodayOrder(customer)).toMatchObject({
    state: 'failed',
    failReason: 'card_declined',
  });
  expect(await customer.get('/wallet')).toMatchObject({
    coins: 300,
    cashCents: 500,
  });
});

test('Checkout confirms the order without charging it', async ({
  page,
  accounts,
  devApi,
}) => {
  const customer = await accounts.createCustomer({ cardNumber: CARD_NUMBER });
  await openApp(page, customer);
  await page.getByRole('button', { name: 'Review and confirm' }).click();
  await expect(page.getByText('Visa ending 5556')).toBeVisible();
  await page.getByRole('button', { name: 'Confirm meal' }).click();

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  expect(await getTodayOrder(customer)).toMatchObject({
    state: 'confirmed',
    paymentStatus: null,
  });
  expect(await listChargedCents(devApi)).toEqual([]);
});

test('without notifications, Today polls a delivery and shows its refund', async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer();
  await clock.advanceTo('09:31');
  const { order } = await customer.get('/today');
  const courier = await accounts.signInAsCourier(order.courierId);
  await courier.post(`/courier/orders/${order.id}/start`);
  await page.clock.install();
  await openApp(page, customer, { notifications: 'denied' });
  await expect(
    page.getByRole('button', { name: 'Track delivery' }),
  ).toBeVisible();
  await saveScreenshot(page, 'today-on-the-way');

  await courier.post(`/courier/orders/${order.id}/fail`, { reason: 'damaged' });
  await page.clock.fastForward('00:30');

  await expect(
    page.getByText(
      `Your meal was damaged on the way. We put $${(order.subtotalCents / 100).toFixed(2)} back in your wallet.`,
    ),
  ).toBeVisible();
  await saveScreenshot(page, 'today-refunded');
});

test('a delivered order shows its time and photo, then its rating and its recall', async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer({
    preferences: { allergens: ['peanuts'] },
  });
  const order = await deliverTodayOrder(accounts, clock, customer);
  await openApp(page, customer);

  await expect(
    page.getByRole('button', { name: 'Delivered at 12:14 PM' }).locator('img'),
  ).toHaveAttribute('src', /photos\/proofs/);
  await expect(page.getByRole('button', { name: 'Rate meal' })).toBeEnabled();

  await customer.post('/ratings', { orderId: order.id, stars: 4 });
  await page.reload();
  await expect(
    page.getByLabel('You rated this meal 4 of 5 stars'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rate meal' })).toBeHidden();

  await addPeanuts(accounts, order.dish);
  await page.reload();
  await expect(page.getByText('Do not eat this meal')).toBeVisible();
});

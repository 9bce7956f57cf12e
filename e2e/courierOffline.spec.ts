import { expect, openApp, saveScreenshot } from './support';
import {
  disconnectNetwork,
  recallOrder,
  reconnectNetwork,
  courierTest as test,
} from './support/courierSteps';
import {
  expectProofPhoto,
  openStop,
  openTracking,
  startStop,
  takeProofPhoto,
} from './support/deliverySteps';
import { getButton } from './support/locators';
import { submitSignIn } from './support/onboardingSteps';
import { getTodayOrder } from './support/orderSteps';

const STREET = '77 W 29th St';

test('a delivery made offline at 12:05 survives a restart and is recorded once, at 12:05', async ({
  page,
  accounts,
  clock,
  devApi,
  courier,
}) => {
  const referrer = await accounts.createCustomer({
    cardNumber: '4000056655665556',
  });
  const customer = await accounts.createCustomer({
    referralCode: referrer.user.referralCode,
    address: { street: STREET },
  });
  await clock.advanceTo('09:30');
  await clock.advanceTo('12:00');
  const { order } = await customer.get('/today');
  const { order: nextOrder } = await referrer.get('/today');
  await page.clock.install();
  await disconnectNetwork(await openApp(page, courier));

  // The metro's orders exceed one courier's bag capacity and delivery windows.
  await expect(page.getByText(/^Late · /).first()).toBeVisible();
  await page
    .getByText(/^Pick up \d+ meals? for trip 2/)
    .scrollIntoViewIfNeeded();
  await expect(page.getByText('Back to the kitchen').first()).toBeInViewport();

  await openStop(page, courier, order);
  await startStop(page);
  await page.clock.fastForward('05:00');
  await takeProofPhoto(page);
  await getButton(page, 'Mark delivered').click();
  const banner = page.getByText(
    'Offline. 1 delivery will be sent when you reconnect.',
  );
  await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();

  await page.reload();
  const stopCard = page.getByRole('button', { name: STREET });
  await expect(banner).toBeVisible();
  await expect(stopCard).toContainText('Delivered 12:05 PM');
  await expect(stopCard).toContainText('Not sent yet');
  await openStop(page, courier, nextOrder);
  await startStop(page);
  await getButton(page, 'Back').click();

  // The first response is lost after the server has committed, so the request is repeated.
  const idempotencyKeys: string[] = [];
  await page.route('**/deliver', async route => {
    idempotencyKeys.push(route.request().headers()['idempotency-key']);
    const response = await route.fetch();
    await (idempotencyKeys.length === 1
      ? route.abort()
      : route.fulfill({ response }));
  });
  await clock.setTime('12:20');
  expect((await getTodayOrder(customer)).state).toBe('locked');
  await reconnectNetwork(page);
  await expect(stopCard).not.toContainText('Not sent yet');
  await expect(stopCard).toContainText('Delivered 12:05 PM');
  expect(idempotencyKeys).toEqual([expect.any(String), idempotencyKeys[0]]);

  await clock.advanceTo('12:21');
  expect(await getTodayOrder(customer)).toMatchObject({
    state: 'delivered',
    deliveredLocalTime: '12:05',
  });
  expect((await getTodayOrder(referrer)).state).toBe('out_for_delivery');
  expect(
    (await devApi.listMessages()).filter(
      ({ channel, kind, orderId }) =>
        channel === 'push' && kind === 'delivered' && orderId === order.id,
    ),
  ).toHaveLength(1);
  const { items } = await referrer.get('/wallet/transactions');
  expect(items.filter(({ type }) => type === 'coin_earn')).toMatchObject([
    { coins: 200, coinSource: 'referral' },
  ]);
  await openTracking(await openApp(page, customer));
  await expectProofPhoto(page);
});

test('a queued delivery of a recalled order is refused, blocks nothing, and stays visible until dismissed', async ({
  page,
  accounts,
  clock,
  courier,
}) => {
  const customer = await accounts.createCustomer({
    address: { street: STREET },
  });
  const nextCustomer = await accounts.createCustomer();
  await clock.advanceTo('09:30');
  await clock.advanceTo('12:00');
  const { order } = await customer.get('/today');
  await disconnectNetwork(await openApp(page, courier));
  await recallOrder(customer, order);
  await clock.advanceTo('12:01');

  await openStop(page, courier, order);
  await startStop(page);
  await takeProofPhoto(page);
  await getButton(page, 'Mark delivered').click();
  await openStop(page, courier, await getTodayOrder(nextCustomer));
  await startStop(page);
  await reconnectNetwork(page);

  const refusal = page
    .getByRole('alert')
    .filter({ hasText: `Order ${order.code} wasn't marked delivered` });
  await expect(refusal).toContainText('recalled for an allergy');
  await expect
    .poll(async () => (await getTodayOrder(nextCustomer)).state)
    .toBe('out_for_delivery');
  await page.reload();
  await expect(refusal).toContainText('recalled for an allergy');
  await saveScreenshot(page, 'run-refused');
  await refusal.getByRole('button', { name: 'Dismiss' }).click();
  await expect(refusal).toBeHidden();

  await getButton(page, /^Notifications/).click();
  await saveScreenshot(page, 'courier-notifications');
  await getButton(page, /Do not deliver order/).click();
  await expect(page.getByRole('heading', { name: STREET })).toBeVisible();
  await expect(
    page.getByRole('alert').filter({ hasText: `Do not deliver ${order.code}` }),
  ).toBeVisible();
  await expect(getButton(page, /^Start |Mark delivered/)).toBeHidden();
});

test('Sign out warns of unsent entries, which survive an expired session', async ({
  page,
  accounts,
  clock,
  courier,
}) => {
  const customer = await accounts.createCustomer();
  await clock.advanceTo('09:30');
  const { order } = await customer.get('/today');
  await disconnectNetwork(await openApp(page, courier));
  await openStop(page, courier, order);
  await startStop(page);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('You have 1 update not sent yet.')).toBeVisible();
  await saveScreenshot(page, 'sign-out-unsent');
  await getButton(page, 'Stay signed in').click();

  await courier.post('/auth/signout');
  await reconnectNetwork(page);
  await submitSignIn(page, courier.user.email, courier.password);
  await expect
    .poll(async () => (await getTodayOrder(customer)).state)
    .toBe('out_for_delivery');
});

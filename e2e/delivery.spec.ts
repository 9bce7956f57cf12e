import { PING_INTERVAL_MS } from '@noonplate/contracts/constants';
import {
  test as base,
  expect,
  openApp,
  saveScreenshot,
  setDeviceSettings,
} from './support';
import { getButton } from './support/locators';
import {
  deliverOrder,
  expectProofPhoto,
  openStop,
  openTracking,
  startStop,
  takeProofPhoto,
} from './support/deliverySteps';
import { getTodayOrder } from './support/orderSteps';
import type { TestAccounts } from './support/testAccounts';
import type { TestClock } from './support/testClock';

const ADDRESS = {
  street: '77 W 29th St',
  unit: 'Floor 21',
  instructions: 'Leave at the front desk on 21.',
};

async function createDelivery(accounts: TestAccounts, clock: TestClock) {
  const customer = await accounts.createCustomer({ address: ADDRESS });
  await clock.advanceTo('09:30');
  await clock.advanceTo('11:50');
  const { order } = await customer.get('/today');
  const courier = await accounts.signInAsCourier(order.courierId);
  return { customer, order, courier };
}

const test = base.extend<{
  /** A paid order that is assigned to a courier and not yet started. */
  delivery: Awaited<ReturnType<typeof createDelivery>>;
}>({
  delivery: async ({ accounts, clock }, use) =>
    use(await createDelivery(accounts, clock)),
});

test('acceptance 9: Mark delivered needs a photo, which the customer then sees', async ({
  page,
  context,
  delivery: { customer, courier, order },
}) => {
  const customerPage = await openApp(await context.newPage(), customer);
  await openTracking(customerPage);
  await expect(customerPage.getByText('Order locked and paid')).toBeVisible();

  // Chromium throttles a background tab to 1 frame per second, which delays every click.
  await page.bringToFront();
  await openApp(page, courier);
  await openStop(page, courier, order);
  await expect(page.getByText(ADDRESS.instructions)).toBeVisible();
  await startStop(page);
  await expect(getButton(page, 'Mark delivered')).toBeDisabled();
  await getButton(page, "I'm here").click();
  await expect(getButton(page, 'Arrived')).toBeDisabled();
  await expect
    .poll(async () => (await customer.get('/notifications')).items[0].kind)
    .toBe('courier_arrived');

  await takeProofPhoto(page);
  await expect(getButton(page, 'Mark delivered')).toBeEnabled();
  await getButton(page, 'Mark delivered').click();
  await expect(page.getByText(/^1 of \d+ delivered$/)).toBeVisible();

  await customerPage.bringToFront();
  await expectProofPhoto(customerPage);
  await expect(getButton(customerPage, 'Rate meal')).toBeVisible();
});

test('acceptance 10: a 4-star rating is saved, and a second rating is rejected', async ({
  page,
  context,
  delivery: { customer, courier, order },
}) => {
  await deliverOrder(await openApp(page, courier), courier, order);
  const secondPage = await context.newPage();
  for (const customerPage of [secondPage, page]) {
    await customerPage.bringToFront();
    await openTracking(await openApp(customerPage, customer));
    await getButton(customerPage, 'Rate meal').click();
  }

  await getButton(page, 'Send rating').click();
  await expect(page.getByText('Tap a star to rate this meal.')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('checkbox', { name: 'Loved it' }).click();
  await page.getByRole('textbox').fill(' More sauce, please. ');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch', { checked: true })).toBeEnabled();
  await saveScreenshot(page, 'rating-form');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Send rating').click();
  await expect(page.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();

  await secondPage.bringToFront();
  await secondPage.getByRole('radio', { name: '1 star' }).click();
  await getButton(secondPage, 'Send rating').click();
  await expect(
    secondPage.getByRole('img', { name: '4 of 5 stars' }),
  ).toBeVisible();
  await expect(
    secondPage.getByText("You've already rated this meal."),
  ).toBeVisible();
  await saveScreenshot(secondPage, 'rating-rejected');
  expect((await customer.get(`/orders/${order.id}`)).rating).toMatchObject({
    stars: 4,
    tags: ['loved_it'],
    comment: 'More sauce, please.',
  });
  expect((await customer.get('/favorites')).items).toMatchObject([
    { dishId: order.dishId },
  ]);
});

test('a failed delivery needs a reason and a confirmation, and is refunded to the wallet', async ({
  page,
  context,
  delivery: { customer, courier, order },
}) => {
  const customerPage = await openApp(await context.newPage(), customer);
  await openTracking(customerPage);
  await page.bringToFront();
  await openStop(await openApp(page, courier), courier, order);
  await startStop(page);
  await getButton(page, "Couldn't deliver").click();
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await page.getByRole('radio', { name: 'into the building' }).click();
  await getButton(page, 'Continue').click();
  await expect
    .poll(async () => (await getTodayOrder(customer)).state)
    .toBe('out_for_delivery');
  await getButton(page, 'Mark as failed').click();
  await expect(
    page.getByRole('button', { name: ADDRESS.street }),
  ).toContainText('Failed');

  await customerPage.bringToFront();
  const expectedRefund = `$${(order.subtotalCents / 100).toFixed(2)} refunded to your wallet`;
  await expect(customerPage.getByText(expectedRefund).last()).toBeVisible();
  await expect(
    customerPage
      .getByText("Your courier couldn't get into the building.")
      .last(),
  ).toBeVisible();
  await expect(getButton(customerPage, 'Rate meal')).toBeHidden();
  await saveScreenshot(customerPage, 'tracking-failed');
  expect((await customer.get('/wallet')).cashCents).toBe(order.subtotalCents);

  await getButton(customerPage, 'Back').click();
  await getButton(customerPage, 'Details').click();
  await expect(
    customerPage.getByRole('heading', { name: 'Not delivered' }),
  ).toBeVisible();
});

test('denied location blocks Start until the permission is granted', async ({
  page,
  delivery: { customer, courier, order },
}) => {
  await openApp(page, courier, { location: 'blocked' });
  await openStop(page, courier, order);
  await getButton(page, 'Start delivery').click();
  await expect(page.getByText('use your precise location')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await saveScreenshot(page, 'stop-location-denied');
  expect((await getTodayOrder(customer)).state).toBe('locked');

  await setDeviceSettings(page, { location: 'granted' });
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Mark delivered')).toBeVisible();

  await setDeviceSettings(page, { location: 'blocked' });
  await page.reload();
  await expect(page.getByText('Location is off')).toBeVisible();
  await saveScreenshot(page, 'run-location-denied');
});

test('denied camera links to Settings and requests the permission again', async ({
  page,
  delivery: { courier, order },
}) => {
  await openApp(page, courier, { camera: 'denied' });
  await openStop(page, courier, order);
  await startStop(page);
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(getButton(page, 'Capture photo')).toBeHidden();

  await setDeviceSettings(page, { camera: 'granted' });
  await getButton(page, 'Try again').click();
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Mark delivered')).toBeDisabled();
});

test('pings continue on every screen and stop after the last delivery', async ({
  page,
  delivery: { courier, order },
}) => {
  let pingCount = 0;
  page.on('request', request => {
    pingCount += Number(request.url().endsWith('/courier/pings'));
  });
  await page.clock.install();
  await openStop(await openApp(page, courier), courier, order);
  expect(pingCount).toBe(0);
  await startStop(page);
  await expect.poll(() => pingCount).toBeGreaterThan(0);

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  pingCount = 0;
  await page.clock.fastForward(PING_INTERVAL_MS);
  await expect.poll(() => pingCount).toBeGreaterThan(0);

  await page.getByRole('tab', { name: 'Run' }).click();
  await openStop(page, courier, order);
  await takeProofPhoto(page);
  await getButton(page, 'Mark delivered').click();
  await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();
  pingCount = 0;
  let runPollCount = 0;
  page.on('response', response => {
    runPollCount += Number(response.url().endsWith('/courier/run'));
  });
  // Sending the queued delivery restarts the poll's timer, so one jump may trigger no poll.
  await expect
    .poll(async () => {
      await page.clock.fastForward(PING_INTERVAL_MS * 3);
      return runPollCount;
    })
    .toBeGreaterThan(0);
  expect(pingCount).toBe(0);
});

test('Tracking is live after a ping, and delayed after 2 minutes without one', async ({
  page,
  clock,
  delivery: { customer, courier, order },
}) => {
  await openStop(await openApp(page, courier), courier, order);
  const firstPing = page.waitForResponse('**/courier/pings');
  await startStop(page);
  await firstPing;

  await openTracking(await openApp(page, customer));
  await expect(page.getByLabel('Courier location')).toBeVisible();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await clock.setTime('11:55');
  await expect(page.getByText('Location delayed')).toBeVisible();
});

test('Start trip starts every order of the trip', async ({
  page,
  clock,
  delivery: { courier, order },
}) => {
  const { items } = await courier.get('/courier/run');
  const { tripNumber } = items.find(({ id }) => id === order.id);
  await clock.setTime('12:30');
  await openApp(page, courier);
  await getButton(page, 'See list')
    .nth(tripNumber - 1)
    .click();
  await expect(getButton(page, `Open order ${order.code}`)).toBeVisible();
  await getButton(page, 'Start trip').click();
  await expect
    .poll(async () =>
      (await courier.get('/courier/run')).items.map(({ state }) => state),
    )
    .toEqual(
      items.map(item =>
        item.tripNumber === tripNumber ? 'out_for_delivery' : 'locked',
      ),
    );
});

test('orders at one street address share a stop, and each needs its own photo and fails on its own', async ({
  page,
  accounts,
  clock,
}) => {
  const colleague = await accounts.createCustomer({ address: ADDRESS });
  const neighbor = await accounts.createCustomer({
    name: 'Alexandria Montgomery-Okafor',
    address: ADDRESS,
  });
  const { customer, courier, order } = await createDelivery(accounts, clock);
  const listStates = () =>
    Promise.all(
      [customer, colleague, neighbor].map(
        async session => (await getTodayOrder(session)).state,
      ),
    );
  await deliverOrder(await openApp(page, courier), courier, order);

  expect(await listStates()).toEqual([
    'delivered',
    'out_for_delivery',
    'out_for_delivery',
  ]);
  await expect(
    page.getByText(`Selected: ${(await getTodayOrder(colleague)).code}`),
  ).toBeVisible();
  await expect(getButton(page, 'Mark delivered')).toBeDisabled();
  await saveScreenshot(page, 'stop-shared');

  await getButton(page, "Couldn't deliver").click();
  await page.getByRole('radio', { name: 'Meal was damaged' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Mark as failed').click();
  await expect(
    page.getByText(`Selected: ${(await getTodayOrder(neighbor)).code}`),
  ).toBeVisible();
  await expect
    .poll(listStates)
    .toEqual(['delivered', 'failed', 'out_for_delivery']);
});

test('going off duty asks first, keeps the started stop and returns the others', async ({
  page,
  delivery: { courier, order },
}) => {
  await openStop(await openApp(page, courier), courier, order);
  await startStop(page);
  await getButton(page, 'Back').click();
  const dutySwitch = page.getByRole('switch');
  await dutySwitch.click();
  await saveScreenshot(page, 'run-off-duty-confirmation');
  await getButton(page, 'Stay on duty').click();
  expect((await courier.get('/courier/run')).isOnDuty).toBe(true);

  await dutySwitch.click();
  await getButton(page, 'Go off duty').click();
  await expect(dutySwitch).not.toBeChecked();
  await expect(page.getByText('0 of 1 delivered')).toBeVisible();
  expect(await courier.get('/courier/run')).toMatchObject({
    isOnDuty: false,
    items: [{ id: order.id, state: 'out_for_delivery' }],
  });

  await dutySwitch.click();
  await expect(dutySwitch).toBeChecked();
  expect((await courier.get('/courier/run')).isOnDuty).toBe(true);
});

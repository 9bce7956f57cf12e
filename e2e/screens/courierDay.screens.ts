import type { CourierOrder } from '@noonplate/contracts';
import type { Page } from '@playwright/test';
import { countBy, uniqBy } from 'es-toolkit';
import { formatNewYorkTime } from '../../dev/client/newYorkTime';
import {
  expect,
  openApp,
  refetchApp,
  saveScreenshot,
  type TestSession,
} from '../support';
import {
  disconnectNetwork,
  recallOrder,
  reconnectNetwork,
  courierTest as test,
} from '../support/courierSteps';
import { takeProofPhoto } from '../support/deliverySteps';
import { getButton } from '../support/locators';

const STREETS = {
  office: '77 W 29th St',
  offline: '5 W 30th St',
  lockedGate: '9 W 28th St',
  recalled: '14 W 27th St',
  added: '21 W 26th St',
};
const OFFICE_UNITS = [
  'Floor 21',
  'floor 21',
  'Suite 900',
  'Floor 21',
  'Floor 21',
];

async function listRunOrders(courier: TestSession): Promise<CourierOrder[]> {
  return (await courier.get('/courier/run')).items;
}

async function listOrdersInState(courier: TestSession, state: string) {
  return (await listRunOrders(courier)).filter(order => order.state === state);
}

async function refetchRun(page: Page) {
  const response = page.waitForResponse('**/courier/run');
  await refetchApp(page);
  await response;
}

/** Takes three taps. */
async function deliverSelectedOrder(page: Page) {
  await takeProofPhoto(page);
  await getButton(page, 'Mark delivered').click();
}

async function deliverAllOrders(page: Page, orders: CourierOrder[]) {
  for (const { code } of orders) {
    if (orders.length > 1) {
      await expect(page.getByText(`Selected: ${code}`)).toBeVisible();
    }
    await deliverSelectedOrder(page);
  }
}

async function deliverToOffice(page: Page, orders: CourierOrder[]) {
  await expect(page.getByRole('radio')).toHaveCount(OFFICE_UNITS.length);
  await saveScreenshot(page, 'delivery-office');
  await takeProofPhoto(page);
  await saveScreenshot(page, 'delivery-office-photo');
  await getButton(page, 'Mark delivered').click();
  await expect(getButton(page, 'Mark delivered')).toBeDisabled();
  await deliverAllOrders(page, orders.slice(1));
}

async function deliverOffline(page: Page) {
  await disconnectNetwork(page);
  await deliverSelectedOrder(page);
  await expect(
    page.getByText(/^Offline\. .* will be sent when you reconnect/).last(),
  ).toBeVisible();
  await saveScreenshot(page, 'delivery-queued');
  await reconnectNetwork(page);
}

async function failAtLockedGate(page: Page) {
  await getButton(page, 'Tell dispatch').click();
  await page.getByRole('radio', { name: "I can't get in" }).click();
  await saveScreenshot(page, 'delivery-report');
  await getButton(page, 'Send').click();
  await expect(page.getByText("You reported: I can't get in")).toBeVisible();
  await getButton(page, "Couldn't deliver").click();
  await page.getByRole('radio', { name: 'into the building' }).click();
  await saveScreenshot(page, 'delivery-fail-reason');
  await getButton(page, 'Continue').click();
  await saveScreenshot(page, 'delivery-fail-confirmation');
  await getButton(page, 'Mark as failed').click();
}

test('a courier finishes over 30 stops in several trips, with an office, an outage, a failure, a recall and an added stop', async ({
  page,
  accounts,
  clock,
  devApi,
  courier,
}) => {
  const admin = await accounts.signInAs('admin');
  await admin.put(`/admin/staff/${courier.user.id}/bag-capacity`, {
    bagCapacity: 24,
  });
  const createCustomer = (street: string, unit?: string) =>
    accounts.createCustomer({ address: { street, unit } });
  for (const unit of OFFICE_UNITS) {
    await createCustomer(STREETS.office, unit);
  }
  await createCustomer(STREETS.offline);
  const gateCustomer = await createCustomer(STREETS.lockedGate);
  const recalledCustomer = await createCustomer(STREETS.recalled);
  const addedCustomer = await createCustomer(STREETS.added);
  await clock.advanceTo('09:30');

  const { order: addedOrder } = await addedCustomer.get('/today');
  const assignAddedOrder = ({ user }: TestSession) =>
    admin.post(`/admin/orders/${addedOrder.id}/reassign`, {
      courierId: user.id,
    });
  const otherCourier = await accounts.signInAs('courier', 1);
  await otherCourier.put('/courier/duty', { isOnDuty: true });
  await assignAddedOrder(otherCourier);
  await openApp(page, courier);
  await expect(page.getByText('Back to the kitchen').first()).toBeVisible();
  await saveScreenshot(page, 'run-trips');

  async function skipRecalledStop() {
    const { order } = await recalledCustomer.get('/today');
    await recallOrder(recalledCustomer, order);
    await refetchRun(page);
    await expect(
      page
        .getByRole('alert')
        .filter({ hasText: `Do not deliver ${order.code}` }),
    ).toBeVisible();
    await expect(getButton(page, 'Take photo')).toBeHidden();
    await saveScreenshot(page, 'delivery-recalled');
    await getButton(page, 'Back to run').click();
    await assignAddedOrder(courier);
    await refetchRun(page);
    await expect(
      page.getByRole('button', { name: STREETS.added }),
    ).toBeVisible();
    await saveScreenshot(page, 'run-recalled');
    // The button is absent if the recalled stop was the last of its trip.
    if (await getButton(page, /^Open stop/).isVisible()) {
      await getButton(page, /^Open stop/).click();
    }
  }

  const handlersByStreet = {
    [STREETS.office]: deliverToOffice,
    [STREETS.offline]: deliverOffline,
    [STREETS.lockedGate]: failAtLockedGate,
    [STREETS.recalled]: skipRecalledStop,
  };

  async function completeTrip(orders: CourierOrder[]) {
    const [{ tripNumber, pickupLocalTime }] = orders;
    if (pickupLocalTime > formatNewYorkTime(await devApi.getTime(), 'HH:mm')) {
      await clock.setTime(pickupLocalTime);
    }
    await refetchRun(page);
    await getButton(page, `Pack trip ${tripNumber}`).click();
    await getButton(page, 'Start trip').click();
    await expect
      .poll(() => listOrdersInState(courier, 'out_for_delivery'))
      .toHaveLength(orders.length);
    for (const { stopNumber, address } of uniqBy(
      orders,
      order => order.stopNumber,
    )) {
      await expect(
        page.getByRole('heading', { name: `Stop ${stopNumber} of` }),
      ).toBeVisible();
      await (handlersByStreet[address.street] ?? deliverAllOrders)(
        page,
        orders.filter(order => order.stopNumber === stopNumber),
      );
    }
    await expect
      .poll(() => listOrdersInState(courier, 'out_for_delivery'))
      .toEqual([]);
  }

  let unstartedOrders = await listOrdersInState(courier, 'locked');
  while (unstartedOrders.length > 0) {
    const [{ tripNumber }] = unstartedOrders;
    await completeTrip(
      unstartedOrders.filter(order => order.tripNumber === tripNumber),
    );
    unstartedOrders = await listOrdersInState(courier, 'locked');
  }

  await expect(page.getByText("That's every stop")).toBeVisible();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await saveScreenshot(page, 'run-finished');

  const orders = await listRunOrders(courier);
  expect(orders.at(-1).stopNumber).toBeGreaterThan(30);
  expect(orders.at(-1).tripNumber).toBeGreaterThan(2);
  expect(countBy(orders, order => order.failReason ?? order.state)).toEqual({
    delivered: orders.length - 2,
    access_denied: 1,
    allergen_conflict: 1,
  });
  expect((await addedCustomer.get(`/orders/${addedOrder.id}`)).state).toBe(
    'delivered',
  );
  expect((await admin.get('/notifications')).items).toContainEqual(
    expect.objectContaining({
      kind: 'delivery_problem',
      text: `${courier.user.name} can't get into the building.`,
    }),
  );
  expect((await gateCustomer.get('/notifications')).items).toContainEqual(
    expect.objectContaining({ title: 'Your courier needs your help' }),
  );
});

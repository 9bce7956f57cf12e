import type { CourierOrder } from '@noonplate/contracts';
import type { Page } from '@playwright/test';
import { uniqBy } from 'es-toolkit';
import type { DevApi } from '../../dev/client/devApi';
import { formatNewYorkTime } from '../../dev/client/newYorkTime';
import { expect, refetchApp, type TestSession } from '../support';
import { takeProofPhoto } from '../support/deliverySteps';
import { getButton } from '../support/locators';
import type { TestAccounts } from '../support/testAccounts';
import type { TestClock } from '../support/testClock';

export interface CourierContext {
  page: Page;
  courier: TestSession;
  admin: TestSession;
  accounts: TestAccounts;
  clock: TestClock;
  devApi: DevApi;
}

type StopHandler = (page: Page, orders: CourierOrder[]) => Promise<void>;

export async function listRunOrders(courier: TestSession, state?: string) {
  const orders: CourierOrder[] = (await courier.get('/courier/run')).items;
  return orders.filter(order => !state || order.state === state);
}

export async function refetchRun(page: Page) {
  const response = page.waitForResponse('**/courier/run');
  await refetchApp(page);
  await response;
}

export function getDispatchNotice(page: Page) {
  return page.getByRole('status').filter({ has: getButton(page, 'Got it') });
}

/** Takes three taps for each order of the open stop. */
export async function deliverOrders(page: Page, orders: CourierOrder[]) {
  for (const { code } of orders) {
    if (orders.length > 1) {
      await expect(page.getByText(`Selected: ${code}`)).toBeVisible();
    }
    await takeProofPhoto(page);
    await getButton(page, 'Mark delivered').click();
  }
}

/** Starts the next trip from Run, no earlier than its pickup time. Returns its orders. */
export async function startNextTrip({
  page,
  courier,
  clock,
  devApi,
}: CourierContext) {
  const unstartedOrders = await listRunOrders(courier, 'locked');
  const [{ tripNumber, pickupLocalTime }] = unstartedOrders;
  const orders = unstartedOrders.filter(
    order => order.tripNumber === tripNumber,
  );
  if (pickupLocalTime > formatNewYorkTime(await devApi.getTime(), 'HH:mm')) {
    await clock.setTime(pickupLocalTime);
  }
  await refetchRun(page);
  await getButton(page, `Pack trip ${tripNumber}`).click();
  await getButton(page, 'Start trip').click();
  await expect
    .poll(() => listRunOrders(courier, 'out_for_delivery'))
    .toHaveLength(orders.length);
  return orders;
}

/** Begins on the first stop of `orders`. A stop without a handler is delivered. */
export async function visitStops(
  page: Page,
  orders: CourierOrder[],
  handlersByStreet: Record<string, StopHandler> = {},
) {
  for (const { stopNumber, address } of uniqBy(
    orders,
    order => order.stopNumber,
  )) {
    await expect(
      page.getByRole('heading', { name: `Stop ${stopNumber} of` }),
    ).toBeVisible();
    await (handlersByStreet[address.street] ?? deliverOrders)(
      page,
      orders.filter(order => order.stopNumber === stopNumber),
    );
  }
}

export async function waitUntilTripEnds(courier: TestSession) {
  await expect
    .poll(() => listRunOrders(courier, 'out_for_delivery'))
    .toEqual([]);
}

/** Completes every unstarted trip. Returns the run's orders. */
export async function completeRun(
  context: CourierContext,
  handlersByStreet?: Record<string, StopHandler>,
) {
  const { page, courier } = context;
  while ((await listRunOrders(courier, 'locked')).length > 0) {
    await visitStops(page, await startNextTrip(context), handlersByStreet);
    await waitUntilTripEnds(courier);
  }
  await expect(page.getByText("That's every stop")).toBeVisible();
  return listRunOrders(courier);
}

export async function startDuty(page: Page) {
  await refetchRun(page);
  await expect(page.getByText("You're off duty")).toBeVisible();
  await page.getByRole('switch').click();
  await expect(page.getByText('No stops yet')).toBeVisible();
}

export async function endDuty(page: Page) {
  await getButton(page, 'Go off duty').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
}

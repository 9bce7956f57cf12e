import type { CourierOrder } from '@noonplate/contracts';
import type { Page } from '@playwright/test';
import { countBy, uniqBy } from 'es-toolkit';
import { expect, openApp, saveScreenshot } from '../support';
import {
  disconnectNetwork,
  recallOrder,
  reconnectNetwork,
} from '../support/courierSteps';
import { takeProofPhoto } from '../support/deliverySteps';
import { getButton } from '../support/locators';
import {
  completeRun,
  type CourierContext,
  deliverOrders,
  refetchRun,
} from './courierRunSteps';

const STREETS = {
  office: '77 W 29th St',
  offline: '5 W 30th St',
  inaccessible: '9 W 28th St',
  recalled: '14 W 27th St',
};
const OFFICE_UNITS = ['Floor 21', 'floor 21', 'Suite 900'];

async function deliverToOffice(page: Page, orders: CourierOrder[]) {
  await expect(page.getByRole('radio')).toHaveCount(OFFICE_UNITS.length);
  await saveScreenshot(page, 'delivery-office');
  await takeProofPhoto(page);
  await saveScreenshot(page, 'delivery-office-photo');
  await getButton(page, 'Mark delivered').click();
  await expect(getButton(page, 'Mark delivered')).toBeDisabled();
  await deliverOrders(page, orders.slice(1));
}

async function deliverOffline(page: Page, orders: CourierOrder[]) {
  await disconnectNetwork(page);
  await deliverOrders(page, orders);
  await expect(
    page.getByText(/^Offline\. .* will be sent when you reconnect/).last(),
  ).toBeVisible();
  await saveScreenshot(page, 'delivery-queued');
  await reconnectNetwork(page);
}

async function failWithAccessDenied(page: Page) {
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

/** Opens the app and finishes every order of the metro. Begins before the cutoff, and ends on duty. */
export async function completeFullDay(context: CourierContext) {
  const { page, courier, admin, accounts, clock } = context;
  await admin.put(`/admin/staff/${courier.user.id}/bag-capacity`, {
    bagCapacity: 24,
  });
  const createCustomer = (street: string, unit?: string) =>
    accounts.createCustomer({ address: { street, unit } });
  for (const unit of OFFICE_UNITS) {
    await createCustomer(STREETS.office, unit);
  }
  await createCustomer(STREETS.offline);
  const inaccessibleCustomer = await createCustomer(STREETS.inaccessible);
  const recalledCustomer = await createCustomer(STREETS.recalled);
  await clock.advanceTo('09:30');
  // Pushes are sent only when the jobs run, so their toasts would appear a day late.
  await openApp(page, courier, { notifications: 'denied' });
  await expect(page.getByText('Your run is ready')).toBeVisible();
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
    await getButton(page, /^Open stop|^Back to run/).click();
  }

  const orders = await completeRun(context, {
    [STREETS.office]: deliverToOffice,
    [STREETS.offline]: deliverOffline,
    [STREETS.inaccessible]: failWithAccessDenied,
    [STREETS.recalled]: skipRecalledStop,
  });
  await saveScreenshot(page, 'run-recalled');

  expect(uniqBy(orders, order => order.stopNumber).length).toBeGreaterThan(30);
  expect(orders.at(-1).tripNumber).toBeGreaterThan(2);
  expect(countBy(orders, order => order.failReason ?? order.state)).toEqual({
    delivered: orders.length - 2,
    access_denied: 1,
    allergen_conflict: 1,
  });
  expect((await admin.get('/notifications')).items).toContainEqual(
    expect.objectContaining({
      kind: 'delivery_problem',
      text: `${courier.user.name} can't get into the building.`,
    }),
  );
  expect(
    (await inaccessibleCustomer.get('/notifications')).items,
  ).toContainEqual(
    expect.objectContaining({ title: 'Your courier needs your help' }),
  );
}

import type { CourierOrder } from '@noonplate/contracts';
import { toMinuteOfDay } from '../../server/src/utils/time';
import { expect, saveScreenshot, type TestSession } from '../support';
import {
  disconnectNetwork,
  reconnectNetwork,
  courierTest as test,
} from '../support/courierSteps';
import { getButton } from '../support/locators';
import { getTodayOrder } from '../support/orderSteps';
import { completeFullDay } from './courierFullDay';
import {
  completeRun,
  endDuty,
  getDispatchNotice,
  listRunOrders,
  refetchRun,
  startDuty,
  startNextTrip,
  visitStops,
  waitUntilTripEnds,
} from './courierRunSteps';

const STREETS = ['21 W 26th St', '30 W 25th St', '48 W 24th St'];

function computeTravelMinutes(order: CourierOrder) {
  return (
    toMinuteOfDay(order.plannedLocalTime) - toMinuteOfDay(order.pickupLocalTime)
  );
}

function listOutcomes(orders: CourierOrder[]) {
  return orders.map(({ id, tripNumber, state }) => [id, tripNumber, state]);
}

test('a courier works from Tuesday to Saturday, with over 30 stops on one day', async ({
  page,
  accounts,
  clock,
  devApi,
  courier,
}) => {
  const admin = await accounts.signInAs('admin');
  const secondCourier = await accounts.signInAs('courier', 1);
  const context = { page, courier, admin, accounts, clock, devApi };
  const dispatchNotice = getDispatchNotice(page);
  const customers: TestSession[] = [];
  let wednesdayOrders: CourierOrder[];

  async function assignOrder(customer: TestSession, { user } = courier) {
    const order = await getTodayOrder(customer);
    await admin.post(`/admin/orders/${order.id}/reassign`, {
      courierId: user.id,
    });
    return order;
  }

  /** `secondCourier` has every order by the time that `courier` goes on duty. */
  async function startNextDay() {
    await clock.advanceTo('09:30', 1);
    await startDuty(page);
  }

  await test.step('Tuesday: several trips, with an office, an outage, a failure and a recall', async () => {
    await completeFullDay(context);
    await endDuty(page);
    await secondCourier.put('/courier/duty', { isOnDuty: true });
    for (const street of STREETS) {
      customers.push(await accounts.createCustomer({ address: { street } }));
    }
  });

  await test.step('Wednesday: the last two deliveries stay queued, and duty cannot end', async () => {
    await page.reload();
    await expect(page.getByRole('switch')).toBeVisible();
    await startNextDay();
    for (const customer of customers) {
      await assignOrder(customer);
    }
    const firstPing = page.waitForResponse('**/courier/pings');
    wednesdayOrders = await startNextTrip(context);
    await firstPing;
    await visitStops(page, wednesdayOrders.slice(0, 1));
    await expect
      .poll(() => listRunOrders(courier, 'delivered'))
      .toHaveLength(1);
    await disconnectNetwork(page);
    await visitStops(page, wednesdayOrders.slice(1));
    await expect(page.getByText('2 deliveries still to send')).toBeVisible();
    await expect(getButton(page, 'Go off duty')).toBeDisabled();
    await saveScreenshot(page, 'run-unsent');
  });

  await test.step("Thursday, 07:00: the offline app hides Wednesday's run, and its deliveries arrive after their refunds", async () => {
    const previousTime = await devApi.getTime();
    await clock.advanceTo('07:00', 1);
    await page.clock.setSystemTime(
      Date.now() + Number(await devApi.getTime()) - Number(previousTime),
    );
    await page.reload();
    await expect(page.getByText('No connection')).toBeVisible();
    await expect(page.getByText('Offline. 2 deliveries will be')).toBeVisible();
    await expect(page.getByText(STREETS[0])).toBeHidden();
    await saveScreenshot(page, 'run-expired');

    await reconnectNetwork(page);
    const lateOrders = wednesdayOrders.slice(1);
    const refusal = page.getByRole('alert').filter({
      hasText: `Orders ${lateOrders.map(({ code }) => code).join(', ')} weren't marked delivered`,
    });
    await expect(refusal).toContainText('reached us after the refund');
    await saveScreenshot(page, 'run-refused-overnight');
    await getButton(page, 'Dismiss').click();
    await expect(getButton(page, 'Dismiss')).toBeHidden();
    for (const { id, code, subtotalCents } of lateOrders) {
      expect(await admin.get(`/admin/orders/${id}`)).toMatchObject({
        failReason: 'not_delivered',
        refundedCents: subtotalCents,
        proofPhotoUrl: expect.stringContaining('/photos/proofs/'),
      });
      expect((await admin.get('/notifications')).items).toContainEqual(
        expect.objectContaining({
          title: `Failed order ${code} was handed over`,
        }),
      );
    }
  });

  await test.step('Thursday, 09:30: the courier is still on duty on a day off, and returns the run', async () => {
    await clock.advanceTo('09:30');
    const orderIds = (await listRunOrders(courier)).map(({ id }) => id);
    expect(orderIds.length).toBeGreaterThan(0);
    await refetchRun(page);
    await expect(dispatchNotice).toContainText('Not working today?');
    await page.getByRole('switch').click();
    await endDuty(page);
    await devApi.runJobs();
    expect(await listRunOrders(courier)).toEqual([]);
    expect((await listRunOrders(secondCourier)).map(({ id }) => id)).toEqual(
      expect.arrayContaining(orderIds),
    );
    await expect(dispatchNotice).toBeHidden();
  });

  await test.step('Friday: a stored drop-off point sets the pickup time, and dispatch removes one stop and adds another', async () => {
    await startNextDay();
    const [firstVisit] = wednesdayOrders;
    const [returningCustomer, removedCustomer, addedCustomer] =
      wednesdayOrders.map(({ userId }) =>
        customers.find(({ user }) => user.id === userId),
      );
    await assignOrder(returningCustomer);
    const [secondVisit] = await listRunOrders(courier);
    expect(computeTravelMinutes(secondVisit)).toBeGreaterThan(
      computeTravelMinutes(firstVisit),
    );
    const removedOrder = await assignOrder(removedCustomer);
    const addedOrder = await getTodayOrder(addedCustomer);

    const orders = await completeRun(context, {
      [removedOrder.address.street]: async () => {
        await assignOrder(removedCustomer, secondCourier);
        await assignOrder(addedCustomer);
        await refetchRun(page);
        await expect(page.getByText('No longer on your run')).toBeVisible();
        await expect(dispatchNotice).toContainText(
          `Hand order ${removedOrder.code} to ${secondCourier.user.name}`,
        );
        await expect(dispatchNotice).toContainText(
          `Order ${addedOrder.code} is now yours`,
        );
        await saveScreenshot(page, 'delivery-moved');
        await getButton(page, /^Open stop|^Back to run/).click();
      },
    });
    expect(listOutcomes(orders)).toEqual([
      [secondVisit.id, 1, 'delivered'],
      [addedOrder.id, 2, 'delivered'],
    ]);
    await expect(dispatchNotice).toBeHidden();
    await saveScreenshot(page, 'run-finished');
    await endDuty(page);
  });

  await test.step("Saturday: the courier delivers another courier's bag before their own trip", async () => {
    await startNextDay();
    const thirdCourier = await accounts.signInAs('courier', 2);
    await thirdCourier.put('/courier/duty', { isOnDuty: true });
    await assignOrder(customers[0], thirdCourier);
    const { id } = await assignOrder(customers[1], thirdCourier);
    const ownOrder = await assignOrder(customers[2]);
    await clock.setTime('12:00');
    await thirdCourier.post(`/courier/orders/${id}/start`, {});
    await admin.post(`/admin/couriers/${thirdCourier.user.id}/handover`, {
      courierId: courier.user.id,
    });
    await refetchRun(page);
    await expect(dispatchNotice).toContainText(
      `Pick up 2 orders from ${thirdCourier.user.name}`,
    );
    await saveScreenshot(page, 'run-handover');
    await getButton(page, 'Got it').click();
    await expect(dispatchNotice).toBeHidden();

    const receivedOrders = await listRunOrders(courier, 'out_for_delivery');
    await getButton(page, 'Open stop 1').click();
    await visitStops(page, receivedOrders);
    await waitUntilTripEnds(courier);
    expect(listOutcomes(await completeRun(context))).toEqual([
      [receivedOrders[0].id, 1, 'delivered'],
      [receivedOrders[1].id, 1, 'delivered'],
      [ownOrder.id, 2, 'delivered'],
    ]);
    await endDuty(page);
  });
});

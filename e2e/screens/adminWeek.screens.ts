import { formatMoney } from '@noonplate/server/utils/format';
import { range, sumBy } from 'es-toolkit';
import { expect, openApp, refetchApp, saveScreenshot, test } from '../support';
import { createApiClient } from '../support/apiClient';
import { getButton, openTab } from '../support/locators';
import { inviteStaffMember } from '../support/manageSteps';
import { fillFields } from '../support/onboardingSteps';
import { deliverTodayOrder, getTodayOrder } from '../support/orderSteps';
import { sendSupportMessage } from '../support/supportSteps';
import { acceptInvitation, addPhone, deliverRuns } from './adminWeekSteps';

test('an admin runs the business for a week', async ({
  page,
  accounts,
  apiUrl,
  clock,
  devApi,
}) => {
  const admin = await accounts.signInAs('admin');
  const couriers = await Promise.all(
    range(3).map(index => accounts.signInAs('courier', index)),
  );
  const customer = await accounts.createCustomer({
    name: 'Dana Whitlock',
    address: { instructions: 'Use the freight entrance on 31st.' },
  });
  const expectedTotals = {
    orderCount: 0,
    failedCount: 0,
    revenueCents: 0,
    refundedCents: 0,
  };
  const sheet = page.getByRole('dialog');
  const getChip = (name: string) => page.getByRole('radio', { name });
  const getSwitch = (name: string) => page.getByRole('switch', { name });

  async function startNextDay() {
    await clock.advanceTo('08:45', 1);
    await openApp(page, admin);
  }

  async function deliverAllOrders() {
    await clock.advanceTo('10:30');
    await clock.setTime('12:15');
    const orders = await deliverRuns(couriers);
    expectedTotals.orderCount += orders.length;
    expectedTotals.revenueCents += sumBy(orders, order => order.subtotalCents);
    return orders;
  }

  await test.step('Tuesday: a new courier joins and delivers', async () => {
    await openTab(await openApp(page, admin), 'Manage');
    await getButton(page, /^Staff/).click();
    const link = await inviteStaffMember(page, devApi, 'Abe Reyes', 'Courier');
    await getButton(page, 'Back').click();
    await openTab(page, 'Dispatch');
    await expect(getSwitch('Abe Reyes')).toBeDisabled();
    const courier = await acceptInvitation(apiUrl, link);
    await addPhone(devApi, courier, '+12125550177');
    couriers.push(courier);
    await refetchApp(page);
    await getSwitch('Abe Reyes').click();
    await expect(getSwitch('Abe Reyes')).toBeChecked();
    await clock.advanceTo('09:30');
    expect(await deliverAllOrders()).toContainEqual(
      expect.objectContaining({ courierId: courier.user.id }),
    );
  });

  await test.step('Wednesday: the only chef leaves and is replaced', async () => {
    const chef = await accounts.signInAs('chef');
    await startNextDay();
    await openTab(page, 'Manage');
    await getButton(page, /^Staff/).click();
    await getChip('New York').click();
    await getButton(page, new RegExp(`^${chef.user.name}`)).click();
    await getButton(page, /^Deactivate account/).click();
    await expect(sheet).toContainText('This leaves New York without a chef.');
    await getButton(page, 'Deactivate').click();
    await expect(getButton(page, /^Reactivate account/)).toBeVisible();
    expect((await chef.sendRequest('GET', '/me')).status).toBe(401);
    await openApp(page, admin);
    await getButton(page, /^No chef/).click();
    await fillFields(page, { Name: 'Ines Duarte', Email: 'ines@example.com' });
    await getButton(page, 'Send invitation').click();
    await expect(getButton(page, /^2 waiting conversations/)).toBeVisible();
    await expect(getButton(page, /^No chef/)).toBeHidden();
    await clock.advanceTo('09:30');
    await deliverAllOrders();
  });

  await test.step('Thursday: nobody is on duty, in two metros', async () => {
    const bostonCustomer = await accounts.createCustomer({ zip: '02108' });
    for (const { id, role } of (await admin.get('/admin/staff')).items)
      if (role === 'courier')
        await admin.put(`/admin/couriers/${id}/duty`, { isOnDuty: false });
    await startNextDay();
    await expect(getButton(page, /^No courier on duty/)).toBeVisible();
    await clock.advanceTo('09:30');
    await refetchApp(page);
    await expect(getButton(page, /^\d+ unassigned orders/)).toBeVisible();
    await saveScreenshot(page, 'overview-other-metro');
    await getButton(page, /^No courier on duty/).click();
    await expect(getButton(page, 'Call')).toBeVisible();
    await saveScreenshot(page, 'dispatch-off-duty');
    for (const { user } of couriers) await getSwitch(user.name).click();
    await expect(page.getByRole('switch', { checked: true })).toHaveCount(4);
    await openTab(page, 'Overview');
    await getButton(page, /^Boston No courier on duty 1 unassigned/).click();
    await expect(page.getByText('Today in Boston')).toBeVisible();
    await getButton(page, /^No courier on duty/).click();
    await getSwitch('Boston Courier').click();
    await expect(getSwitch('Boston Courier')).toBeChecked();
    await deliverAllOrders();
    expect((await getTodayOrder(customer)).state).toBe('delivered');
    expect((await getTodayOrder(bostonCustomer)).courierId).not.toBeNull();
  });

  await test.step('Friday: a gateway outage fails the card orders, and their charges are refunded', async () => {
    const previousChargeCount = (await devApi.listCharges()).length;
    await devApi.updateGatewaySettings({ failureMode: 'timeout_after_charge' });
    await clock.advanceTo('09:30', 1);
    await clock.advanceTo('10:20');
    await openApp(page, admin);
    const chargeCount =
      (await devApi.listCharges()).length - previousChargeCount;
    // One of the charges is Boston's.
    const failedCount = chargeCount - 1;
    await expect(
      page.getByText(`${failedCount} failed`, { exact: true }),
    ).toBeVisible();
    expectedTotals.failedCount += failedCount;
    await getButton(page, /^\d+ unconfirmed payments/).click();
    await expect(page.getByText(/^We stopped trying/).first()).toBeVisible();
    await getButton(page, 'View order').first().click();
    await expect(
      page.getByText("Payment wasn't confirmed in time"),
    ).toBeVisible();
    await devApi.updateGatewaySettings({ failureMode: 'none' });
    await deliverAllOrders();
    await clock.advanceTo('15:00');
    await getButton(page, 'Back').click();
    await expect(page.getByText('Every payment has a result')).toBeVisible();
    const charges = await devApi.listCharges();
    expect(
      charges.filter(charge => charge.refundedCents === charge.amountCents),
    ).toHaveLength(chargeCount);
  });

  const coldOrder =
    await test.step('Saturday: a storm stops the deliveries', async () => {
      await clock.advanceTo('08:45', 1);
      const order = await deliverTodayOrder(accounts, clock, customer);
      const runs = await Promise.all(
        couriers.map(courier => courier.get('/courier/run')),
      );
      const orders = runs.flatMap(run => run.items);
      await openTab(await openApp(page, admin), 'Dispatch');
      await getButton(page, "Stop today's deliveries").click();
      await getButton(
        page,
        `Stop and refund ${orders.length - 1} orders`,
      ).click();
      await expect(sheet).toBeHidden();
      await customer.post('/ratings', {
        orderId: order.id,
        stars: 1,
        comment: 'Cold and soaked.',
      });
      await customer.post('/support/threads', {
        orderId: order.id,
        text: 'The bag was soaked through.',
      });
      // The delivered order is credited in full on Sunday.
      expectedTotals.orderCount += orders.length;
      expectedTotals.failedCount += orders.length - 1;
      expectedTotals.refundedCents += sumBy(orders, item => item.subtotalCents);
      return order;
    });

  await test.step("Sunday: yesterday's failures, refunds and complaint are found", async () => {
    await startNextDay();
    await getButton(page, 'View orders').click();
    await expect(
      page.getByRole('heading', { name: 'Saturday, March 6' }),
    ).toBeVisible();
    await getChip('Failed').click();
    await expect(
      getButton(page, /Deliveries were stopped.* Failed .* refunded$/).first(),
    ).toBeVisible();
    await saveScreenshot(page, 'admin-day-failed');
    await getChip('Complaints').click();
    await getButton(page, new RegExp(`^${coldOrder.code}`)).click();
    await expect(page.getByText('Cold and soaked.')).toBeVisible();
    await saveScreenshot(page, 'admin-order-complaint');
    await getButton(page, /^Open the conversation/).click();
    await sendSupportMessage(page, "Sorry, Dana. We're refunding it.");
    await getButton(page, 'Credit').click();
    await getButton(page, /^Use the full/).click();
    await getButton(page, 'Add to wallet').click();
    await expect(sheet).toBeHidden();
    expect((await customer.get('/wallet')).cashCents).toBe(
      coldOrder.subtotalCents,
    );
    await clock.advanceTo('09:30');
    await deliverAllOrders();
  });

  await test.step("Monday: a deleted account's balance is paid by its reference", async () => {
    const formerCustomer = await accounts.signUp();
    const userId = formerCustomer.user.id;
    await devApi.creditWallet({ userId, cashCents: 700 });
    await formerCustomer.delete('/me', { password: formerCustomer.password });
    await startNextDay();
    await getButton(page, /^1 unpaid refund/).click();
    const mail = (await devApi.listMessages()).find(
      ({ kind }) => kind === 'account_deleted',
    );
    const [reference] = mail.text.match(/reference \w+\./);
    await expect(page.getByText(reference)).toBeVisible();
    await getButton(page, 'Mark as paid').click();
    await getButton(page, "Yes, it's paid").click();
    await expect(page.getByText('No refunds to pay')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('Monday: a waitlisted ZIP opens', async () => {
    const email = 'lee@example.com';
    await createApiClient(apiUrl).post('/waitlist', { email, zip: '10601' });
    await openTab(page, 'Manage');
    await getButton(page, /^Waitlist/).click();
    await getButton(page, /^10601 · White Plains/).click();
    await saveScreenshot(page, 'waitlist-demand-choice');
    await getButton(page, /^Add to New York/).click();
    await getButton(page, 'Check the list').click();
    await getButton(page, 'Add 1 ZIP code').click();
    await expect(
      page.getByRole('heading', { name: 'Nobody is waiting' }),
    ).toBeVisible();
    await devApi.runJobs();
    expect(await devApi.listMessages()).toContainEqual(
      expect.objectContaining({
        recipient: email,
        text: expect.stringContaining('we now deliver to White Plains'),
      }),
    );
  });

  await test.step("Monday: the week's totals match its orders", async () => {
    await clock.advanceTo('09:30');
    await deliverAllOrders();
    await clock.advanceTo('15:00');
    await openApp(page, admin);
    for (const [label, value] of Object.entries({
      'paid orders': expectedTotals.orderCount,
      'failed orders': expectedTotals.failedCount,
      'net revenue': formatMoney(expectedTotals.revenueCents),
      refunded: formatMoney(expectedTotals.refundedCents),
    }))
      await expect(
        page.getByText(`${value}${label}`, { exact: true }),
      ).toBeVisible();
    await saveScreenshot(page, 'overview-week');
  });
});

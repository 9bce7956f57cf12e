import { expect, openApp, saveScreenshot } from '../support';
import { createAttentionRows } from '../support/adminSteps';
import { courierTest as test } from '../support/courierSteps';
import { getButton, openTab } from '../support/locators';
import {
  addPeanuts,
  deliverTodayOrder,
  getTodayOrder,
} from '../support/orderSteps';
import { sendSupportMessage } from '../support/supportSteps';
import { addPhone } from './adminWeekSteps';

test('an admin handles two days of incidents', async ({
  page,
  accounts,
  clock,
  devApi,
  database,
  courier,
}) => {
  const sheet = page.getByRole('dialog');
  const customer = await accounts.createCustomer({
    name: 'Niamh O’Brien',
    preferences: { allergens: ['sesame'] },
  });
  await addPhone(devApi, customer, '+12125550142');
  await addPhone(devApi, courier, '+12125550177');
  const allergicCustomer = await accounts.createCustomer({
    preferences: { allergens: ['peanuts'] },
  });
  const admin = await accounts.signInAs('admin');

  await test.step('the gateway times out at the cutoff, and recovers', async () => {
    await devApi.updateGatewaySettings({ failureMode: 'timeout_after_charge' });
    await clock.advanceTo('09:30');
    await clock.advanceTo('09:33');
    await openApp(page, admin);
    await getButton(page, /^\d+ unconfirmed payments/).click();
    await getButton(page, 'View order').first().click();
    await expect(
      page.getByText(/^Waiting for the card processor/),
    ).toBeVisible();
    await saveScreenshot(page, 'admin-order-unconfirmed');
    await devApi.updateGatewaySettings({ failureMode: 'none' });
    await clock.advanceTo('09:50');
    await openApp(page, admin);
    await expect(page.getByText(/^\d+ locked$/)).toBeVisible();
    await expect(getButton(page, /unconfirmed payment/)).toBeHidden();
  });

  await test.step('a dish is recalled', async () => {
    const { dish, code } = await getTodayOrder(allergicCustomer);
    await addPeanuts(accounts, dish);
    await getButton(page, /^Notifications/).click();
    await getButton(page, new RegExp(`Do not deliver order ${code}`)).click();
    await expect(page.getByText('Stopped for an allergen')).toBeVisible();
    await saveScreenshot(page, 'admin-order-recalled');
  });

  await clock.advanceTo('08:00', 1);
  const order = await deliverTodayOrder(accounts, clock, customer);
  await devApi.runJobs();

  const stop = (await courier.get('/courier/run')).items.find(
    ({ state }) => state === 'locked',
  );
  const reportProblem = (problem: string) =>
    courier.post(`/courier/orders/${stop.id}/report`, { problem });

  await test.step('a courier reports a locked door, and gets a reply', async () => {
    await reportProblem('access_denied');
    await openApp(page, admin);
    await getButton(page, /^Notifications/).click();
    await getButton(
      page,
      new RegExp(`Problem with order ${stop.code}`),
    ).click();
    await expect(getButton(page, 'Call courier')).toBeVisible();
    await saveScreenshot(page, 'admin-order-report');
    await getButton(page, 'Reply').click();
    await sheet.getByRole('radio', { name: /^Wait there/ }).click();
    await saveScreenshot(page, 'admin-order-reply');
    await getButton(page, 'Send reply').click();
    await expect(page.getByText(/^We replied: Wait there/)).toBeVisible();
    expect((await courier.get('/notifications')).items[0].title).toBe(
      `Dispatch replied about order ${stop.code}`,
    );
  });

  await test.step('the only courier on duty cannot finish a departed trip', async () => {
    const { carriedOrderCount } = await admin.get(
      `/admin/couriers/${courier.user.id}/run`,
    );
    expect(carriedOrderCount).toBeGreaterThan(1);
    await reportProblem('cannot_continue');
    const replacement = await accounts.signInAs('courier', 1);
    const dutySwitch = page.getByRole('switch', {
      name: replacement.user.name,
    });
    await openTab(await openApp(page, admin), 'Dispatch');
    await dutySwitch.click();
    await expect(dutySwitch).toBeChecked();
    await openTab(page, 'Overview');
    await saveScreenshot(page, 'overview-report');
    await getButton(page, /^“I can't finish my run”/).click();
    await getButton(page, 'Hand over').click();
    await sheet.getByRole('radio', { name: replacement.user.name }).click();
    await saveScreenshot(page, 'dispatch-handover');
    await getButton(page, `Hand over ${carriedOrderCount} orders`).click();
    await expect(sheet).toBeHidden();
    await getButton(page, 'Back').click();
    await openTab(page, 'Dispatch');
    await expect(page.getByText('1 of 1 done')).toBeVisible();
    await devApi.runJobs();
    expect(
      (await replacement.get('/courier/run')).items.length,
    ).toBeGreaterThan(20);
  });

  await test.step('a customer reports an allergic reaction', async () => {
    await customer.post('/support/threads', {
      text: 'I have hives since lunch. What was in it?',
    });
    await openTab(page, 'Overview');
    await getButton(page, /^1 urgent conversation/).click();
    await getButton(page, /^Niamh.*Urgent/).click();
    await expect(getButton(page, 'Call the customer')).toBeVisible();
    await sendSupportMessage(page, "I'm calling you now.");
    await saveScreenshot(page, 'admin-thread-urgent');
    await getButton(page, 'Order and payments').click();
    await expect(sheet).toContainText(order.dish.ingredients.join(', '));
    await getButton(page, 'Close').click();
    await getButton(page, 'Close chat').click();
    await expect(page.getByRole('radio', { name: 'Waiting' })).toBeChecked();
    await expect(getButton(page, /Urgent/)).toBeHidden();
  });

  await test.step('a caller gives only a name, and gets a credit', async () => {
    await openTab(page, 'Dispatch');
    await page.getByRole('radio', { name: 'Boston' }).click();
    await page.getByPlaceholder('Order code or customer').fill("niamh o'brien");
    await getButton(page, new RegExp(`^${order.code}`)).click();
    await expect(getButton(page, 'Call (212) 555-0142 Customer')).toBeVisible();
    await saveScreenshot(page, 'admin-order-delivered');
    await getButton(page, 'Credit this order').click();
    await getButton(page, /^Use the full/).click();
    await getButton(page, 'Add to wallet').click();
    await expect(page.getByText(/went back to the customer/)).toBeVisible();
    expect((await getTodayOrder(customer)).refundedCents).toBe(
      order.subtotalCents,
    );
    await getButton(page, 'Back').click();
    await getButton(page, 'Clear search').click();
    await page.getByRole('radio', { name: 'New York' }).click();
  });

  await test.step('a mail is undeliverable', async () => {
    await createAttentionRows(database.url);
    await openTab(page, 'Overview');
    await getButton(page, /^1 unsent message/).click();
    await getButton(page, 'Retry all').click();
    await expect(page.getByText('No unsent messages')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('a storm stops the deliveries and closes the metro', async () => {
    await openTab(page, 'Dispatch');
    await getButton(page, "Stop today's deliveries").click();
    await expect(sheet).toContainText('New York');
    await saveScreenshot(page, 'dispatch-stop');
    await getButton(page, /^Stop and refund \d+ orders/).click();
    await expect(sheet).toBeHidden();
    const failedOrder = await getTodayOrder(allergicCustomer);
    expect(failedOrder).toMatchObject({
      state: 'failed',
      refundedCents: failedOrder.subtotalCents,
    });

    await openTab(page, 'Manage');
    await getButton(page, /^New York/).click();
    await getButton(page, /^Deactivate metro/).click();
    await expect(sheet).toContainText(/This affects \d+ customers/);
    await saveScreenshot(page, 'metro-deactivation');
    await getButton(page, 'Deactivate').click();
    await expect(getButton(page, /^Reactivate metro/)).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('the courier transfers to Boston', async () => {
    await getButton(page, /^Staff/).click();
    await page.getByRole('radio', { name: 'New York' }).click();
    await getButton(page, new RegExp(`^${courier.user.name}`)).click();
    await getButton(page, /^Role and metro/).click();
    await page.getByRole('radio', { name: 'Boston' }).click();
    await getButton(page, 'Save changes').click();
    await expect(page.getByText('Role and metro saved.')).toBeVisible();
    expect((await accounts.signInAs('courier')).user.metroName).toBe('Boston');
  });

  await devApi.runJobs();
  expect((await customer.get('/week')).days[0].order.skipReason).toBe(
    'metro_inactive',
  );
  expect(await devApi.listMessages()).toContainEqual(
    expect.objectContaining({ recipient: 'robin@example.com' }),
  );
});

test("an absent courier's stops are reassigned from an overdue pickup", async ({
  page,
  accounts,
  clock,
  devApi,
  courier,
}) => {
  await clock.advanceTo('09:30');
  const { items: orders } = await courier.get('/courier/run');
  await clock.advanceTo('11:20');
  const replacement = await accounts.signInAs('courier', 1);
  await replacement.put('/courier/duty', { isOnDuty: true });
  await openApp(page, await accounts.signInAs('admin'));
  await openTab(page, 'Dispatch');
  await page.getByPlaceholder('Order code or customer').fill(orders[0].code);
  await expect(page.getByRole('radio', { name: 'Couriers' })).toBeHidden();
  await openTab(page, 'Overview');
  const attentionRow = getButton(page, /^1 overdue pickup/);
  await expect(attentionRow).toBeVisible();
  await saveScreenshot(page, 'overview-overdue-pickup');
  await attentionRow.click();
  await expect(page.getByText('Pickup overdue')).toBeVisible();
  await saveScreenshot(page, 'dispatch-overdue-pickup');
  await page.getByRole('switch', { name: courier.user.name }).click();
  await getButton(page, 'Take off duty').click();
  await expect(page.getByText('Pickup overdue')).toBeHidden();
  await devApi.runJobs();
  expect((await replacement.get('/courier/run')).items).toHaveLength(
    orders.length,
  );
});

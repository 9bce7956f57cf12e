import { openAsBlob } from 'node:fs';
import { expect, openApp, refetchApp, saveScreenshot, test } from './support';
import {
  createAttentionRows,
  createUnconfirmedTopUp,
} from './support/adminSteps';
import { expectProofPhoto } from './support/deliverySteps';
import { getButton, openTab } from './support/locators';

test('the admin reads the overview and resolves its attention items', async ({
  page,
  accounts,
  clock,
  devApi,
  database,
}) => {
  const customer = await accounts.signUp();
  await devApi.creditWallet({ userId: customer.user.id, cashCents: 700 });
  await customer.delete('/me', { password: customer.password });
  await clock.advanceTo('09:30');
  await createUnconfirmedTopUp(devApi, await accounts.createCustomer());
  await clock.setTime('13:30');
  await createAttentionRows(database.url);
  await openApp(page, await accounts.signInAs('admin'));
  await page.getByRole('radio', { name: 'New York' }).click();
  await expect(page.getByText(/^\d+ locked$/)).toBeVisible();

  await getButton(page, 'Next day').click();
  await expect(page.getByText('Tue, Mar 2')).toBeVisible();
  await getButton(page, 'Previous day').click();
  await expect(page.getByText(/^[1-9]\d* orders · \$/)).toBeVisible();

  await getButton(page, /^1 unpaid refund/).click();
  await expect(page.getByText('$7.00 · Deleted customer')).toBeVisible();
  await getButton(page, 'Mark as paid').click();
  await getButton(page, "Yes, it's paid").click();
  await expect(page.getByText('No refunds to pay')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, /^1 unconfirmed payment/).click();
  await expect(page.getByText('$25.00 top-up · Casey Morgan')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, /^1 unsent message/).click();
  await expect(page.getByText('Email to robin@example.com')).toBeVisible();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No unsent messages')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, /^1 missing menu/).click();
  await expect(page.getByText('March 9')).toBeVisible();
  await saveScreenshot(page, 'admin-missing-menus');
  await getButton(page, 'Close').click();

  await getButton(page, /late orders/).click();
  await expect(getButton(page, /Locked.*Late/).first()).toBeVisible();
  await saveScreenshot(page, 'admin-late-orders');
  await openTab(page, 'Overview');
  await getButton(page, /late background jobs/).click();
  await expect(page.getByText('Lock orders')).toBeVisible();
  await expect(page.getByText('1 unpaid refund')).toHaveCount(0);
  await saveScreenshot(page, 'admin-late-jobs');
});

test('the admin finds an order, reassigns it, fails it and sees its later proof', async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer();
  await clock.advanceTo('09:30');
  const { order } = await customer.get('/today');
  await openApp(page, await accounts.signInAs('admin'));
  await page.getByRole('radio', { name: 'New York' }).click();
  await openTab(page, 'Dispatch');
  await expect(getButton(page, 'View run').first()).toBeVisible();
  await getButton(page, 'View run').first().click();
  await expect(page.getByText(/^Trip 1/)).toBeVisible();
  await getButton(page, 'Back').click();

  const searchField = page.getByPlaceholder('Order code or customer');
  await searchField.fill(order.code.toLowerCase());
  await getButton(page, new RegExp(`^${order.code}.*Tue, Mar 2`)).click();
  await expect(getButton(page, 'Reassign')).toBeVisible();
  await getButton(page, 'Reassign').click();
  await page.getByRole('radio', { name: /left/ }).first().click();
  await saveScreenshot(page, 'admin-reassign');
  await getButton(page, 'Assign order').click();
  await expect(page.getByText(/^Assigned to/)).toBeVisible();
  const { courierId } = await customer.get(`/orders/${order.id}`);
  expect(courierId).not.toBe(order.courierId);

  await getButton(page, 'Fail order').click();
  await page.getByRole('radio', { name: 'Meal was damaged' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Mark as failed').click();
  await expect(page.getByText(/went back to the customer/)).toBeVisible();
  expect((await customer.get('/wallet')).cashCents).toBe(order.subtotalCents);

  const courier = await accounts.signInAsCourier(courierId);
  const photoForm = new FormData();
  photoForm.set('photo', await openAsBlob('dev/seed/pictures/proof-photo.jpg'));
  await courier.post(`/courier/orders/${order.id}/photo`, photoForm);
  await refetchApp(page);
  await expectProofPhoto(page);
  await saveScreenshot(page, 'admin-order-failed');

  await getButton(page, 'Back').click();
  await searchField.clear();
  await courier.put('/courier/duty', { isOnDuty: false });
  await refetchApp(page);
  const dutySwitch = page.getByRole('switch', { name: courier.user.name });
  await expect(dutySwitch).not.toBeChecked();
  await dutySwitch.click();
  await expect(dutySwitch).toBeChecked();
});

import { LIMITS } from '@noonplate/contracts/constants';
import { expect, openApp, refetchApp, saveScreenshot, test } from '../support';
import {
  createAttentionRows,
  createUnconfirmedTopUp,
} from '../support/adminSteps';
import { getButton, openTab } from '../support/locators';
import { getTodayOrder } from '../support/orderSteps';
import { captureQueryScreen } from './captureStates';
import { createLongTextCustomer, repeatText } from './longTextCustomer';

const LONG_NAME = repeatText(
  'Maria Guadalupe Featherstonehaugh',
  LIMITS.nameLength,
);

test('Overview and its attention lists', async ({
  page,
  accounts,
  clock,
  devApi,
  database,
}) => {
  const deletedCustomer = await accounts.signUp();
  await devApi.creditWallet({
    userId: deletedCustomer.user.id,
    cashCents: 700,
  });
  await deletedCustomer.delete('/me', { password: deletedCustomer.password });
  await clock.advanceTo('09:30');
  await createUnconfirmedTopUp(
    devApi,
    await accounts.createCustomer({ name: LONG_NAME }),
  );
  await clock.advanceTo('09:33');
  await createAttentionRows(database.url);
  const admin = await accounts.signInAs('admin');

  await captureQueryScreen(page, 'overview', () => openApp(page, admin));

  await captureQueryScreen(page, 'admin-day', () =>
    getButton(page, 'View orders').click(),
  );
  await expect(getButton(page, /Delivered$/).first()).toBeVisible();
  await page.getByRole('radio', { name: 'Failed' }).click();
  await expect(page.getByText('No failed orders')).toBeVisible();
  await saveScreenshot(page, 'admin-day-empty');
  await getButton(page, 'Back').click();

  await captureQueryScreen(page, 'manual-refunds', () =>
    getButton(page, /^1 unpaid refund/).click(),
  );
  await getButton(page, 'Mark as paid').click();
  await getButton(page, "Yes, it's paid").click();
  await expect(page.getByText('No refunds to pay')).toBeVisible();
  await saveScreenshot(page, 'manual-refunds-empty');
  await getButton(page, 'Back').click();

  await captureQueryScreen(page, 'undeliverable-messages', () =>
    getButton(page, /^1 unsent message/).click(),
  );
  await getButton(page, 'Discard all').click();
  await getButton(page, 'Yes, discard').click();
  await expect(page.getByText('No unsent messages')).toBeVisible();
  await saveScreenshot(page, 'undeliverable-messages-empty');
  await getButton(page, 'Back').click();

  await captureQueryScreen(page, 'unknown-payments', () =>
    getButton(page, /^1 unconfirmed payment/).click(),
  );
  await devApi.updateGatewaySettings({ failureMode: 'none' });
  await clock.advanceTo('09:50');
  await refetchApp(page);
  await expect(page.getByText('Every payment has a result')).toBeVisible();
  await saveScreenshot(page, 'unknown-payments-empty');
});

test('Dispatch, a run and an order', async ({ page, accounts, clock }) => {
  const customer = await createLongTextCustomer(accounts);
  await customer.put('/me/profile', {
    email: customer.user.email,
    name: LONG_NAME,
  });
  await clock.advanceTo('09:30');
  const order = await getTodayOrder(customer);
  const courier = await accounts.signInAsCourier(order.courierId);
  const courierName = repeatText(
    'Alexander Montgomery-Okonkwo',
    LIMITS.nameLength,
  );
  await courier.put('/me/profile', {
    email: courier.user.email,
    name: courierName,
  });
  await openApp(page, await accounts.signInAs('admin'));
  await expect(page.getByText('Needs attention')).toBeVisible();

  await captureQueryScreen(page, 'dispatch', () => openTab(page, 'Dispatch'));
  await page.getByRole('radio', { name: 'Unassigned' }).click();
  await expect(page.getByText('Every order has a courier')).toBeVisible();
  await saveScreenshot(page, 'dispatch-empty');

  await page.getByPlaceholder('Order code or customer').fill('guadalupe');
  const orderCard = getButton(page, new RegExp(`^${order.code}`));
  await expect(orderCard).toBeVisible();
  await saveScreenshot(page, 'dispatch-search');
  await captureQueryScreen(page, 'admin-order', () => orderCard.click());

  await captureQueryScreen(page, 'admin-run', () =>
    getButton(page, new RegExp(`^${courierName}`)).click(),
  );
  await expect(page.getByRole('heading', { name: /^Trip 1/ })).toBeVisible();
  await courier.put('/courier/duty', { isOnDuty: false });
  await refetchApp(page);
  await expect(page.getByText('No orders today')).toBeVisible();
  await saveScreenshot(page, 'admin-run-empty');
});

import { OPENED_PUSH_KEY } from '../dev/web/storageKeys';
import {
  expect,
  openApp,
  refetchApp,
  saveScreenshot,
  setDeviceSettings,
  test,
  TEST_CARD_NUMBERS,
} from './support';
import { expectHeading } from './support/accountSteps';
import { getButton } from './support/locators';
import { submitSignIn } from './support/onboardingSteps';
import { getMessage } from './support/supportSteps';

test('a toast, a list row and a push at a cold start open the order', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  const customer = await accounts.createCustomer({
    cardNumber: TEST_CARD_NUMBERS.declined,
  });
  const { order } = await customer.get('/today');
  const registration = page.waitForResponse(
    response =>
      response.url().endsWith('/devices') &&
      response.request().method() === 'POST',
  );
  await openApp(page, customer);
  await registration;
  await getButton(page, 'Notifications').click();
  await expectHeading(page, 'No notifications yet');
  await saveScreenshot(page, 'notifications-empty');

  await clock.advanceTo('08:30');
  await expect(page.getByRole('alert')).toContainText(order.dish.name);
  await saveScreenshot(page, 'notifications-toast');
  await getButton(page, 'Open').click();
  await expect(getButton(page, 'Skip today')).toBeVisible();
  await expect(getButton(page, 'Notifications')).toBeVisible();

  await clock.advanceTo('09:31');
  await clock.advanceTo('08:30', 1);
  await page.reload();
  await expect(getButton(page, 'Notifications, 2 unread')).toBeVisible();
  await getButton(page, 'Notifications, 2 unread').click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(2);
  await getButton(page, /^Tuesday's meal/).click();
  await expectHeading(page, `Order ${order.code}`);
  await getButton(page, 'Back').click();
  await expectHeading(page, 'Notifications');

  const push = (await devApi.listMessages()).find(
    ({ kind, orderId }) => kind === 'payment_failed' && orderId === order.id,
  );
  await page.evaluate(
    ([key, json]) => sessionStorage.setItem(key, json),
    [OPENED_PUSH_KEY, JSON.stringify(push)],
  );
  await page.reload();
  await expectHeading(page, `Order ${order.code}`);
  await getButton(page, 'Back').click();
  await getButton(page, 'Notifications, 1 unread').click();
  await getButton(page, 'Mark all as read').click();
  await expect(page.getByText("You're all caught up")).toBeVisible();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});

test('with the permission denied, the bell and status update and the settings explain it', async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer();
  await page.clock.install();
  await openApp(page, customer, { notifications: 'blocked' });
  await expect(getButton(page, 'Skip today')).toBeEnabled();
  await clock.advanceTo('09:31');
  await page.clock.fastForward(30_000);
  await expect(getButton(page, 'Skip today')).toBeDisabled();
  await getButton(page, 'Notifications, 1 unread').click();
  await getButton(page, 'Notification settings').click();
  await expect(
    page.getByText('Notifications are off on this phone'),
  ).toBeVisible();
  await expect(getButton(page, 'Open phone settings')).toBeVisible();

  const reminderSwitch = page.getByRole('switch', { name: 'Morning reminder' });
  await reminderSwitch.click();
  await expect(reminderSwitch).not.toBeChecked();
  await expect
    .poll(() => customer.get('/notification-settings'))
    .toEqual({ reminders: false, orderUpdates: true, deliveryUpdates: true });
  await saveScreenshot(page, 'notification-settings-denied');

  const registration = page.waitForResponse('**/devices');
  await setDeviceSettings(page, { notifications: 'granted' });
  await refetchApp(page);
  await registration;
  await expect(getButton(page, 'Open phone settings')).toBeHidden();
});

test('a link opens its screen after sign-in, while the app runs and at a cold start', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.createCustomer();
  const { days } = await customer.get('/week');
  await openApp(page);
  await getButton(page, /Sign in/).click();
  await page.goto(`/#noonplate://orders/${days[0].order.id}/day?orderId=0`);
  await submitSignIn(page, customer.user.email, customer.password);
  await expectHeading(page, "Wednesday's meal");

  await page.goto('/#noonplate://orders/%zz');
  await page.goto('/#noonplate://week');
  await expect(
    page.getByRole('tab', { name: 'Week', selected: true }),
  ).toBeVisible();

  const admin = await accounts.signInAs('admin');
  const thread = await customer.post('/support/threads', { text: 'First' });
  await customer.post('/support/threads', { text: 'Second' });
  await admin.post(`/admin/support/threads/${thread.id}/messages`, {
    text: 'Reply to the first',
  });
  await page.goto('/#noonplate://notifications');
  await getButton(page, /^Support replied/).click();
  await expect(getMessage(page, 'Reply to the first')).toBeVisible();

  await page.goto('about:blank');
  await page.goto('/#noonplate://notifications/settings');
  await expectHeading(page, 'Notification settings');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Skip today')).toBeVisible();
});

import { expect, openApp, saveScreenshot, test } from './support';
import { openTracking } from './support/deliverySteps';
import { getButton, getField, openTab } from './support/locators';
import { deliverTodayOrder } from './support/orderSteps';
import {
  getMessage,
  openInboxThread,
  openSupport,
  sendSupportMessage,
} from './support/supportSteps';

test('an admin answers, credits and closes a thread that starts on Tracking', async ({
  page,
  context,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer({
    preferences: { allergens: ['peanuts'] },
  });
  const order = await deliverTodayOrder(accounts, clock, customer);

  await openTracking(await openApp(page, customer));
  await getButton(page, 'Get help with this delivery').click();
  await sendSupportMessage(page, 'The lid was open and the sauce spilled.');
  await expect(getMessage(page, /was delivered at/)).toContainText(
    order.dish.name,
  );
  await expect(getMessage(page, /^Automatic reply/)).toBeVisible();

  const adminPage = await openApp(
    await context.newPage(),
    await accounts.signInAs('admin'),
  );
  await openTab(adminPage, 'Support');
  await expect(getButton(adminPage, /Casey Morgan.*Waiting/)).toBeVisible();
  await openInboxThread(adminPage, 'Casey Morgan');
  await expect(adminPage.getByText('Allergies: Peanuts')).toBeVisible();
  await sendSupportMessage(adminPage, 'Sorry about that, Casey.');
  await expect(getMessage(page, 'Sorry about that, Casey.')).toBeVisible();

  await getButton(adminPage, 'Credit').click();
  await getField(adminPage, 'Amount').fill('500');
  await getButton(adminPage, 'Add to wallet').click();
  await expect(adminPage.getByText(/^Enter an amount/)).toBeVisible();
  await saveScreenshot(adminPage, 'support-credit');
  await getField(adminPage, 'Amount').fill('$4.50');
  await getButton(adminPage, 'Add to wallet').click();
  await expect(getMessage(adminPage, 'We added $4.50')).toBeVisible();
  await getButton(adminPage, 'Order and payments').click();
  await expect(adminPage.getByText('$4.50 of this order')).toBeVisible();
  await saveScreenshot(adminPage, 'support-payments');
  await getButton(adminPage, 'Close').click();
  await getButton(adminPage, 'Close chat').click();
  await expect(adminPage.getByRole('radio', { name: 'Waiting' })).toBeChecked();
  await expect(getButton(adminPage, /Casey Morgan/)).toBeHidden();

  await expect(getMessage(page, 'This conversation is closed')).toBeVisible();
  await page.reload();
  await openTab(page, 'Wallet');
  await getButton(page, /Credit from Noonplate.*\+\$4\.50/).click();
  await expect(page.getByText('We credited $4.50')).toBeVisible();
  await getButton(page, 'Get help with this order').click();
  await expect(page.getByText(`About order ${order.code}`)).toBeVisible();
});

test('an allergic reaction shows advice at once, a lost response is retried without a duplicate, and the reply is pushed', async ({
  page,
  accounts,
  devApi,
}) => {
  const customer = await accounts.createCustomer();
  const { order } = await customer.get('/today');
  await openSupport(await openApp(page, customer));
  await expect(page.getByText('How can we help?')).toBeVisible();
  await saveScreenshot(page, 'support-empty');
  await getButton(page, 'New conversation').click();
  await page.getByRole('radio', { name: 'Allergic reaction' }).click();
  await expect(getButton(page, 'Call 911')).toBeVisible();
  await getButton(page, 'Attach an order').click();
  await page.getByRole('button', { name: `Order ${order.code}` }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getField(page, 'Message').fill(
    'I got a rash on both arms after lunch. What was in the sauce?',
  );
  await saveScreenshot(page, 'support-thread-empty');

  await page.route(
    '**/support/threads',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Send').click();
  await expect(getMessage(page, /^Not sent/)).toBeVisible();
  await saveScreenshot(page, 'support-unsent');
  await getButton(page, 'Back').click();
  await getButton(page, 'Open your unsent message').click();
  await getButton(page, 'Retry').click();
  await expect(getMessage(page, /call 911 now/)).toBeVisible();
  await saveScreenshot(page, 'support-urgent');
  const { items } = await customer.get('/support/threads');
  expect(items).toMatchObject([{ isUrgent: true, orderId: order.id }]);

  await getButton(page, 'Back').click();
  const admin = await accounts.signInAs('admin');
  await admin.post(`/admin/support/threads/${items[0].id}/messages`, {
    text: 'Are you safe right now?',
  });
  await devApi.runJobs();
  await expect(page.getByText('Support replied')).toBeVisible();
  await expect(getButton(page, /New reply/)).toBeVisible();
});

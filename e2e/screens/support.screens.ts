import { LIMITS, SUPPORT_LIMITS } from '@noonplate/contracts/constants';
import { expect, openApp, saveScreenshot, test } from '../support';
import { getButton, openTab } from '../support/locators';
import { deliverTodayOrder } from '../support/orderSteps';
import { getMessage, sendSupportMessage } from '../support/supportSteps';
import { captureQueryScreen } from './captureStates';
import { createLongTextCustomer, repeatText } from './longTextCustomer';

const REPLY = "Sorry about that. We'll pack the sauce separately.";

test("a thread in the admin's inbox and in the customer's Support", async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await createLongTextCustomer(accounts);
  await customer.put('/me/profile', {
    email: customer.user.email,
    name: repeatText('Maria Guadalupe Featherstonehaugh', LIMITS.nameLength),
  });
  const order = await deliverTodayOrder(accounts, clock, customer);
  await customer.post('/support/threads', {
    topic: 'delivery',
    text: repeatText(
      'Please use the side entrance.',
      SUPPORT_LIMITS.textLength,
    ),
  });
  await customer.post('/support/threads', {
    topic: 'meal',
    orderId: order.id,
    text: 'The lid was open and the sauce spilled.',
  });

  await openApp(page, await accounts.signInAs('admin'));
  const attentionRow = getButton(page, /^4 waiting conversations/);
  await expect(attentionRow).toBeVisible();
  await captureQueryScreen(page, 'support-inbox', () => attentionRow.click());
  await page.getByRole('radio', { name: 'Answered' }).click();
  await expect(page.getByText('No answered conversations')).toBeVisible();
  await saveScreenshot(page, 'support-inbox-empty');
  const searchField = page.getByPlaceholder('Customer name or email');
  await searchField.fill('featherstonehaugh');
  await expect(getButton(page, /^Maria Guadalupe/)).toHaveCount(2);
  await saveScreenshot(page, 'support-inbox-search');
  await searchField.fill('nobody');
  await expect(page.getByText('No matches')).toBeVisible();
  await saveScreenshot(page, 'support-inbox-search-empty');
  await openTab(page, 'Overview');
  await attentionRow.click();
  await expect(page.getByRole('radio', { name: 'Waiting' })).toBeChecked();
  await captureQueryScreen(page, 'admin-thread', () =>
    getButton(page, /The lid was open/).click(),
  );
  await sendSupportMessage(page, REPLY);

  await openTab(await openApp(page, customer), 'Account');
  await expect(getButton(page, /^Support/)).toBeVisible();
  await captureQueryScreen(page, 'support', () =>
    getButton(page, /^Support/).click(),
  );
  await captureQueryScreen(page, 'support-thread', () =>
    getButton(page, /New reply/).click(),
  );
  await expect(getMessage(page, REPLY)).toBeVisible();
});

import { randomUUID } from 'node:crypto';
import { expect, openApp, saveScreenshot, test } from './support';
import { openSettings } from './support/accountSteps';
import { readStorage } from './support/appPage';
import { getButton, getField } from './support/locators';

/** No seeded customer has this card, so its last four digits identify the test's charges. */
const CARD_NUMBER = '4000056655665556';

test('account deletion refunds the cash balance and clears the device', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  const customer = await accounts.createCustomer({ cardNumber: CARD_NUMBER });
  await customer.post(
    '/wallet/topup',
    { amountCents: 2500 },
    { 'Idempotency-Key': randomUUID() },
  );
  await devApi.creditWallet({ userId: customer.user.id, coins: 300 });
  await openApp(page, customer);
  await openSettings(page);
  await getButton(page, /^Delete account/).click();
  await expect(page.getByText('$25.00 goes back to your card')).toBeVisible();
  await expect(page.getByText('You lose 300 coins')).toBeVisible();

  await page.setViewportSize({ width: 320, height: 640 });
  await getField(page, 'Current password').fill('wrong');
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await expect(
    page.getByText("That's not your current password."),
  ).toBeInViewport();

  await getField(page, 'Current password').fill(customer.password);
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Keep my account').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await customer.get('/me')).deletedAt).toBeNull();
  await getButton(page, 'Delete my account').click();
  await saveScreenshot(page, 'delete-account-confirm');
  await getButton(page, 'Delete for good').click();

  await expect(
    page.getByRole('heading', { name: 'Account deleted' }),
  ).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getField(page, 'ZIP code')).toBeVisible();
  const storedText = await readStorage(page);
  for (const text of [
    customer.token,
    customer.user.email,
    customer.user.name,
    'query-cache',
  ]) {
    expect(storedText).not.toContain(text);
  }
  expect((await customer.sendRequest('GET', '/me')).status).toBe(401);

  await clock.advanceTo('09:00');
  await clock.advanceTo('09:31');
  const charges = await devApi.listCharges();
  expect(
    charges.filter(({ last4 }) => CARD_NUMBER.endsWith(last4)),
  ).toMatchObject([{ amountCents: 2500, refundedCents: 2500 }]);
});

import type { Page } from '@playwright/test';
import {
  expect,
  openApp,
  saveScreenshot,
  test,
  TEST_CARD_NUMBERS,
  type TestSession,
} from './support';
import { getButton, openTab } from './support/locators';
import {
  advanceToConsent,
  expectStep,
  goToStep,
} from './support/onboardingSteps';
import {
  CARD_NUMBER,
  listChargedCents,
  submitCard,
} from './support/paymentSteps';

/** Notifications are denied, because a push refetches every query. */
async function openWallet(page: Page, customer: TestSession) {
  await openApp(page, customer, { notifications: 'denied' });
  await openTab(page, 'Wallet');
}

function dropNextTopUpResponse(page: Page) {
  return page.route(
    '**/wallet/topup',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

test('acceptance 8: the expiry job lowers the coin balance and adds a coin_expire transaction', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  // After today's cutoff no order spends the coins.
  await clock.advanceTo('10:00');
  const customer = await accounts.createCustomer();
  const userId = customer.user.id;
  await devApi.creditWallet({ userId, cashCents: 3800, coins: 200 });
  await devApi.creditWallet({
    userId,
    coins: 100,
    expiresAt: '2027-03-02T20:00:00.000Z',
  });
  await openWallet(page, customer);
  await expect(page.getByText('300 coins · worth $3.00')).toBeVisible();
  await expect(page.getByText('100 expire on March 2')).toBeVisible();

  await openTab(page, 'Account');
  await clock.advanceTo('17:00');
  await openTab(page, 'Wallet');

  await expect(page.getByText('200 coins · worth $2.00')).toBeVisible();
  await expect(page.getByText('100 expire on March 2')).toBeHidden();
  await expect(page.getByRole('listitem').first()).toHaveText(
    /Coins expiredMarch 2−100 coins/,
  );
  expect((await customer.get('/wallet/transactions')).items[0]).toMatchObject({
    type: 'coin_expire',
    coins: -100,
  });
});

test('a top-up whose response is lost charges once, also after a restart or with another amount', async ({
  page,
  accounts,
  devApi,
}) => {
  await openWallet(
    page,
    await accounts.createCustomer({ cardNumber: CARD_NUMBER }),
  );
  await dropNextTopUpResponse(page);
  await getButton(page, 'Top up $25').click();
  await expect(page.getByRole('dialog')).toContainText('Visa ending 5556');
  await getButton(page, 'Pay $25.00').click();
  await expect(page.getByText("We didn't hear back")).toBeVisible();
  await saveScreenshot(page, 'top-up-retry');

  await page.reload();
  await openTab(page, 'Wallet');
  await getButton(page, 'Top up $25').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Retry' }).click();

  await expect(
    page.getByText('Your earlier $25.00 top-up went through'),
  ).toBeVisible();
  await expect(page.getByLabel('Cash balance $25.00')).toBeVisible();
  expect(await listChargedCents(devApi)).toEqual([2500]);

  await dropNextTopUpResponse(page);
  await getButton(page, 'Top up $25').click();
  await getButton(page, 'Pay $25.00').click();
  await expect(page.getByText("We didn't hear back")).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Top up $100').click();
  await getButton(page, 'Pay $100.00').click();
  await expect(page.getByText("we didn't charge this one")).toBeVisible();
  await expect(page.getByLabel('Cash balance $50.00')).toBeVisible();
  expect(await listChargedCents(devApi)).toEqual([2500, 2500]);
});

test('a declined top-up leads to another card, and a pending top-up is polled until settled', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  await openWallet(
    page,
    await accounts.createCustomer({ cardNumber: TEST_CARD_NUMBERS.declined }),
  );
  await getButton(page, 'Top up $50').click();
  await getButton(page, 'Pay $50.00').click();
  await expect(
    page.getByText('Your card was declined. Try another card.'),
  ).toBeVisible();
  await saveScreenshot(page, 'top-up-declined');
  await getButton(page, 'Change').click();
  await getButton(page, 'Add card').click();
  await submitCard(page, CARD_NUMBER);
  await expect(getButton(page, /5556.*Default/)).toBeVisible();
  await getButton(page, 'Back').click();

  await devApi.updateGatewaySettings({ failureMode: 'timeout_after_charge' });
  await getButton(page, 'Top up $50').click();
  await getButton(page, 'Pay $50.00').click();
  await expect(page.getByText('Confirming your $50.00 top-up')).toBeVisible();
  await expect(page.getByLabel('Cash balance $0.00')).toBeVisible();
  await expect(getButton(page, 'Top up $25')).toBeDisabled();
  await saveScreenshot(page, 'top-up-pending');

  await devApi.updateGatewaySettings({ failureMode: 'none' });
  await clock.advanceTo('08:25');

  await expect(page.getByLabel('Cash balance $50.00')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/Top-up.*\+\$50\.00/]);
  await expect(getButton(page, 'Top up $25')).toBeEnabled();
});

test('cards are added, made default and removed, and Today warns until one is saved', async ({
  page,
  accounts,
}) => {
  await openWallet(page, await accounts.createCustomer());
  await getButton(page, 'Add card').click();
  await page.getByRole('switch', { name: 'Make it my default' }).click();
  await submitCard(page, CARD_NUMBER, '03/27');
  await expect(getButton(page, /4242.*Default/)).toBeVisible();
  await getButton(page, /5556.*Expiring/).click();
  await saveScreenshot(page, 'card-sheet');
  await getButton(page, 'Make default').click();
  await expect(page.getByText('Your default card expires soon')).toBeVisible();
  await saveScreenshot(page, 'wallet-expiring-card');

  await getButton(page, /5556.*Default/).click();
  await getButton(page, 'Remove card').click();
  await getButton(page, 'Remove').click();
  await getButton(page, /4242.*Default/).click();
  await getButton(page, 'Remove card').click();
  await expect(page.getByText('This is your only card')).toBeVisible();
  await saveScreenshot(page, 'remove-last-card');
  await getButton(page, 'Remove').click();
  await expect(page.getByText('No card saved')).toBeVisible();

  const warning = page
    .getByRole('status')
    .filter({ hasText: 'This meal needs a card' });
  await openTab(page, 'Week');
  await page.getByRole('button', { name: 'Wed 3' }).click();
  await expect(warning).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Today');
  await expect(warning).toBeVisible();
  await saveScreenshot(page, 'today-payment-warning');
  await getButton(page, 'Add card').click();
  await submitCard(page, CARD_NUMBER);
  await expect(getButton(page, 'Review and confirm')).toBeVisible();
  await expect(warning).toBeHidden();
});

test('a failed payment and the pause after two declines lead to the cards', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  const customer = await accounts.createCustomer({
    cardNumber: TEST_CARD_NUMBERS.declined,
  });
  await devApi.creditWallet({ userId: customer.user.id, cashCents: 200 });
  await clock.advanceTo('09:31');
  await clock.advanceTo('09:31', 1);
  await openWallet(page, customer);
  await getButton(page, 'See all').click();
  await expect(getButton(page, /March \d/)).toHaveText([
    /Returned: payment failedMarch 3.*\+\$2\.00/,
    /March 3−\$2\.00/,
    /Returned: payment failedMarch 2/,
    /March 2−\$2\.00/,
  ]);
  await expect(page.getByText('Top-up', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Today');
  await expect(getButton(page, 'Resume')).toBeVisible();
  await saveScreenshot(page, 'today-payment-failed');
  await getButton(page, 'See cards').click();
  await expect(getButton(page, /0002.*Default/)).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Week');
  await saveScreenshot(page, 'week-payment-pause');
  await getButton(page, /Check your cards/).click();
  await expect(page.getByRole('heading', { name: 'Your cards' })).toBeVisible();
});

test('onboarding replaces the saved card', async ({ page, accounts }) => {
  const customer = await accounts.signUp();
  await openApp(page, customer);
  await advanceToConsent(page);
  await goToStep(page, 5, 'Back');
  await getButton(page, 'Replace').click();
  await saveScreenshot(page, 'onboarding-replace-card');
  await submitCard(page, CARD_NUMBER);

  await expectStep(page, 6);
  expect((await customer.get('/payment-methods')).items).toMatchObject([
    { last4: '5556', isDefault: true },
  ]);
});

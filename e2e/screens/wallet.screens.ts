import type { Page } from '@playwright/test';
import { expect, openApp, saveScreenshot, test } from '../support';
import { captureLoadError, expectHeading } from '../support/accountSteps';
import { readStorage } from '../support/appPage';
import { getButton, openTab } from '../support/locators';
import { CARD_NUMBER, submitCard } from '../support/paymentSteps';
import { captureQueryScreen, captureScreen } from './captureStates';
import { createLongTextCustomer } from './longTextCustomer';

function overrideResponseFields(
  page: Page,
  urlPattern: string,
  fields: object,
) {
  return page.route(urlPattern, async route => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...fields } });
  });
}

test('Wallet, its activity and the cards', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  const customer = await createLongTextCustomer(accounts);
  await devApi.creditWallet({
    userId: customer.user.id,
    cashCents: 120_000,
    coins: 10_000,
    expiresAt: '2027-03-29T16:00:00.000Z',
  });
  await clock.advanceTo('09:31');
  await openApp(page, customer, { notifications: 'denied' });
  await expect(getButton(page, 'Track')).toBeVisible();
  await captureQueryScreen(page, 'wallet', () => openTab(page, 'Wallet'));
  await expect(page.getByText('expire on March 29')).toBeVisible();

  await captureLoadError(
    page,
    'transactions',
    '**/wallet/transactions',
    async () => {
      await getButton(page, 'See all').click();
      await expectHeading(page, 'March 2027');
    },
  );
  await expect(getButton(page, 'Retry')).toBeHidden();
  await captureScreen(page, 'transactions');
  await getButton(page, 'Back').click();

  await getButton(page, 'Top up $100').click();
  await expect(getButton(page, 'Pay $100.00')).toBeVisible();
  await saveScreenshot(page, 'top-up');
  await getButton(page, 'Change').click();
  await expectHeading(page, 'Your cards');

  await getButton(page, 'Add card').click();
  await expect(getButton(page, 'Save card')).toBeVisible();
  await captureScreen(page, 'add-card');
  await submitCard(page, '4242 4242 4242 4241', '01/20');
  await expect(page.getByText('Check the card number')).toBeVisible();
  await saveScreenshot(page, 'add-card-error');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await getButton(page, /^Visa ending 4242/).click();
  await getButton(page, 'Remove card').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('status')).toContainText('No card saved');
  await saveScreenshot(page, 'cards-empty');

  const cardRequestUrls: string[] = [];
  page.on('request', request => {
    if (request.postData()?.replaceAll(' ', '').includes(CARD_NUMBER)) {
      cardRequestUrls.push(request.url());
    }
  });
  await getButton(page, 'Add card').click();
  await submitCard(page, CARD_NUMBER);
  await expect(getButton(page, /^Visa ending 5556/)).toBeVisible();
  expect(cardRequestUrls).toEqual([
    expect.stringContaining('/dev/card-tokens'),
  ]);
  expect((await readStorage(page)).replaceAll(' ', '')).not.toContain(
    CARD_NUMBER,
  );
});

test('Today, Checkout and Wallet without card payments', async ({
  page,
  accounts,
}) => {
  // The dev server always has a gateway.
  await overrideResponseFields(page, '**/api/config', {
    isCardPaymentAvailable: false,
  });
  await overrideResponseFields(page, '**/checkout', {
    paymentWarning: 'payments_unavailable',
  });
  const notice = page
    .getByRole('status')
    .filter({ hasText: "We can't take cards right now" });
  await openApp(page, await accounts.createCustomer());
  await expect(notice).toContainText("this meal won't be sent");
  await saveScreenshot(page, 'today-payments-unavailable');

  await getButton(page, 'Review and confirm').click();
  await expect(page.getByRole('listitem')).toContainText(
    "Can't be charged right now",
  );
  await saveScreenshot(page, 'checkout-payments-unavailable');
  await getButton(page, 'Back').click();

  await openTab(page, 'Wallet');
  await expect(page.getByText('No activity yet')).toBeVisible();
  await expect(getButton(page, 'Top up $25')).toBeDisabled();
  await expect(getButton(page, 'Add card')).toBeDisabled();
  await saveScreenshot(page, 'wallet-payments-unavailable');

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await openTab(page, 'Wallet');
  await expect(getButton(page, 'Top up $25')).toBeEnabled();
  await expect(page.getByText('No activity yet')).toBeVisible();
  await expect(
    page.getByText('10 meals in 30 days earn 100 coins.'),
  ).toBeVisible();
  await saveScreenshot(page, 'wallet-empty');
});

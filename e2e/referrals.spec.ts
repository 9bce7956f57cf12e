import type { Page } from '@playwright/test';
import {
  expect,
  openApp,
  refetchApp,
  saveScreenshot,
  test,
  type TestSession,
} from './support';
import { createApiClient } from './support/apiClient';
import { deliverOrder } from './support/deliverySteps';
import { getButton, getField, openAccountRow } from './support/locators';
import {
  advanceToConsent,
  completeConsent,
  fillFields,
  goToStep,
  NEW_CUSTOMER,
} from './support/onboardingSteps';

/** Differs from the card that the onboarding steps enter. */
const REFERRER_CARD_NUMBER = '4000056655665556';

async function openReferrals(page: Page, customer: TestSession) {
  await openApp(page, customer);
  await openAccountRow(page, /^Invite friends/);
}

test("acceptance 7: an invitee's first delivery earns the referrer 200 coins that expire in 180 days", async ({
  page,
  context,
  apiUrl,
  accounts,
  clock,
}) => {
  const referrer = await accounts.createCustomer({
    cardNumber: REFERRER_CARD_NUMBER,
  });
  const { referralCode } = referrer.user;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openReferrals(page, referrer);
  await expect(page.getByText(/^No one yet/)).toBeVisible();
  await expect(page.getByText(referralCode)).toBeVisible();
  await saveScreenshot(page, 'referrals-empty');
  await getButton(page, 'Share your code').click();
  await expect(page.getByText('Copied to the clipboard.')).toBeVisible();
  const sharedText = await page.evaluate(() => navigator.clipboard.readText());
  const inviteUrl = `noonplate://invite/${referralCode}`;
  expect(sharedText).toContain(`my code ${referralCode}`);
  expect(sharedText).toContain(inviteUrl);

  await openApp(page);
  await getButton(page, /Sign in/).click();
  await expect(getField(page, 'Password')).toBeVisible();
  await page.goto(`/#${inviteUrl}`);
  await expect(page.getByText('A friend invited you')).toBeVisible();
  await getField(page, 'ZIP code').fill(NEW_CUSTOMER.zip);
  await getButton(page, 'Create account').click();
  await getButton(page, 'Use my phone instead').click();
  await expect(getField(page, 'Referral code')).toHaveValue(referralCode);
  await getButton(page, 'Use a password instead').click();
  await expect(getField(page, 'Referral code')).toHaveValue(referralCode);
  await fillFields(page, {
    Name: NEW_CUSTOMER.name,
    Email: NEW_CUSTOMER.email,
    Password: NEW_CUSTOMER.password,
  });
  await goToStep(page, 1, 'Sign up');
  await advanceToConsent(page);
  await completeConsent(page, 'Today');

  await clock.advanceTo('09:31');
  expect((await referrer.get('/wallet')).coins).toBe(0);
  const { token } = await createApiClient(apiUrl).post('/auth/signin', {
    email: NEW_CUSTOMER.email,
    password: NEW_CUSTOMER.password,
  });
  const { order } = await createApiClient(apiUrl, token).get('/today');
  const courier = await accounts.signInAsCourier(order.courierId);
  await deliverOrder(await openApp(page, courier), courier, order);
  await clock.advanceTo('12:30');

  await openReferrals(page, referrer);
  await expect(page.getByText('Riley', { exact: true })).toBeVisible();
  await expect(page.getByText('+200 coins')).toBeVisible();
  await saveScreenshot(page, 'referrals-qualified');
  const { items } = await referrer.get('/wallet/transactions');
  expect(items.filter(({ type }) => type === 'coin_earn')).toMatchObject([
    {
      coins: 200,
      coinSource: 'referral',
      coinExpiryDate: await clock.getDate(180),
    },
  ]);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Wallet' }).click();
  await expect(page.getByText(/^200 coins.*\$2\.00/)).toBeVisible();
  await expect(page.getByText('Good until August 29')).toBeVisible();
});

test('Referrals shows why a self-referral and a deleted invitee earn no coins', async ({
  page,
  accounts,
  devApi,
}) => {
  const referrer = await accounts.createCustomer();
  const { referralCode, email } = referrer.user;
  await accounts.signUp({
    referralCode,
    email: email.replace('@', '+second@'),
  });
  await accounts.signUp({
    referralCode,
    name: 'Maximiliana-Alexandrina Okafor',
  });
  const invitee = await accounts.signUp({ referralCode, name: 'Jordan Lee' });
  await page.setViewportSize({ width: 320, height: 640 });
  await openReferrals(page, referrer);
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(2);

  await invitee.delete('/me', { password: invitee.password });
  await devApi.runJobs();
  await refetchApp(page);

  await expect(
    page.getByText('Left before their first delivery'),
  ).toBeVisible();
  await expect(page.getByText('Jordan')).toBeHidden();
  const selfReferralReason = page.getByText(
    /^Shares an email, phone or card with you/,
  );
  await selfReferralReason.scrollIntoViewIfNeeded();
  await expect(selfReferralReason).toBeInViewport();
  await expect(page.getByText('No coins', { exact: true })).toHaveCount(2);
  await saveScreenshot(page, 'referrals-ended');

  await page.goto(`/#noonplate://invite/${referralCode}`);
  await expect(page.getByText(/^Invite links are for new/)).toBeVisible();
});

import type { Route } from '@playwright/test';
import {
  expect,
  openApp,
  saveScreenshot,
  setDeviceSettings,
  test,
} from '../support';
import {
  captureLoadError,
  captureSubmitError,
  expectHeading,
  LONGEST_PROFILE,
  openSettings,
  submitDeletion,
} from '../support/accountSteps';
import { requestCode } from '../support/codeSteps';
import { getButton, getField, openTab } from '../support/locators';
import { fillFields } from '../support/onboardingSteps';
import { captureQueryScreen, captureScreen } from './captureStates';

const WRONG_PASSWORD_MESSAGE = "That's not your current password.";

test('account, referrals and notifications', async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer({
    ...LONGEST_PROFILE,
    preferences: { diets: ['halal'], allergens: ['peanuts', 'sesame'] },
  });
  const { referralCode } = customer.user;
  await accounts.signUp({ referralCode, name: LONGEST_PROFILE.name });
  await clock.advanceTo('08:30');
  await clock.advanceTo('09:31');
  await openApp(page, customer);
  await expect(getButton(page, 'Notifications, 2 unread')).toBeVisible();
  await captureQueryScreen(page, 'notifications', () =>
    getButton(page, 'Notifications, 2 unread').click(),
  );
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(2);
  await captureQueryScreen(page, 'notification-settings', () =>
    getButton(page, 'Notification settings').click(),
  );
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(3);

  await captureLoadError(page, 'account', '**/api/preferences', async () => {
    await page.reload();
    await openTab(page, 'Account');
  });
  await expect(getButton(page, /^Favorites/)).toContainText('None yet');
  await captureScreen(page, 'account');
  await getButton(page, 'Sign out').click();
  await expect(page.getByText(/doesn't stop your meals/)).toBeVisible();
  await saveScreenshot(page, 'account-sign-out');
  await getButton(page, 'Stay signed in').click();
  await captureQueryScreen(page, 'referrals', () =>
    getButton(page, /^Invite friends/).click(),
  );
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
});

test('the redirect to a support reply', async ({ page, accounts }) => {
  await openApp(page, await accounts.createCustomer());
  const pendingRoute = new Promise<Route>(resolve => {
    void page.route('**/support/threads', resolve, { times: 1 });
  });
  await page.goto('/#noonplate://support/reply');
  await expectHeading(page, 'Support');
  await saveScreenshot(page, 'support-reply');
  await page.route('**/support/threads', route =>
    route.fulfill({ status: 500 }),
  );
  await (await pendingRoute).fulfill({ status: 500 });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot(page, 'support-reply-error');
  await setDeviceSettings(page, { isAirplaneMode: true });
  await expectHeading(page, 'No connection');
  await saveScreenshot(page, 'support-reply-offline');
  await page.unroute('**/support/threads');
  await setDeviceSettings(page, { isAirplaneMode: false });
  await expect(getButton(page, 'New conversation')).toBeVisible();
});

test('settings forms', async ({ page, accounts, devApi }) => {
  const customer = await accounts.createCustomer({
    name: LONGEST_PROFILE.name,
  });
  await captureLoadError(page, 'about', '**/api/config', async () => {
    await openApp(page, customer);
    await openSettings(page);
    await expect(
      page.getByText("We couldn't load phone sign-in."),
    ).toBeVisible();
    await saveScreenshot(page, 'settings-error');
    await getButton(page, /^About/).click();
    await expectHeading(page, 'About');
  });
  await expect(getButton(page, /^Privacy policy/)).toBeVisible();
  await captureScreen(page, 'about');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Phone/)).toBeVisible();
  await captureScreen(page, 'settings');

  await getButton(page, /^Profile/).click();
  await expect(getField(page, 'Name')).toHaveValue(LONGEST_PROFILE.name);
  await captureScreen(page, 'profile');
  await fillFields(page, {
    Email: 'max@example.com',
    'Current password': 'wrong',
  });
  await captureSubmitError(page, 'profile', 'Save profile', [
    WRONG_PASSWORD_MESSAGE,
  ]);
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await getButton(page, /^Password/).click();
  await expectHeading(page, 'Password');
  await captureScreen(page, 'password');
  await getField(page, 'New password').press('Enter');
  await expect(getField(page, 'Current password')).toBeFocused();
  await captureSubmitError(page, 'password', 'Save password', [
    'Use at least 8 characters.',
    'Enter your password.',
  ]);
  await getButton(page, 'Forgot your password?').click();
  await expectHeading(page, 'Reset password');
  await captureScreen(page, 'forgot-password');
  await requestCode(page, devApi, 'Email me a code');
  await captureSubmitError(page, 'forgot-password', 'Save password', [
    'Enter the 6-digit code.',
    'Use at least 8 characters.',
  ]);
  await getButton(page, 'Back').click();
  await expectHeading(page, 'Password');
  await getButton(page, 'Back').click();

  await getButton(page, /^Phone/).click();
  await expectHeading(page, 'Phone');
  await captureScreen(page, 'phone');
  await getField(page, 'Mobile number').fill('212.555.0142');
  await fillFields(page, {
    '6-digit code': await requestCode(page, devApi),
    'Current password': 'wrong',
  });
  await captureSubmitError(page, 'phone', 'Save number', [
    WRONG_PASSWORD_MESSAGE,
  ]);
  await getField(page, 'Current password').fill(customer.password);
  await getButton(page, 'Save number').click();
  await getButton(page, /^Phone \(212\)/).click();
  await expect(getButton(page, 'Remove')).toBeVisible();
  await expect(page.getByText('Number saved.')).toBeHidden();
  await saveScreenshot(page, 'phone-change');

  await getButton(page, 'Remove').click();
  await expectHeading(page, 'Remove your number');
  await captureScreen(page, 'remove-phone');
  await getField(page, 'Password').fill('wrong');
  await captureSubmitError(page, 'remove-phone', 'Remove number', [
    WRONG_PASSWORD_MESSAGE,
  ]);
});

test('account deletion', async ({ page, accounts, devApi }) => {
  const customer = await accounts.createCustomer();
  await devApi.creditWallet({
    userId: customer.user.id,
    cashCents: 123_450,
    coins: 1200,
  });
  await openApp(page, customer);
  await openSettings(page);
  await captureQueryScreen(page, 'delete-account', () =>
    getButton(page, /^Delete account/).click(),
  );
  await expect(page.getByText('$1,234.50 goes back')).toBeVisible();
  await submitDeletion(page, customer.password);
  await captureScreen(page, 'account-deleted');
});

import {
  expect,
  openApp,
  saveScreenshot,
  setDeviceSettings,
  test,
} from '../support';
import {
  captureSubmitError,
  expectHeading,
  LONGEST_PROFILE,
} from '../support/accountSteps';
import { requestCode } from '../support/codeSteps';
import { getButton, getField } from '../support/locators';
import { fillFields } from '../support/onboardingSteps';
import { captureScreen } from './captureStates';

test('welcome, waitlist and sign-up', async ({ page, devApi }) => {
  await openApp(page);
  await expectHeading(page, 'Where do you eat?');
  await captureScreen(page, 'welcome');
  await page.route('**/zips/10001', route => route.fulfill({ status: 500 }));
  await getField(page, 'ZIP code').fill('10001');
  await expect(page.getByRole('alert')).toHaveText(/Something went wrong/);
  await saveScreenshot(page, 'welcome-error');

  await getField(page, 'ZIP code').fill('59718');
  await getButton(page, 'Join the waitlist').click();
  await expectHeading(page, 'Join the waitlist');
  await captureScreen(page, 'waitlist');
  await captureSubmitError(page, 'waitlist', 'Join', ['Enter your email.']);
  await getField(page, 'Email').fill(LONGEST_PROFILE.email);
  await getButton(page, 'Join').click();
  await expectHeading(page, "You're on the list");
  await saveScreenshot(page, 'waitlist-joined');
  await getButton(page, 'Done').click();

  await getField(page, 'ZIP code').fill('10118');
  await expect(page.getByText('We deliver here')).toBeVisible();
  await saveScreenshot(page, 'welcome-served');
  await getButton(page, 'Create account').click();
  await expect(getButton(page, 'Privacy policy')).toBeVisible();
  await captureScreen(page, 'sign-up');
  await getButton(page, 'Use my phone instead').click();
  await getField(page, 'Mobile number').fill('(212) 555-0142');
  await requestCode(page, devApi);
  await captureSubmitError(page, 'sign-up', 'Sign up', [
    'Enter your name.',
    'Enter your email.',
    'Enter the 6-digit code.',
  ]);
});

test('sign-in, password reset and staff invitation', async ({
  page,
  devApi,
}) => {
  await page.route('**/api/config', route => route.fulfill({ status: 500 }));
  await openApp(page);
  await getButton(page, 'Sign in').click();
  await expect(page.getByText("We couldn't load phone sign-in.")).toBeVisible();
  await page.unroute('**/api/config');
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Use my phone')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await fillFields(page, { Email: 'riley@example.com', Password: 'wrong' });
  await setDeviceSettings(page, { isAirplaneMode: true });
  await expect(getButton(page, 'Sign in')).toBeDisabled();
  await setDeviceSettings(page, { isAirplaneMode: false });
  await expect(getField(page, 'Password')).toHaveValue('wrong');
  await captureSubmitError(page, 'sign-in', 'Sign in', [/don't match/]);

  await getButton(page, 'Forgot your password?').click();
  await expectHeading(page, 'Reset password');
  await captureScreen(page, 'reset-password');
  await getButton(page, 'Email me a code').click();
  await expect(getButton(page, 'Resend')).toBeVisible();
  await captureSubmitError(page, 'reset-password', 'Save and sign in', [
    'Enter the 6-digit code.',
    'Use at least 8 characters.',
  ]);
  await getButton(page, 'Back').click();

  await getButton(page, 'Use my phone').click();
  await expectHeading(page, 'Sign in by text');
  await captureScreen(page, 'phone-sign-in');
  await getField(page, 'Mobile number').fill('212 555 0142');
  await getField(page, '6-digit code').fill(await requestCode(page, devApi));
  await captureSubmitError(page, 'phone-sign-in', 'Sign in', [
    /No account has this number/,
  ]);

  await page.goto('/#noonplate://invitation/ABCD-EFGH-JKMN-PQRS');
  await expectHeading(page, 'Join the team');
  await captureScreen(page, 'accept-invitation');
  await getField(page, 'New password').fill('long enough');
  await captureSubmitError(page, 'accept-invitation', 'Join and sign in', [
    /wrong, used or expired/,
  ]);
});

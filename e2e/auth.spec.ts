import { expect, openApp, refetchApp, test } from './support';
import { expectHeading } from './support/accountSteps';
import { requestCode } from './support/codeSteps';
import { getButton, getField } from './support/locators';
import {
  expectStep,
  fillFields,
  goToStep,
  submitSignIn,
} from './support/onboardingSteps';

test('Welcome and sign-up show each error on its field and keep the input', async ({
  page,
  accounts,
}) => {
  const { user: referrer } = await accounts.signUp();
  await openApp(page);
  await getField(page, 'ZIP code').fill('101');
  await getButton(page, 'Check availability').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a 5-digit ZIP code.');
  await getField(page, 'ZIP code').fill(' 10118-0110 ');
  await expect(page.getByText('We deliver here')).toBeVisible();
  await expect(page.getByText('New York, NY')).toBeVisible();
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Create account').click();
  await fillFields(page, { Email: 'riley', Password: 'short' });
  await getButton(page, 'Sign up').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter your name.',
    'Enter an email like name@example.com.',
    'Use at least 8 characters.',
  ]);

  await fillFields(page, {
    Name: '陈 Riley',
    Email: referrer.email.toUpperCase(),
    Password: 'long enough',
    'Referral code': 'UNKNOWN',
  });
  await getButton(page, 'Sign up').click();
  await expect(page.getByRole('alert')).toHaveText([/recognize this code/]);

  await getField(page, 'Referral code').fill(
    `Open this link once you have the app: noonplate://invite/${referrer.referralCode.toLowerCase()}`,
  );
  await getButton(page, 'Sign up').click();
  await expect(page.getByRole('alert')).toHaveText([/already has an account/]);
  await expect(getField(page, 'Email')).toHaveAttribute('aria-invalid', 'true');
  await getButton(page, 'Sign in').click();
  await expectHeading(page, 'Welcome back');
  await expect(getField(page, 'Email')).toHaveValue(
    referrer.email.toUpperCase(),
  );
  await getButton(page, 'Back').click();
  await expectHeading(page, 'Create your account');

  await getField(page, 'Email').fill('riley@example.com');
  const response = page.waitForResponse('**/auth/signup');
  await goToStep(page, 1, 'Sign up');
  expect((await (await response).json()).user).toMatchObject({
    name: '陈 Riley',
    referredBy: referrer.id,
  });
});

test("sign-in opens each role's first screen", async ({ page, accounts }) => {
  for (const [role, name] of [
    ['customer', 'Today'],
    ['courier', 'Run'],
    ['chef', 'Kitchen'],
    ['admin', 'Overview'],
  ] as const) {
    const { user, password } = await accounts.signInAs(role);
    await openApp(page);
    await getButton(page, 'Sign in').click();
    await submitSignIn(page, user.email, password);
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
  }
});

test('a 401 opens Sign-in, which links to Welcome', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.signUp();
  await openApp(page, customer);
  await expectStep(page, 1);
  await customer.post('/auth/signout');
  await refetchApp(page);
  await expect(page.getByText("You've been signed out.")).toBeVisible();
  await getButton(page, 'Get started').click();
  await expect(getField(page, 'ZIP code')).toBeVisible();
});

test('an unserved ZIP joins the waitlist and gets a confirmation mail', async ({
  page,
  devApi,
}) => {
  await openApp(page);
  await getField(page, 'ZIP code').fill('59718');
  await getButton(page, 'Join the waitlist').click();
  await getField(page, 'Email').fill(' Riley@Example.com');
  await getButton(page, 'Join').click();
  await expect(page.getByText("You're on the list")).toBeVisible();
  await devApi.runJobs();
  expect(await devApi.listMessages()).toContainEqual(
    expect.objectContaining({
      recipient: 'riley@example.com',
      text: expect.stringContaining('Bozeman'),
    }),
  );
});

test('phone sign-up and sign-in on a small phone', async ({ page, devApi }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page);
  await getField(page, 'ZIP code').fill('10118');
  await getButton(page, 'Create account').click();
  await fillFields(page, { Name: 'Riley Chen', Email: 'riley@example.com' });
  await getButton(page, 'Use my phone instead').click();
  await getButton(page, 'Text me a code').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a 10-digit US number.',
  );
  await getField(page, 'Mobile number').fill('(212) 555-0142');
  const signUpCode = await requestCode(page, devApi);
  await getField(page, '6-digit code').fill(signUpCode);
  await goToStep(page, 1, 'Sign up');

  await openApp(page);
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Use my phone').click();
  await fillFields(page, {
    'Mobile number': '1-212-555-0142',
    '6-digit code': signUpCode,
  });
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText(/wrong or has expired/);
  await getField(page, '6-digit code').fill(await requestCode(page, devApi));
  await goToStep(page, 1, 'Sign in');
});

test('a mailed code resets the password, signed out or in, and revokes the other tokens', async ({
  page,
  accounts,
  devApi,
}) => {
  const customer = await accounts.signUp();
  await openApp(page);
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(customer.user.email);
  await getButton(page, 'Forgot your password?').click();
  await fillFields(page, {
    '6-digit code': await requestCode(page, devApi, 'Email me a code'),
    'New password': 'a new password',
  });
  await goToStep(page, 1, 'Save and sign in');
  expect((await customer.sendRequest('GET', '/me')).status).toBe(401);

  await getButton(page, 'Your account').click();
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Password/).click();
  await getButton(page, 'Forgot your password?').click();
  await fillFields(page, {
    '6-digit code': await requestCode(page, devApi, 'Email me a code'),
    'New password': 'a third password',
  });
  await goToStep(page, 1, 'Save password');
  await expect(page.getByText('Password saved.')).toBeVisible();
  expect(
    await customer.post('/auth/signin', {
      email: customer.user.email,
      password: 'a third password',
    }),
  ).toMatchObject({ user: { id: customer.user.id } });
});

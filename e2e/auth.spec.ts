import { expect, openApp, refetchApp, saveScreenshot, test } from './support';
import { getButton, getField } from './support/locators';
import {
  expectStep,
  fillFields,
  goToStep,
  submitSignIn,
} from './support/onboardingSteps';

test('Welcome rejects a short ZIP and accepts ZIP+4 with outer spaces', async ({
  page,
}) => {
  await openApp(page);
  await getField(page, 'ZIP code').fill('101');
  await getButton(page, 'Check availability').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a 5-digit ZIP code.');

  await getField(page, 'ZIP code').fill(' 10118-0110 ');
  await expect(page.getByText('We deliver here')).toBeVisible();
  await expect(page.getByText('New York, NY')).toBeVisible();
  await saveScreenshot(page, 'welcome');

  await getButton(page, 'Sign in').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Create account')).toBeVisible();
});

test('sign-up shows each error on its field and keeps the input', async ({
  page,
  accounts,
}) => {
  const { user: referrer } = await accounts.signUp();
  await openApp(page);
  await getField(page, 'ZIP code').fill('10118');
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
  await saveScreenshot(page, 'sign-up');

  await getField(page, 'Referral code').fill(
    referrer.referralCode.toLowerCase(),
  );
  await getButton(page, 'Sign up').click();
  await expect(page.getByRole('alert')).toHaveText([/already has an account/]);
  await expect(getField(page, 'Email')).toHaveAttribute('aria-invalid', 'true');

  await getField(page, 'Email').fill('riley@example.com');
  const response = page.waitForResponse('**/auth/signup');
  await goToStep(page, 1, 'Sign up');
  expect((await (await response).json()).user).toMatchObject({
    name: '陈 Riley',
    referredBy: referrer.id,
  });
});

for (const [role, elementRole, name] of [
  ['customer', 'tab', 'Today'],
  ['courier', 'tab', 'Run'],
  ['chef', 'heading', 'Account'],
  ['admin', 'heading', 'Account'],
] as const) {
  test(`sign-in as ${role} opens ${name}`, async ({ page, accounts }) => {
    const { user, password } = await accounts.signInAs(role);
    await openApp(page);
    await getButton(page, 'Sign in').click();
    await submitSignIn(page, user.email, password);
    await expect(
      page.getByRole(elementRole, {
        name,
        ...(elementRole === 'tab' && { selected: true }),
      }),
    ).toBeVisible();
  });
}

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

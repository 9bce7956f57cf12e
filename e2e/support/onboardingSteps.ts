import { expect, type Page } from '@playwright/test';
import { TEST_CARD_NUMBERS } from '../../dev/client/testCards';
import { getButton, getField } from './locators';

export const NEW_CUSTOMER = {
  name: 'Riley Chen',
  email: 'riley.chen@example.com',
  password: 'e2e-test-password',
  zip: '10118',
  referralCode: '',
};

/** `values` is keyed by field label. */
export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await getField(page, label).fill(value);
  }
}

export async function expectStep(page: Page, stepNumber: number) {
  await expect(
    page.getByRole('heading', { name: /^Step \d of 6$/ }),
  ).toHaveText([`Step ${stepNumber} of 6`]);
}

export async function goToStep(
  page: Page,
  stepNumber: number,
  buttonName = 'Continue',
) {
  await getButton(page, buttonName).click();
  await expectStep(page, stepNumber);
}

/** Starts on Sign-in. */
export async function submitSignIn(
  page: Page,
  email: string,
  password: string,
) {
  await fillFields(page, { Email: email, Password: password });
  await getButton(page, 'Sign in').click();
}

/** Starts on Welcome and ends on step 1. */
export async function completeSignUp(
  page: Page,
  overrides: Partial<typeof NEW_CUSTOMER> = {},
) {
  const customer = { ...NEW_CUSTOMER, ...overrides };
  await getField(page, 'ZIP code').fill(customer.zip);
  await getButton(page, 'Create account').click();
  await fillFields(page, {
    Name: customer.name,
    Email: customer.email,
    Password: customer.password,
    'Referral code': customer.referralCode,
  });
  await goToStep(page, 1, 'Sign up');
  return customer;
}

/** Starts on step 1 and ends on the address step. */
export async function completePreferences(
  page: Page,
  allergenLabels = ['None of these'],
) {
  await goToStep(page, 2);
  for (const name of allergenLabels) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await goToStep(page, 3);
  await goToStep(page, 4);
}

export async function completeAddress(page: Page) {
  await getField(page, 'Street address').fill('350 Fifth Ave');
  await goToStep(page, 5);
}

export async function completePayment(page: Page) {
  await fillFields(page, {
    'Card number': TEST_CARD_NUMBERS.approved,
    'Expiry date': '12/35',
    'Security code': '123',
  });
  await goToStep(page, 6, 'Save card');
}

/** Starts on step 1 and ends on the consent step. */
export async function advanceToConsent(page: Page, allergenLabels?: string[]) {
  await completePreferences(page, allergenLabels);
  await completeAddress(page);
  await completePayment(page);
}

/** Starts on the consent step and ends on Today. */
export async function completeConsent(
  page: Page,
  startDay: 'Today' | 'Tomorrow',
) {
  await page.getByRole('radio', { name: startDay }).click();
  await getButton(page, 'Agree and start').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

import { expect, openApp, saveScreenshot, test } from './support';
import { submitDeletion } from './support/accountSteps';
import { readStorage } from './support/appPage';
import { getButton, getField } from './support/locators';
import { createApiClient } from './support/apiClient';
import {
  completeAddress,
  completeConsent,
  completePayment,
  completePreferences,
  completeSignUp,
  expectStep,
  fillFields,
  goToStep,
  submitSignIn,
} from './support/onboardingSteps';
import { getTodayOrder } from './support/orderSteps';

test('acceptance 1: an unserved ZIP shows "Not yet here" and no sign-up', async ({
  page,
}) => {
  await openApp(page);
  await getField(page, 'ZIP code').fill('59718');
  await expect(page.getByText('Not yet here')).toBeVisible();
  await getField(page, 'ZIP code').press('Enter');
  await expect(page.getByRole('button')).toHaveText([
    'Join the waitlist',
    'Sign in',
  ]);
  await saveScreenshot(page, 'welcome-unserved');
});

test('sign-up through consent stores every answer and plans today', async ({
  page,
  apiUrl,
}) => {
  const cardRequestUrls: string[] = [];
  page.on('request', request => {
    if (/(4242\D?){4}/.test(request.postData() ?? '')) {
      cardRequestUrls.push(request.url());
    }
  });
  await openApp(page);
  const { email, password } = await completeSignUp(page);
  await page.getByRole('checkbox', { name: 'Halal' }).click();
  await goToStep(page, 2);

  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await getButton(page, 'Add Mustard').click();
  await getField(page, 'Other allergies').fill('kiwi');
  await goToStep(page, 3);

  await fillFields(page, {
    'Ingredients you dislike': 'olives, blue cheese,, Olives, and beets',
    'Calories per meal': '1,000',
  });
  await getButton(page, 'Increase meals per day').click();
  await goToStep(page, 4);

  await page.getByRole('radio', { name: 'Office' }).click();
  await fillFields(page, {
    'Street address': '350 Fifth Ave',
    Unit: 'Floor 21',
    'Delivery instructions': 'Leave at the front desk',
  });
  await getButton(page, 'Deliver from 12:00 PM').click();
  await page.getByRole('dialog').getByLabel('Deliver from').fill('12:30');
  await getButton(page, 'Confirm').click();
  await goToStep(page, 5);

  await fillFields(page, {
    'Card number': '4242-4242 4242-4242',
    'Expiry date': '335',
    'Security code': '123',
  });
  await goToStep(page, 6, 'Save card');

  await expect(
    page.getByText('charged at 9:30 AM ET each delivery day unless you skip'),
  ).toBeVisible();
  await expect(page.getByText(/^\$[\d.]+–\$[\d.]+ a meal$/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await completeConsent(page, 'Today');

  const { token } = await createApiClient(apiUrl).post('/auth/signin', {
    email,
    password,
  });
  const api = createApiClient(apiUrl, token);
  expect(await api.get('/preferences')).toMatchObject({
    diets: ['halal'],
    allergens: ['peanuts'],
    otherAllergies: ['Mustard', 'kiwi'],
    dislikes: ['olives', 'blue cheese', 'beets'],
    calorieTarget: 1000,
  });
  expect((await api.get('/payment-methods')).items).toMatchObject([
    { last4: '4242', expMonth: 3, expYear: 2035 },
  ]);
  expect((await api.get('/schedule')).days).toMatchObject(
    [1, 2, 3, 4].map(weekday => ({ weekday })),
  );
  expect(await getTodayOrder(api)).toMatchObject({
    state: 'recommended',
    quantity: 2,
    address: {
      label: 'office',
      unit: 'Floor 21',
      zip: '10118',
      instructions: 'Leave at the front desk',
      windowStart: '12:30',
      windowEnd: '13:30',
    },
  });
  expect(cardRequestUrls).toEqual([expect.stringContaining('/dev/')]);
});

test('Back keeps unsaved answers, and removing a saved allergen requires a confirmation', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.signUp();
  const sesameCheckbox = page.getByRole('checkbox', { name: 'Sesame' });
  await openApp(page, customer);
  await goToStep(page, 2);
  await sesameCheckbox.click();
  await getField(page, 'Other allergies').fill('celery, kiwi');
  await goToStep(page, 1, 'Back');
  await goToStep(page, 2);
  await goToStep(page, 3);
  await goToStep(page, 4);
  await getField(page, 'Street address').fill('1 Main  St');
  await goToStep(page, 3, 'Back');
  await goToStep(page, 2, 'Back');

  await sesameCheckbox.click();
  await getButton(page, 'Keep').click();
  await expect(sesameCheckbox).toBeChecked();
  await page.getByRole('checkbox', { name: 'Soy' }).click();
  await goToStep(page, 3);
  await goToStep(page, 4);
  await goToStep(page, 5);
  await goToStep(page, 4, 'Back');
  await goToStep(page, 5);

  expect(await customer.get('/preferences')).toMatchObject({
    allergens: expect.arrayContaining(['sesame', 'soy']),
    otherAllergies: ['celery', 'kiwi'],
  });
  expect((await customer.get('/addresses')).items).toMatchObject([
    { street: '1 Main St' },
  ]);
});

test('onboarding resumes after a restart and after sign-out, and allows account deletion', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.signUp();
  await openApp(page, customer);
  await page.getByRole('checkbox', { name: 'Halal' }).click();
  await goToStep(page, 2);
  await page.getByRole('checkbox', { name: 'Sesame' }).click();
  await getField(page, 'Other allergies').fill('kiwi');
  await page.reload();
  await expectStep(page, 2);
  await goToStep(page, 3);
  await goToStep(page, 4);
  expect(await customer.get('/preferences')).toMatchObject({
    diets: ['halal'],
    allergens: ['sesame'],
    otherAllergies: ['kiwi'],
  });
  await getField(page, 'Street address').fill('350 Fifth Ave');
  await page.reload();
  await expectStep(page, 4);
  await goToStep(page, 5);

  await getButton(page, 'Your account').click();
  await getButton(page, /^Sign out/).click();
  await submitSignIn(page, customer.user.email, customer.password);
  await expectStep(page, 5);
  await completePayment(page);
  await page.reload();
  await expectStep(page, 6);

  await goToStep(page, 5, 'Back');
  await expect(page.getByText('Visa ending 4242')).toBeVisible();
  await goToStep(page, 4, 'Back');
  await expect(getField(page, 'Street address')).toHaveValue('350 Fifth Ave');

  await getField(page, 'Unit').fill('Room 12');
  expect(await readStorage(page)).toContain('Room 12');
  await getButton(page, 'Your account').click();
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Delete account/).click();
  await submitDeletion(page, customer.password);
  expect((await customer.sendRequest('GET', '/me')).status).toBe(401);
  expect(await readStorage(page)).not.toContain('Room 12');
});

test('invalid answers get a message on their field and keep the input', async ({
  page,
  accounts,
}) => {
  const alerts = page.getByRole('alert');
  await openApp(page, await accounts.signUp());
  await goToStep(page, 2);
  await getButton(page, 'Continue').click();
  await expect(alerts).toHaveText([/Choose your allergies/]);
  await page.getByRole('checkbox', { name: 'None of these' }).click();
  await expect(alerts).toHaveCount(0);
  await goToStep(page, 3);

  const longTerm = 'a'.repeat(41);
  await fillFields(page, {
    'Ingredients you dislike': longTerm,
    'Calories per meal': '299',
  });
  await getButton(page, 'Continue').click();
  await expect(alerts).toHaveText([/from 300 to 1500/, /at most 40/]);
  await expect(getField(page, 'Ingredients you dislike')).toHaveValue(longTerm);
  await fillFields(page, {
    'Ingredients you dislike': '',
    'Calories per meal': '',
  });
  await goToStep(page, 4);

  await fillFields(page, {
    'Street address': '1 Main St',
    'ZIP code': '59718',
  });
  await getButton(page, 'Continue').click();
  await expect(getField(page, 'ZIP code')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await expect(alerts).toHaveText([/don't deliver to this ZIP/]);
  await getField(page, 'ZIP code').fill('10001');
  for (const [time, expectedMessages] of [
    ['12:30', [/at least 60 minutes/]],
    ['21:00', [/between 11:00 AM and 8:00 PM/]],
    ['14:00', []],
  ] as const) {
    await page.getByRole('button', { name: /^Until/ }).click();
    await page.getByRole('dialog').getByLabel('Until').fill(time);
    await getButton(page, 'Confirm').click();
    await expect(alerts).toHaveText(expectedMessages);
  }
  await goToStep(page, 5);

  await fillFields(page, {
    'Card number': '4242424242424241',
    'Expiry date': '01/20',
    'Security code': '12',
  });
  await getButton(page, 'Save card').click();
  await expect(alerts).toHaveText([/typos/, /hasn't passed/, /3 digits/]);
  await expect(getField(page, 'Card number')).toHaveValue(
    '4242 4242 4242 4241',
  );
  await saveScreenshot(page, 'payment-invalid-card');
});

test('the payment step has no card form when the server has no gateway', async ({
  page,
  accounts,
}) => {
  await page.route('**/config', route =>
    route.fulfill({
      json: { isCardPaymentAvailable: false, isPushAvailable: false },
    }),
  );
  await openApp(page, await accounts.signUp());
  await completePreferences(page);
  await completeAddress(page);
  await expect(page.getByText('Card payments are unavailable')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

import { expect, openApp, saveScreenshot, test } from './support';
import { getButton } from './support/locators';
import {
  advanceToConsent,
  completeAddress,
  completeConsent,
  completePayment,
  goToStep,
} from './support/onboardingSteps';

test('consent for today is refused after the cutoff, and tomorrow is offered', async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await accounts.signUp();
  await openApp(page, customer);
  await advanceToConsent(page);
  await page.getByRole('radio', { name: 'Today' }).click();
  await clock.setTime('09:31');
  await getButton(page, 'Agree and start').click();

  await expect(page.getByText('your plan now starts tomorrow')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/Tomorrow/]);
  expect((await customer.get('/me')).onboardingStep).toBe('consent');
  await saveScreenshot(page, 'consent-after-cutoff');

  await completeConsent(page, 'Tomorrow');
  expect((await customer.get('/schedule')).startDate).toBe(
    await clock.getDate(1),
  );
});

test('a retry after a lost consent response opens Today', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.signUp();
  await openApp(page, customer);
  await advanceToConsent(page);
  await page.route(
    '**/schedule',
    async route => {
      await route.fetch();
      await route.fulfill({ status: 500 });
    },
    { times: 1 },
  );
  await getButton(page, 'Agree and start').click();
  await expect(page.getByRole('alert')).toContainText('Please try again');
  expect((await customer.get('/me')).onboardingStep).toBeNull();

  await completeConsent(page, 'Today');
  await expect(
    page.getByText('Mon, Tue, Wed, Thu, Fri from March 3'),
  ).toBeVisible();
});

test('consent warns when no dish fits, and requires a delivery day', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.signUp();
  await customer.put('/preferences', {
    diets: ['vegan', 'keto'],
    allergens: ['soy', 'tree_nuts', 'sesame'],
    dislikes: ['oil', 'avocado', 'coconut', 'garlic'],
    mealsPerDay: 1,
  });
  await openApp(page, customer);
  await completeAddress(page);
  await completePayment(page);
  await expect(page.getByText('No dishes fit you right now')).toBeVisible();

  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await getButton(page, 'Agree and start').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Choose at least one delivery day.',
  );
  await saveScreenshot(page, 'consent-no-dishes');
  await goToStep(page, 1, 'Review');
});

import { LIMITS } from '@noonplate/contracts/constants';
import { expect, openApp, saveScreenshot, test } from '../support';
import { captureLoadError, captureSubmitError } from '../support/accountSteps';
import { getButton, getField } from '../support/locators';
import {
  completePayment,
  expectStep,
  fillFields,
  goToStep,
} from '../support/onboardingSteps';
import { captureQueryScreen, captureScreen } from './captureStates';
import { repeatText } from './longTextCustomer';

const LONGEST_TERM = repeatText('pomegranate', LIMITS.foodTermLength);

test('onboarding steps', async ({ page, accounts }) => {
  await openApp(page, await accounts.signUp());
  await expectStep(page, 1);
  await captureScreen(page, 'diets');
  await getButton(page, 'Your account').click();
  await expect(getButton(page, /^Sign out/)).toBeVisible();
  await saveScreenshot(page, 'onboarding-account-menu');
  await getButton(page, 'Close').click();

  await captureLoadError(page, 'diets', '**/preferences', () => page.reload());
  await expectStep(page, 1);

  await goToStep(page, 2);
  await captureSubmitError(page, 'allergies', 'Continue', [
    /Choose your allergies/,
  ]);
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await getField(page, 'Other allergies').fill(`kiwi, ${LONGEST_TERM},`);
  await captureScreen(page, 'allergies');

  await goToStep(page, 3);
  await fillFields(page, {
    'Ingredients you dislike': 'olives, blue cheese,',
    'Calories per meal': '299',
  });
  await captureSubmitError(page, 'meals', 'Continue', [/from 300 to 1500/]);
  await getField(page, 'Calories per meal').fill('700');
  await captureScreen(page, 'meals');

  await goToStep(page, 4);
  await fillFields(page, {
    'Street address': repeatText('350 Americas Avenue', LIMITS.streetLength),
    Unit: repeatText('Residence Hall', LIMITS.unitLength),
    'ZIP code': '59718',
  });
  await captureSubmitError(page, 'address', 'Continue', [/don't deliver/]);
  await getField(page, 'ZIP code').fill('10001');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureScreen(page, 'address');

  await captureLoadError(page, 'payment', '**/payment-methods', () =>
    goToStep(page, 5),
  );
  await expect(getField(page, 'Card number')).toBeVisible();
  await captureScreen(page, 'payment');
  await completePayment(page);
  await goToStep(page, 5, 'Back');
  await expect(page.getByText('Visa ending 4242')).toBeVisible();
  await saveScreenshot(page, 'payment-saved-card');
  await captureQueryScreen(page, 'consent', () => goToStep(page, 6));
  await expect(getButton(page, 'Agree and start')).toBeVisible();
});

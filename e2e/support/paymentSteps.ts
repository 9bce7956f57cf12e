import type { Page } from '@playwright/test';
import type { DevApi } from '../../dev/client/devApi';
import { getButton } from './locators';
import { fillFields } from './onboardingSteps';

/** No seeded customer has this card, so its last four digits identify a test's charges. */
export const CARD_NUMBER = '4000056655665556';

/** The amounts charged to `CARD_NUMBER`. */
export async function listChargedCents(devApi: DevApi) {
  return (await devApi.listCharges())
    .filter(charge => CARD_NUMBER.endsWith(charge.last4))
    .map(charge => charge.amountCents);
}

export async function submitCard(page: Page, number: string, expiry = '12/35') {
  await fillFields(page, {
    'Card number': number,
    'Expiry date': expiry,
    'Security code': '123',
  });
  await getButton(page, 'Save card').click();
}

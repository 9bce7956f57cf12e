import type { Order } from '@noonplate/contracts';
import type { Page } from '@playwright/test';
import {
  API_URL_PATTERN,
  setDeviceSettings,
  waitUntilPersisted,
} from './appPage';
import { test } from './fixtures';
import type { TestSession } from './testAccounts';

export const courierTest = test.extend<{
  /** The only courier on duty, who is therefore assigned every stop. */
  courier: TestSession;
}>({
  courier: async ({ accounts, devApi }, use) => {
    const courierCount = (await devApi.listAccounts()).filter(
      ({ role, metro }) => role === 'courier' && metro === 'New York',
    ).length;
    for (let index = 1; index < courierCount; index++) {
      const otherCourier = await accounts.signInAs('courier', index);
      await otherCourier.put('/courier/duty', { isOnDuty: false });
    }
    await use(await accounts.signInAs('courier'));
  },
});

export async function disconnectNetwork(page: Page) {
  await waitUntilPersisted(page, ['courierRun']);
  await page.route(API_URL_PATTERN, route => route.abort());
  await setDeviceSettings(page, { isAirplaneMode: true });
}

export async function reconnectNetwork(page: Page) {
  await page.unroute(API_URL_PATTERN);
  await setDeviceSettings(page, { isAirplaneMode: false });
}

/** Adds an ingredient of the locked `order` to the customer's allergies. */
export async function recallOrder(customer: TestSession, order: Order) {
  await customer.put('/preferences', {
    diets: [],
    allergens: [],
    dislikes: [],
    mealsPerDay: 1,
    otherAllergies: [order.dish.ingredients[0]],
    version: (await customer.get('/preferences')).version,
  });
}

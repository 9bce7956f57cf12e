import { openAsBlob } from 'node:fs';
import type { Dish } from '@noonplate/contracts';
import type { Page } from '@playwright/test';
import type { TestAccounts, TestSession } from './testAccounts';
import type { TestClock } from './testClock';

export async function getTodayOrder(customer: TestSession) {
  return (await customer.get('/today')).order;
}

/** The dishes in the open Swap sheet. */
export function getAlternatives(page: Page) {
  return page.getByRole('dialog').getByRole('button', { name: /\d+ cal/ });
}

/** Runs the cutoff, and delivers the customer's order at 12:14 through the API. Returns the order. */
export async function deliverTodayOrder(
  accounts: TestAccounts,
  clock: TestClock,
  customer: TestSession,
) {
  await clock.advanceTo('09:31');
  const { id, courierId } = await getTodayOrder(customer);
  const courier = await accounts.signInAsCourier(courierId);
  const photoForm = new FormData();
  photoForm.set(
    'photo',
    await openAsBlob(
      `${import.meta.dirname}/../../dev/seed/pictures/proof-photo.jpg`,
    ),
  );
  await courier.post(`/courier/orders/${id}/start`);
  await courier.post(`/courier/orders/${id}/photo`, photoForm);
  await clock.setTime('12:14');
  await courier.post(`/courier/orders/${id}/deliver`);
  return getTodayOrder(customer);
}

/** Adds peanuts to a dish, which recalls it for the customers with that allergy. */
export async function addPeanuts(
  accounts: TestAccounts,
  { id, ingredients, allergens }: Dish,
) {
  const chef = await accounts.signInAs('chef');
  await chef.patch(`/chef/dishes/${id}`, {
    ingredients: [...ingredients, 'peanuts'],
    allergens: [...allergens, 'peanuts'],
  });
}

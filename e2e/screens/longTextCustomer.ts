import { LIMITS } from '@noonplate/contracts/constants';
import { getTodayOrder } from '../support/orderSteps';
import type { TestAccounts } from '../support/testAccounts';

/** Repeats `text` up to exactly `length` characters. */
export function repeatText(text: string, length: number) {
  return `${''.padEnd(length - 1, `${text} `)}s`;
}

/** Creates a customer whose order for today has the largest quantity, and the longest address and dish texts. */
export async function createLongTextCustomer(accounts: TestAccounts) {
  const customer = await accounts.createCustomer({
    preferences: {
      allergens: ['peanuts', 'tree_nuts'],
      otherAllergies: [repeatText('Sichuan peppercorn', LIMITS.foodTermLength)],
      mealsPerDay: LIMITS.quantity.max,
    },
    address: {
      street: repeatText('1250 Avenue of the Americas', LIMITS.streetLength),
      unit: repeatText('North tower', LIMITS.unitLength),
    },
  });
  const chef = await accounts.signInAs('chef');
  await chef.patch(`/chef/dishes/${(await getTodayOrder(customer)).dishId}`, {
    name: repeatText(
      'Slow-braised vegetables with saffron rice and',
      LIMITS.dish.nameLength,
    ),
    description: repeatText(
      'Cooked this morning in small batches.',
      LIMITS.dish.descriptionLength,
    ),
    chefNote: repeatText(
      'Mild, with the sauce on the side.',
      LIMITS.dish.chefNoteLength,
    ),
  });
  return customer;
}

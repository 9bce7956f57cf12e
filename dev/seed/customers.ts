import type { AppContext } from '@noonplate/server/context';
import { signUp } from '@noonplate/server/modules/accounts/signUp';
import { startSchedule } from '@noonplate/server/modules/accounts/startSchedule';
import { updatePreferences } from '@noonplate/server/modules/accounts/updatePreferences';
import { createAddress } from '@noonplate/server/modules/customers/createAddress';
import { addCard } from '@noonplate/server/modules/payments/addCard';
import { findUserBy } from '@noonplate/server/modules/users/userRepository';
import { generateCardNumber, tokenizeCard } from '../fakes/fakeCardTokens';
import { SEED_PASSWORD } from './accounts';
import type { SeedCustomer } from './data/types';

/** Runs a customer's sign-up and onboarding, and returns the user id. */
export async function seedCustomer(
  context: AppContext,
  customer: SeedCustomer,
  cardIndex: number,
  startDate: string,
  referrer?: SeedCustomer,
): Promise<string> {
  const [firstAddress, ...otherAddresses] = customer.addresses;
  if (!firstAddress)
    throw new Error(`seed customer ${customer.email} must have an address`);
  const { user } = await signUp(context, {
    name: customer.name,
    email: customer.email,
    password: SEED_PASSWORD,
    zip: firstAddress.zip,
    referralCode:
      referrer &&
      (await findUserBy(context.database, 'email', referrer.email))
        ?.referralCode,
  });
  await updatePreferences(context, user.id, customer.preferences);
  const { id: addressId, timezone } = await createAddress(
    context.database,
    user.id,
    firstAddress,
  );
  for (const address of otherAddresses)
    await createAddress(context.database, user.id, address);
  const card = {
    number: generateCardNumber(cardIndex),
    expMonth: (cardIndex % 12) + 1,
    expYear: context.clock.now().getUTCFullYear() + 4,
  };
  await addCard(context, { id: user.id, timezone }, tokenizeCard(card));
  await startSchedule(context, user.id, {
    days: customer.weekdays.map(weekday => ({ weekday, addressId })),
    startDate,
  });
  return user.id;
}

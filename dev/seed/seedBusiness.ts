import type { AppContext } from '@noonplate/server/context';
import { runTransaction } from '@noonplate/server/database/transaction';
import { topUpWallet } from '@noonplate/server/modules/payments/topUps';
import {
  planQueuedCustomers,
  startPlanningRun,
} from '@noonplate/server/modules/planning/eveningPlanning';
import { storePhoto } from '@noonplate/server/modules/photos/photoFiles';
import { planOrders } from '@noonplate/server/modules/planning/planOrders';
import { trainDueModel } from '@noonplate/server/modules/planning/prediction/trainDueModel';
import { listDishRatings } from '@noonplate/server/modules/planning/tasteRepository';
import { addFavorite } from '@noonplate/server/modules/ratings/favorites';
import { grantCoins } from '@noonplate/server/modules/wallet/credits';
import {
  shiftDate,
  toInstant,
  toLocalDate,
} from '@noonplate/server/utils/time';
import { addDays, min } from 'date-fns';
import { FakeClock } from '../fakes/fakeClock';
import { seedCustomer } from './customers';
import { SEED_CUSTOMERS } from './data/customers';
import { readSeedPicture, seedKitchens } from './kitchens';
import { publishSeedMenus } from './menus';
import { seedPastDay } from './pastDay';
import { SEED_TIMEZONE, type SeedContext } from './seedContext';
import { seedSupportThreads } from './supportThreads';

const HISTORY_DAY_COUNT = 30;
const SIGN_UP_PERIOD_DAYS = 14;
/** The main customer invited these. The last one's first meal was yesterday, so that reward is unspent. */
const INVITEE_INDEXES = [9, 28];

/** The main customer has a month of history. The others signed up over the last two weeks. */
function getAccountAgeDays(customerIndex: number): number {
  return customerIndex === 0
    ? HISTORY_DAY_COUNT
    : 1 + (customerIndex % SIGN_UP_PERIOD_DAYS);
}

async function seedFavoritesAndWallet(
  context: SeedContext,
  userId: string,
): Promise<void> {
  const ratings = await listDishRatings(context.database, [userId]);
  for (const { dishId } of ratings
    .filter(rating => rating.stars === 5)
    .slice(0, 4))
    await addFavorite(context, userId, dishId);
  const now = context.clock.now();
  await runTransaction(context.database, async transaction => {
    await grantCoins(
      transaction,
      { userId, coins: 100, source: 'loyalty', expiresAt: addDays(now, 22) },
      now,
    );
  });
  await topUpWallet(context, userId, 2500, 'seed');
}

/** Builds a running business up to `startTime`, through the server's own use cases. */
export async function seedBusiness(
  baseContext: AppContext,
  startTime: Date,
): Promise<void> {
  const today = toLocalDate(startTime, SEED_TIMEZONE);
  const clock = new FakeClock(
    toInstant(shiftDate(today, -HISTORY_DAY_COUNT), '06:00', SEED_TIMEZONE),
  );
  const context = { ...baseContext, clock };
  const { database, photoStore } = context;
  const proofPicture = await readSeedPicture('proof-photo.jpg');
  const proofKeysByUserId = new Map<string, string>();
  await seedKitchens(context);

  for (let ageDays = HISTORY_DAY_COUNT; ageDays >= 0; ageDays--) {
    const date = shiftDate(today, -ageDays);
    clock.setTime(min([toInstant(date, '07:00', SEED_TIMEZONE), startTime]));
    await publishSeedMenus(database, clock.now());
    for (const [index, customer] of SEED_CUSTOMERS.entries()) {
      if (getAccountAgeDays(index) !== ageDays) continue;
      proofKeysByUserId.set(
        ...(await Promise.all([
          seedCustomer(
            context,
            customer,
            index,
            date,
            INVITEE_INDEXES.includes(index) ? SEED_CUSTOMERS[0] : undefined,
          ),
          storePhoto(photoStore, 'proofs', proofPicture),
        ])),
      );
    }
    await runTransaction(database, transaction =>
      planOrders(
        transaction,
        [...proofKeysByUserId.keys()],
        date,
        date,
        clock.now(),
      ),
    );
    if (ageDays > 0) await seedPastDay(context, date, proofKeysByUserId);
  }

  const [mainCustomerId] = proofKeysByUserId.keys();
  if (mainCustomerId) {
    await seedFavoritesAndWallet(context, mainCustomerId);
    await seedSupportThreads(context, shiftDate(today, -1), mainCustomerId);
  }
  clock.setTime(startTime);
  while ((await trainDueModel(context)) > 0);
  while (
    (await startPlanningRun(context)) + (await planQueuedCustomers(context)) >
    0
  );
  // Messages of the simulated past count as sent and read.
  await database.deleteFrom('outboxMessages').execute();
  await database.updateTable('notifications').set({ isRead: true }).execute();
}

import type { Transaction } from '@noonplate/server/database/transaction';
import { hashPassword } from '@noonplate/server/modules/auth/passwords';
import { insertCourier } from '@noonplate/server/modules/deliveries/courierRepository';
import { createMetro } from '@noonplate/server/modules/metros/createMetro';
import type { MetroRecord } from '@noonplate/server/modules/metros/metroRepository';
import { schedulePlanningRun } from '@noonplate/server/modules/planning/planningQueueRepository';
import { createUser } from '@noonplate/server/modules/users/createUser';
import { SEED_PASSWORD, SEED_STAFF } from './accounts';
import type { SeedMetro } from './data/types';
import { SEED_TIMEZONE } from './seedContext';

/** Creates the metros, their chefs and on-duty couriers, and the admin. */
export async function seedMetrosWithStaff(
  transaction: Transaction,
  seedMetros: SeedMetro[],
  radiusMiles: number,
  createdAt: Date,
): Promise<MetroRecord[]> {
  const metros: MetroRecord[] = [];
  for (const seedMetro of seedMetros) {
    const metro = await createMetro(transaction, { ...seedMetro, radiusMiles });
    await schedulePlanningRun(transaction, metro.id, createdAt);
    metros.push(metro);
  }
  const passwordHash = await hashPassword(SEED_PASSWORD);
  for (const { metro: metroName, ...account } of SEED_STAFF) {
    const metro = metros.find(({ name }) => name === metroName);
    if (!metro && account.role !== 'admin') continue;
    const userId = await createUser(transaction, {
      ...account,
      passwordHash,
      metroId: metro?.id ?? null,
      timezone: metro?.timezone ?? SEED_TIMEZONE,
      createdAt,
    });
    if (metro && account.role === 'courier')
      await insertCourier(transaction, {
        userId,
        metroId: metro.id,
        isOnDuty: true,
      });
  }
  return metros;
}

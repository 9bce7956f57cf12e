import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AppContext } from '@noonplate/server/context';
import type { DishContent } from '@noonplate/server/database/columnTypes';
import { runTransaction } from '@noonplate/server/database/transaction';
import { hashPassword } from '@noonplate/server/modules/auth/passwords';
import { insertDish } from '@noonplate/server/modules/catalog/dishRepository';
import { insertCourier } from '@noonplate/server/modules/deliveries/courierRepository';
import { createMetro } from '@noonplate/server/modules/metros/createMetro';
import { storePhoto } from '@noonplate/server/modules/photos/photoFiles';
import { schedulePlanningRun } from '@noonplate/server/modules/planning/planningQueueRepository';
import { createUser } from '@noonplate/server/modules/users/createUser';
import { SEED_PASSWORD, SEED_STAFF } from './accounts';
import { SEED_DISHES } from './data/dishes';
import { SEED_METROS } from './data/metros';

const SERVICE_RADIUS_MILES = 15;

export function readSeedPicture(fileName: string): Promise<Buffer> {
  return readFile(join(import.meta.dirname, 'pictures', fileName));
}

/** Creates the metros with their staff and dishes, and the admin. */
export async function seedKitchens({
  database,
  clock,
  photoStore,
}: AppContext): Promise<void> {
  const createdAt = clock.now();
  const passwordHash = await hashPassword(SEED_PASSWORD);
  const dishes = await Promise.all(
    SEED_DISHES.map(async ({ slug, ...dish }): Promise<DishContent> => ({
      ...dish,
      photoKey: await storePhoto(
        photoStore,
        'dishes',
        await readSeedPicture(`${slug}.webp`),
      ),
    })),
  );

  await runTransaction(database, async transaction => {
    const metros = [];
    for (const seedMetro of SEED_METROS) {
      const metro = await createMetro(transaction, {
        ...seedMetro,
        radiusMiles: SERVICE_RADIUS_MILES,
      });
      await schedulePlanningRun(transaction, metro.id, createdAt);
      metros.push(metro);
    }
    for (const { role, name, email, metro: metroName } of SEED_STAFF) {
      const metro = metros.find(candidate => candidate.name === metroName);
      const userId = await createUser(transaction, {
        role,
        name,
        email,
        passwordHash,
        metroId: metro?.id ?? null,
        timezone: metro?.timezone ?? 'America/New_York',
        createdAt,
      });
      if (metro && role === 'courier')
        await insertCourier(transaction, {
          userId,
          metroId: metro.id,
          isOnDuty: true,
        });
      if (metro && role === 'chef') {
        for (const dish of dishes)
          await insertDish(
            transaction,
            { metroId: metro.id, chefId: userId },
            dish,
          );
      }
    }
  });
}

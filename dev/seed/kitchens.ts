import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AppContext } from '@noonplate/server/context';
import type { DishContent } from '@noonplate/server/database/columnTypes';
import { runTransaction } from '@noonplate/server/database/transaction';
import { insertDish } from '@noonplate/server/modules/catalog/dishRepository';
import { storePhoto } from '@noonplate/server/modules/photos/photoFiles';
import { SEED_DISHES } from './data/dishes';
import { SEED_METROS } from './data/metros';
import { seedMetrosWithStaff } from './metros';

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
    await seedMetrosWithStaff(
      transaction,
      SEED_METROS,
      SERVICE_RADIUS_MILES,
      clock.now(),
    );
    const dishOwners = await transaction
      .selectFrom('users')
      .select(['id as chefId', 'metroId'])
      .where('role', '=', 'chef')
      .$narrowType<{ metroId: string }>()
      .orderBy('id')
      .execute();
    for (const owner of dishOwners)
      for (const dish of dishes) await insertDish(transaction, owner, dish);
  });
}

import { PLANNING_DAY_COUNT } from '@noonplate/contracts';
import { insertRows } from '@noonplate/server/database/batchWrites';
import type { Database } from '@noonplate/server/database/connection';
import { runTransaction } from '@noonplate/server/database/transaction';
import { listDishesBy } from '@noonplate/server/modules/catalog/dishRepository';
import { lockMetro } from '@noonplate/server/modules/metros/metroRepository';
import {
  listDates,
  toDayNumber,
  toLocalDate,
} from '@noonplate/server/utils/time';
import { sortBy } from 'es-toolkit';
import { SEED_DISHES } from './data/dishes';
import { SEED_STAFF } from './accounts';

const MENU_SIZE = 16;
const PORTION_CAP = 150;

/** Rotates through the seed dishes. Both strides are coprime to their number. */
export function isOnSeedMenu(dishIndex: number, date: string): boolean {
  return (
    (dishIndex * 13 + toDayNumber(date) * 11) % SEED_DISHES.length < MENU_SIZE
  );
}

/** Gives each seeded metro a menu for every date without one, from today to a week ahead. Returns the number of entries added. */
export function publishSeedMenus(
  database: Database,
  now: Date,
): Promise<number> {
  return runTransaction(database, async transaction => {
    const chefEmails = SEED_STAFF.filter(
      account => account.role === 'chef',
    ).map(account => account.email);
    const chefs = await transaction
      .selectFrom('users')
      .select(['metroId', 'timezone'])
      .where('email', 'in', chefEmails)
      .$narrowType<{ metroId: string }>()
      .orderBy('metroId')
      .execute();
    let entryCount = 0;
    for (const { metroId, timezone } of chefs) {
      await lockMetro(transaction, metroId);
      const today = toLocalDate(now, timezone);
      // A menu that the chef emptied keeps its rows, and stays empty.
      const entries = await transaction
        .selectFrom('menuDays')
        .select('date')
        .distinct()
        .where('metroId', '=', metroId)
        .where('date', '>=', today)
        .execute();
      const missingDates = listDates(today, PLANNING_DAY_COUNT + 1).filter(
        date => !entries.some(entry => entry.date === date),
      );
      if (missingDates.length === 0) continue;
      const dishes = sortBy(
        await listDishesBy(transaction, 'metroId', [metroId]),
        [dish => Number(dish.id)],
      ).slice(0, SEED_DISHES.length);
      const menuDays = missingDates.flatMap(date =>
        dishes
          .filter((dish, index) => dish.isActive && isOnSeedMenu(index, date))
          .map(dish => ({
            date,
            metroId,
            dishId: dish.id,
            dishRevisionId: dish.revisionId,
            portionCap: PORTION_CAP,
          })),
      );
      await insertRows(transaction, 'menuDays', menuDays);
      entryCount += menuDays.length;
    }
    return entryCount;
  });
}

import { PLANNING_DAY_COUNT } from '@noonplate/contracts';
import { insertRows } from '../../src/database/batchWrites';
import type { DishContent } from '../../src/database/columnTypes';
import { runTransaction } from '../../src/database/transaction';
import {
  type DishRecord,
  insertDish,
  listDishesBy,
} from '../../src/modules/catalog/dishRepository';
import { createMetro } from '../../src/modules/metros/createMetro';
import type { MetroRecord } from '../../src/modules/metros/metroRepository';
import { schedulePlanningRun } from '../../src/modules/planning/planningQueueRepository';
import { getNextOccurrence, listDates } from '../../src/utils/time';
import { NEW_YORK, TODAY } from './constants';
import type { TestServer } from './testServer';
import { createTestStaff, type TestUser } from './users';

interface TestMetro extends MetroRecord {
  chef: TestUser;
}

interface MenuOptions {
  /** Defaults to `TODAY` and the seven dates after it. */
  dates?: string[];
  portionCap?: number;
}

/** Creates a metro with its chef. Its first planning run is due at the next 18:00. */
export async function createTestMetro(
  server: TestServer,
  { name, zip } = NEW_YORK,
): Promise<TestMetro> {
  const metro = await runTransaction(server.database, transaction =>
    createMetro(transaction, { name, kitchenZip: zip, radiusMiles: 3 }),
  );
  await schedulePlanningRun(
    server.database,
    metro.id,
    getNextOccurrence(server.clock.now(), '18:00', metro.timezone),
  );
  return { ...metro, chef: await createTestStaff(server, 'chef', metro) };
}

/** The default dish costs $12 and has no allergen or diet tag. */
export async function createTestDish(
  { database }: TestServer,
  metro: TestMetro,
  content: Partial<DishContent> = {},
): Promise<DishRecord> {
  const dishId = await insertDish(
    database,
    { metroId: metro.id, chefId: metro.chef.id },
    {
      name: 'Rice bowl',
      description: 'Steamed rice with carrots.',
      chefNote: null,
      photoKey: null,
      ingredients: ['rice', 'carrots'],
      allergens: [],
      dietTags: [],
      flavorTags: [],
      calories: 600,
      proteinGrams: null,
      carbGrams: null,
      fatGrams: null,
      priceCents: 1200,
      ...content,
    },
  );
  return (await listDishesBy(database, 'id', [dishId]))[0];
}

/** Adds the dishes to the menus of `dates`. Plans no order. */
export function publishTestMenu(
  { database }: TestServer,
  dishes: DishRecord[],
  {
    dates = listDates(TODAY, PLANNING_DAY_COUNT + 1),
    portionCap = 1000,
  }: MenuOptions = {},
) {
  return insertRows(
    database,
    'menuDays',
    dates.flatMap(date =>
      dishes.map(({ id, metroId, revisionId }) => ({
        date,
        metroId,
        portionCap,
        dishId: id,
        dishRevisionId: revisionId,
      })),
    ),
  );
}

/** Creates a metro, an on-duty courier, and a published menu with one dish per entry of `dishes`. */
export async function createTestKitchen(
  server: TestServer,
  {
    location = NEW_YORK,
    dishes: contents = [{}],
    ...menuOptions
  }: MenuOptions & {
    location?: typeof NEW_YORK;
    dishes?: Partial<DishContent>[];
  } = {},
) {
  const metro = await createTestMetro(server, location);
  const dishes = [];
  for (const content of contents)
    dishes.push(await createTestDish(server, metro, content));
  await publishTestMenu(server, dishes, menuOptions);
  return {
    metro,
    dishes,
    courier: await createTestStaff(server, 'courier', metro),
  };
}

/** Creates a dish and adds it to the menus. Orders that already exist keep their dishes. */
export async function addMenuDish(
  server: TestServer,
  metro: TestMetro,
  content: Partial<DishContent> = {},
  menuOptions: MenuOptions = {},
) {
  const dish = await createTestDish(server, metro, content);
  await publishTestMenu(server, [dish], menuOptions);
  return dish;
}

export async function getPortionsTaken(
  { database }: TestServer,
  dish: { id: string },
  date = TODAY,
) {
  const { portionsTaken } = await database
    .selectFrom('menuDays')
    .select('portionsTaken')
    .where('date', '=', date)
    .where('dishId', '=', dish.id)
    .executeTakeFirstOrThrow();
  return portionsTaken;
}

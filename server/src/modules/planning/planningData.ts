import { memoize, once } from 'es-toolkit';
import type { DishContent } from '../../database/columnTypes';
import type { Database } from '../../database/connection';
import { getRequired, groupToMap, indexBy } from '../../utils/collections';
import { shiftDate, toDayNumber } from '../../utils/time';
import { type DishRecord, listDishesBy } from '../catalog/dishRepository';
import { isDishEligible } from '../catalog/findDishConflicts';
import { listMenuEntries, type MenuEntry } from '../catalog/menuRepository';
import {
  type AddressRecord,
  listAddresses,
} from '../customers/addressRepository';
import type { PreferenceRecord } from '../customers/preferenceRepository';
import {
  listSchedules,
  type ScheduleRecord,
} from '../customers/scheduleRepository';
import { listOrderSummaries } from '../orders/orderRepository';
import { holdsPortions } from '../orders/orderStates';
import { loadRatingModel } from './prediction/modelRepository';
import { RatingPredictor } from './prediction/ratingPredictor';
import type { ScoringInput } from './scoreDish';
import { buildTasteProfile, STAR_SCALE } from './tasteProfile';
import { listDishRatings, listFavoriteDishIds } from './tasteRepository';

export interface MenuOption extends MenuEntry {
  dish: DishRecord;
}

export interface PlanningCustomer extends ScoringInput {
  readonly preferences: PreferenceRecord;
  /** `isDishEligible` for `preferences`, cached by the identity of `content`. */
  isEligible: (content: DishContent) => boolean;
  /** Undefined before consent. */
  schedule: ScheduleRecord | undefined;
  addresses: AddressRecord[];
  orderDates: Set<string>;
}

export interface PlanningData {
  customersById: Map<string, PlanningCustomer>;
  /** Returns an empty list when no menu is published. */
  getMenu: (metroId: string, date: string) => MenuOption[];
}

const HISTORY_DAY_COUNT = 7;

/** Loads all that picking dishes for these customers and dates needs, in a fixed number of queries. */
export async function loadPlanningData(
  database: Database,
  preferencesList: PreferenceRecord[],
  firstDate: string,
  lastDate: string,
  { shouldLoadTaste } = { shouldLoadTaste: true },
): Promise<PlanningData> {
  const userIds = preferencesList.map(preferences => preferences.userId);
  const addresses = await listAddresses(database, userIds);
  const metroIds = new Set(addresses.map(address => address.metroId));
  // Menus are read before dishes, so that every menu entry's dish is among them.
  const menuEntries = await listMenuEntries(
    database,
    metroIds,
    firstDate,
    lastDate,
  );
  const tasteUserIds = shouldLoadTaste ? userIds : [];
  const ratings = await listDishRatings(database, tasteUserIds);
  const dishIds = new Set([...menuEntries, ...ratings].map(row => row.dishId));
  const dishesById = indexBy(
    await listDishesBy(database, 'id', dishIds),
    dish => dish.id,
  );
  const predictor = new RatingPredictor(
    await loadRatingModel(database, dishIds),
    dishesById,
    STAR_SCALE,
  );
  const menus = groupToMap(
    menuEntries.map(entry => ({
      ...entry,
      dish: getRequired(dishesById, entry.dishId),
    })),
    option => `${option.metroId} ${option.date}`,
  );

  const addressesByUserId = groupToMap(addresses, address => address.userId);
  const schedulesByUserId = indexBy(
    await listSchedules(database, userIds),
    schedule => schedule.userId,
  );
  const ordersByUserId = groupToMap(
    await listOrderSummaries(
      database,
      userIds,
      shouldLoadTaste ? shiftDate(firstDate, -HISTORY_DAY_COUNT) : firstDate,
    ),
    order => order.userId,
  );
  const ratingsByUserId = groupToMap(ratings, rating => rating.userId);
  const favoritesByUserId = groupToMap(
    await listFavoriteDishIds(database, tasteUserIds),
    favorite => favorite.userId,
  );

  const customers = preferencesList.map((preferences): PlanningCustomer => {
    const { userId, calorieTarget } = preferences;
    const orders = ordersByUserId.get(userId) ?? [];
    const favoriteDishIds =
      favoritesByUserId.get(userId)?.map(favorite => favorite.dishId) ?? [];
    return {
      userId,
      calorieTarget,
      preferences,
      schedule: schedulesByUserId.get(userId),
      addresses: addressesByUserId.get(userId) ?? [],
      orderDates: new Set(orders.map(order => order.date)),
      dishIdsByDay: new Map(
        orders.flatMap(({ date, dishId, state }) =>
          dishId && holdsPortions(state) && state !== 'failed'
            ? [[toDayNumber(date), dishId]]
            : [],
        ),
      ),
      isEligible: memoize((content: DishContent) =>
        isDishEligible(content, preferences),
      ),
      baseScores: new Map(),
      getTaste: once(() =>
        buildTasteProfile(
          ratingsByUserId.get(userId) ?? [],
          favoriteDishIds,
          dishesById,
          predictor,
        ),
      ),
    };
  });
  return {
    customersById: indexBy(customers, customer => customer.userId),
    getMenu: (metroId, date) => menus.get(`${metroId} ${date}`) ?? [],
  };
}

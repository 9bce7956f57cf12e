import type { LabelPartPage } from '@noonplate/contracts';
import { sortBy } from 'es-toolkit';
import type { AppContext } from '../../../context';
import { toSinglePage } from '../../../database/pagination';
import { getRequired, indexBy } from '../../../utils/collections';
import { listDishesBy } from '../../catalog/dishRepository';
import { type Actor, getStaffMetroId } from '../../users/types';
import { requireMetroDish } from '../chefDishes';
import { listPartTotals } from './labelRepository';

export async function listLabelParts(
  { database }: AppContext,
  chef: Actor,
  date: string,
  dishId: string | undefined,
): Promise<LabelPartPage> {
  if (dishId) await requireMetroDish(database, chef, dishId);
  const metroId = getStaffMetroId(chef);
  const totals = await listPartTotals(database, { metroId, date, dishId });
  const dishesById = indexBy(
    await listDishesBy(database, 'id', new Set(totals.map(row => row.dishId))),
    dish => dish.id,
  );
  const parts = totals.map(row => ({
    ...row,
    dishName: getRequired(dishesById, row.dishId).content.name,
  }));
  return toSinglePage(sortBy(parts, ['dishName', 'dishId', 'partNumber']));
}

import { hash } from 'node:crypto';
import { LIMITS, type Menu, type MenuCalendar } from '@noonplate/contracts';
import type { AppContext } from '../../../context';
import { getRequired, groupToMap, indexBy } from '../../../utils/collections';
import { listDates, shiftDate, toLocalDate } from '../../../utils/time';
import { listDishesBy } from '../../catalog/dishRepository';
import { listMenuEntries, type MenuEntry } from '../../catalog/menuRepository';
import { toDish } from '../../catalog/toDish';
import { type Actor, getStaffMetroId } from '../../users/types';
import { isBeforeCutoff } from '../production/getKitchenDay';
import { getUsualCap } from './usualCaps';

/** A digest of the offered dishes and their caps, so a dish's deactivation changes it too. */
export function computeMenuVersion(entries: MenuEntry[]): string {
  const items = entries.map(entry => `${entry.dishId}:${entry.portionCap}`);
  return hash('sha256', items.sort().join());
}

export async function getMenu(
  context: AppContext,
  chef: Actor,
  date: string,
): Promise<Menu> {
  const { database, settings } = context;
  const entries = await listMenuEntries(
    database,
    [getStaffMetroId(chef)],
    date,
    date,
  );
  const dishesById = indexBy(
    await listDishesBy(
      database,
      'id',
      entries.map(entry => entry.dishId),
    ),
    dish => dish.id,
  );
  const items = entries.map(entry => ({
    ...entry,
    usualPortionCap: getUsualCap(entry),
    dish: toDish(settings, getRequired(dishesById, entry.dishId)),
  }));
  return {
    date,
    version: computeMenuVersion(entries),
    isPastCutoff: !isBeforeCutoff(context, chef, date),
    items: items.sort((first, second) =>
      first.dish.name.localeCompare(second.dish.name, 'en'),
    ),
  };
}

export async function getMenuCalendar(
  { database, clock }: AppContext,
  chef: Actor,
): Promise<MenuCalendar> {
  const today = toLocalDate(clock.now(), chef.timezone);
  const entries = await listMenuEntries(
    database,
    [getStaffMetroId(chef)],
    today,
    shiftDate(today, LIMITS.menuHorizonDays),
  );
  const entriesByDate = groupToMap(entries, entry => entry.date);
  return {
    today,
    days: listDates(today, LIMITS.menuHorizonDays + 1).map(date => ({
      date,
      dishCount: entriesByDate.get(date)?.length ?? 0,
    })),
  };
}

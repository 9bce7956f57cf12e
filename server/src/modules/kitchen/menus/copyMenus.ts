import {
  LIMITS,
  type MenuCopy,
  type MenuCopyRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../../../context';
import { assertDateInRange } from '../../../errors';
import { listDates, shiftDate, toLocalDate } from '../../../utils/time';
import { listDishesBy } from '../../catalog/dishRepository';
import { listMenuEntries } from '../../catalog/menuRepository';
import { type Actor, getStaffMetroId } from '../../users/types';
import { runKitchenEdit } from '../runKitchenEdit';
import { resolveDraftItems } from './menuDraft';
import { replaceMenu } from './publishMenu';
import { getUsualCap } from './usualCaps';

const MAX_SOURCE_AGE_DAYS = 365;

export async function copyMenus(
  context: AppContext,
  chef: Actor,
  { sourceDate, targetDate, dayCount }: MenuCopyRequest,
): Promise<MenuCopy> {
  const metroId = getStaffMetroId(chef);
  const today = toLocalDate(context.clock.now(), chef.timezone);
  const lastDate = shiftDate(today, LIMITS.menuHorizonDays);
  assertDateInRange(
    'sourceDate',
    sourceDate,
    shiftDate(today, -MAX_SOURCE_AGE_DAYS),
    lastDate,
  );
  assertDateInRange(
    'targetDate',
    targetDate,
    today,
    shiftDate(lastDate, 1 - dayCount),
  );

  let publishedDates: string[] = [];
  await runKitchenEdit(context, chef, async (transaction, now) => {
    const dishes = (
      await listDishesBy(transaction, 'metroId', [metroId])
    ).filter(dish => dish.isActive);
    const sourceEntries = await listMenuEntries(
      transaction,
      [metroId],
      sourceDate,
      shiftDate(sourceDate, dayCount - 1),
    );
    const targetEntries = await listMenuEntries(
      transaction,
      [metroId],
      targetDate,
      lastDate,
    );
    const drafts = listDates(targetDate, dayCount)
      .map((date, dayIndex) => ({
        metroId,
        date,
        items: resolveDraftItems(
          dishes,
          sourceEntries
            .filter(
              entry =>
                entry.date === shiftDate(sourceDate, dayIndex) &&
                dishes.some(dish => dish.id === entry.dishId),
            )
            .map(entry => ({ ...entry, portionCap: getUsualCap(entry) })),
        ),
      }))
      .filter(
        ({ date, items }) =>
          items.length > 0 && !targetEntries.some(entry => entry.date === date),
      );
    const effects = [];
    for (const draft of drafts)
      effects.push(await replaceMenu(transaction, chef, draft, now));
    publishedDates = drafts.map(draft => draft.date);
    return {
      replacedOrderCount: 0,
      recalledOrderCount: 0,
      userIds: effects.flatMap(effect => effect.userIds),
    };
  });
  return { publishedDates };
}

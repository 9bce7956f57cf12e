import type {
  OverrideOption,
  ReviewItem,
  ReviewPage,
  ReviewQuery,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { mapPage } from '../../database/pagination';
import { ApiError, requireFound } from '../../errors';
import { formatDate, formatMoney } from '../../utils/format';
import { splitWords } from '../../utils/text';
import { type DishRecord, listDishesBy } from '../catalog/dishRepository';
import { enqueueNotifications } from '../notifications/enqueue';
import type { OrderRecord } from '../orders/orderRepository';
import { getVisibleState, isOrderOpen } from '../orders/orderStates';
import { findOrderView } from '../orders/orderViewRepository';
import { changeOpenOrder } from '../planning/changeOpenOrder';
import { requireOrderableDish } from '../planning/dishChecks';
import { rankAlternatives } from '../planning/listAlternatives';
import { type Actor, getStaffMetroId } from '../users/types';
import { requireMetroDish } from './chefDishes';
import {
  countReviewRows,
  getReviewRow,
  readReviewPage,
  type ReviewRow,
} from './reviewRepository';

/** A skipped day, `no_safe_meal` and `sold_out` included, is charged only after the customer orders it. */
function isOverridable({ state }: Pick<OrderRecord, 'state'>): boolean {
  return state === 'recommended';
}

function toReviewItem(
  row: ReviewRow,
  dishes: DishRecord[],
  now: Date,
): ReviewItem {
  return {
    ...row,
    state: getVisibleState(row, now),
    dishName: dishes.find(dish => dish.id === row.dishId)?.content.name ?? null,
    isOpen: isOrderOpen(row, now),
    canOverride: isOverridable(row) && isOrderOpen(row, now),
  };
}

export async function getReview(
  { database, clock }: AppContext,
  chef: Actor,
  date: string,
  query: ReviewQuery,
): Promise<ReviewPage> {
  const metroId = getStaffMetroId(chef);
  const dishes = await listDishesBy(database, 'metroId', [metroId]);
  const searchText = splitWords(query.search ?? '').join(' ');
  const matchingDishIds = dishes
    .filter(
      dish =>
        searchText !== '' &&
        splitWords(dish.content.name).join(' ').includes(searchText),
    )
    .map(dish => dish.id);
  const scope = { ...query, metroId, date, matchingDishIds };
  const [page, counts] = await Promise.all([
    readReviewPage(database, scope),
    countReviewRows(database, scope),
  ]);
  return {
    ...mapPage(page, row => toReviewItem(row, dishes, clock.now())),
    counts,
  };
}

async function requireMetroOrder(
  database: Database,
  chef: Actor,
  orderId: string,
): Promise<OrderRecord> {
  const order = await findOrderView(database, orderId);
  return requireFound(
    order?.metroId === chef.metroId ? order : null,
    `order ${orderId}`,
  );
}

export async function listOverrideOptions(
  context: AppContext,
  chef: Actor,
  orderId: string,
): Promise<OverrideOption[]> {
  return rankAlternatives(
    context,
    await requireMetroOrder(context.database, chef, orderId),
  );
}

export async function overrideOrder(
  context: AppContext,
  chef: Actor,
  orderId: string,
  dishId: string,
): Promise<ReviewItem> {
  const { userId } = await requireMetroOrder(context.database, chef, orderId);
  const dish = await requireMetroDish(context.database, chef, dishId);
  await changeOpenOrder(
    context,
    userId,
    orderId,
    async openOrder => {
      const { transaction, order, now } = openOrder;
      if (!isOverridable(order))
        throw new ApiError(
          'invalid_state',
          `state of order ${orderId} must be recommended, received ${order.state}`,
        );
      const { checkedRevisionId, priceCents } = await requireOrderableDish(
        openOrder,
        dishId,
      );
      const unitPriceCents = Math.min(priceCents, order.unitPriceCents);
      if (dishId !== order.dishId) {
        const text = `On ${formatDate(order.date)} you get ${dish.content.name} for ${formatMoney(unitPriceCents * order.quantity)}, unless you change or skip it.`;
        await enqueueNotifications(
          transaction,
          [
            {
              userId,
              orderId,
              kind: 'dish_replaced',
              title: 'The chef picked a meal for you',
              text,
            },
          ],
          now,
        );
      }
      return {
        patch: {
          dishId,
          unitPriceCents,
          reason: 'chef_choice',
          reasonTag: null,
        },
        checkedRevisionId,
      };
    },
    chef.id,
  );
  return toReviewItem(
    await getReviewRow(context.database, orderId),
    [dish],
    context.clock.now(),
  );
}

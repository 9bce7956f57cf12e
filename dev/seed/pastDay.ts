import { runTransaction } from '@noonplate/server/database/transaction';
import { lockDueOrders } from '@noonplate/server/modules/billing/lockDueOrders';
import { settlePendingPayments } from '@noonplate/server/modules/billing/settlePendingPayments';
import { updateDeliveries } from '@noonplate/server/modules/deliveries/deliveryRepository';
import {
  markDelivered,
  markOutForDelivery,
} from '@noonplate/server/modules/deliveries/deliveryTransitions';
import { dispatchOrders } from '@noonplate/server/modules/deliveries/dispatchOrders';
import { lockOrders } from '@noonplate/server/modules/orders/orderRepository';
import {
  type OrderView,
  selectOrderViews,
} from '@noonplate/server/modules/orders/orderViewRepository';
import { rateOrder } from '@noonplate/server/modules/ratings/rateOrder';
import { getRequired, groupToMap } from '@noonplate/server/utils/collections';
import { toDayNumber, toInstant } from '@noonplate/server/utils/time';
import { addMinutes, subMinutes } from 'date-fns';
import { SEED_TIMEZONE, type SeedContext } from './seedContext';

const RATED_ORDER_INTERVAL = 3;
const COMMENTS_BY_STARS: Record<number, string> = {
  3: 'Good flavor, but I was hungry again by three.',
  4: 'Fresh and still warm. A little more sauce would be great.',
  5: 'Best lunch this week. Please keep it on the menu!',
};

async function deliverOrders(
  { database }: SeedContext,
  views: OrderView[],
  proofKeysByUserId: Map<string, string>,
): Promise<void> {
  await runTransaction(database, async transaction => {
    await updateDeliveries(
      transaction,
      views.map(view => [
        view.id,
        { proofPhotoKey: getRequired(proofKeysByUserId, view.userId) },
      ]),
    );
    for (const group of groupToMap(
      views,
      view => view.address.windowStart,
    ).values()) {
      const { id, date, address, courierId } = group[0];
      const orderIds = group.map(view => view.id);
      const deliveredAt = addMinutes(
        toInstant(date, address.windowStart, SEED_TIMEZONE),
        5 + ((Number(id) * 7) % 45),
      );
      await markOutForDelivery(
        transaction,
        await lockOrders(transaction, orderIds),
        String(courierId),
        subMinutes(deliveredAt, 20),
      );
      await markDelivered(
        transaction,
        await lockOrders(transaction, orderIds),
        String(courierId),
        deliveredAt,
      );
    }
  });
}

async function seedRatings(
  context: SeedContext,
  views: OrderView[],
): Promise<void> {
  for (const { id, userId, dishId, date } of views) {
    if ((Number(userId) + toDayNumber(date)) % RATED_ORDER_INTERVAL !== 0)
      continue;
    const stars =
      5 - (Number(dishId) % 3 === 0 ? 1 : 0) - (Number(id) % 4 === 0 ? 1 : 0);
    await rateOrder(context, userId, {
      orderId: id,
      stars,
      tags: stars === 4 ? [] : [stars === 5 ? 'loved_it' : 'portion_small'],
      comment: Number(id) % 5 === 0 ? COMMENTS_BY_STARS[stars] : null,
    });
  }
}

/** Runs one past day through the real jobs: cutoff, payment, dispatch, delivery and ratings. */
export async function seedPastDay(
  context: SeedContext,
  date: string,
  proofKeysByUserId: Map<string, string>,
): Promise<void> {
  context.clock.setTime(toInstant(date, '09:30', SEED_TIMEZONE));
  await lockDueOrders(context);
  await settlePendingPayments(context);
  await dispatchOrders(context);
  const views = await selectOrderViews(context.database)
    .where('orders.state', '=', 'locked')
    .execute();
  await deliverOrders(context, views, proofKeysByUserId);
  context.clock.setTime(toInstant(date, '16:00', SEED_TIMEZONE));
  await seedRatings(context, views);
}

import { chunk, compact } from 'es-toolkit';
import type { Database } from '../../../database/connection';
import { getRequired, indexBy } from '../../../utils/collections';
import { formatLocalTime } from '../../../utils/format';
import { getOrderCode } from '../../orders/orderCodes';
import { listOrderViews } from '../../orders/orderViewRepository';
import { listUsers } from '../../users/userRepository';

/** The text that all portions of one order share. */
export interface Label {
  quantity: number;
  code: string;
  customerName: string;
  address: string;
  dishName: string;
  allergens: string;
  ingredients: string;
  route: string;
  date: string;
}

const BATCH_SIZE = 200;

const dateFormat = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeZone: 'UTC',
});

/** Reads the orders' snapshots in the order of `orderIds`, and omits an order that has failed meanwhile. */
export async function* readLabels(
  database: Database,
  orderIds: string[],
): AsyncGenerator<Label> {
  for (const batch of chunk(orderIds, BATCH_SIZE)) {
    const orders = await listOrderViews(database, batch);
    const users = await listUsers(
      database,
      compact(orders.flatMap(order => [order.userId, order.courierId])),
    );
    const ordersById = indexBy(orders, order => order.id);
    const usersById = indexBy(users, user => user.id);
    for (const orderId of batch) {
      const order = getRequired(ordersById, orderId);
      const { address, dishContent: dish } = order;
      if (order.state === 'failed' || !dish) continue;
      yield {
        quantity: order.quantity,
        code: getOrderCode(order.id),
        customerName: getRequired(usersById, order.userId).name.replace(
          /\p{Emoji_Presentation}/gu,
          '',
        ),
        address: `${compact([address.street, address.unit, address.zip]).join(', ')} · ${formatLocalTime(address.windowStart)}–${formatLocalTime(address.windowEnd)}`,
        dishName: dish.name,
        allergens:
          dish.allergens.length > 0
            ? `Contains: ${dish.allergens.join(', ').replaceAll('_', ' ').toUpperCase()}`
            : 'No major allergens declared',
        ingredients: `Ingredients: ${dish.ingredients.join(', ')}. Made in a shared kitchen.`,
        route: order.courierId
          ? `Stop ${String(order.stopNumber)} · Trip ${String(order.tripNumber)} · ${getRequired(usersById, order.courierId).name}`
          : 'No courier yet',
        date: dateFormat.format(new Date(order.date)),
      };
    }
  }
}

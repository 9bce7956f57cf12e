import type { OrderChangeKind } from '@noonplate/contracts';
import { groupToMap } from '../../utils/collections';
import { formatDate, formatList } from '../../utils/format';
import type { NewNotification } from '../notifications/enqueue';
import type { OrderRecord } from '../orders/orderRepository';

export interface PlanChange {
  /** The order after the change. */
  order: OrderRecord;
  kind: OrderChangeKind;
  dishName: string | null;
  previousDishName: string | null;
}

type NotificationContent = Pick<NewNotification, 'kind' | 'title' | 'text'>;

function describeChanges([change, ...otherChanges]: [
  PlanChange,
  ...PlanChange[],
]): NotificationContent {
  const dates = formatList(
    [change, ...otherChanges].map(({ order }) => formatDate(order.date)),
  );
  if (change.kind === 'dish_available') {
    return {
      kind: 'dish_available',
      title: 'A meal is available',
      text: `The menu now has a dish for you on ${dates}. Order it in the app if you'd like it.`,
    };
  }
  if (change.kind === 'skipped') {
    return {
      kind: 'order_skipped',
      title: 'We had to skip a meal',
      text: `${change.order.skipReason === 'metro_inactive' ? "We can't deliver to your address" : 'We have no dish left that fits you'} on ${dates}. You won't be charged.`,
    };
  }
  return otherChanges.length === 0 && change.dishName && change.previousDishName
    ? {
        kind: 'dish_replaced',
        title: 'We changed your meal',
        text: `On ${dates} you get ${change.dishName} in place of ${change.previousDishName}.`,
      }
    : {
        kind: 'dish_replaced',
        title: 'We changed your meals',
        text: `We picked new dishes for ${dates}.`,
      };
}

/** Builds one notification per customer and kind of change. */
export function buildPlanNotifications(
  changes: PlanChange[],
): NewNotification[] {
  return Array.from(
    groupToMap(
      changes,
      ({ order, kind }) => `${order.userId} ${kind}`,
    ).values(),
    group => ({
      userId: group[0].order.userId,
      orderId: group[0].order.id,
      ...describeChanges(group),
    }),
  );
}

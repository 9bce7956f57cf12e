import { compact } from 'es-toolkit';
import type { Database } from '../../database/connection';
import { formatList } from '../../utils/format';
import {
  buildDoNotEatNotification,
  formatRefundSentence,
} from '../billing/billingNotifications';
import type { NewNotification } from '../notifications/enqueue';
import { getOrderCode } from '../orders/orderCodes';
import type { OrderView } from '../orders/orderViewRepository';
import { listAlertedStaff } from './allergenAlertRepository';

export interface Recall {
  order: OrderView;
  dishName: string;
  allergyNames: string[];
  /** The wallet credit of a delivered order. */
  creditCents: number;
}

export function describeConflict({ dishName, allergyNames }: Recall): string {
  return `${dishName} contains ${formatList(allergyNames)}`;
}

export function buildDeliveredRecallNotification(
  recall: Recall,
): NewNotification {
  return buildDoNotEatNotification(
    recall.order,
    compact([
      `${describeConflict(recall)}. If you ate it and have signs of a serious reaction, call 911.`,
      recall.creditCents > 0 && formatRefundSentence(recall.creditCents),
    ]).join(' '),
  );
}

export async function buildStaffAlerts(
  database: Database,
  recalls: Recall[],
): Promise<NewNotification[]> {
  const staff = await listAlertedStaff(
    database,
    recalls.map(({ order }) => order.metroId),
  );
  return recalls.flatMap(recall => {
    const { order } = recall;
    const isDelivered = order.state === 'delivered';
    const userIds = staff
      .filter(
        ({ role, metroId }) => role === 'admin' || metroId === order.metroId,
      )
      .map(({ id }) => id);
    if (order.courierId && !isDelivered) userIds.push(order.courierId);
    return userIds.map(userId => ({
      userId,
      orderId: order.id,
      kind: 'allergen_alert',
      title: `${isDelivered ? 'Allergy alert for delivered' : 'Do not deliver'} order ${getOrderCode(order.id)}`,
      text: `${describeConflict(recall)}, which the customer is allergic to. We told them not to eat it.`,
    }));
  });
}

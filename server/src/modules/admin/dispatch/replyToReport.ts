import { DISPATCH_REPLY_TEXTS, type DispatchReply } from '@noonplate/contracts';
import type { AppContext } from '../../../context';
import { runTransaction } from '../../../database/transaction';
import { ApiError, requireFound } from '../../../errors';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import { storeReply } from '../../deliveries/problemReportRepository';
import { enqueueNotifications } from '../../notifications/enqueue';
import { getOrderCode } from '../../orders/orderCodes';
import { lockOrders } from '../../orders/orderRepository';
import { listOrderReports } from './adminReportRepository';

/** Answers the current courier's latest and unanswered reports. Repeating the latest reply changes nothing. */
export function replyToReport(
  { database, clock }: AppContext,
  adminId: string,
  orderId: string,
  reply: DispatchReply,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const [order] = await lockOrders(transaction, [orderId]);
    requireFound(order, `order ${orderId}`);
    const reports = (await listOrderReports(transaction, orderId)).filter(
      report => report.isAnswerable,
    );
    const latestReport = reports.at(-1);
    if (!latestReport)
      throw new ApiError(
        'invalid_state',
        `order ${orderId} must have a report by its courier about an unfinished delivery or run`,
      );
    if (latestReport.reply === reply) return;
    const now = clock.now();
    const code = getOrderCode(orderId);
    const text = DISPATCH_REPLY_TEXTS[reply];
    await storeReply(
      transaction,
      reports
        .filter(report => report === latestReport || report.reply === null)
        .map(report => report.id),
      reply,
    );
    await enqueueNotifications(
      transaction,
      [
        {
          userId: latestReport.courierId,
          kind: 'delivery_problem',
          orderId,
          title: `Dispatch replied about order ${code}`,
          text,
        },
      ],
      now,
    );
    await recordAdminAction(
      transaction,
      {
        adminId,
        action: 'report_answered',
        summary: `Answered ${latestReport.courierName} about order ${code}`,
        note: text,
      },
      now,
    );
  });
}

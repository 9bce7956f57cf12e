import type { AppContext } from '../context';
import { completeAccountDeletion } from '../modules/accounts/completeAccountDeletion';
import { addRefundToRemainder } from '../modules/accounts/deletionRepository';
import { refreshDailyTotals } from '../modules/admin/overview/dailyTotals';
import { failPendingPayments } from '../modules/billing/failPendingPayments';
import { lockDueOrders } from '../modules/billing/lockDueOrders';
import { settlePendingPayments } from '../modules/billing/settlePendingPayments';
import { dispatchOrders } from '../modules/deliveries/dispatchOrders';
import { failOverdueOrders } from '../modules/deliveries/failOverdueOrders';
import { revalidateQueuedCustomers } from '../modules/kitchen/runKitchenEdit';
import {
  deleteExpiredReminders,
  enqueueDueReminders,
} from '../modules/notifications/reminders';
import { sendOutboxMessages } from '../modules/notifications/sendOutboxMessages';
import { reconcileAbandonedAttempts } from '../modules/payments/reconcileAbandonedAttempts';
import { sendCardRefunds } from '../modules/payments/sendCardRefunds';
import { settlePendingTopUps } from '../modules/payments/topUps';
import { applyPauseRequests } from '../modules/planning/applyPauseRequests';
import {
  planQueuedCustomers,
  startPlanningRun,
} from '../modules/planning/eveningPlanning';
import { trainDueModel } from '../modules/planning/prediction/trainDueModel';
import { applyQueuedStatusChanges } from '../modules/planning/serviceChanges';
import { expireDueCoins } from '../modules/wallet/coinExpiry';
import { deleteExpiredRows } from './deleteExpiredRows';

export interface Job {
  name: string;
  /** How often the job looks for due rows. The rows, not this interval, determine when work is due. */
  intervalSeconds: number;
  /** Batches in progress per worker, so that one computes while another waits for the database. Defaults to 1. */
  concurrency?: number;
  /** While a `high` job has work, a `low` job of the same worker runs only one batch per interval. */
  priority?: 'high' | 'low';
  /** Processes one batch and returns its size; 0 means that nothing is due. */
  runBatch: (context: AppContext) => Promise<number>;
}

/** In the order in which one job's output is the next one's input. */
export const JOBS: Job[] = [
  {
    name: 'apply-metro-changes',
    intervalSeconds: 1,
    runBatch: applyQueuedStatusChanges,
  },
  {
    name: 'revalidate-orders',
    intervalSeconds: 1,
    runBatch: revalidateQueuedCustomers,
  },
  { name: 'train-rating-models', intervalSeconds: 60, runBatch: trainDueModel },
  { name: 'start-planning', intervalSeconds: 5, runBatch: startPlanningRun },
  {
    name: 'plan-customers',
    intervalSeconds: 0.5,
    concurrency: 2,
    runBatch: planQueuedCustomers,
  },
  {
    name: 'enqueue-reminders',
    intervalSeconds: 5,
    runBatch: enqueueDueReminders,
  },
  {
    name: 'delete-reminders',
    intervalSeconds: 3600,
    runBatch: deleteExpiredReminders,
  },
  {
    name: 'lock-orders',
    intervalSeconds: 1,
    priority: 'high',
    runBatch: lockDueOrders,
  },
  {
    name: 'settle-payments',
    intervalSeconds: 0.25,
    priority: 'high',
    concurrency: 2,
    runBatch: context =>
      context.paymentGateway
        ? settlePendingPayments(context)
        : failPendingPayments(context),
  },
  {
    name: 'fail-overdue-orders',
    intervalSeconds: 60,
    runBatch: failOverdueOrders,
  },
  { name: 'settle-top-ups', intervalSeconds: 2, runBatch: settlePendingTopUps },
  { name: 'pause-schedules', intervalSeconds: 2, runBatch: applyPauseRequests },
  { name: 'expire-coins', intervalSeconds: 60, runBatch: expireDueCoins },
  { name: 'dispatch-orders', intervalSeconds: 10, runBatch: dispatchOrders },
  {
    name: 'reconcile-payments',
    intervalSeconds: 10,
    runBatch: reconcileAbandonedAttempts,
  },
  {
    name: 'complete-deletions',
    intervalSeconds: 10,
    runBatch: completeAccountDeletion,
  },
  {
    name: 'send-refunds',
    intervalSeconds: 10,
    runBatch: context => sendCardRefunds(context, addRefundToRemainder),
  },
  {
    name: 'send-bulk-pushes',
    intervalSeconds: 2,
    priority: 'low',
    runBatch: context =>
      sendOutboxMessages(context, { channel: 'push', isBulk: true }),
  },
  {
    name: 'send-bulk-mail',
    intervalSeconds: 2,
    priority: 'low',
    runBatch: context =>
      sendOutboxMessages(context, { channel: 'mail', isBulk: true }),
  },
  {
    name: 'send-pushes',
    intervalSeconds: 1,
    runBatch: context =>
      sendOutboxMessages(context, { channel: 'push', isBulk: false }),
  },
  {
    name: 'send-mail',
    intervalSeconds: 1,
    runBatch: context =>
      sendOutboxMessages(context, { channel: 'mail', isBulk: false }),
  },
  {
    name: 'send-sms',
    intervalSeconds: 1,
    runBatch: context =>
      sendOutboxMessages(context, { channel: 'sms', isBulk: false }),
  },
  {
    name: 'refresh-daily-totals',
    intervalSeconds: 60,
    runBatch: refreshDailyTotals,
  },
  {
    name: 'delete-expired-rows',
    intervalSeconds: 60,
    runBatch: deleteExpiredRows,
  },
];

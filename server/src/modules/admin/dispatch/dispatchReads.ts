import type {
  AdminOrder,
  AdminOrderQuery,
  AdminOrderSummary,
  AdminRun,
  DispatchSummary,
  Page,
} from '@noonplate/contracts';
import { compact, sumBy, uniq } from 'es-toolkit';
import type { AppContext } from '../../../context';
import type { Database } from '../../../database/connection';
import { mapPage } from '../../../database/pagination';
import { requireFound } from '../../../errors';
import { getRequired, indexBy } from '../../../utils/collections';
import { toLocalDate, toLocalTime } from '../../../utils/time';
import { getCourierRun, isOrderLate } from '../../deliveries/courierRun';
import { listOrderEvents } from '../../orders/orderRepository';
import { FULFILLMENT_STATES } from '../../orders/orderStates';
import {
  type OrderView,
  findOrderView,
} from '../../orders/orderViewRepository';
import { toOrder } from '../../orders/toOrder';
import { listUsers } from '../../users/userRepository';
import {
  getActiveCourier,
  listMetroCouriers,
  listOverduePickupCourierIds,
} from './adminCourierRepository';
import {
  countOrdersByCourier,
  findOrderThreadId,
  readOrderPage,
  sumDelayedCounts,
} from './adminOrderRepository';
import { listOrderReports } from './adminReportRepository';
import { canReassignOrder, listCarriedOrders } from './carriedOrders';
import { getMetroToday } from './metroToday';

export async function getOrderView(
  database: Database,
  orderId: string,
): Promise<OrderView> {
  const view = await findOrderView(database, orderId);
  return requireFound(view, `order ${orderId}`);
}

function isPaidOrderLate(order: OrderView, now: Date): boolean {
  return order.paymentStatus === 'paid' && isOrderLate(order, now);
}

export async function getDispatchSummary(
  { database, clock }: AppContext,
  metroId: string,
): Promise<DispatchSummary> {
  const now = clock.now();
  const today = await getMetroToday(database, metroId, now);
  const [couriers, overdueCourierIds, groups] = await Promise.all([
    listMetroCouriers(database, metroId),
    listOverduePickupCourierIds(database, today, now),
    countOrdersByCourier(database, today, now),
  ]);
  const groupsByCourierId = new Map(
    groups.map(group => [group.courierId, group]),
  );
  return {
    couriers: couriers.map(courier => {
      const {
        orderCount = 0,
        undeliveredCount = 0,
        lateCount = 0,
      } = groupsByCourierId.get(courier.id) ?? {};
      return {
        ...courier,
        orderCount,
        finishedCount: orderCount - undeliveredCount,
        lateCount,
        isPickupOverdue: overdueCourierIds.includes(courier.id),
      };
    }),
    ...sumDelayedCounts(groups),
    undeliveredCount: sumBy(groups, group => group.stoppableCount),
  };
}

export async function getAdminRun(
  context: AppContext,
  courierId: string,
): Promise<AdminRun> {
  const { database, clock } = context;
  const courier = await getActiveCourier(database, courierId);
  const [run, carriedOrders] = await Promise.all([
    getCourierRun(context, courier),
    listCarriedOrders(database, courier, clock.now()),
  ]);
  return { ...run, carriedOrderCount: carriedOrders.length };
}

export async function listAdminOrders(
  context: AppContext,
  metroId: string,
  query: AdminOrderQuery,
): Promise<Page<AdminOrderSummary>> {
  const now = context.clock.now();
  const today = await getMetroToday(context.database, metroId, now);
  return mapPage(
    await readOrderPage(context.database, today, query, now),
    view => ({
      ...toOrder(context, view),
      customerName: view.customerName,
      courierName: view.courierName,
      isLate: isPaidOrderLate(view, now),
    }),
  );
}

export async function getAdminOrder(
  context: AppContext,
  orderId: string,
): Promise<AdminOrder> {
  const { database, clock } = context;
  const view = await getOrderView(database, orderId);
  const [events, reports, threadId] = await Promise.all([
    listOrderEvents(database, orderId),
    listOrderReports(database, orderId),
    findOrderThreadId(database, orderId),
  ]);
  const usersById = indexBy(
    await listUsers(
      database,
      uniq(
        compact([
          view.userId,
          view.courierId,
          ...events.map(event => event.actorId),
        ]),
      ),
    ),
    user => user.id,
  );
  const customer = getRequired(usersById, view.userId);
  const courier = view.courierId
    ? getRequired(usersById, view.courierId)
    : null;
  const { timezone } = view.address;
  return {
    ...toOrder(context, view),
    metroId: view.metroId,
    customerName: customer.name,
    customerEmail: customer.deletedAt ? null : customer.email,
    customerPhone: customer.deletedAt ? null : customer.phone,
    courierName: courier?.name ?? null,
    courierPhone: courier?.phone ?? null,
    threadId: customer.deletedAt ? null : threadId,
    plannedLocalTime: view.plannedAt && toLocalTime(view.plannedAt, timezone),
    isLate: isPaidOrderLate(view, clock.now()),
    canReassign: canReassignOrder(view, clock.now()),
    canFail: FULFILLMENT_STATES.includes(view.state),
    canReply: reports.some(report => report.isAnswerable),
    reports: reports.map(report => ({
      ...report,
      localTime: toLocalTime(report.reportedAt, timezone),
    })),
    timeline: events.map(({ state, occurredAt, actorId }) => ({
      state,
      date: toLocalDate(occurredAt, timezone),
      localTime: toLocalTime(occurredAt, timezone),
      actorName: actorId && getRequired(usersById, actorId).name,
    })),
  };
}

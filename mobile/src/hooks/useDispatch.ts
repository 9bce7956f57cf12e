import type {
  AdminOrder,
  AdminOrderQuery,
  AdminOrderSummary,
  AdminRun,
  CourierFailReason,
  CourierOrder,
  DispatchReply,
  DispatchSummary,
} from '@noonplate/contracts';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  failOrder,
  getAdminOrder,
  getAdminOrderPage,
  getAdminRun,
  getDispatchSummary,
  handOverRun,
  reassignOrder,
  replyToReport,
  stopDeliveries,
  updateCourierDuty,
} from '@/services/dispatchService';
import { type AdminMutation, useAdminMutation } from './useAdminMutation';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { usePolledAdminQuery } from './usePolledAdminQuery';

export function useDispatchSummary(
  metroId: string,
): UseQueryResult<DispatchSummary> {
  return usePolledAdminQuery(['dispatch', metroId], () =>
    getDispatchSummary(metroId),
  );
}

export function useAdminOrders(
  metroId: string,
  query: AdminOrderQuery,
): PagedQuery<AdminOrderSummary> {
  return usePagedQuery({
    queryKey: ['admin', 'orders', metroId, query],
    fetchPage: (cursor, signal) =>
      getAdminOrderPage(metroId, { ...query, cursor }, signal),
    subscribed: useIsFocused(),
  });
}

function useAdminRun<Data>(
  courierId: string,
  select: (run: AdminRun) => Data,
): UseQueryResult<Data> {
  return usePolledAdminQuery(
    ['run', courierId],
    () => getAdminRun(courierId),
    select,
  );
}

export function useRunOrders(
  courierId: string,
): UseQueryResult<CourierOrder[]> {
  return useAdminRun(courierId, run => run.items);
}

export function useCarriedOrderCount(
  courierId: string,
): UseQueryResult<number> {
  return useAdminRun(courierId, run => run.carriedOrderCount);
}

export function useAdminOrder(orderId: string): UseQueryResult<AdminOrder> {
  return usePolledAdminQuery(['order', orderId], () => getAdminOrder(orderId));
}

export function useUpdateCourierDuty(
  courierId: string,
): AdminMutation<boolean> {
  return useAdminMutation(isOnDuty => updateCourierDuty(courierId, isOnDuty));
}

export function useReassignOrder(orderId: string): AdminMutation<string> {
  return useAdminMutation(courierId => reassignOrder(orderId, courierId));
}

export function useFailOrder(
  orderId: string,
): AdminMutation<CourierFailReason> {
  return useAdminMutation(reason => failOrder(orderId, reason));
}

export function useReplyToReport(
  orderId: string,
): AdminMutation<DispatchReply> {
  return useAdminMutation(reply => replyToReport(orderId, reply));
}

export function useHandOverRun(sourceId: string): AdminMutation<string> {
  return useAdminMutation(targetId => handOverRun(sourceId, targetId));
}

export function useStopDeliveries(metroId: string): AdminMutation<void> {
  return useAdminMutation(() => stopDeliveries(metroId));
}

import type {
  AdminOrder,
  AdminOrderQuery,
  AdminOrderSummary,
  CourierFailReason,
  CourierOrder,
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
  reassignOrder,
  updateCourierDuty,
} from '@/services/dispatchService';
import {
  OPERATIONS_QUERY_KEY,
  type OperationsMutation,
  useOperationsMutation,
  useOperationsQuery,
} from './useOperations';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export function useDispatchSummary(
  metroId: string,
): UseQueryResult<DispatchSummary> {
  return useOperationsQuery(['dispatch', metroId], () =>
    getDispatchSummary(metroId),
  );
}

export function useAdminOrders(
  metroId: string,
  query: AdminOrderQuery,
): PagedQuery<AdminOrderSummary> {
  return usePagedQuery({
    queryKey: [...OPERATIONS_QUERY_KEY, 'orders', metroId, query],
    fetchPage: (cursor, signal) =>
      getAdminOrderPage(metroId, { ...query, cursor }, signal),
    subscribed: useIsFocused(),
  });
}

export function useAdminRun(courierId: string): UseQueryResult<CourierOrder[]> {
  return useOperationsQuery(
    ['run', courierId],
    async () => (await getAdminRun(courierId)).items,
  );
}

export function useAdminOrder(orderId: string): UseQueryResult<AdminOrder> {
  return useOperationsQuery(['order', orderId], () => getAdminOrder(orderId));
}

export function useUpdateCourierDuty(
  courierId: string,
): OperationsMutation<boolean> {
  return useOperationsMutation(isOnDuty =>
    updateCourierDuty(courierId, isOnDuty),
  );
}

export function useReassignOrder(orderId: string): OperationsMutation<string> {
  return useOperationsMutation(courierId => reassignOrder(orderId, courierId));
}

export function useFailOrder(
  orderId: string,
): OperationsMutation<CourierFailReason> {
  return useOperationsMutation(reason => failOrder(orderId, reason));
}

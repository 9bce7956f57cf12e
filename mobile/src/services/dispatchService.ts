import type {
  AdminOrder,
  AdminOrderQuery,
  AdminOrderSummary,
  AdminRun,
  CourierFailReason,
  DispatchReply,
  DispatchSummary,
  Page,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function getDispatchSummary(
  metroId: string,
): Promise<DispatchSummary> {
  return (
    await apiClient.get<DispatchSummary>(`/admin/metros/${metroId}/dispatch`)
  ).data;
}

export async function getAdminOrderPage(
  metroId: string,
  params: AdminOrderQuery,
  signal: AbortSignal,
): Promise<Page<AdminOrderSummary>> {
  return (
    await apiClient.get<Page<AdminOrderSummary>>(
      `/admin/metros/${metroId}/orders`,
      { params, signal },
    )
  ).data;
}

export async function getAdminRun(courierId: string): Promise<AdminRun> {
  return (await apiClient.get<AdminRun>(`/admin/couriers/${courierId}/run`))
    .data;
}

export async function updateCourierDuty(
  courierId: string,
  isOnDuty: boolean,
): Promise<void> {
  await apiClient.put(`/admin/couriers/${courierId}/duty`, { isOnDuty });
}

export async function getAdminOrder(orderId: string): Promise<AdminOrder> {
  return (await apiClient.get<AdminOrder>(`/admin/orders/${orderId}`)).data;
}

export async function reassignOrder(
  orderId: string,
  courierId: string,
): Promise<void> {
  await apiClient.post(`/admin/orders/${orderId}/reassign`, { courierId });
}

export async function failOrder(
  orderId: string,
  reason: CourierFailReason,
): Promise<void> {
  await apiClient.post(`/admin/orders/${orderId}/fail`, { reason });
}

export async function replyToReport(
  orderId: string,
  reply: DispatchReply,
): Promise<void> {
  await apiClient.post(`/admin/orders/${orderId}/reply`, { reply });
}

export async function handOverRun(
  sourceId: string,
  targetId: string,
): Promise<void> {
  await apiClient.post(`/admin/couriers/${sourceId}/handover`, {
    courierId: targetId,
  });
}

export async function stopDeliveries(metroId: string): Promise<void> {
  await apiClient.post(`/admin/metros/${metroId}/stop-deliveries`, {});
}

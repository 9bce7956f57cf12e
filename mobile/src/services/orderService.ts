import type {
  Alternative,
  CheckoutQuote,
  Day,
  Order,
  Page,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

export type OrderAction =
  | { type: 'confirm' | 'skip' | 'cancel' }
  | { type: 'swap'; dishId: string }
  | { type: 'quantity'; quantity: number }
  | { type: 'address'; addressId: string };

export async function getOrder(
  orderId: string,
  signal: AbortSignal,
): Promise<Order> {
  return (await apiClient.get<Order>(`/orders/${orderId}`, { signal })).data;
}

export async function listAlternatives(
  orderId: string,
): Promise<Alternative[]> {
  return (
    await apiClient.get<Page<Alternative>>(`/orders/${orderId}/alternatives`)
  ).data.items;
}

export async function getCheckoutQuote(
  orderId: string,
): Promise<CheckoutQuote> {
  return (await apiClient.get<CheckoutQuote>(`/orders/${orderId}/checkout`))
    .data;
}

export async function changeOrder(
  orderId: string,
  { type, ...body }: OrderAction,
): Promise<Day & { order: Order }> {
  const { data: order } = await apiClient.post<Order>(
    `/orders/${orderId}/${type}`,
    body,
  );
  return { date: order.date, order };
}

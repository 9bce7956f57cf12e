import type {
  Page,
  PaymentMethod,
  PaymentMethodRequest,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function listPaymentMethods(): Promise<PaymentMethod[]> {
  return (await apiClient.get<Page<PaymentMethod>>('/payment-methods')).data
    .items;
}

export async function createPaymentMethod(
  request: PaymentMethodRequest,
): Promise<PaymentMethod> {
  return (await apiClient.post<PaymentMethod>('/payment-methods', request))
    .data;
}

export async function setDefaultPaymentMethod(id: string): Promise<void> {
  await apiClient.post(`/payment-methods/${id}/default`);
}

export async function deletePaymentMethod(id: string): Promise<void> {
  await apiClient.delete(`/payment-methods/${id}`);
}

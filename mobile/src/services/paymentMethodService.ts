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

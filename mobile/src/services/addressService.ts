import type {
  Address,
  AddressRequest,
  Page,
  PlanChanges,
  SavedAddress,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function listAddresses(): Promise<Address[]> {
  return (await apiClient.get<Page<Address>>('/addresses')).data.items;
}

export async function createAddress(request: AddressRequest): Promise<Address> {
  return (await apiClient.post<Address>('/addresses', request)).data;
}

export async function updateAddress(
  addressId: string,
  request: AddressRequest,
): Promise<SavedAddress> {
  return (await apiClient.put<SavedAddress>(`/addresses/${addressId}`, request))
    .data;
}

export async function setDefaultAddress(
  addressId: string,
): Promise<SavedAddress> {
  return (
    await apiClient.post<SavedAddress>(`/addresses/${addressId}/default`, {})
  ).data;
}

export async function deleteAddress(
  addressId: string,
  replacementId: string | undefined,
): Promise<PlanChanges> {
  return (
    await apiClient.delete<PlanChanges>(`/addresses/${addressId}`, {
      params: { replacementId },
    })
  ).data;
}

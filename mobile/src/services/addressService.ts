import type { Address, AddressRequest, Page } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function listAddresses(): Promise<Address[]> {
  return (await apiClient.get<Page<Address>>('/addresses')).data.items;
}

export async function createAddress(request: AddressRequest): Promise<Address> {
  return (await apiClient.post<Address>('/addresses', request)).data;
}

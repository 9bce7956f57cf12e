import type { Address, AddressRequest } from '@noonplate/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createAddress, listAddresses } from '@/services/addressService';
import { isSameAddress } from '@/utils/addressForm';

const ADDRESSES_QUERY_KEY = ['addresses'] as const;

export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery({ queryKey: ADDRESSES_QUERY_KEY, queryFn: listAddresses });
}

/** An identical saved address is reused, so a retry after a lost response adds no duplicate. */
export function useSaveAddress(): UseMutationResult<
  Address,
  Error,
  AddressRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async request =>
      (await listAddresses()).find(address =>
        isSameAddress(address, request),
      ) ?? createAddress(request),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ADDRESSES_QUERY_KEY }),
  });
}

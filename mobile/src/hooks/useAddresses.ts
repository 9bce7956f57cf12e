import type { Address, AddressRequest } from '@noonplate/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createAddress, listAddresses } from '@/services/addressService';

const ADDRESSES_QUERY_KEY = ['addresses'] as const;

export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery({ queryKey: ADDRESSES_QUERY_KEY, queryFn: listAddresses });
}

export function useCreateAddress(): UseMutationResult<
  Address,
  Error,
  AddressRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createAddress,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ADDRESSES_QUERY_KEY }),
  });
}

import type {
  Address,
  AddressRequest,
  PlanChanges,
  SavedAddress,
} from '@noonplate/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createAddress,
  deleteAddress,
  listAddresses,
  setDefaultAddress,
  updateAddress,
} from '@/services/addressService';
import { isSameAddress } from '@/utils/addressForm';
import { invalidatePlan } from './useSchedule';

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

function replaceAddress(
  addresses: Address[],
  savedAddress: Address,
): Address[] {
  return addresses.map(address =>
    address.id === savedAddress.id
      ? savedAddress
      : { ...address, isDefault: address.isDefault && !savedAddress.isDefault },
  );
}

function useAddressMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
  updateCachedList: (
    addresses: Address[],
    result: NoInfer<Result>,
    variables: Variables,
  ) => Address[],
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation<Result, Error, Variables>({
    mutationFn,
    onSuccess: (result, variables) =>
      queryClient.setQueryData<Address[]>(
        ADDRESSES_QUERY_KEY,
        addresses =>
          addresses && updateCachedList(addresses, result, variables),
      ),
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: ADDRESSES_QUERY_KEY });
      invalidatePlan(queryClient);
    },
  });
}

type AddressUpdate = AddressRequest & Pick<Address, 'id'>;

export function useUpdateAddress(): UseMutationResult<
  SavedAddress,
  Error,
  AddressUpdate
> {
  return useAddressMutation(
    ({ id, ...request }: AddressUpdate) => updateAddress(id, request),
    replaceAddress,
  );
}

export function useSetDefaultAddress(): UseMutationResult<
  SavedAddress,
  Error,
  string
> {
  return useAddressMutation(setDefaultAddress, replaceAddress);
}

interface AddressDeletion {
  addressId: string;
  replacementId: string | undefined;
}

export function useDeleteAddress(): UseMutationResult<
  PlanChanges,
  Error,
  AddressDeletion
> {
  return useAddressMutation(
    ({ addressId, replacementId }: AddressDeletion) =>
      deleteAddress(addressId, replacementId),
    (addresses, _result, { addressId }) =>
      addresses.filter(address => address.id !== addressId),
  );
}

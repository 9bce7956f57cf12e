import type { PaymentMethod } from '@noonplate/contracts';
import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePlatform } from '@/platform/PlatformContext';
import type { CardInput } from '@/platform/types';
import {
  createPaymentMethod,
  deletePaymentMethod,
  listPaymentMethods,
  setDefaultPaymentMethod,
} from '@/services/paymentMethodService';
import { ApiError } from '@/types/ApiError';
import { useIsOnline } from './useIsOnline';
import { invalidateOrders } from './useOrders';
import { useServerConfig } from './useServerConfig';

const PAYMENT_METHODS_QUERY_KEY = ['paymentMethods'] as const;

/** Also invalidates the checkout quotes, which depend on the default card. */
function invalidatePaymentMethods(queryClient: QueryClient): Promise<void> {
  void invalidateOrders(queryClient);
  return queryClient.invalidateQueries({ queryKey: PAYMENT_METHODS_QUERY_KEY });
}

export function usePaymentMethods(): UseQueryResult<PaymentMethod[]> {
  return useQuery({
    queryKey: PAYMENT_METHODS_QUERY_KEY,
    queryFn: listPaymentMethods,
  });
}

/** False when the app has no gateway, or the server has reported that it has none. */
export function useIsCardPaymentAvailable(): boolean {
  const { paymentGateway } = usePlatform();
  const { data: config } = useServerConfig();
  return paymentGateway !== null && config?.isCardPaymentAvailable !== false;
}

/** Moves an error of `providerToken` to the card field that caused it. */
function convertToCardFieldError(error: unknown): unknown {
  if (!(error instanceof ApiError) || !error.fields.providerToken) {
    return error;
  }
  const code = error.fields.providerToken;
  return new ApiError(error.code, error.message, {
    [code === 'expired' ? 'expiry' : 'number']: code,
  });
}

/** Not a mutation: the mutation cache would hold the card as its variables. */
export function useAddCard(): (
  card: CardInput,
  options: { isDefault: boolean },
) => Promise<PaymentMethod['id']> {
  const { paymentGateway } = usePlatform();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  return async (card, { isDefault }) => {
    // The gateway's error is discarded, because it can contain the card data.
    const providerToken = await paymentGateway
      ?.tokenize(card)
      .catch(() => undefined);
    if (!providerToken) {
      throw new ApiError(
        isOnline ? 'payments_unavailable' : 'network',
        'paymentGateway.tokenize returned no token',
      );
    }
    try {
      const savedCard = await createPaymentMethod({ providerToken });
      if (isDefault && !savedCard.isDefault) {
        await setDefaultPaymentMethod(savedCard.id);
      }
      await invalidatePaymentMethods(queryClient);
      return savedCard.id;
    } catch (error) {
      throw convertToCardFieldError(error);
    }
  };
}

/** The mutation's variable is the payment method's id. */
type CardMutation = UseMutationResult<void, Error, string>;

function useCardMutation(
  mutationFn: (id: string) => Promise<void>,
): CardMutation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => invalidatePaymentMethods(queryClient),
    // Not awaited: an offline refetch stays pending until reconnection.
    onError: () => void invalidatePaymentMethods(queryClient),
  });
}

export function useSetDefaultCard(): CardMutation {
  return useCardMutation(setDefaultPaymentMethod);
}

export function useRemoveCard(): CardMutation {
  return useCardMutation(deletePaymentMethod);
}

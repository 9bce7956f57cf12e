import type { PaymentMethod } from '@noonplate/contracts';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePlatform } from '@/platform/PlatformContext';
import type { CardInput } from '@/platform/types';
import {
  createPaymentMethod,
  listPaymentMethods,
} from '@/services/paymentMethodService';
import { ApiError } from '@/types/ApiError';
import { useServerConfig } from './useServerConfig';

const PAYMENT_METHODS_QUERY_KEY = ['paymentMethods'] as const;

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
export function useAddCard(): (card: CardInput) => Promise<void> {
  const { paymentGateway } = usePlatform();
  const queryClient = useQueryClient();

  return async card => {
    // The gateway's error is discarded, because it can contain the card data.
    const providerToken = await paymentGateway
      ?.tokenize(card)
      .catch(() => undefined);
    if (!providerToken) {
      throw new ApiError(
        'payments_unavailable',
        'paymentGateway.tokenize returned no token',
      );
    }
    try {
      await createPaymentMethod({ providerToken });
    } catch (error) {
      throw convertToCardFieldError(error);
    }
    await queryClient.invalidateQueries({
      queryKey: PAYMENT_METHODS_QUERY_KEY,
    });
  };
}

import pLimit, { type LimitFunction } from 'p-limit';
import pMap from 'p-map';
import type { AppContext, Settings } from '../../context';
import { ApiError } from '../../errors';
import { callProvider } from '../../providers/callProvider';
import type { PaymentGateway } from '../../providers/types';

// Two batches that share the limit finish within their lease even when every call times out.
// With more, a lease can end first, and the call is repeated with the same idempotency key.
const CALLS_PER_SLOT = 5;

const limitersBySettings = new WeakMap<Settings, LimitFunction>();

/** All jobs and requests of a process share one limit. */
function getLimiter(settings: Settings): LimitFunction {
  const limiter =
    limitersBySettings.get(settings) ?? pLimit(settings.paymentConcurrency);
  limitersBySettings.set(settings, limiter);
  return limiter;
}

export function getGatewayBatchSize(settings: Settings): number {
  return settings.paymentConcurrency * CALLS_PER_SLOT;
}

export function requireGateway({ paymentGateway }: AppContext): PaymentGateway {
  if (!paymentGateway)
    throw new ApiError(
      'payments_unavailable',
      'no payment gateway is configured',
    );
  return paymentGateway;
}

/** Calls the gateway once per item, within the concurrency limit. Never call it inside a transaction. */
export function callGatewayForEach<Item, Result>(
  context: AppContext,
  operationName: keyof PaymentGateway,
  items: Item[],
  operation: (gateway: PaymentGateway, item: Item) => Promise<Result>,
): Promise<{ item: Item; result: Result | 'unknown' }[]> {
  const runLimited = getLimiter(context.settings);
  // pMap feeds the limiter gradually, so a request's call does not queue behind a whole batch.
  return pMap(
    items,
    async item => ({
      item,
      result: await runLimited(() =>
        callProvider(context.logger, operationName, () =>
          operation(requireGateway(context), item),
        ),
      ),
    }),
    { concurrency: context.settings.paymentConcurrency },
  );
}

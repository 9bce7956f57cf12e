import { LIMITS, type PaymentMethod } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError, createFieldError } from '../../errors';
import { callProvider } from '../../providers/callProvider';
import { toLocalDate } from '../../utils/time';
import type { Actor } from '../users/types';
import { lockActiveUser } from '../users/userRepository';
import { insertCard, listCards } from './cardRepository';
import { getExpiryStatus, toPaymentMethod } from './cards';
import { requireGateway } from './gatewayCalls';

/** Adding a card that is already saved returns the saved card, so a retry creates no duplicate. */
export async function addCard(
  context: AppContext,
  customer: Pick<Actor, 'id' | 'timezone'>,
  providerToken: string,
): Promise<PaymentMethod> {
  const gateway = requireGateway(context);
  const details = await callProvider(context.logger, 'getCard', () =>
    gateway.getCard(providerToken),
  );
  if (details === 'unknown')
    throw new ApiError(
      'service_unavailable',
      'the payment gateway did not answer',
    );
  if (details === null)
    throw createFieldError(
      'providerToken',
      'unknown',
      'is not known to the payment gateway',
    );
  const today = toLocalDate(context.clock.now(), customer.timezone);
  if (getExpiryStatus(details, today) === 'expired') {
    throw createFieldError(
      'providerToken',
      'expired',
      'belongs to an expired card',
    );
  }

  const { brand, last4, expMonth, expYear, fingerprint } = details;
  const addedCard = await runTransaction(
    context.database,
    async transaction => {
      await lockActiveUser(transaction, customer.id);
      const cards = await listCards(transaction, customer.id);
      const savedCard = cards.find(
        card =>
          card.fingerprint === fingerprint &&
          card.expMonth === expMonth &&
          card.expYear === expYear,
      );
      if (savedCard) return savedCard;
      if (cards.length >= LIMITS.cardCount)
        throw new ApiError(
          'limit_reached',
          `a customer can have at most ${LIMITS.cardCount} cards`,
        );
      const card = {
        userId: customer.id,
        providerToken,
        brand,
        last4,
        expMonth,
        expYear,
        fingerprint,
        isDefault: cards.length === 0,
        removedAt: null,
      };
      return { id: await insertCard(transaction, card), ...card };
    },
  );
  return toPaymentMethod(addedCard, today);
}

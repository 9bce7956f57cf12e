import {
  CARD_EXPIRY_NOTICE_DAYS,
  type CardExpiryStatus,
  type PaymentMethod,
} from '@noonplate/contracts';
import { maxBy } from 'es-toolkit';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { requireFound } from '../../errors';
import { shiftDate, toLocalDate } from '../../utils/time';
import type { Actor } from '../users/types';
import { lockUser } from '../users/userRepository';
import {
  type CardRecord,
  listCards,
  markCardDefault,
  markCardRemoved,
} from './cardRepository';

/** A card is valid through the last day of its expiry month. */
export function getExpiryStatus(
  { expMonth, expYear }: Pick<CardRecord, 'expMonth' | 'expYear'>,
  date: string,
): CardExpiryStatus {
  const expiryTime = Date.UTC(expYear, expMonth);
  if (Date.parse(date) >= expiryTime) return 'expired';
  return Date.parse(shiftDate(date, CARD_EXPIRY_NOTICE_DAYS)) >= expiryTime
    ? 'expiring'
    : 'valid';
}

export function toPaymentMethod(card: CardRecord, date: string): PaymentMethod {
  const { id, brand, last4, expMonth, expYear, isDefault } = card;
  return {
    id,
    brand,
    last4,
    expMonth,
    expYear,
    isDefault,
    expiryStatus: getExpiryStatus(card, date),
  };
}

export async function listPaymentMethods(
  { database, clock }: AppContext,
  customer: Pick<Actor, 'id' | 'timezone'>,
): Promise<PaymentMethod[]> {
  const today = toLocalDate(clock.now(), customer.timezone);
  return (await listCards(database, customer.id)).map(card =>
    toPaymentMethod(card, today),
  );
}

async function lockCards(
  transaction: Transaction,
  userId: string,
  cardId: string,
): Promise<{ card: CardRecord; otherCards: CardRecord[] }> {
  await lockUser(transaction, userId);
  const cards = await listCards(transaction, userId);
  const card = requireFound(
    cards.find(({ id }) => id === cardId),
    `payment method ${cardId}`,
  );
  return { card, otherCards: cards.filter(other => other !== card) };
}

export function setDefaultCard(
  { database, clock }: AppContext,
  customer: Actor,
  cardId: string,
): Promise<PaymentMethod> {
  return runTransaction(database, async transaction => {
    const { card } = await lockCards(transaction, customer.id, cardId);
    await markCardDefault(transaction, card);
    return toPaymentMethod(
      { ...card, isDefault: true },
      toLocalDate(clock.now(), customer.timezone),
    );
  });
}

/** Removing the default promotes the card that expires last. The row stays, for the self-referral check. */
export function removeCard(
  { database, clock }: AppContext,
  userId: string,
  cardId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const { card, otherCards } = await lockCards(transaction, userId, cardId);
    await markCardRemoved(transaction, cardId, clock.now());
    const successor = maxBy(
      otherCards,
      ({ expYear, expMonth }) => expYear * 12 + expMonth,
    );
    if (card.isDefault && successor)
      await markCardDefault(transaction, successor);
  });
}

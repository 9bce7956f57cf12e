import {
  MAX_COIN_SHARE,
  type OrderState,
  type PaymentStatus,
  PLANNED_STATES,
} from '@noonplate/contracts';
import { findDishConflicts } from '../catalog/findDishConflicts';
import { getSubtotalCents } from '../orders/orderRepository';
import type {
  AttemptTotals,
  CoinLotTotals,
  OpenOrder,
  OrderTotals,
  PortionTotals,
  WalletTotals,
} from './auditRepository';

/** Checks by name. Each returns the description of a violation, or false. */
export type Checks<Row> = Record<string, (row: Row) => string | false>;

const PAYMENT_STATUSES_BY_STATE: Record<OrderState, (PaymentStatus | null)[]> =
  {
    recommended: [null],
    confirmed: [null],
    skipped: [null],
    cancelled: [null],
    locked: ['pending', 'paid'],
    preparing: ['paid'],
    out_for_delivery: ['paid'],
    delivered: ['paid'],
    failed: ['paid', 'failed'],
  };

function checkEqual<Row>(
  row: Row,
  left: keyof Row & string,
  right: keyof Row & string,
): string | false {
  return (
    row[left] !== row[right] &&
    `${left} ${String(row[left])} differs from ${right} ${String(row[right])}`
  );
}

function checkAtMost<Key extends string>(
  row: Record<NoInfer<Key>, number>,
  value: Key,
  limit: Key,
): string | false {
  return (
    row[value] > row[limit] &&
    `${value} ${row[value]} exceeds ${limit} ${row[limit]}`
  );
}

function getPaidCents(order: OrderTotals): number {
  return order.paymentStatus === 'paid' ? getSubtotalCents(order) : 0;
}

function listValidAttemptStatuses({
  paymentStatus,
  cardCents,
}: OrderTotals): OrderTotals['attemptStatus'][] {
  if (paymentStatus === 'pending') return ['pending'];
  if (paymentStatus === 'failed')
    return [null, 'declined', 'abandoned', 'void', 'reversed'];
  return [cardCents > 0 ? 'succeeded' : null];
}

export const WALLET_CHECKS: Checks<WalletTotals> = {
  cash_balance: wallet => checkEqual(wallet, 'cashCents', 'ledgerCents'),
  coin_balance: wallet => checkEqual(wallet, 'lotCoins', 'ledgerCoins'),
  top_up_credit: wallet =>
    checkAtMost(wallet, 'chargedTopUpCents', 'creditedTopUpCents'),
  balance_refund: wallet =>
    checkEqual(wallet, 'balanceRefundCents', 'withdrawnCents'),
};

export const COIN_LOT_CHECKS: Checks<CoinLotTotals> = {
  coin_lot_balance: lot =>
    checkEqual(lot, 'remaining', 'ledgerCoins') ||
    checkEqual(lot, 'amount', 'earnedCoins'),
};

export const ORDER_CHECKS: Checks<OrderTotals> = {
  payment_status: ({ state, paymentStatus }) =>
    !PAYMENT_STATUSES_BY_STATE[state].includes(paymentStatus) &&
    `state ${state} does not allow paymentStatus ${String(paymentStatus)}`,
  payment_split: order => {
    const { paymentStatus, coinsUsed, walletCents, cardCents } = order;
    const dueCents =
      paymentStatus === 'pending'
        ? getSubtotalCents(order)
        : getPaidCents(order);
    const split = {
      dueCents,
      coinsUsed,
      splitCents: coinsUsed + walletCents + cardCents,
      coinLimit: Math.floor(dueCents * MAX_COIN_SHARE),
    };
    return (
      checkEqual(split, 'splitCents', 'dueCents') ||
      checkAtMost(split, 'coinsUsed', 'coinLimit')
    );
  },
  order_ledger: order =>
    order.paymentStatus !== 'failed' &&
    (checkEqual(order, 'walletCents', 'debitedCents') ||
      checkEqual(order, 'coinsUsed', 'debitedCoins') ||
      checkEqual(order, 'refundedCents', 'returnedCents') ||
      (order.returnedCoins !== 0 &&
        `returnedCoins ${order.returnedCoins} must be 0 unless the payment failed`)),
  attempt_status: order =>
    !listValidAttemptStatuses(order).includes(order.attemptStatus) &&
    `paymentStatus ${String(order.paymentStatus)} with cardCents ${order.cardCents} does not allow attemptStatus ${String(order.attemptStatus)}`,
  order_charge: order =>
    order.paymentStatus !== 'failed' &&
    (checkEqual(order, 'cardCents', 'attemptCents') ||
      checkEqual(order, 'paymentIntentId', 'chargeId')),
  order_refund: order => {
    const amounts = {
      refundedCents: order.refundedCents,
      paidCents: getPaidCents(order),
    };
    return order.state === 'failed'
      ? checkEqual(amounts, 'refundedCents', 'paidCents')
      : checkAtMost(amounts, 'refundedCents', 'paidCents');
  },
  debit_reversal: order =>
    order.paymentStatus === 'failed' &&
    (checkEqual(order, 'returnedCents', 'debitedCents') ||
      checkEqual(order, 'returnedCoins', 'debitedCoins')),
  menu_entry: order =>
    PLANNED_STATES.includes(order.state) &&
    !order.hasMenuEntry &&
    `dish ${String(order.dishId)} is not on the menu of ${order.date}`,
};

export const ATTEMPT_CHECKS: Checks<AttemptTotals> = {
  card_refund: attempt =>
    checkAtMost(attempt, 'cardRefundCents', 'chargedCents'),
  late_charge_refund: attempt =>
    attempt.status === 'reversed' &&
    checkEqual(attempt, 'cardRefundCents', 'chargedCents'),
};

export const PORTION_CHECKS: Checks<PortionTotals> = {
  portion_count: totals => {
    const difference = checkEqual(totals, 'portionsTaken', 'orderedPortions');
    return difference && `${difference} on ${totals.date}`;
  },
};

export const OPEN_ORDER_CHECKS: Checks<OpenOrder> = {
  allergen_conflict: order => {
    const allergens = findDishConflicts(order.dish, order)
      .filter(conflict => conflict.kind === 'allergen')
      .map(conflict => conflict.value);
    return (
      allergens.length > 0 &&
      `dish ${order.dishId} contains ${allergens.join(', ')}`
    );
  },
};

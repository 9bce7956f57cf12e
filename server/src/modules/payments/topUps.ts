import { addSeconds } from 'date-fns';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../errors';
import type { ChargeResult, PaymentGateway } from '../../providers/types';
import { formatMoney } from '../../utils/format';
import {
  enqueueMessages,
  enqueueNotifications,
  type NewNotification,
} from '../notifications/enqueue';
import { lockActiveUser } from '../users/userRepository';
import { creditCash } from '../wallet/credits';
import {
  type AttemptRecord,
  findAttempt,
  insertTopUpAttempt,
  leaseAttempts,
  lockAttemptsWithStatus,
  updateAttempts,
} from './attemptRepository';
import { listDefaultCards } from './cardRepository';
import { computeChargeRetryTime, getPaymentDeadline } from './chargeTiming';
import {
  callGatewayForEach,
  getGatewayBatchSize,
  requireGateway,
} from './gatewayCalls';

type TopUpResult = ChargeResult | { status: 'abandoned' };

// The job leaves a new attempt to its request for longer than the provider timeout.
const REQUEST_LEASE_SECONDS = 15;

/** Past the deadline the charge is only looked up, since the customer no longer expects it. */
async function requestCharge(
  gateway: PaymentGateway,
  attempt: AttemptRecord,
  now: Date,
): Promise<TopUpResult> {
  if (now < getPaymentDeadline(attempt))
    return gateway.charge(
      attempt.providerToken,
      attempt.amountCents,
      attempt.idempotencyKey,
    );
  const charge = await gateway.findCharge(attempt.idempotencyKey);
  return charge
    ? { status: 'succeeded', chargeId: charge.id }
    : { status: 'abandoned' };
}

function buildResultNotification(
  { userId, amountCents }: AttemptRecord,
  { status }: TopUpResult,
): NewNotification {
  const amount = formatMoney(amountCents);
  return status === 'succeeded'
    ? {
        userId,
        orderId: null,
        kind: 'top_up_completed',
        title: 'Your top-up went through',
        text: `We added ${amount} to your wallet.`,
      }
    : {
        userId,
        orderId: null,
        kind: 'top_up_failed',
        title: "Your top-up didn't go through",
        text: `We couldn't charge ${amount} to your card, so nothing was added.`,
      };
}

/** Returns whether this call stored the final result. */
async function storeResult(
  transaction: Transaction,
  attempt: AttemptRecord,
  result: TopUpResult | 'unknown',
  now: Date,
): Promise<boolean> {
  const { id, userId, amountCents } = attempt;
  if (!(await lockAttemptsWithStatus(transaction, [id], 'pending')).has(id))
    return false;
  await updateAttempts(transaction, [
    [
      id,
      result === 'unknown'
        ? { dueAt: computeChargeRetryTime(attempt, now) }
        : {
            status: result.status,
            chargeId: 'chargeId' in result ? result.chargeId : null,
            // `reconcileAbandonedAttempts` refunds a charge that completes later.
            dueAt: result.status === 'abandoned' ? now : null,
          },
    ],
  ]);
  if (result === 'unknown') return false;
  if (result.status === 'succeeded') {
    await creditCash(
      transaction,
      [{ userId, type: 'topup', amountCents, orderId: null }],
      now,
    );
    await enqueueMessages(
      transaction,
      [
        {
          channel: 'mail',
          userId,
          kind: 'receipt',
          title: 'Your Noonplate top-up receipt',
          text: `We added ${formatMoney(amountCents)} to your wallet.`,
          lineItems: [{ label: 'Paid by card', amountCents }],
        },
      ],
      now,
    );
  }
  return true;
}

async function chargeTopUps(
  context: AppContext,
  attempts: AttemptRecord[],
  { shouldNotify }: { shouldNotify: boolean },
): Promise<void> {
  const { database, clock } = context;
  const outcomes = await callGatewayForEach(
    context,
    'charge',
    attempts,
    (gateway, attempt) => requestCharge(gateway, attempt, clock.now()),
  );
  for (const { item: attempt, result } of outcomes) {
    await runTransaction(database, async transaction => {
      const isStored = await storeResult(
        transaction,
        attempt,
        result,
        clock.now(),
      );
      if (shouldNotify && isStored && result !== 'unknown')
        await enqueueNotifications(
          transaction,
          [buildResultNotification(attempt, result)],
          clock.now(),
        );
    });
  }
}

async function findOrCreateAttempt(
  context: AppContext,
  transaction: Transaction,
  userId: string,
  amountCents: number,
  requestKey: string,
): Promise<AttemptRecord> {
  await lockActiveUser(transaction, userId);
  const earlierAttempt = await findAttempt(transaction, userId, { requestKey });
  if (earlierAttempt?.amountCents === amountCents) return earlierAttempt;
  if (earlierAttempt)
    throw new ApiError(
      'idempotency_conflict',
      `Idempotency-Key was used with amountCents ${earlierAttempt.amountCents}, received ${amountCents}`,
    );
  // Every refusal follows the lookup, because the app takes it as proof that `requestKey` charged nothing.
  requireGateway(context);
  if (
    await findAttempt(transaction, userId, {
      status: 'pending',
      purpose: 'top_up',
    })
  )
    throw new ApiError('top_up_pending', 'an earlier top-up is still pending');
  const [card] = await listDefaultCards(transaction, [userId]);
  if (!card) throw new ApiError('no_card', 'a top-up needs a saved card');
  const now = context.clock.now();
  return insertTopUpAttempt(transaction, {
    userId,
    requestKey,
    amountCents,
    providerToken: card.providerToken,
    createdAt: now,
    dueAt: addSeconds(now, REQUEST_LEASE_SECONDS),
  });
}

/** Charges the default card at most once per `requestKey`. `settlePendingTopUps` settles an unknown result. */
export async function topUpWallet(
  context: AppContext,
  userId: string,
  amountCents: number,
  requestKey: string,
): Promise<'succeeded' | 'pending'> {
  const { database } = context;
  const attempt = await runTransaction(database, transaction =>
    findOrCreateAttempt(context, transaction, userId, amountCents, requestKey),
  );
  if (attempt.status === 'pending')
    await chargeTopUps(context, [attempt], { shouldNotify: false });

  const { status } = requireFound(
    await findAttempt(database, userId, { id: attempt.id }),
    `top-up ${attempt.id}`,
  );
  if (status === 'succeeded' || status === 'pending') return status;
  throw status === 'declined'
    ? new ApiError('card_declined', 'the card was declined')
    : new ApiError(
        'top_up_failed',
        'the payment gateway did not confirm the charge in time',
      );
}

/** Retries one batch of top-ups with an unknown result. Returns the batch size. */
export async function settlePendingTopUps(
  context: AppContext,
): Promise<number> {
  const attempts = await leaseAttempts(
    context.database,
    { status: 'pending', purpose: 'top_up' },
    context.clock.now(),
    getGatewayBatchSize(context.settings),
  );
  await chargeTopUps(context, attempts, { shouldNotify: true });
  return attempts.length;
}

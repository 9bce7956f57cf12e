import type {
  Order,
  SupportCardCharge,
  SupportCustomer,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import type { PaymentAttemptStatus } from '../../database/columnTypes';
import { toLocalDate } from '../../utils/time';
import { findPreferences } from '../customers/preferenceRepository';
import { getCurrentDay } from '../orders/currentDay';
import { getOrderCode } from '../orders/orderCodes';
import { getCustomerOrder } from '../orders/orderReads';
import { toCustomerOrder } from '../orders/toOrder';
import type { Actor } from '../users/types';
import { getUser } from '../users/userRepository';
import { listWallets } from '../wallet/walletRepository';
import {
  getThreadView,
  listLatestPaymentAttempts,
  listThreadMessages,
  type ThreadView,
} from './supportRepository';

const CARD_CHARGE_COUNT = 5;
const CHARGE_STATUSES: Partial<
  Record<PaymentAttemptStatus, SupportCardCharge['status']>
> = {
  succeeded: 'paid',
  pending: 'pending',
  reversed: 'refunded',
};

async function findThreadOrder(
  context: AppContext,
  { id, userId, orderId }: ThreadView,
  timezone: string,
): Promise<Order | null> {
  if (orderId) return getCustomerOrder(context, userId, orderId);
  const messages = await listThreadMessages(context.database, id);
  const message = messages.findLast(({ fromRole }) => fromRole === 'customer');
  if (!message) return null;
  const { view } = await getCurrentDay(
    context.database,
    { id: userId, timezone },
    message.createdAt,
  );
  return view ? toCustomerOrder(context, view) : null;
}

export async function getThreadCustomer(
  context: AppContext,
  admin: Actor,
  threadId: string,
): Promise<SupportCustomer> {
  const { database } = context;
  const thread = await getThreadView(database, admin, threadId);
  const { id, email, phone, timezone } = await getUser(database, thread.userId);
  const [preferences, [wallet], attempts, order] = await Promise.all([
    findPreferences(database, id),
    listWallets(database, [id]),
    listLatestPaymentAttempts(database, id, CARD_CHARGE_COUNT),
    findThreadOrder(context, thread, timezone),
  ]);
  return {
    email,
    phone,
    order,
    allergens: preferences?.allergens ?? [],
    otherAllergies: preferences?.otherAllergies ?? [],
    cashCents: wallet?.cashCents ?? 0,
    cardCharges: attempts.map(attempt => ({
      id: attempt.id,
      date: toLocalDate(attempt.createdAt, timezone),
      amountCents: attempt.amountCents,
      status: CHARGE_STATUSES[attempt.status] ?? 'failed',
      orderCode: attempt.orderId && getOrderCode(attempt.orderId),
    })),
  };
}

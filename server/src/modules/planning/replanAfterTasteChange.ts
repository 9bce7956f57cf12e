import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { shiftDate } from '../../utils/time';
import { getCurrentDay } from '../orders/currentDay';
import { listUsers } from '../users/userRepository';
import { revalidateOrders } from './revalidateOrders';

/** Tomorrow's pick stays, since the customer may already have seen it. */
const REPLAN_OFFSET_DAYS = 2;

export async function getReplanDate(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<string | undefined> {
  const [user] = await listUsers(transaction, [userId]);
  const today = user && (await getCurrentDay(transaction, user, now));
  return today && shiftDate(today.date, REPLAN_OFFSET_DAYS);
}

/** Picks the customer's recommended orders again after a change of their ratings or favorites. */
export async function replanAfterTasteChange(
  { database, clock }: AppContext,
  userId: string,
): Promise<void> {
  await runTransaction(database, async transaction => {
    const now = clock.now();
    await revalidateOrders(
      transaction,
      [userId],
      { replanFromDate: await getReplanDate(transaction, userId, now) },
      userId,
      now,
    );
  });
}

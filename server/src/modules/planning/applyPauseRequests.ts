import type { AppContext } from '../../context';
import type { AutomaticPauseReason } from '../../database/columnTypes';
import { runTransaction, type Transaction } from '../../database/transaction';
import { getRequired, groupToMap, indexBy } from '../../utils/collections';
import { toLocalDate } from '../../utils/time';
import { listAddresses } from '../customers/addressRepository';
import { lockPreferences } from '../customers/preferenceRepository';
import {
  dequeuePauseRequests,
  listSchedules,
  updatePauses,
} from '../customers/scheduleRepository';
import { enqueueNotifications } from '../notifications/enqueue';
import { listUsers } from '../users/userRepository';
import { revalidateOrders } from './revalidateOrders';

const BATCH_SIZE = 200;

const PAUSE_SENTENCES: Record<AutomaticPauseReason, string> = {
  metro_inactive:
    "We've stopped delivering to your area for now, so your upcoming meals are skipped. You won't be charged, and we'll tell you when we're back.",
  payment_failed:
    "Two payments in a row didn't go through. Update your card in Wallet, then resume your meals from Week.",
};
/** For service that returned before the pause was applied, which `resumeService` does not announce. */
const SERVICE_RESUMED_SENTENCE =
  "We had to stop delivering to your area, so your upcoming meals are skipped. We're back now: resume your meals from Week whenever you're ready.";

/** Returns those of `userIds` whose scheduled addresses are all served. */
async function listServedUserIds(
  transaction: Transaction,
  userIds: string[],
): Promise<string[]> {
  const addresses = await listAddresses(transaction, userIds);
  const addressesById = indexBy(addresses, address => address.id);
  const schedules = await listSchedules(transaction, userIds);
  return schedules
    .filter(({ days }) =>
      days.every(day => addressesById.get(day.addressId)?.isServed),
    )
    .map(schedule => schedule.userId);
}

/** Pauses one batch of schedules until their customers resume. Returns the batch size. */
export function applyPauseRequests({
  database,
  clock,
}: AppContext): Promise<number> {
  return runTransaction(database, async transaction => {
    const requests = await dequeuePauseRequests(transaction, BATCH_SIZE);
    if (requests.length === 0) return 0;
    const userIds = requests.map(request => request.userId);
    await lockPreferences(transaction, userIds);
    const usersById = indexBy(
      await listUsers(transaction, userIds),
      user => user.id,
    );
    const now = clock.now();
    const pauses = requests.flatMap(({ userId, reason }) => {
      const { timezone, deletedAt } = getRequired(usersById, userId);
      return deletedAt
        ? []
        : [
            {
              userId,
              reason,
              startDate: toLocalDate(now, timezone),
              endDate: null,
            },
          ];
    });
    for (const group of groupToMap(
      pauses,
      pause => `${pause.reason} ${pause.startDate}`,
    ).values()) {
      await updatePauses(
        transaction,
        group.map(pause => pause.userId),
        group[0],
      );
    }
    const servedUserIds = await listServedUserIds(transaction, userIds);
    await enqueueNotifications(
      transaction,
      pauses.map(({ userId, reason }) => ({
        userId,
        orderId: null,
        kind: 'schedule_paused',
        title: 'We paused your meals',
        text:
          reason === 'metro_inactive' && servedUserIds.includes(userId)
            ? SERVICE_RESUMED_SENTENCE
            : PAUSE_SENTENCES[reason],
      })),
      now,
    );
    await revalidateOrders(
      transaction,
      userIds,
      { isPauseStart: true },
      null,
      now,
    );
    return requests.length;
  });
}

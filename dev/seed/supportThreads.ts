import {
  closeThread,
  replyToThread,
} from '@noonplate/server/modules/support/agentActions';
import {
  createThread,
  markThreadRead,
} from '@noonplate/server/modules/support/customerMessages';
import type { Actor } from '@noonplate/server/modules/users/types';
import { getUser } from '@noonplate/server/modules/users/userRepository';
import { toInstant } from '@noonplate/server/utils/time';
import { SEED_TIMEZONE, type SeedContext } from './seedContext';

const WAITING_THREADS = [
  {
    localTime: '19:40',
    topic: 'meal',
    text: 'The lid was cracked and about half of my meal ended up in the bag. Could I get some of it credited?',
  },
  {
    localTime: '21:05',
    topic: 'delivery',
    text: 'My meal was left by the mailboxes and I only found it an hour later. Can the courier ring next time?',
  },
] as const;

async function getActor(
  { database }: SeedContext,
  userId: string,
): Promise<Actor> {
  return { ...(await getUser(database, userId)), tokenHash: Buffer.alloc(0) };
}

function getLatestDeliveredOrder(
  { database }: SeedContext,
  excludedUserIds: string[],
): Promise<{ id: string; userId: string }> {
  return database
    .selectFrom('orders')
    .select(['id', 'userId'])
    .where('state', '=', 'delivered')
    .where('userId', 'not in', excludedUserIds)
    .orderBy('date', 'desc')
    .orderBy('id')
    .executeTakeFirstOrThrow();
}

/** Creates one closed thread of the main customer and two waiting threads, late on `date`. */
export async function seedSupportThreads(
  context: SeedContext,
  date: string,
  mainCustomerId: string,
): Promise<void> {
  const { database, clock } = context;
  const setLocalTime = (localTime: string): void =>
    clock.setTime(toInstant(date, localTime, SEED_TIMEZONE));
  const { id: adminId } = await database
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .executeTakeFirstOrThrow();
  const admin = await getActor(context, adminId);
  const mainCustomer = await getActor(context, mainCustomerId);

  setLocalTime('16:10');
  const { id: threadId } = await createThread(
    context,
    mainCustomer,
    { text: "I'm away for a week next month. Do I have to skip each day?" },
    undefined,
  );
  setLocalTime('16:24');
  const { lastMessage } = await replyToThread(
    context,
    { admin, threadId },
    "No need. Pause your meals from Week when you leave, and pick an end date. You aren't charged for paused days.",
  );
  await markThreadRead(database, mainCustomer, threadId, lastMessage.id);
  await closeThread(context, { admin, threadId }, lastMessage.id);

  const excludedUserIds = [mainCustomerId];
  for (const { localTime, ...request } of WAITING_THREADS) {
    const order = await getLatestDeliveredOrder(context, excludedUserIds);
    excludedUserIds.push(order.userId);
    setLocalTime(localTime);
    await createThread(
      context,
      await getActor(context, order.userId),
      { ...request, orderId: order.id },
      undefined,
    );
  }
}

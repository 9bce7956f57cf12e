import { differenceInHours } from 'date-fns';
import { partition } from 'es-toolkit';
import pMap from 'p-map';
import type { AppContext } from '../../context';
import type { MessageChannel } from '../../database/columnTypes';
import { computeRetryTime } from '../../database/workQueue';
import { callProvider } from '../../providers/callProvider';
import { getRequired, groupToMap, indexBy } from '../../utils/collections';
import { listDevices } from './deviceRepository';
import { loadMutePredicate } from './notificationSettings';
import {
  deleteOutboxMessages,
  leaseOutboxMessages,
  listEmails,
  type OutboxMessage,
  type OutboxQueue,
  rescheduleOutboxMessages,
} from './outboxRepository';
import { renderMail } from './renderMail';

type Sender = (message: OutboxMessage) => Promise<void>;

const MAX_RETRY_DELAY_MS = 15 * 60_000;
const RETRY_PERIOD_HOURS = 72;
// A batch must finish within its lease even when every call times out.
const CALLS_PER_SLOT = 10;

async function createPushSender(
  { database, push }: AppContext,
  userIds: string[],
): Promise<Sender> {
  const devicesByUserId = groupToMap(
    await listDevices(database, userIds),
    device => device.userId,
  );
  const isMuted = await loadMutePredicate(database, userIds);
  // Without a push provider, the in-app list is the only channel and the message is dropped.
  return async ({ userId, kind, orderId, title, text }) => {
    if (userId === null || isMuted(userId, kind)) return;
    const deviceTokens =
      devicesByUserId.get(userId)?.map(device => device.token) ?? [];
    await push?.send(userId, kind, orderId, { title, text, deviceTokens });
  };
}

async function createMailSender(
  { database, mailer }: AppContext,
  userIds: string[],
): Promise<Sender> {
  const usersById = indexBy(
    await listEmails(database, userIds),
    user => user.id,
  );
  return async message => {
    const { userId, recipient, kind, orderId } = message;
    const to =
      recipient ??
      (userId === null ? null : getRequired(usersById, userId).email);
    if (to === null) return;
    await mailer.send({
      to,
      ...renderMail(message),
      headers: {
        'X-Noonplate-Kind': kind,
        ...(userId !== null && { 'X-Noonplate-User': userId }),
        ...(orderId !== null && { 'X-Noonplate-Order': orderId }),
      },
    });
  };
}

function createSmsSender({ smsSender }: AppContext): Sender {
  return async ({ recipient, text, kind, userId }) => {
    if (recipient !== null)
      await smsSender?.send({ to: recipient, text, kind, userId });
  };
}

const CHANNELS = {
  push: { createSender: createPushSender, concurrency: 50 },
  mail: { createSender: createMailSender, concurrency: 5 },
  sms: { createSender: createSmsSender, concurrency: 5 },
} satisfies Record<MessageChannel, unknown>;

/** Sends one batch of due messages, at least once each. Returns the batch size. */
export async function sendOutboxMessages(
  context: AppContext,
  queue: OutboxQueue,
): Promise<number> {
  const { channel } = queue;
  const { database, clock, logger } = context;
  const { createSender, concurrency } = CHANNELS[channel];
  const messages = await leaseOutboxMessages(
    database,
    queue,
    clock.now(),
    concurrency * CALLS_PER_SLOT,
  );
  if (messages.length === 0) return 0;

  const send = await createSender(
    context,
    messages.flatMap(message => message.userId ?? []),
  );
  const outcomes = await pMap(
    messages,
    async message => ({
      message,
      result:
        message.expiresAt !== null && message.expiresAt <= clock.now()
          ? 'expired'
          : await callProvider(logger, channel, () => send(message)),
    }),
    { concurrency },
  );

  const now = clock.now();
  const [failures, successes] = partition(
    outcomes,
    ({ result }) => result === 'unknown',
  );
  await deleteOutboxMessages(
    database,
    successes.map(({ message }) => message.id),
  );
  await rescheduleOutboxMessages(
    database,
    failures.map(({ message: { id, createdAt } }) => [
      id,
      {
        dueAt:
          differenceInHours(now, createdAt) < RETRY_PERIOD_HOURS
            ? computeRetryTime(createdAt, now, MAX_RETRY_DELAY_MS)
            : null,
      },
    ]),
  );
  return messages.length;
}

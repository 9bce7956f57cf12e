import { groupBy } from 'es-toolkit';
import type { Transaction } from '../../database/transaction';
import { formatList } from '../../utils/format';
import { formatZipArea } from '../metros/zipTable';
import { enqueueMessages } from '../notifications/enqueue';
import { dequeueWaitlistEntries } from './waitlistRepository';

/** Mails each person who waits for any of `zips` once, and deletes those entries. */
export async function notifyWaitlist(
  transaction: Transaction,
  zips: string[],
  now: Date,
): Promise<void> {
  const entriesByEmail = groupBy(
    await dequeueWaitlistEntries(transaction, zips),
    entry => entry.email,
  );
  await enqueueMessages(
    transaction,
    Object.entries(entriesByEmail).map(([recipient, entries]) => ({
      channel: 'mail',
      recipient,
      userId: null,
      kind: 'waitlist_opened',
      title: 'Noonplate now delivers to you',
      text: `Good news: we now deliver to ${formatList(entries.map(entry => formatZipArea(entry.zip)))}. Open the Noonplate app and enter your ZIP code to get started.\n\nYou asked us to let you know. We won't write about it again.`,
    })),
    now,
  );
}

import type { WaitlistEntry } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../errors';
import { getZipAvailability } from '../metros/zipAvailability';
import { formatZipArea } from '../metros/zipTable';
import { enqueueMessages } from '../notifications/enqueue';
import { insertWaitlistEntry } from './waitlistRepository';

/** `email` must be normalized. A repeated entry gets the same response, but no second mail. */
export async function addWaitlistEntry(
  { database, clock }: AppContext,
  email: string,
  zipInput: string,
): Promise<WaitlistEntry> {
  const { zip, isServed } = await getZipAvailability(database, zipInput);
  if (isServed)
    throw new ApiError(
      'zip_already_served',
      `zip ${zip} is inside the service area`,
    );
  await runTransaction(database, async transaction => {
    const now = clock.now();
    if (
      !(await insertWaitlistEntry(transaction, { email, zip, createdAt: now }))
    )
      return;
    await enqueueMessages(
      transaction,
      [
        {
          channel: 'mail',
          recipient: email,
          userId: null,
          kind: 'waitlist_confirmation',
          title: "You're on the Noonplate waitlist",
          text: `Thanks for your interest in Noonplate. We don't deliver to ${formatZipArea(zip)} yet. We'll send you one email when we do.\n\nIf you didn't ask to join, you can ignore this email.`,
        },
      ],
      now,
    );
  });
  return { email, zip };
}

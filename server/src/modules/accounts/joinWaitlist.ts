import type { WaitlistEntry } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { enforceMessageLimits } from '../auth/rateLimits';
import { parseEmail } from '../users/contactDetails';
import { addWaitlistEntry } from '../waitlist/addWaitlistEntry';

export async function joinWaitlist(
  context: AppContext,
  request: WaitlistEntry,
  clientAddress: string,
): Promise<WaitlistEntry> {
  const email = parseEmail(request.email);
  await enforceMessageLimits(context, 'waitlist', email, clientAddress);
  return addWaitlistEntry(context, email, request.zip);
}

import { WaitlistEntry } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { PUBLIC } from '../http/access';
import { getClientAddress } from '../http/clientAddress';
import type { App } from '../http/types';
import { joinWaitlist } from '../modules/accounts/joinWaitlist';

export function registerWaitlistRoutes(app: App, context: AppContext): void {
  app.post(
    '/waitlist',
    {
      config: PUBLIC,
      schema: { body: WaitlistEntry, response: { 200: WaitlistEntry } },
    },
    request => joinWaitlist(context, request.body, getClientAddress(request)),
  );
}

import { User } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { ANY_ROLE } from '../http/access';
import type { App } from '../http/types';
import { getProfile } from '../modules/accounts/getProfile';

export function registerMeRoutes(app: App, context: AppContext): void {
  app.get(
    '/me',
    { config: ANY_ROLE, schema: { response: { 200: User } } },
    ({ actor }) => getProfile(context.database, actor.id),
  );
}

import {
  Preferences,
  PreferencesRequest,
  SavedPreferences,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { requireFound } from '../errors';
import { updatePreferences } from '../modules/accounts/updatePreferences';
import { findPreferences } from '../modules/customers/preferenceRepository';

export function registerPreferenceRoutes(app: App, context: AppContext): void {
  app.get(
    '/preferences',
    { config: CUSTOMER, schema: { response: { 200: Preferences } } },
    async ({ actor }) =>
      requireFound(
        await findPreferences(context.database, actor.id),
        'preferences',
      ),
  );

  app.put(
    '/preferences',
    {
      config: CUSTOMER,
      schema: { body: PreferencesRequest, response: { 200: SavedPreferences } },
    },
    ({ actor, body }) => updatePreferences(context, actor.id, body),
  );
}

import type { Preferences, PreferencesRequest } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { savePreferences } from '../customers/savePreferences';

export function updatePreferences(
  { database }: AppContext,
  userId: string,
  request: PreferencesRequest,
): Promise<Preferences> {
  return runTransaction(database, transaction =>
    savePreferences(transaction, userId, request),
  );
}

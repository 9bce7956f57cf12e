import type {
  Preferences,
  PreferencesRequest,
  SavedPreferences,
} from '@noonplate/contracts';
import { hasErrorCode } from '@/utils/errors';
import { apiClient } from './apiClient';

/** Resolves to null until the customer has saved preferences. */
export async function findPreferences(): Promise<Preferences | null> {
  try {
    return (await apiClient.get<Preferences>('/preferences')).data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

export async function savePreferences(
  request: PreferencesRequest,
): Promise<SavedPreferences> {
  return (await apiClient.put<SavedPreferences>('/preferences', request)).data;
}

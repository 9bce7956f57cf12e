import type { Preferences } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { Transaction } from '../../database/transaction';
import { ApiError } from '../../errors';

export interface PreferenceRecord extends Preferences {
  userId: string;
}

export function listPreferences(
  database: Database,
  userIds: string[],
): Promise<PreferenceRecord[]> {
  return database
    .selectFrom('preferences')
    .selectAll()
    .where('userId', 'in', toIdList(userIds))
    .execute();
}

export async function findPreferences(
  database: Database,
  userId: string,
): Promise<PreferenceRecord | undefined> {
  return (await listPreferences(database, [userId]))[0];
}

/**
 * The preferences row is the lock of a customer's plan: whatever assigns a dish takes it first,
 * so a dish is never checked against preferences that a concurrent edit replaces.
 */
export function lockPreferences(
  transaction: Transaction,
  userIds: string[],
): Promise<PreferenceRecord[]> {
  return transaction
    .selectFrom('preferences')
    .selectAll()
    .where('userId', 'in', toIdList(userIds))
    .forUpdate()
    .execute();
}

export function requirePreferences(
  preferences: PreferenceRecord | undefined,
): PreferenceRecord {
  if (!preferences)
    throw new ApiError(
      'onboarding_incomplete',
      'preferences must be saved first',
    );
  return preferences;
}

export async function upsertPreferences(
  database: Database,
  preferences: PreferenceRecord,
): Promise<void> {
  const row = {
    ...preferences,
    diets: JSON.stringify(preferences.diets),
    allergens: JSON.stringify(preferences.allergens),
    otherAllergies: JSON.stringify(preferences.otherAllergies),
    dislikes: JSON.stringify(preferences.dislikes),
  };
  await database
    .insertInto('preferences')
    .values(row)
    .onDuplicateKeyUpdate(row)
    .execute();
}

export async function deletePreferences(
  database: Database,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('preferences')
    .where('userId', '=', userId)
    .execute();
}

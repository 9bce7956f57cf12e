import { LIMITS, type PreferencesRequest } from '@noonplate/contracts';
import { uniq, uniqBy } from 'es-toolkit';
import type { Transaction } from '../../database/transaction';
import { ApiError, createFieldError } from '../../errors';
import { normalizeLine, splitWords } from '../../utils/text';
import { lockActiveUser } from '../users/userRepository';
import {
  lockPreferences,
  type PreferenceRecord,
  upsertPreferences,
} from './preferenceRepository';

/** An entry such as "mustard, celery" holds two terms; as one phrase it would match neither. */
function normalizeFoodTerms(field: string, entries: string[]): string[] {
  const terms = entries
    .flatMap(entry => entry.split(/[,;/&\n]|\s(?:and|or)\s/i))
    .map(normalizeLine)
    .filter(Boolean);
  if (terms.some(term => splitWords(term).length === 0))
    throw createFieldError(field, 'invalid', 'entries must contain a word');
  const uniqueTerms = uniqBy(terms, term => splitWords(term).join(' '));
  if (uniqueTerms.length > LIMITS.foodTermCount) {
    throw createFieldError(
      field,
      'too_many',
      `must have at most ${LIMITS.foodTermCount} terms, received ${uniqueTerms.length}`,
    );
  }
  return uniqueTerms;
}

export async function savePreferences(
  transaction: Transaction,
  userId: string,
  request: PreferencesRequest,
): Promise<PreferenceRecord> {
  // The first save has no preferences row to lock.
  await lockActiveUser(transaction, userId);
  const [current] = await lockPreferences(transaction, [userId]);
  const currentVersion = current?.version ?? 0;
  if (request.version !== undefined && request.version !== currentVersion) {
    throw new ApiError(
      'stale_version',
      `version must be ${currentVersion}, received ${request.version}`,
    );
  }
  const preferences: PreferenceRecord = {
    userId,
    diets: uniq(request.diets),
    allergens: uniq(request.allergens),
    // An omitted list keeps its value, so that only an explicit edit removes an allergy.
    otherAllergies: normalizeFoodTerms(
      'otherAllergies',
      request.otherAllergies ?? current?.otherAllergies ?? [],
    ),
    dislikes: normalizeFoodTerms('dislikes', request.dislikes),
    calorieTarget: request.calorieTarget ?? null,
    mealsPerDay: request.mealsPerDay,
    version: currentVersion + 1,
  };
  await upsertPreferences(transaction, preferences);
  return preferences;
}

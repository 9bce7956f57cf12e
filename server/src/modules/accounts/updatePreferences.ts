import type {
  PreferencesRequest,
  SavedPreferences,
} from '@noonplate/contracts';
import { isEqual } from 'es-toolkit';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { findPreferences } from '../customers/preferenceRepository';
import { savePreferences } from '../customers/savePreferences';
import { loadPlanChanges } from '../planning/loadPlanChanges';
import { getReplanDate } from '../planning/replanAfterTasteChange';
import { revalidateOrders } from '../planning/revalidateOrders';

/** The fields that affect which dish is best. The household size does not. */
const TASTE_FIELDS = [
  'diets',
  'allergens',
  'otherAllergies',
  'dislikes',
  'calorieTarget',
] as const;

export async function updatePreferences(
  context: AppContext,
  userId: string,
  request: PreferencesRequest,
): Promise<SavedPreferences> {
  const { database, clock } = context;
  const { preferences, changes } = await runTransaction(
    database,
    async transaction => {
      const previous = await findPreferences(transaction, userId);
      const saved = await savePreferences(transaction, userId, request);
      const hasTasteChanged = TASTE_FIELDS.some(
        field => !isEqual(saved[field], previous?.[field]),
      );
      const replanFromDate = hasTasteChanged
        ? await getReplanDate(transaction, userId, clock.now())
        : undefined;
      return {
        preferences: saved,
        changes: await revalidateOrders(
          transaction,
          [userId],
          { replanFromDate, previousRestrictions: previous },
          userId,
          clock.now(),
        ),
      };
    },
  );
  return { ...preferences, ...(await loadPlanChanges(context, changes)) };
}

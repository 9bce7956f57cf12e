import type { Order, Preferences } from '@noonplate/contracts';
import { ALLERGEN_LABELS } from '@/constants/labels';
import { formatList } from './text';

export function listAllergyNames({
  allergens,
  otherAllergies,
}: Pick<Preferences, 'allergens' | 'otherAllergies'>): string[] {
  return [
    ...allergens.map(allergen => ALLERGEN_LABELS[allergen]),
    ...otherAllergies,
  ];
}

/** `recallAllergyNames` is empty once the customer has removed the conflicting allergy. */
export function formatRecallMessage({
  state,
  recallAllergyNames = [],
}: Order): string {
  const conflict = `It contains ${formatList(recallAllergyNames, 'and') || 'an allergen'}`;
  return state === 'delivered'
    ? `${conflict}. If you ate it and feel unwell, call 911.`
    : `${conflict}, so we stopped the order.`;
}

import type { AllergenCheck } from '@noonplate/contracts';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { checkAllergens } from '@/services/chefDishService';
import {
  collectIngredients,
  findIngredientLimitError,
  type IngredientInput,
} from '@/utils/ingredients';

const DRAFT_DEBOUNCE_MS = 300;

export function useAllergenChecks({
  items,
  draft,
}: IngredientInput): UseQueryResult<AllergenCheck[]> {
  const [debouncedDraft] = useDebounce(draft, DRAFT_DEBOUNCE_MS);
  const input = { items, draft: debouncedDraft };
  const ingredients = findIngredientLimitError(input)
    ? items
    : collectIngredients(input);
  return useQuery({
    queryKey: ['allergenChecks', ingredients],
    queryFn: ({ signal }) => checkAllergens(ingredients, signal),
    enabled: ingredients.length > 0,
    placeholderData: keepPreviousData,
    // Each edit has its own key, so unused results are released at once.
    gcTime: 0,
  });
}

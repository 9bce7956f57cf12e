import type {
  Preferences,
  PreferencesRequest,
  SavedPreferences,
} from '@noonplate/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { findPreferences, savePreferences } from '@/services/preferenceService';
import { invalidateOrders } from './useOrders';

const PREFERENCES_QUERY_KEY = ['preferences'] as const;

/** `data` is null until the customer has saved preferences. */
export function usePreferences(): UseQueryResult<Preferences | null> {
  return useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: findPreferences,
  });
}

export function useSavePreferences(): UseMutationResult<
  SavedPreferences,
  Error,
  PreferencesRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: savePreferences,
    onSuccess: preferences =>
      queryClient.setQueryData(PREFERENCES_QUERY_KEY, preferences),
    // The stored version is newer after `stale_version`, and can be after a lost response.
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: PREFERENCES_QUERY_KEY }),
    onSettled: () => void invalidateOrders(queryClient),
  });
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { usePlatform } from '@/platform/PlatformContext';
import { type DraftName, getDraftKey } from '@/store/session';
import { reportUnexpectedError } from '@/utils/errors';
import { useCurrentUser } from './useCurrentUser';

export interface StoredDraft<Draft> {
  draft: Draft | undefined;
  isRestoring: boolean;
  /** Stores and returns the result of `computeDraft`, without rendering the caller again. */
  updateDraft: (computeDraft: (current: Draft | undefined) => Draft) => Draft;
}

/** Keeps the user's unsaved input on the device until sign-out. */
export function useStoredDraft<Draft>(name: DraftName): StoredDraft<Draft> {
  const { cacheStorage, crashReporter } = usePlatform();
  const queryClient = useQueryClient();
  const storageKey = getDraftKey(name, useCurrentUser().data.id);
  const { data, isPending } = useQuery({
    queryKey: [storageKey],
    queryFn: async () =>
      JSON.parse(
        (await cacheStorage.getItem(storageKey)) ?? 'null',
      ) as Draft | null,
    networkMode: 'always',
    staleTime: 'static',
    notifyOnChangeProps: ['isPending'],
  });
  const updateDraft = useCallback<StoredDraft<Draft>['updateDraft']>(
    computeDraft => {
      const draft = computeDraft(
        queryClient.getQueryData<Draft | null>([storageKey]) ?? undefined,
      );
      queryClient.setQueryData([storageKey], draft);
      cacheStorage
        .setItem(storageKey, JSON.stringify(draft))
        .catch((error: unknown) => reportUnexpectedError(crashReporter, error));
      return draft;
    },
    [queryClient, cacheStorage, crashReporter, storageKey],
  );
  return { draft: data ?? undefined, isRestoring: isPending, updateDraft };
}

/** Like `useStoredDraft`, but `updateDraft` renders the caller again. */
export function useStoredState<Draft>(name: DraftName): StoredDraft<Draft> {
  const { draft, isRestoring, updateDraft } = useStoredDraft<Draft>(name);
  const [updatedDraft, setUpdatedDraft] = useState<Draft>();
  return {
    draft: updatedDraft ?? draft,
    isRestoring,
    updateDraft: useCallback(
      computeDraft => {
        const nextDraft = updateDraft(computeDraft);
        setUpdatedDraft(nextDraft);
        return nextDraft;
      },
      [updateDraft],
    ),
  };
}

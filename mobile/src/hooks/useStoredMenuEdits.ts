import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { MenuEdits } from '@/utils/menuEdits';

type EditsByDate = Partial<Record<string, MenuEdits>>;

const MENU_EDITS_QUERY_KEY = ['menuEdits'] as const;

/** Keeps unpublished edits in the user's persisted cache. A write drops the dates before `today`. */
export function useStoredMenuEdits(
  today: string,
): [EditsByDate, (date: string, edits: MenuEdits | undefined) => void] {
  const queryClient = useQueryClient();
  const { data: restoredEdits = {} } = useQuery<EditsByDate>({
    queryKey: MENU_EDITS_QUERY_KEY,
    queryFn: skipToken,
    meta: { isPersisted: true },
  });
  // The cache notifies asynchronously, which would move the caret of a controlled input.
  const [currentEdits, setCurrentEdits] = useState<EditsByDate>();
  const storeEdits = useCallback(
    (date: string, edits: MenuEdits | undefined) => {
      setCurrentEdits(
        queryClient.setQueryData<EditsByDate>(MENU_EDITS_QUERY_KEY, current =>
          Object.fromEntries(
            Object.entries({ ...current, [date]: edits }).filter(
              ([editedDate]) => editedDate >= today,
            ),
          ),
        ),
      );
    },
    [queryClient, today],
  );
  return [currentEdits ?? restoredEdits, storeEdits];
}

import { useCallback, useState } from 'react';
import type { MenuEdits } from '@/utils/menuEdits';
import { useStoredDraft } from './useStoredDraft';

type EditsByDate = Partial<Record<string, MenuEdits>>;

/** Keeps unpublished edits in the user's menu draft. A write drops the dates before `today`. */
export function useStoredMenuEdits(
  today: string,
): [EditsByDate, (date: string, edits: MenuEdits | undefined) => void] {
  const { draft = {}, updateDraft } = useStoredDraft<EditsByDate>('menu');
  const [currentEdits, setCurrentEdits] = useState<EditsByDate>();
  const storeEdits = useCallback(
    (date: string, edits: MenuEdits | undefined) => {
      setCurrentEdits(
        updateDraft(current =>
          Object.fromEntries(
            Object.entries({ ...current, [date]: edits }).filter(
              ([editedDate]) => editedDate >= today,
            ),
          ),
        ),
      );
    },
    [updateDraft, today],
  );
  return [currentEdits ?? draft, storeEdits];
}

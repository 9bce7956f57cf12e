import { useCallback } from 'react';
import type { MenuEdits } from '@/utils/menuEdits';
import { useStoredState } from './useStoredDraft';

type EditsByDate = Partial<Record<string, MenuEdits>>;
type EditsUpdater = (
  date: string,
  computeEdits: (edits: MenuEdits | undefined) => MenuEdits | undefined,
) => void;

/** Keeps unpublished edits in the user's menu draft. A write drops the dates before `today`. */
export function useStoredMenuEdits(today: string): [EditsByDate, EditsUpdater] {
  const { draft = {}, updateDraft } = useStoredState<EditsByDate>('menu');
  const updateEdits = useCallback<EditsUpdater>(
    (date, computeEdits) => {
      updateDraft(current =>
        Object.fromEntries(
          Object.entries({
            ...current,
            [date]: computeEdits(current?.[date]),
          }).filter(([editedDate, edits]) => edits && editedDate >= today),
        ),
      );
    },
    [updateDraft, today],
  );
  return [draft, updateEdits];
}

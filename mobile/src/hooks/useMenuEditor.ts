import type { Dish, Menu } from '@noonplate/contracts';
import { LIMITS } from '@noonplate/contracts/constants';
import { useState } from 'react';
import { showToast } from '@/store/toasts';
import {
  addDraftItems,
  createDraft,
  createDraftItem,
  type DraftItem,
  findItemError,
  isDraftChanged,
} from '@/utils/menuDraft';
import { useChefDishes } from './useChefDishes';

export interface MenuEditor {
  menu: Menu;
  /** The published menu's items until they are edited. */
  draft: DraftItem[];
  isChanged: boolean;
  getItemError: (item: DraftItem) => string | undefined;
  addDish: (dish: Dish) => void;
  removeDish: (dish: Dish) => void;
  setCap: (dish: Dish, capText: string) => void;
  copyMenu: (sourceMenu: Menu) => void;
  clearDraft: () => void;
  /** Clears the draft and offers Undo. */
  discardDraft: () => void;
}

/** Keeps one draft per date. `editor` edits that of `menu`, and is undefined while `menu` is. */
export function useMenuEditor(menu: Menu | undefined): {
  editor?: MenuEditor;
  hasDraft: (date: string) => boolean;
} {
  const { data: catalog = [] } = useChefDishes();
  const [drafts, setDrafts] = useState<Partial<Record<string, DraftItem[]>>>(
    {},
  );
  const hasDraft = (date: string): boolean => drafts[date] !== undefined;
  if (!menu) {
    return { hasDraft };
  }
  const draft = drafts[menu.date] ?? createDraft(menu);
  const storeDraft = (items: DraftItem[] | undefined): void =>
    setDrafts(current => ({ ...current, [menu.date]: items }));
  const updateDraft = (items: DraftItem[]): void => {
    if (items.length > LIMITS.menuDishCount) {
      showToast({
        tone: 'error',
        message: `A menu holds at most ${LIMITS.menuDishCount} dishes.`,
      });
    } else {
      storeDraft(isDraftChanged(menu, items) ? items : undefined);
    }
  };

  return {
    hasDraft,
    editor: {
      menu,
      draft,
      isChanged: hasDraft(menu.date),
      getItemError: item => findItemError(item, menu, catalog),
      addDish: dish =>
        updateDraft(addDraftItems(draft, [createDraftItem(menu, dish)])),
      removeDish: dish =>
        updateDraft(draft.filter(item => item.dish.id !== dish.id)),
      setCap: (dish, capText) =>
        updateDraft(
          draft.map(item =>
            item.dish.id === dish.id ? { dish, capText } : item,
          ),
        ),
      copyMenu: sourceMenu =>
        updateDraft(addDraftItems(draft, createDraft(sourceMenu))),
      clearDraft: () => storeDraft(undefined),
      discardDraft: () => {
        storeDraft(undefined);
        showToast({
          message: 'Changes discarded.',
          action: { label: 'Undo', onPress: () => storeDraft(draft) },
        });
      },
    },
  };
}

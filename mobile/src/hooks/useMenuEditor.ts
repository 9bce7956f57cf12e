import type { Dish, Menu } from '@noonplate/contracts';
import { LIMITS } from '@noonplate/contracts/constants';
import { useEffect } from 'react';
import { showToast } from '@/store/toasts';
import {
  addDraftItems,
  createDraft,
  createDraftItem,
  type DraftItem,
  findItemError,
  isDraftChanged,
} from '@/utils/menuDraft';
import { applyMenuEdits, computeMenuEdits } from '@/utils/menuEdits';
import { useChefDishes } from './useChefDishes';
import { useStoredMenuEdits } from './useStoredMenuEdits';

export interface MenuEditor {
  menu: Menu;
  /** The published menu's items until they are edited. */
  draft: DraftItem[];
  isChanged: boolean;
  /** The published menu has changed since the first edit, and `draft` includes that change. */
  isMerged: boolean;
  getItemError: (item: DraftItem) => string | undefined;
  addDish: (dish: Dish) => void;
  removeDish: (dish: Dish) => void;
  setCap: (dish: Dish, capText: string) => void;
  copyMenu: (sourceMenu: Menu) => void;
  /** Clears the draft and offers Undo. */
  discardDraft: () => void;
}

/** Keeps one draft per date. `editor` edits that of `menu`, and is undefined while `menu` is. */
export function useMenuEditor(
  menu: Menu | undefined,
  today: string,
): {
  editor?: MenuEditor;
  hasDraft: (date: string) => boolean;
} {
  const { data: catalog = [] } = useChefDishes();
  const [editsByDate, storeEdits] = useStoredMenuEdits(today);
  const hasDraft = (date: string): boolean => editsByDate[date] !== undefined;
  const edits = menu && editsByDate[menu.date];
  const draft =
    menu && (edits ? applyMenuEdits(menu, edits) : createDraft(menu));
  const isChanged = !!menu && !!draft && isDraftChanged(menu, draft);
  // Edits end when they are reverted or published.
  useEffect(() => {
    if (menu && edits && !isChanged) {
      storeEdits(menu.date, undefined);
    }
  }, [menu, edits, isChanged, storeEdits]);
  if (!menu || !draft) {
    return { hasDraft };
  }
  const updateDraft = (items: DraftItem[]): void => {
    if (items.length > LIMITS.menuDishCount) {
      showToast({
        tone: 'error',
        message: `A menu holds at most ${LIMITS.menuDishCount} dishes.`,
      });
    } else {
      storeEdits(menu.date, computeMenuEdits(menu, items, edits?.baseVersion));
    }
  };

  return {
    hasDraft,
    editor: {
      menu,
      draft,
      isChanged,
      isMerged: isChanged && edits?.baseVersion !== menu.version,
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
      discardDraft: () => {
        storeEdits(menu.date, undefined);
        showToast({
          message: 'Changes discarded.',
          action: {
            label: 'Undo',
            onPress: () => storeEdits(menu.date, edits),
          },
        });
      },
    },
  };
}

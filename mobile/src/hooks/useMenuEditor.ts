import type { Dish, Menu } from '@noonplate/contracts';
import { LIMITS } from '@noonplate/contracts/constants';
import { useCallback, useEffect } from 'react';
import { showToast } from '@/store/toasts';
import {
  addDraftItems,
  copyMenuItems,
  createDraft,
  createDraftItem,
  type DraftItem,
  findItemError,
  isDraftChanged,
} from '@/utils/menuDraft';
import {
  applyMenuEdits,
  computeMenuEdits,
  type MenuEdits,
} from '@/utils/menuEdits';
import { useChefDishes } from './useChefDishes';
import { useStoredMenuEdits } from './useStoredMenuEdits';

export interface MenuEditor {
  menu: Menu;
  /** The published menu's items until they are edited. */
  draft: DraftItem[];
  isChanged: boolean;
  /** The published menu has changed since the first edit, and `draft` includes that change. */
  isMerged: boolean;
  /** The cutoff passed before the edits were published, and `draft` omits them. */
  hasExpiredEdits: boolean;
  clearExpiredEdits: () => void;
  getItemError: (item: DraftItem) => string | undefined;
  addDish: (dish: Dish) => void;
  removeDish: (dish: Dish) => void;
  setCap: (dish: Dish, capText: string) => void;
  copyMenu: (sourceMenu: Menu) => void;
  /** Clears the draft and offers Undo. */
  discardDraft: () => void;
}

function resolveDraft(menu: Menu, edits: MenuEdits | undefined): DraftItem[] {
  return edits && !menu.isPastCutoff
    ? applyMenuEdits(menu, edits)
    : createDraft(menu);
}

/** Keeps one draft per date. `editor` edits that of `menu`, and is undefined while `menu` is. */
export function useMenuEditor(
  menu: Menu | undefined,
  today: string,
): { editor?: MenuEditor; editedDates: string[] } {
  const { data: catalog = [] } = useChefDishes();
  const [editsByDate, updateEdits] = useStoredMenuEdits(today);
  const editedDates = Object.keys(editsByDate);
  const edits = menu && editsByDate[menu.date];
  const draft = menu && resolveDraft(menu, edits);
  const hasUnpublishedEdits =
    !!menu && !!edits && isDraftChanged(menu, applyMenuEdits(menu, edits));
  // Edits end when they are reverted or published.
  useEffect(() => {
    if (menu && edits && !hasUnpublishedEdits) {
      updateEdits(menu.date, () => undefined);
    }
  }, [menu, edits, hasUnpublishedEdits, updateEdits]);

  // These callbacks do not depend on `draft`, so an edit renders only its own memoized row.
  const updateDraft = useCallback(
    (computeItems: (items: DraftItem[]) => DraftItem[]) => {
      if (menu) {
        updateEdits(menu.date, current =>
          computeMenuEdits(
            menu,
            computeItems(resolveDraft(menu, current)),
            current?.baseVersion,
          ),
        );
      }
    },
    [menu, updateEdits],
  );
  const removeDish = useCallback<MenuEditor['removeDish']>(
    dish =>
      updateDraft(items => items.filter(item => item.dish.id !== dish.id)),
    [updateDraft],
  );
  const setCap = useCallback<MenuEditor['setCap']>(
    (dish, capText) =>
      updateDraft(items =>
        items.map(item =>
          item.dish.id === dish.id ? { dish, capText } : item,
        ),
      ),
    [updateDraft],
  );
  if (!menu || !draft) {
    return { editedDates };
  }

  const isChanged = hasUnpublishedEdits && !menu.isPastCutoff;
  const clearEdits = (): void => updateEdits(menu.date, () => undefined);
  const addItems = (newItems: DraftItem[]): void => {
    const items = addDraftItems(draft, newItems);
    if (items.length > LIMITS.menuDishCount) {
      showToast({
        tone: 'error',
        message: `A menu holds at most ${LIMITS.menuDishCount} dishes.`,
      });
    } else if (items.length === draft.length) {
      showToast({ message: "That's already on this menu." });
    } else {
      updateDraft(() => items);
    }
  };

  return {
    editedDates,
    editor: {
      menu,
      draft,
      isChanged,
      isMerged: isChanged && edits.baseVersion !== menu.version,
      hasExpiredEdits: hasUnpublishedEdits && menu.isPastCutoff,
      clearExpiredEdits: clearEdits,
      getItemError: item => findItemError(item, catalog),
      addDish: dish => addItems([createDraftItem(menu, dish)]),
      removeDish,
      setCap,
      copyMenu: sourceMenu => addItems(copyMenuItems(sourceMenu)),
      discardDraft: () => {
        clearEdits();
        showToast({
          message: 'Changes discarded.',
          action: {
            label: 'Undo',
            onPress: () => updateEdits(menu.date, () => edits),
          },
        });
      },
    },
  };
}

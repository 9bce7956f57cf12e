import type { Menu } from '@noonplate/contracts';
import {
  addDraftItems,
  createDraft,
  type DraftItem,
  findMenuItem,
  hasDish,
} from './menuDraft';

/** A draft as its difference from the published menu, so that it also applies to a later version. */
export interface MenuEdits {
  /** The menu's version at the first edit. */
  baseVersion: string;
  /** The added dishes, and those with another cap. */
  changedItems: DraftItem[];
  removedDishIds: string[];
}

export function computeMenuEdits(
  menu: Menu,
  draft: DraftItem[],
  baseVersion = menu.version,
): MenuEdits {
  return {
    baseVersion,
    changedItems: draft.filter(
      ({ dish, capText }) =>
        capText !== findMenuItem(menu, dish.id)?.portionCap.toString(),
    ),
    removedDishIds: menu.items
      .map(item => item.dishId)
      .filter(dishId => !hasDish(draft, dishId)),
  };
}

/** Added dishes come first. Where `menu` and the edits changed the same dish, the edits win. */
export function applyMenuEdits(
  menu: Menu,
  { changedItems, removedDishIds }: MenuEdits,
): DraftItem[] {
  const publishedItems = createDraft(menu)
    .filter(item => !removedDishIds.includes(item.dish.id))
    .map(
      item => changedItems.find(({ dish }) => dish.id === item.dish.id) ?? item,
    );
  return addDraftItems(publishedItems, changedItems);
}

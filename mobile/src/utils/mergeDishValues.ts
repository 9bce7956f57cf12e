import type { DishValues } from './dishForm';

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function includesItem<Item>(items: Item[], item: Item): boolean {
  return items.some(candidate => isEqual(candidate, item));
}

function mergeLists<Item>(base: Item[], local: Item[], remote: Item[]): Item[] {
  return [
    ...local.filter(
      item => includesItem(remote, item) || !includesItem(base, item),
    ),
    ...remote.filter(item => !includesItem([...base, ...local], item)),
  ];
}

/** A three-way merge in which `local` wins a conflict. Every allergen in `remote` is kept. */
export function mergeDishValues(
  base: DishValues,
  local: DishValues,
  remote: DishValues,
): DishValues {
  const editedEntries = Object.entries(local).filter(
    ([name, value]) => !isEqual(value, base[name as keyof DishValues]),
  );
  return {
    ...remote,
    ...Object.fromEntries(editedEntries),
    ingredients: {
      items: mergeLists(
        base.ingredients.items,
        local.ingredients.items,
        remote.ingredients.items,
      ),
      draft: local.ingredients.draft,
    },
    allergens: [
      ...new Set([
        ...remote.allergens,
        ...mergeLists(base.allergens, local.allergens, remote.allergens),
      ]),
    ],
    allergenDismissals: mergeLists(
      base.allergenDismissals,
      local.allergenDismissals,
      remote.allergenDismissals,
    ),
    dietTags: mergeLists(base.dietTags, local.dietTags, remote.dietTags),
  };
}

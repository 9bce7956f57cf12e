export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(candidate => candidate !== item)
    : [...items, item];
}

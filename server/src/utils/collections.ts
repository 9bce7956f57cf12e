export function indexBy<T>(
  items: readonly T[],
  getKey: (item: T) => string,
): Map<string, T> {
  return new Map(items.map(item => [getKey(item), item]));
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupToMap<T>(
  items: readonly T[],
  getKey: (item: T) => string,
): Map<string, [T, ...T[]]> {
  const groups = new Map<string, [T, ...T[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Looks up a key whose presence is an invariant. */
export function getRequired<T>(
  map: ReadonlyMap<string, T>,
  key: string | null,
): T {
  const value = key === null ? undefined : map.get(key);
  if (value === undefined)
    throw new Error(`map has no entry for key ${String(key)}`);
  return value;
}

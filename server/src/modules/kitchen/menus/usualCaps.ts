import type { MenuEntry } from '../../catalog/menuRepository';

export function getUsualCap(entry: MenuEntry): number {
  return entry.usualPortionCap ?? entry.portionCap;
}

/** Returns the `usualPortionCap` to store when `portionCap` replaces the cap of `entry`. */
export function computeUsualCap(
  entry: MenuEntry | undefined,
  portionCap: number,
  isShortage = false,
): number | null {
  if (!entry?.isOffered || (portionCap < entry.portionCap && !isShortage))
    return null;
  return portionCap < getUsualCap(entry) ? getUsualCap(entry) : null;
}

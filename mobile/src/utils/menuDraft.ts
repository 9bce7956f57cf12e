import type {
  Dish,
  Menu,
  MenuCalendar,
  MenuCopyRequest,
  MenuRequest,
} from '@noonplate/contracts';
import { LIMITS } from '@noonplate/contracts/constants';
import { daysInWeek } from 'date-fns/constants';
import { shiftLocalDate } from './localDate';
import { formatCount } from './text';

const DEFAULT_PORTION_CAP = 100;
/** Digits, with optional thousands separators. */
const CAP_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)$/;

export interface DraftItem {
  dish: Dish;
  /** The portion cap as typed. */
  capText: string;
}

export function createDraft(menu: Menu): DraftItem[] {
  return menu.items.map(({ dish, portionCap }) => ({
    dish,
    capText: String(portionCap),
  }));
}

/** The items of `menu` for another date, to which its shortages do not apply. */
export function copyMenuItems(menu: Menu): DraftItem[] {
  return menu.items.map(({ dish, usualPortionCap }) => ({
    dish,
    capText: String(usualPortionCap),
  }));
}

export function findMenuItem(
  menu: Menu,
  dishId: string,
): Menu['items'][number] | undefined {
  return menu.items.find(item => item.dishId === dishId);
}

/** A dish that `menu` already lists keeps its published cap. */
export function createDraftItem(menu: Menu, dish: Dish): DraftItem {
  return {
    dish,
    capText: String(
      findMenuItem(menu, dish.id)?.portionCap ?? DEFAULT_PORTION_CAP,
    ),
  };
}

export function hasDish(draft: DraftItem[], dishId: string): boolean {
  return draft.some(item => item.dish.id === dishId);
}

/** Prepends those of `items` whose dish is not in `draft`. */
export function addDraftItems(
  draft: DraftItem[],
  items: DraftItem[],
): DraftItem[] {
  return [...items.filter(item => !hasDish(draft, item.dish.id)), ...draft];
}

/** NaN unless `capText` is a whole number. */
export function parseCap(capText: string): number {
  return CAP_PATTERN.test(capText.trim())
    ? Number(capText.replaceAll(',', ''))
    : NaN;
}

export function sumCaps(draft: DraftItem[]): number {
  return draft.reduce((sum, item) => sum + (parseCap(item.capText) || 0), 0);
}

export function isDraftChanged(menu: Menu, draft: DraftItem[]): boolean {
  return (
    draft.length !== menu.items.length ||
    draft.some(
      ({ dish, capText }) =>
        findMenuItem(menu, dish.id)?.portionCap !== parseCap(capText),
    )
  );
}

export function hasLoweredCap(menu: Menu, draft: DraftItem[]): boolean {
  return draft.some(
    ({ dish, capText }) =>
      parseCap(capText) < (findMenuItem(menu, dish.id)?.portionCap ?? 0),
  );
}

/** `catalog` holds the current dishes: one can be deactivated after it enters a draft. */
export function findItemError(
  { dish, capText }: DraftItem,
  catalog: Dish[],
): string | undefined {
  const cap = parseCap(capText);
  if (catalog.some(({ id, active }) => id === dish.id && !active)) {
    return 'This dish is no longer active. Remove it to publish.';
  }
  if (Number.isNaN(cap)) {
    return 'Enter a whole number of portions.';
  }
  return cap > LIMITS.portionCap.max
    ? `Allow at most ${formatCount(LIMITS.portionCap.max, 'portion')}.`
    : undefined;
}

export function createMenuRequest(
  { version }: Menu,
  draft: DraftItem[],
): MenuRequest {
  return {
    version,
    items: draft.map(({ dish, capText }) => ({
      dishId: dish.id,
      portionCap: parseCap(capText),
    })),
  };
}

/** Coverage depends only on which dishes are offered, so this request stays valid and equal while a cap is typed. */
export function createCoverageRequest(draft: DraftItem[]): MenuRequest {
  return {
    items: draft
      .filter(item => parseCap(item.capText) !== 0)
      .map(({ dish }) => ({
        dishId: dish.id,
        portionCap: LIMITS.portionCap.max,
      })),
  };
}

/** Repeats the week before the first unpublished date from `fromDate` on. Undefined when there is no such date. */
export function createWeekCopyRequest(
  { days }: MenuCalendar,
  fromDate: string,
): MenuCopyRequest | undefined {
  const targetDate = days.find(
    day => day.date >= fromDate && day.dishCount === 0,
  )?.date;
  return targetDate === undefined
    ? undefined
    : {
        sourceDate: shiftLocalDate(targetDate, -daysInWeek),
        targetDate,
        dayCount: Math.min(
          daysInWeek,
          days.filter(day => day.date >= targetDate).length,
        ),
      };
}

export function formatDraftSize(draft: DraftItem[]): string {
  return `${formatCount(draft.length, 'dish', 'dishes')} · ${formatCount(sumCaps(draft), 'portion')}`;
}

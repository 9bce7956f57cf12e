import type { PlanChanges } from '@noonplate/contracts';
import { atom } from 'jotai';
import { appStore } from './appStore';
import { dismissToast, showToast } from './toasts';

export const planChangesAtom = atom<(PlanChanges & { title: string }) | null>(
  null,
);

/** Confirms an edit: in a sheet when it changed orders, otherwise in a toast. */
export function showPlanChanges(
  title: string,
  { changedOrders, unplannedDates }: PlanChanges,
): void {
  if (changedOrders.length + unplannedDates.length === 0) {
    showToast({ tone: 'success', message: `${title}.` });
  } else {
    dismissToast();
    appStore.set(planChangesAtom, { title, changedOrders, unplannedDates });
  }
}

export function dismissPlanChanges(): void {
  appStore.set(planChangesAtom, null);
}

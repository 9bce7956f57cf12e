import type { PlanChanges } from '@noonplate/contracts';
import { atom } from 'jotai';
import { appStore } from './appStore';

/** Outlives a session, so a reader must compare `userId`. */
export const planChangesAtom = atom<
  (PlanChanges & { title: string; userId: string }) | null
>(null);

export function dismissPlanChanges(): void {
  appStore.set(planChangesAtom, null);
}

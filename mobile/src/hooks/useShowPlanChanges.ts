import type { PlanChanges } from '@noonplate/contracts';
import { appStore } from '@/store/appStore';
import { planChangesAtom } from '@/store/planChanges';
import { sessionAtom } from '@/store/session';
import { dismissToast, showToast } from '@/store/toasts';
import { useSession } from './useSession';

/** Confirms an edit: in a sheet when it changed orders, otherwise in a toast. */
export function useShowPlanChanges(): (
  title: string,
  changes: PlanChanges,
) => void {
  const userId = useSession()?.user.id;
  return (title, { changedOrders, unplannedDates }) => {
    // A response can arrive after its user's session has ended.
    if (!userId || userId !== appStore.get(sessionAtom)?.user.id) {
      return;
    }
    if (changedOrders.length + unplannedDates.length === 0) {
      showToast({ tone: 'success', message: `${title}.` });
    } else {
      dismissToast();
      appStore.set(planChangesAtom, {
        title,
        userId,
        changedOrders,
        unplannedDates,
      });
    }
  };
}

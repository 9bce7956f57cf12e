import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { dismissPlanChanges, planChangesAtom } from '@/store/planChanges';
import { formatRecallMessage } from '@/utils/allergies';
import { formatLocalDate } from '@/utils/localDate';
import { formatCount, formatList } from '@/utils/text';
import { ChangedOrderRow } from './ChangedOrderRow';

/** Renders `showPlanChanges`. With a `do_not_eat` change, only its button closes it. */
export function PlanChangesSheet(): ReactNode {
  const planChanges = useAtomValue(planChangesAtom);
  const { data: user } = useCurrentUser();
  if (planChanges?.userId !== user.id) {
    return null;
  }
  const { title, changedOrders, unplannedDates } = planChanges;
  const unsafeOrders = changedOrders.filter(
    order => order.change === 'do_not_eat',
  );
  const hasUnsafeOrder = unsafeOrders.length > 0;
  const summary = `${formatCount(changedOrders.length + unplannedDates.length, 'day')} changed.`;

  return (
    <ModalSheet
      isVisible
      title={hasUnsafeOrder ? 'Allergy warning' : title}
      subtitle={hasUnsafeOrder ? `${title}. ${summary}` : summary}
      isDismissible={!hasUnsafeOrder}
      onClose={dismissPlanChanges}
      footer={
        <AppButton
          label={hasUnsafeOrder ? "I won't eat it" : 'Done'}
          onPress={dismissPlanChanges}
        />
      }>
      {unsafeOrders.map(order => (
        <Notice
          key={order.id}
          tone="error"
          icon="alert-octagon"
          title={`Do not eat the ${order.dish?.name ?? 'meal'}`}
          message={formatRecallMessage(order)}
        />
      ))}
      {unplannedDates.length > 0 && (
        <Notice
          icon="calendar"
          title="Not planned yet"
          message={`The kitchen for your new address has no menu yet for ${formatList(
            unplannedDates.map(date => formatLocalDate(date, 'monthDay')),
            'and',
          )}. We'll pick your meals once it does.`}
        />
      )}
      {changedOrders.map(order => (
        <ChangedOrderRow key={order.id} order={order} />
      ))}
    </ModalSheet>
  );
}

import type { EditImpact } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { formatCount } from '@/utils/text';

interface DishImpactSheetProps {
  impact: EditImpact;
  isSaving: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DishImpactSheet({
  impact: { replacedOrderCount, recalledOrderCount },
  isSaving,
  onConfirm,
  onClose,
}: DishImpactSheetProps): ReactElement {
  const recalledOrders = formatCount(recalledOrderCount, 'order');
  const replacedOrders = formatCount(replacedOrderCount, 'order');
  return (
    <ModalSheet
      isVisible
      title={`This affects ${formatCount(replacedOrderCount + recalledOrderCount, 'order')}`}
      isDismissible={!isSaving}
      onClose={onClose}
      footer={
        <>
          <AppButton
            label={
              recalledOrderCount > 0
                ? `Save and recall ${recalledOrders}`
                : `Save and change ${replacedOrders}`
            }
            isLoading={isSaving}
            onPress={onConfirm}
          />
          <AppButton
            variant="outline"
            label="Keep editing"
            isDisabled={isSaving}
            onPress={onClose}
          />
        </>
      }>
      {recalledOrderCount > 0 && (
        <Notice
          tone="error"
          icon="alert-octagon"
          title={`${recalledOrders} will be recalled`}
          message="We'll tell these customers not to eat the meal. Meals not yet delivered are stopped and refunded. This can't be undone."
        />
      )}
      {replacedOrderCount > 0 && (
        <Notice
          icon="refresh-cw"
          title={`${replacedOrders} will get another dish`}
          message="We'll tell each customer. If nothing else on the menu fits them, their day is skipped."
        />
      )}
    </ModalSheet>
  );
}

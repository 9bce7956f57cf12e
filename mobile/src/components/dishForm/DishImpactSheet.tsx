import type { EditImpact } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppButton } from '@/components/forms/AppButton';
import { EditImpactNotices } from '@/components/kitchen/EditImpactNotices';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { formatCount } from '@/utils/text';

interface DishImpactSheetProps {
  impact: EditImpact;
  isSaving: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DishImpactSheet({
  impact,
  isSaving,
  onConfirm,
  onClose,
}: DishImpactSheetProps): ReactElement {
  const { replacedOrderCount, recalledOrderCount } = impact;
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
                ? `Save and recall ${formatCount(recalledOrderCount, 'order')}`
                : `Save and change ${formatCount(replacedOrderCount, 'order')}`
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
      <EditImpactNotices impact={impact} />
    </ModalSheet>
  );
}

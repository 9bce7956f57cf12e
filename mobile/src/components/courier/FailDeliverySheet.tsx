import type { CourierOrder } from '@noonplate/contracts';
import {
  COURIER_FAIL_REASONS,
  type CourierFailReason,
} from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { COURIER_FAIL_REASON_LABELS } from '@/constants/courierLabels';
import { ReasonList } from './ReasonList';

interface FailDeliverySheetProps {
  order: Pick<CourierOrder, 'code' | 'customerName'>;
  onConfirm: (reason: CourierFailReason) => Promise<void>;
  onClose: () => void;
}

/** Both steps render the same ModalSheet instance, so the native modal is presented once. */
export function FailDeliverySheet({
  order,
  onConfirm,
  onClose,
}: FailDeliverySheetProps): ReactElement {
  const [reason, setReason] = useState<CourierFailReason>();
  const [isConfirming, setIsConfirming] = useState(false);
  const sheetProps = {
    isVisible: true,
    subtitle: `Order ${order.code} · ${order.customerName}`,
    onClose,
  };

  if (isConfirming && reason) {
    return (
      <ModalSheet
        {...sheetProps}
        title="Mark this delivery as failed?"
        footer={
          <>
            <AppButton
              label="Mark as failed"
              onPress={() => onConfirm(reason)}
            />
            <AppButton
              variant="outline"
              label="Go back"
              onPress={() => setIsConfirming(false)}
            />
          </>
        }>
        <Notice tone="warning" message={COURIER_FAIL_REASON_LABELS[reason]} />
        <AppText color="textSecondary">
          {
            "We'll tell the customer and refund them in full. This can't be undone."
          }
        </AppText>
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      {...sheetProps}
      title="What went wrong?"
      footer={
        <AppButton
          label="Continue"
          isDisabled={!reason}
          onPress={() => setIsConfirming(true)}
        />
      }>
      <ReasonList
        reasons={COURIER_FAIL_REASONS}
        labels={COURIER_FAIL_REASON_LABELS}
        selectedReason={reason}
        onSelect={setReason}
      />
    </ModalSheet>
  );
}

import type { CourierOrder } from '@noonplate/contracts';
import {
  COURIER_FAIL_REASONS,
  type CourierFailReason,
} from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { COURIER_FAIL_REASON_LABELS } from '@/constants/courierLabels';
import { sizes, spacing } from '@/theme';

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
      <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {COURIER_FAIL_REASONS.map(option => (
          <ChoiceTile
            key={option}
            role="radio"
            label={COURIER_FAIL_REASON_LABELS[option]}
            isSelected={option === reason}
            onPress={() => setReason(option)}
            style={styles.reason}
          />
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.sm },
  reason: { minHeight: sizes.control },
});

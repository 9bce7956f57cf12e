import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/utils/errors';
import { ModalSheet } from './ModalSheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => unknown;
  onClose: () => void;
  isLoading?: boolean;
  /** Disables the confirm button while offline. */
  requiresConnection?: boolean;
  error?: Error | null;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isLoading = false,
  requiresConnection = false,
  error,
}: ConfirmSheetProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <ModalSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      isDismissible={!isLoading}
      footer={
        <>
          <AppButton
            label={confirmLabel}
            isLoading={isLoading}
            isDisabled={requiresConnection && !isOnline}
            onPress={onConfirm}
          />
          <AppButton
            variant="outline"
            label={cancelLabel}
            isDisabled={isLoading}
            onPress={onClose}
          />
        </>
      }>
      <AppText color="textSecondary">{message}</AppText>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </ModalSheet>
  );
}

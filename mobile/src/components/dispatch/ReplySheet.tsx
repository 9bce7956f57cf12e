import type { AdminOrder } from '@noonplate/contracts';
import {
  DISPATCH_REPLIES,
  DISPATCH_REPLY_TEXTS,
  type DispatchReply,
} from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { ReasonList } from '@/components/courier/ReasonList';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useReplyToReport } from '@/hooks/useDispatch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast } from '@/store/toasts';

export function ReplySheet({
  order,
  onClose,
}: {
  order: AdminOrder;
  onClose: () => void;
}): ReactElement {
  const isOnline = useIsOnline();
  const sendReply = useReplyToReport(order.id);
  const [reply, setReply] = useState<DispatchReply>();
  return (
    <ModalSheet
      isVisible
      title="Reply to the courier"
      subtitle={order.courierName ?? undefined}
      isDismissible={!sendReply.isPending}
      onClose={onClose}
      footer={
        <AppButton
          label="Send reply"
          isDisabled={!isOnline || !reply}
          isLoading={sendReply.isPending}
          onPress={() =>
            reply &&
            sendReply.mutate(reply, {
              onSuccess: onClose,
              onError: showErrorToast,
            })
          }
        />
      }>
      <ReasonList
        reasons={DISPATCH_REPLIES}
        labels={DISPATCH_REPLY_TEXTS}
        selectedReason={reply}
        onSelect={setReply}
      />
    </ModalSheet>
  );
}

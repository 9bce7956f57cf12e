import type { ManualRefund } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { TextAction } from '@/components/base/TextAction';
import { EmptyView } from '@/components/feedback/EmptyView';
import { PagedList } from '@/components/layout/PagedList';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { AttentionCard } from '@/components/overview/AttentionCard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAttentionList, useMarkRefundPaid } from '@/hooks/useOverview';
import { formatCents } from '@/utils/money';

function describeRefund({ payoutReference }: ManualRefund): string {
  return payoutReference
    ? `This part of their balance couldn't go back to a card. We asked them to reply to our last email with reference ${payoutReference}.`
    : 'The card was charged after we gave up, and the processor rejected the refund.';
}

export function ManualRefundsScreen(): ReactElement {
  const refundsQuery = useAttentionList('manual-refunds');
  const isOnline = useIsOnline();
  const markPaid = useMarkRefundPaid();
  const [selectedRefund, setSelectedRefund] = useState<ManualRefund>();

  function closeSheet(): void {
    setSelectedRefund(undefined);
    markPaid.reset();
  }

  return (
    <StackScreenLayout isScrollable={false} title="Refunds to pay by hand">
      <PagedList
        query={refundsQuery}
        getItemKey={refund => refund.source + refund.sourceId}
        renderItem={refund => (
          <AttentionCard
            title={`${formatCents(refund.amountCents)} · ${refund.customerName}`}
            message={describeRefund(refund)}
            caption={
              refund.chargeId
                ? `Processor reference: ${refund.chargeId}`
                : 'This customer had no card charges.'
            }>
            <TextAction
              label="Mark as paid"
              isDisabled={!isOnline}
              onPress={() => setSelectedRefund(refund)}
            />
          </AttentionCard>
        )}
        emptyView={
          <EmptyView
            icon="check-circle"
            title="No refunds to pay"
            message="Refunds appear here when they can't go back to a card."
          />
        }
      />
      {selectedRefund && (
        <ConfirmSheet
          requiresConnection
          isVisible
          title={`Have you paid ${formatCents(selectedRefund.amountCents)}?`}
          message="This records your payment and sends no money. It can't be undone."
          confirmLabel="Yes, it's paid"
          cancelLabel="Not yet"
          isLoading={markPaid.isPending}
          error={markPaid.error}
          onConfirm={() =>
            markPaid.mutate(selectedRefund, { onSuccess: closeSheet })
          }
          onClose={closeSheet}
        />
      )}
    </StackScreenLayout>
  );
}

import type { ReactElement } from 'react';
import { TextAction } from '@/components/base/TextAction';
import { EmptyView } from '@/components/feedback/EmptyView';
import { PagedList } from '@/components/layout/PagedList';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { AttentionCard } from '@/components/overview/AttentionCard';
import { useAttentionList } from '@/hooks/useOverview';
import type { AdminScreenProps } from '@/navigation/adminRoutes';
import { formatCents } from '@/utils/money';

export function UnknownPaymentsScreen({
  navigation,
}: AdminScreenProps<'UnknownPayments'>): ReactElement {
  const paymentsQuery = useAttentionList('unknown-payments');
  return (
    <StackScreenLayout isScrollable={false} title="Unconfirmed payments">
      <PagedList
        query={paymentsQuery}
        getItemKey={payment => payment.id}
        renderItem={({ orderId, ...payment }) => (
          <AttentionCard
            title={`${formatCents(payment.amountCents)} ${orderId ? 'order' : 'top-up'} · ${payment.customerName}`}
            message={
              payment.isAbandoned
                ? 'We stopped trying. If the charge appears within a day, we refund it.'
                : "We keep trying for 45 minutes. Check your card processor's status."
            }
            caption={`Processor reference: ${payment.idempotencyKey}`}>
            {orderId && (
              <TextAction
                label="View order"
                onPress={() => navigation.navigate('AdminOrder', { orderId })}
              />
            )}
          </AttentionCard>
        )}
        emptyView={
          <EmptyView
            icon="check-circle"
            title="Every payment has a result"
            message="Charges appear here while the card processor doesn't answer."
          />
        }
      />
    </StackScreenLayout>
  );
}

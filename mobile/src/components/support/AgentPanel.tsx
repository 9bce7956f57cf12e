import type { SupportCustomer, SupportThread } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { TextAction } from '@/components/base/TextAction';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { OrderStateBadge } from '@/components/order/OrderStateBadge';
import { ADMIN_STATE_LABELS } from '@/constants/dispatchLabels';
import { TOPIC_LABELS } from '@/constants/supportLabels';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCloseThread, useThreadCustomer } from '@/hooks/useSupport';
import { showErrorToast } from '@/store/toasts';
import { colors, spacing } from '@/theme';
import { listAllergyNames } from '@/utils/allergies';
import { getCreditableCents } from '@/utils/credits';
import { formatCents } from '@/utils/money';
import { formatPhone } from '@/utils/phone';
import { CreditSheet } from './CreditSheet';
import { CustomerDetails } from './CustomerDetails';

interface AgentPanelProps {
  thread: SupportThread;
  onOpenOrder: (orderId: string) => void;
  onThreadClosed: () => void;
}

function AllergyLine({
  customer,
  numberOfLines,
}: {
  customer: SupportCustomer;
  numberOfLines?: number;
}): ReactElement {
  const names = listAllergyNames(customer);
  return names.length > 0 ? (
    <AppText variant="label" color="error" numberOfLines={numberOfLines}>
      Allergies: {names.join(', ')}
    </AppText>
  ) : (
    <AppText color="textSecondary">No allergies on file</AppText>
  );
}

/** The customer's allergies and order, and the admin's actions on the thread. */
export function AgentPanel({
  thread,
  onOpenOrder,
  onThreadClosed,
}: AgentPanelProps): ReactElement {
  const { data: customer, isError } = useThreadCustomer(thread);
  const isOnline = useIsOnline();
  const closeThread = useCloseThread(thread);
  const [sheet, setSheet] = useState<'details' | 'credit' | null>(null);
  const order = customer?.order;

  return (
    <View style={styles.panel}>
      <View style={styles.badges}>
        {thread.isUrgent && <Badge tone="error" label="Urgent" />}
        <Badge tone="neutral" label={TOPIC_LABELS[thread.topic]} />
        {order && (
          <OrderStateBadge
            state={order.state}
            isRecalled={order.isRecalled}
            label={ADMIN_STATE_LABELS[order.state]}
          />
        )}
      </View>
      {order?.dish && (
        <AppText variant="label" numberOfLines={2}>
          {order.dish.name} · {formatCents(order.subtotalCents)}
        </AppText>
      )}
      {customer ? (
        <AllergyLine customer={customer} numberOfLines={2} />
      ) : (
        <AppText color="textSecondary">
          {isError
            ? "We couldn't load the customer's details. Trying again…"
            : "Loading the customer's details…"}
        </AppText>
      )}
      <View style={styles.actions}>
        <TextAction
          label="Order and payments"
          isDisabled={!customer}
          onPress={() => setSheet('details')}
        />
        {order && getCreditableCents(order) > 0 && (
          <TextAction
            label="Credit"
            isDisabled={!isOnline}
            onPress={() => setSheet('credit')}
          />
        )}
        {thread.status !== 'closed' && (
          <TextAction
            label="Close chat"
            isDisabled={!isOnline || closeThread.isPending}
            onPress={() =>
              closeThread.mutate(undefined, {
                onSuccess: onThreadClosed,
                onError: showErrorToast,
              })
            }
          />
        )}
      </View>
      {customer && (
        <ModalSheet
          isVisible={sheet === 'details'}
          title={thread.customerName}
          subtitle={
            customer.phone
              ? `${customer.email} · ${formatPhone(customer.phone)}`
              : customer.email
          }
          onClose={() => setSheet(null)}>
          <AllergyLine customer={customer} />
          <CustomerDetails
            customer={customer}
            onOpenOrder={orderId => {
              setSheet(null);
              onOpenOrder(orderId);
            }}
          />
        </ModalSheet>
      )}
      {order && (
        <CreditSheet
          key={order.id}
          threadId={thread.id}
          order={order}
          isVisible={sheet === 'credit'}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

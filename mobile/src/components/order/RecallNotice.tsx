import type { Order } from '@noonplate/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { RECALL_ADVICE } from '@/constants/orderLabels';
import type { CustomerNavigation } from '@/navigation/customerRoutes';

export function RecallNotice({
  orderId,
  message,
}: {
  orderId: string;
  message: string;
}): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  return (
    <Notice
      tone="error"
      icon="alert-octagon"
      title="Do not eat this meal"
      message={message}
      action={{
        label: 'Get help',
        onPress: () => navigation.navigate('SupportThread', { orderId }),
      }}
    />
  );
}

/** Renders nothing unless the delivered `order` was recalled. */
export function DeliveredRecallNotice({ order }: { order: Order }): ReactNode {
  return (
    order.isRecalled && (
      <RecallNotice orderId={order.id} message={RECALL_ADVICE} />
    )
  );
}

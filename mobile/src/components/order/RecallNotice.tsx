import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { useAllergenAlert } from '@/hooks/useAllergenAlert';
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

/** Renders nothing unless the order was recalled after its delivery. */
export function DeliveredRecallNotice({
  orderId,
}: {
  orderId: string;
}): ReactNode {
  const alert = useAllergenAlert(orderId);
  return alert && <RecallNotice orderId={orderId} message={alert.text} />;
}

import type { Notification } from '@noonplate/contracts';
import { useQuery } from '@tanstack/react-query';
import { listNotifications } from '@/services/notificationService';
import { TODAY_QUERY_KEY } from './useOrders';

/** The recall of a delivered order leaves its state unchanged, so only the recent notifications record it. */
export function useAllergenAlert(orderId: string): Notification | undefined {
  const { data: alerts } = useQuery({
    queryKey: [...TODAY_QUERY_KEY, 'allergenAlerts'],
    queryFn: async ({ signal }) =>
      (await listNotifications(undefined, signal)).items.filter(
        ({ kind }) => kind === 'allergen_alert',
      ),
    meta: { isPersisted: true },
  });
  return alerts?.find(alert => alert.orderId === orderId);
}

import type { CourierOrder } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '@/components/base/ActionTile';
import { useCourierQueue } from '@/hooks/useCourierQueue';
import { spacing } from '@/theme';
import { isOutForDelivery } from '@/utils/deliveryStates';
import { getDirectionsUrl } from '@/utils/directions';
import { openExternalUrl } from '@/utils/externalUrls';
import { startPhoneCall } from '@/utils/phoneCalls';
import type { Stop } from '@/utils/stops';

interface StopActionTilesProps {
  stop: Stop;
  selectedOrder: CourierOrder;
}

/** Call dials the customer of `selectedOrder`; the arrival applies to every started order of `stop`. */
export function StopActionTiles({
  stop,
  selectedOrder,
}: StopActionTilesProps): ReactElement {
  const queue = useCourierQueue();
  const { code, customerPhone } = selectedOrder;
  const callLabel = stop.orders.length > 1 ? `Call ${code}` : 'Call';
  const startedOrders = stop.orders.filter(isOutForDelivery);
  const unnotifiedOrders = startedOrders.filter(order => !order.hasArrived);
  const hasArrived = startedOrders.length > 0 && unnotifiedOrders.length === 0;

  return (
    <View style={styles.row}>
      <ActionTile
        icon="navigation"
        label="Navigate"
        onPress={() =>
          openExternalUrl(
            getDirectionsUrl(stop.address),
            "We couldn't open a maps app on this phone.",
          )
        }
      />
      <ActionTile
        icon={customerPhone ? 'phone' : 'phone-off'}
        label={customerPhone ? callLabel : 'No phone'}
        isDisabled={!customerPhone}
        onPress={() => customerPhone && startPhoneCall(customerPhone)}
      />
      <ActionTile
        icon={hasArrived ? 'check' : 'bell'}
        label={hasArrived ? 'Arrived' : "I'm here"}
        isDisabled={unnotifiedOrders.length === 0}
        onPress={() =>
          void queue.enqueueAction(unnotifiedOrders, { type: 'arrive' })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});

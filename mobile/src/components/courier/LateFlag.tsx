import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { spacing } from '@/theme';
import { isInProgress } from '@/utils/deliveryStates';
import { formatLocalTime } from '@/utils/localTime';
import type { Stop } from '@/utils/stops';

/** Renders nothing unless an open order of `stop` is late. */
export function LateFlag({ stop }: { stop: Stop }): ReactNode {
  const order = stop.orders.filter(isInProgress).find(({ isLate }) => isLate);
  return (
    order && (
      <View style={styles.row}>
        <Icon name="clock" size={14} color="error" />
        <AppText variant="captionStrong" color="error" style={styles.text}>
          {order.plannedLocalTime > order.address.windowEnd
            ? `Late · ${formatLocalTime(order.plannedLocalTime)}`
            : 'Late'}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});

import type { CourierOrder } from '@noonplate/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { colors, radii, spacing } from '@/theme';
import { hasAllergenConflict } from '@/utils/stops';

/** One alert, which cannot be dismissed, for each of `orders` with an allergen conflict. */
export function DoNotDeliverAlerts({
  orders,
}: {
  orders: CourierOrder[];
}): ReactNode {
  return orders.filter(hasAllergenConflict).map(order => (
    <View
      key={order.id}
      role="alert"
      aria-live="assertive"
      style={styles.alert}>
      <Icon name="alert-octagon" size={32} color="white" />
      <View style={styles.text}>
        <AppText variant="heading" color="white">
          Do not deliver {order.code}
        </AppText>
        <AppText color="white">
          {order.customerName} at {order.address.street} is allergic to this
          meal. If you have it, take it back to the kitchen.
        </AppText>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.error,
  },
  text: { flex: 1, gap: spacing.xxs },
});

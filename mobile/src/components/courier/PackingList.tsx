import type { CourierOrder } from '@noonplate/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { radii, spacing } from '@/theme';
import { countMeals } from '@/utils/stops';
import { formatCount } from '@/utils/text';

interface PackingListProps {
  orders: CourierOrder[];
  onOpenOrder: (orderId: string) => void;
}

/** Groups `orders` by dish, as the kitchen's labels are. */
export function PackingList({
  orders,
  onOpenOrder,
}: PackingListProps): ReactNode {
  const dishesById = new Map(orders.map(order => [order.dishId, order.dish]));
  return [...dishesById].map(([dishId, dish]) => {
    const dishOrders = orders.filter(order => order.dishId === dishId);
    return (
      <Card key={dishId} padding="compact">
        <View style={styles.row}>
          <DishPhoto
            url={dish?.thumbnailUrl ?? null}
            style={styles.thumbnail}
          />
          <AppText role="heading" variant="subheading" style={styles.text}>
            {countMeals(dishOrders)} × {dish?.name}
          </AppText>
        </View>
        {dishOrders.map(order => (
          <AppPressable
            key={order.id}
            onPress={() => onOpenOrder(order.id)}
            style={styles.row}>
            <AppText variant="bodyStrong" style={styles.code}>
              {order.code}
            </AppText>
            <AppText color="textSecondary" style={styles.text}>
              Stop {order.stopNumber} · {formatCount(order.quantity, 'meal')}
            </AppText>
            <Icon name="chevron-right" color="textSecondary" />
          </AppPressable>
        ))}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  thumbnail: { width: 48, height: 48, borderRadius: radii.tile },
  code: { minWidth: 48 },
  text: { flex: 1 },
});

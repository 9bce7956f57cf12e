import type { CourierOrder } from '@noonplate/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { radii, spacing } from '@/theme';
import { countMeals } from '@/utils/stops';
import { formatCount } from '@/utils/text';

interface PackingListProps {
  orders: CourierOrder[];
  packedOrderIds: string[];
  onToggleOrder: (orderId: string) => void;
  onOpenOrder: (orderId: string) => void;
}

/** A checklist of `orders`, grouped by dish like the kitchen's labels. */
export function PackingList({
  orders,
  packedOrderIds,
  onToggleOrder,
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
          <AppText role="heading" variant="subheading" style={styles.fill}>
            {countMeals(dishOrders)} × {dish?.name}
          </AppText>
        </View>
        {dishOrders.map(order => {
          const isPacked = packedOrderIds.includes(order.id);
          return (
            <View key={order.id} style={styles.order}>
              <AppPressable
                role="checkbox"
                aria-checked={isPacked}
                onPress={() => onToggleOrder(order.id)}
                style={[styles.row, styles.fill]}>
                <Icon
                  name={isPacked ? 'check-square' : 'square'}
                  color={isPacked ? 'success' : 'controlBorder'}
                />
                <AppText variant="bodyStrong" style={styles.code}>
                  {order.code}
                </AppText>
                <AppText
                  variant="caption"
                  color="textSecondary"
                  style={styles.fill}>
                  Stop {order.stopNumber} ·{' '}
                  {formatCount(order.quantity, 'meal')}
                </AppText>
              </AppPressable>
              <IconButton
                icon="chevron-right"
                label={`Open order ${order.code}`}
                color="textSecondary"
                size={20}
                onPress={() => onOpenOrder(order.id)}
              />
            </View>
          );
        })}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  thumbnail: { width: 48, height: 48, borderRadius: radii.tile },
  code: { minWidth: 48 },
  order: { flexDirection: 'row' },
  fill: { flex: 1 },
});

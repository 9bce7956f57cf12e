import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { COURIER_FAIL_REASON_LABELS } from '@/constants/courierLabels';
import { radii, spacing } from '@/theme';
import type { RunOrder } from '@/types/courierQueue';
import { isInProgress } from '@/utils/deliveryStates';
import { formatLocalTime } from '@/utils/localTime';
import { StopBadge } from './StopBadge';

interface StopOrderCardProps {
  order: RunOrder;
  /** False for a stop's only order, whose unit is in the heading. */
  isSharedStop: boolean;
  /** Undefined for an order that is not selectable. */
  isSelected?: boolean;
}

export function StopOrderCard({
  order,
  isSharedStop,
  isSelected,
}: StopOrderCardProps): ReactElement {
  const { address, dish, failReason, deliveredLocalTime } = order;
  return (
    <Card
      variant={isSelected ? 'highlighted' : 'outlined'}
      padding="compact"
      style={styles.card}>
      <View style={styles.row}>
        <DishPhoto url={dish?.thumbnailUrl ?? null} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {order.quantity} × {dish?.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {order.customerName}
          </AppText>
          {isSharedStop && !!address.unit && (
            <AppText variant="captionStrong">{address.unit}</AppText>
          )}
        </View>
        <View style={styles.trailing}>
          <AppText variant="heading">{order.code}</AppText>
          {isSelected !== undefined && (
            <Icon
              name={isSelected ? 'check-circle' : 'circle'}
              size={24}
              color={isSelected ? 'brandText' : 'controlBorder'}
            />
          )}
        </View>
      </View>
      {isInProgress(order) ? (
        !!address.instructions && (
          <Card variant="filled" padding="compact">
            <AppText variant="bodyStrong">Instructions</AppText>
            <AppText>{address.instructions}</AppText>
          </Card>
        )
      ) : (
        <View style={styles.row}>
          <StopBadge orders={[order]} />
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {deliveredLocalTime
              ? formatLocalTime(deliveredLocalTime)
              : failReason && COURIER_FAIL_REASON_LABELS[failReason]}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  thumbnail: { width: 56, height: 56, borderRadius: radii.tile },
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
  text: { flex: 1, gap: spacing.xxs },
});

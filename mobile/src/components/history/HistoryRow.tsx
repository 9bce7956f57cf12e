import type { Order } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { StarIcon } from '@/components/base/StarIcon';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { OrderStateBadge } from '@/components/order/OrderStateBadge';
import { spacing } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

function formatCharge({ state, subtotalCents, refundedCents }: Order): string {
  if (refundedCents > 0 && refundedCents === subtotalCents) {
    return 'Refunded';
  }
  return state === 'cancelled' || state === 'failed'
    ? 'No charge'
    : formatCents(subtotalCents - refundedCents);
}

interface HistoryRowProps {
  order: Order;
  onPress: () => void;
}

export function HistoryRow({ order, onPress }: HistoryRowProps): ReactElement {
  return (
    <Card padding="none" onPress={onPress} style={styles.card}>
      <View style={styles.details}>
        <View style={styles.titles}>
          <AppText variant="caption" color="textSecondary">
            {formatLocalDate(order.date, 'short')} ·{' '}
            {formatCount(order.quantity, 'meal')}
          </AppText>
          <AppText variant="bodyStrong">
            {order.dish?.name ?? 'No meal'}
          </AppText>
        </View>
        <View style={styles.summary}>
          <OrderStateBadge state={order.state} isRecalled={order.isRecalled} />
          {order.state === 'delivered' && !order.isRecalled && (
            <View
              role="img"
              aria-label={
                order.rating
                  ? formatCount(order.rating.stars, 'star')
                  : 'Not rated'
              }
              style={styles.rating}>
              <StarIcon size={13} isFilled={order.rating !== null} />
              <AppText variant="caption">{order.rating?.stars}</AppText>
            </View>
          )}
          <AppText variant="bodyStrong" style={styles.charge}>
            {formatCharge(order)}
          </AppText>
        </View>
      </View>
      <DishPhoto url={order.dish?.thumbnailUrl ?? null} style={styles.photo} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: 104 },
  details: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.gutter,
    paddingLeft: spacing.md,
  },
  titles: { gap: spacing.xxs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  charge: { marginLeft: 'auto' },
  photo: { width: '30%' },
});

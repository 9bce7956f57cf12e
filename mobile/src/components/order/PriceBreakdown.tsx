import type { Order } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { TitledSection } from '@/components/layout/TitledSection';
import { colors, spacing } from '@/theme';
import { formatCents } from '@/utils/money';

export function PriceBreakdown({ order }: { order: Order }): ReactElement {
  const subtotal = formatCents(order.subtotalCents);
  return (
    <TitledSection title="Price">
      <Card style={styles.card}>
        <View accessible style={styles.row}>
          <AppText>{`${order.quantity} × ${formatCents(order.unitPriceCents)}`}</AppText>
          <AppText>{subtotal}</AppText>
        </View>
        <View accessible style={styles.row}>
          <AppText color="textSecondary">Delivery and tax</AppText>
          <AppText color="textSecondary">Included</AppText>
        </View>
        <View accessible style={[styles.row, styles.total]}>
          <AppText variant="bodyStrong">Total</AppText>
          <AppText variant="bodyStrong">{subtotal}</AppText>
        </View>
        {order.refundedCents > 0 && (
          <View accessible style={styles.row}>
            <AppText color="success">Returned to your wallet</AppText>
            <AppText color="success">
              −{formatCents(order.refundedCents)}
            </AppText>
          </View>
        )}
      </Card>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  total: {
    paddingTop: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

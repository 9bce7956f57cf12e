import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { TextRow } from '@/components/base/TextRow';
import { colors, radii, spacing } from '@/theme';
import { formatLocalTime, formatTimeWindow } from '@/utils/localTime';
import { getStopStatus, type Stop } from '@/utils/stops';
import { LateFlag } from './LateFlag';
import { StopBadge } from './StopBadge';

interface StopCardProps {
  stop: Stop;
  isNext: boolean;
  onPress: () => void;
}

function formatSubtitle({ address, orders }: Stop): string {
  const lastDeliveryTime = orders
    .flatMap(order => order.deliveredLocalTime ?? [])
    .sort()
    .pop();
  if (lastDeliveryTime && getStopStatus(orders) === 'delivered') {
    return `Delivered ${formatLocalTime(lastDeliveryTime)}`;
  }
  const windowText = formatTimeWindow(address.windowStart, address.windowEnd);
  // A no-break space keeps the count and its noun on one line.
  return orders.length > 1
    ? `${windowText} · ${orders.length}\u00A0orders`
    : windowText;
}

export function StopCard({
  stop,
  isNext,
  onPress,
}: StopCardProps): ReactElement {
  return (
    <Card
      variant={isNext ? 'highlighted' : 'outlined'}
      padding="compact"
      onPress={onPress}
      style={styles.row}>
      <View style={styles.number}>
        <AppText variant="bodyStrong" color="brandText">
          {stop.stopNumber}
        </AppText>
      </View>
      <TextRow trailing={<StopBadge orders={stop.orders} />}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{stop.address.street}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatSubtitle(stop)}
          </AppText>
          <LateFlag stop={stop} />
        </View>
      </TextRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  number: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brandTint,
  },
  text: { gap: spacing.xxs },
});

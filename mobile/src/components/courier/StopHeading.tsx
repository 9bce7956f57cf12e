import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { spacing } from '@/theme';
import { formatStreetLine } from '@/utils/address';
import { formatTimeWindow } from '@/utils/localTime';
import type { Stop } from '@/utils/stops';
import { LateFlag } from './LateFlag';

export function StopHeading({ stop }: { stop: Stop }): ReactElement {
  const { address, orders } = stop;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" selectable>
        {orders.length === 1
          ? formatStreetLine(orders[0].address)
          : address.street}
      </AppText>
      <AppText color="textSecondary">
        {address.city} {address.zip} ·{' '}
        {formatTimeWindow(address.windowStart, address.windowEnd)}
      </AppText>
      <LateFlag stop={stop} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
});

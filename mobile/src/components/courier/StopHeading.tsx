import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { ActionTile } from '@/components/base/ActionTile';
import { AppText } from '@/components/base/AppText';
import { showToast } from '@/store/toasts';
import { spacing } from '@/theme';
import { formatStreetLine } from '@/utils/address';
import { getDirectionsUrl } from '@/utils/directions';
import { formatTimeWindow } from '@/utils/localTime';
import type { Stop } from '@/utils/stops';

export function StopHeading({ stop }: { stop: Stop }): ReactElement {
  const { address, orders } = stop;

  function openDirections(): void {
    Linking.openURL(getDirectionsUrl(address)).catch(() =>
      showToast({
        tone: 'error',
        message: "We couldn't open a maps app on this phone.",
      }),
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.address}>
        <AppText role="heading" variant="title" selectable>
          {orders.length === 1
            ? formatStreetLine(orders[0].address)
            : address.street}
        </AppText>
        <AppText color="textSecondary">
          {address.city} {address.zip}
        </AppText>
        <AppText variant="label">
          {formatTimeWindow(address.windowStart, address.windowEnd)}
        </AppText>
      </View>
      <View style={styles.actions}>
        <ActionTile
          icon="navigation"
          label="Navigate"
          onPress={openDirections}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gutter },
  address: { flex: 1, gap: spacing.xxs },
  actions: { flexDirection: 'row', width: 84 },
});

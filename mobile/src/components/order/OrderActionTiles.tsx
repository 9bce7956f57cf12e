import type { Order } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '@/components/base/ActionTile';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useChangeOrder } from '@/hooks/useOrders';
import { spacing } from '@/theme';
import { formatCutoffTime } from '@/utils/cutoff';
import { AddressSheet } from './AddressSheet';
import { showSkipToast } from './showSkipToast';
import { SwapSheet } from './SwapSheet';

interface OrderActionTilesProps {
  order: Order;
  /** "today", or the name of the weekday. */
  dayName: string;
  isOpen: boolean;
}

export function OrderActionTiles({
  order,
  dayName,
  isOpen,
}: OrderActionTilesProps): ReactElement {
  const [sheetName, setSheetName] = useState<
    'swap' | 'address' | 'cancel' | null
  >(null);
  const closeSheet = (): void => setSheetName(null);
  const changeOrder = useChangeOrder(order.id);
  const skipOrder = useChangeOrder(order.id, () =>
    showSkipToast(dayName, () => changeOrder.mutate({ type: 'confirm' })),
  );
  const isDisabled = !useIsOnline() || !isOpen || skipOrder.isPending;
  const visibleSheetName = isOpen ? sheetName : null;

  return (
    <View style={styles.tiles}>
      <ActionTile
        icon="repeat"
        label="Swap"
        isDisabled={isDisabled}
        onPress={() => setSheetName('swap')}
      />
      <ActionTile
        icon="map-pin"
        label="Address"
        isDisabled={isDisabled}
        onPress={() => setSheetName('address')}
      />
      <ActionTile
        icon="skip-forward"
        label={dayName === 'today' ? 'Skip today' : 'Skip day'}
        isDisabled={isDisabled}
        onPress={() => skipOrder.mutate({ type: 'skip' })}
      />
      <ActionTile
        icon="x"
        label="Cancel"
        isDisabled={isDisabled}
        onPress={() => setSheetName('cancel')}
      />
      {visibleSheetName === 'swap' && (
        <SwapSheet order={order} dayName={dayName} onClose={closeSheet} />
      )}
      {visibleSheetName === 'address' && (
        <AddressSheet order={order} onClose={closeSheet} />
      )}
      <ConfirmSheet
        isVisible={visibleSheetName === 'cancel'}
        title={`Cancel ${dayName}'s meal?`}
        message={`You won't be charged, and your other days stay as they are. You can order it again until ${formatCutoffTime(order)} ${dayName}.`}
        confirmLabel="Cancel meal"
        cancelLabel="Keep meal"
        requiresConnection
        isLoading={changeOrder.isPending}
        onConfirm={() => changeOrder.mutate({ type: 'cancel' })}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
});

import type { Address, ScheduleDay } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { IconButton } from '@/components/base/IconButton';
import { SettingsRow } from '@/components/base/SettingsRow';
import { TextAction } from '@/components/base/TextAction';
import { useSetDefaultAddress } from '@/hooks/useAddresses';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShowPlanChanges } from '@/hooks/useShowPlanChanges';
import { showErrorToast } from '@/store/toasts';
import { colors, spacing } from '@/theme';
import { summarizeWeekdays } from '@/utils/accountSummaries';
import { formatAddressTitle, formatStreetLine } from '@/utils/address';
import { ADDRESS_ICONS } from './addressIcons';

interface AddressCardProps {
  address: Address;
  /** Undefined while the schedule loads. */
  scheduleDays: ScheduleDay[] | undefined;
  onEdit: () => void;
  onDelete: () => void;
}

export function AddressCard({
  address,
  scheduleDays,
  onEdit,
  onDelete,
}: AddressCardProps): ReactElement {
  const setDefaultAddress = useSetDefaultAddress();
  const showPlanChanges = useShowPlanChanges();
  const isDisabled = !useIsOnline() || setDefaultAddress.isPending;
  const streetLine = formatStreetLine(address);
  const days = scheduleDays?.filter(day => day.addressId === address.id);

  return (
    <Card padding="none">
      <View style={styles.details}>
        <SettingsRow
          icon={ADDRESS_ICONS[address.label]}
          title={formatAddressTitle(address)}
          subtitle={`${streetLine}\n${address.city}, ${address.state} ${address.zip}`}
          onPress={onEdit}
        />
        <View style={styles.badges}>
          {!address.isServed && (
            <Badge
              tone="warning"
              icon="alert-triangle"
              label="No delivery here right now"
            />
          )}
          {days && (
            <Badge
              icon="calendar"
              tone={days.length > 0 ? 'info' : 'neutral'}
              label={
                days.length > 0 ? summarizeWeekdays(days) : 'No delivery days'
              }
            />
          )}
        </View>
      </View>
      <View style={styles.actions}>
        {address.isDefault ? (
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.defaultLabel}>
            Default, for meals on a day off
          </AppText>
        ) : (
          <TextAction
            label="Make default"
            isDisabled={isDisabled || !address.isServed}
            onPress={() =>
              setDefaultAddress.mutate(address.id, {
                onSuccess: changes =>
                  showPlanChanges('Default address changed', changes),
                onError: error => showErrorToast(error),
              })
            }
          />
        )}
        <IconButton
          icon="trash-2"
          label={`Delete ${streetLine}`}
          size={20}
          color="textSecondary"
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  defaultLabel: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

import type { Address } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { IconButton } from '@/components/base/IconButton';
import { SettingsRow } from '@/components/base/SettingsRow';
import { TextAction } from '@/components/base/TextAction';
import { useSetDefaultAddress } from '@/hooks/useAddresses';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showPlanChanges } from '@/store/planChanges';
import { showErrorToast } from '@/store/toasts';
import { colors, spacing } from '@/theme';
import { formatAddressTitle, formatStreetLine } from '@/utils/address';

interface AddressCardProps {
  address: Address;
  onEdit: () => void;
  onDelete: () => void;
}

export function AddressCard({
  address,
  onEdit,
  onDelete,
}: AddressCardProps): ReactElement {
  const setDefaultAddress = useSetDefaultAddress();
  const isDisabled = !useIsOnline() || setDefaultAddress.isPending;
  const streetLine = formatStreetLine(address);

  return (
    <Card padding="none">
      <View style={styles.details}>
        <SettingsRow
          icon="map-pin"
          title={formatAddressTitle(address)}
          subtitle={`${streetLine}\n${address.city}, ${address.state} ${address.zip}`}
          onPress={onEdit}
        />
      </View>
      <View style={styles.actions}>
        {address.isDefault ? (
          <Badge label="Default" />
        ) : (
          <TextAction
            label="Make default"
            isDisabled={isDisabled}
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
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

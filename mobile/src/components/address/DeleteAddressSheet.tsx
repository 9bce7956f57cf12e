import type { Address } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useDeleteAddress } from '@/hooks/useAddresses';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShowPlanChanges } from '@/hooks/useShowPlanChanges';
import { spacing } from '@/theme';
import { formatStreetLine, rankReplacements } from '@/utils/address';
import { getErrorMessage } from '@/utils/errors';
import { AddressChoice } from './AddressChoice';

interface DeleteAddressSheetProps {
  address: Address;
  addresses: Address[];
  onClose: () => void;
}

export function DeleteAddressSheet({
  address,
  addresses,
  onClose,
}: DeleteAddressSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useDeleteAddress();
  const showPlanChanges = useShowPlanChanges();
  const replacements = rankReplacements(address, addresses);
  const [replacementId, setReplacementId] = useState(
    replacements.find(other => other.isServed)?.id,
  );
  const requiresServedAddress = address.isServed && replacementId === undefined;
  const prompt = address.isDefault
    ? 'Its meals and delivery days move to your new default:'
    : 'Any meals and delivery days there move to:';

  function submitDeletion(): void {
    mutate(
      { addressId: address.id, replacementId },
      {
        onSuccess: changes => {
          onClose();
          showPlanChanges('Address deleted', changes);
        },
      },
    );
  }

  return (
    <ModalSheet
      isVisible
      title="Delete this address?"
      subtitle={formatStreetLine(address)}
      isDismissible={!isPending}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          {requiresServedAddress && (
            <Notice message="First add another address that we deliver to." />
          )}
          <AppButton
            label="Delete address"
            isDisabled={!isOnline || requiresServedAddress}
            isLoading={isPending}
            onPress={submitDeletion}
          />
          <AppButton
            variant="outline"
            label="Keep address"
            isDisabled={isPending}
            onPress={onClose}
          />
        </>
      }>
      <AppText color="textSecondary">{prompt}</AppText>
      <View role="radiogroup" aria-label={prompt} style={styles.choices}>
        {replacements.map(other => (
          <AddressChoice
            key={other.id}
            address={other}
            isSelected={other.id === replacementId}
            isDisabled={isPending}
            onPress={() => setReplacementId(other.id)}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        A locked meal keeps its address.
      </AppText>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.gutter },
});

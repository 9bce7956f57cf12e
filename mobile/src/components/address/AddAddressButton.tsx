import { LIMITS } from '@noonplate/contracts/constants';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { AppButton } from '@/components/forms/AppButton';
import { useAddresses } from '@/hooks/useAddresses';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { showToast } from '@/store/toasts';

export function AddAddressButton({
  variant,
  isDisabled,
}: Pick<
  ComponentProps<typeof AppButton>,
  'variant' | 'isDisabled'
>): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  const isOnline = useIsOnline();
  const { data: addresses = [] } = useAddresses();

  return (
    <AppButton
      variant={variant}
      icon="plus"
      label="Add address"
      isDisabled={!isOnline || isDisabled}
      onPress={() =>
        addresses.length < LIMITS.addressCount
          ? navigation.navigate('AddAddress')
          : showToast({
              message: `You can save ${LIMITS.addressCount} addresses. Delete one to add another.`,
            })
      }
    />
  );
}

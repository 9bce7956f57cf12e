import type { Order } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { AddressRow } from './AddressRow';
import { AddressSheet } from './AddressSheet';

export function ChangeAddressRow({ order }: { order: Order }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isOnline = useIsOnline();
  return (
    <>
      <AddressRow
        address={order.address}
        onPress={isOnline ? () => setIsSheetVisible(true) : undefined}
      />
      {isSheetVisible && (
        <AddressSheet order={order} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}

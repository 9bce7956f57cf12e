import type { AdminOrder } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SettingsRow } from '@/components/base/SettingsRow';
import { AddressRow } from '@/components/order/AddressRow';
import type { AdminScreenProps } from '@/navigation/adminRoutes';
import { formatLocalTime } from '@/utils/localTime';
import { formatCount } from '@/utils/text';
import { CallRow } from './CallRow';

export interface AdminOrderProps {
  order: AdminOrder;
  navigation: AdminScreenProps<'AdminOrder'>['navigation'];
}

/** The order's customer, with their address and feedback, and its courier. */
export function OrderContacts({
  order,
  navigation,
}: AdminOrderProps): ReactElement {
  const {
    address,
    rating,
    threadId,
    metroId,
    courierId,
    courierName,
    plannedLocalTime,
  } = order;
  return (
    <View>
      <SettingsRow
        icon="user"
        title={order.customerName}
        subtitle={order.customerEmail ?? undefined}
      />
      <CallRow phone={order.customerPhone} subtitle="Customer" />
      {threadId && (
        <SettingsRow
          icon="message-circle"
          title="Open the conversation"
          subtitle="They wrote about this order"
          onPress={() => navigation.navigate('AdminThread', { threadId })}
        />
      )}
      {rating && (
        <SettingsRow
          icon="star"
          title={`Rated ${formatCount(rating.stars, 'star')}`}
          subtitle={rating.comment ?? undefined}
        />
      )}
      <AddressRow address={address} />
      {!!address.instructions && (
        <SettingsRow
          icon="info"
          title="Instructions"
          subtitle={address.instructions}
        />
      )}
      {courierId && courierName ? (
        <SettingsRow
          icon="truck"
          title={courierName}
          subtitle={
            plannedLocalTime && order.canFail
              ? `Planned for ${formatLocalTime(plannedLocalTime)} ${order.timezoneLabel}`
              : 'Courier'
          }
          onPress={
            order.canReassign
              ? () =>
                  navigation.navigate('AdminRun', {
                    metroId,
                    courier: { id: courierId, name: courierName },
                  })
              : undefined
          }
        />
      ) : (
        order.paymentStatus === 'paid' && (
          <SettingsRow icon="truck" title="No courier" />
        )
      )}
      <CallRow phone={order.courierPhone} subtitle="Courier" />
      {courierId && !order.courierPhone && (
        <SettingsRow
          icon="phone-off"
          title="No phone number"
          subtitle="Courier"
        />
      )}
    </View>
  );
}

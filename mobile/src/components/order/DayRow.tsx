import type { Day, Order } from '@noonplate/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { ADDRESS_LABEL_NAMES } from '@/constants/labels';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { formatLocalDate } from '@/utils/localDate';
import { formatCents } from '@/utils/money';
import { isSkippedOrCancelled } from '@/utils/orderState';
import { getNoMealLabel, UNPLANNED_LABEL } from './noMealLabels';
import { OrderStateBadge } from './OrderStateBadge';

function getSummaryProps(
  order: Order | null,
): ComponentProps<typeof DishSummaryRow> {
  if (order?.dish && !isSkippedOrCancelled(order)) {
    return {
      thumbnailUrl: order.dish.thumbnailUrl,
      title: order.dish.name,
      subtitle: `${ADDRESS_LABEL_NAMES[order.address.label]} · ${formatCents(order.subtotalCents)}`,
    };
  }
  const { icon, title } = order ? getNoMealLabel(order) : UNPLANNED_LABEL;
  const skippedSubtitle =
    order?.skipReason === 'day_off'
      ? 'Tap to add a meal'
      : 'You will not be charged';
  return {
    thumbnailUrl: null,
    placeholderIcon: icon,
    title,
    subtitle: order ? skippedSubtitle : 'Check back soon',
  };
}

export function DayRow({ day: { date, order } }: { day: Day }): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  return (
    <DishSummaryRow
      {...getSummaryProps(order)}
      badge={order && <OrderStateBadge state={order.state} />}
      leading={
        <View style={styles.date}>
          <AppText variant="caption" color="textSecondary">
            {formatLocalDate(date, 'shortWeekday')}
          </AppText>
          <AppText variant="heading">
            {formatLocalDate(date, 'dayOfMonth')}
          </AppText>
        </View>
      }
      trailing={<Icon name="chevron-right" color="textSecondary" />}
      onPress={() => navigation.navigate('Day', { date })}
    />
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 30, alignItems: 'center' },
});

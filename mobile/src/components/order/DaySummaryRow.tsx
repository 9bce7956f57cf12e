import type { Day, Order } from '@noonplate/contracts';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { ADDRESS_LABEL_NAMES } from '@/constants/labels';
import { formatLocalDate } from '@/utils/localDate';
import { formatCents } from '@/utils/money';
import { isSkippedOrCancelled } from '@/utils/orderState';
import { formatCount } from '@/utils/text';
import { getNoMealLabel, UNPLANNED_LABEL } from './noMealLabels';

type SummaryProps = ComponentProps<typeof DishSummaryRow>;

/** A street or a quantity leaves no room for the address on the price's line. */
function formatOrderDetails({
  address,
  quantity,
  subtotalCents,
}: Order): Pick<SummaryProps, 'caption' | 'subtitle'> {
  const price = formatCents(subtotalCents);
  const addressName =
    address.label === 'other'
      ? address.street
      : ADDRESS_LABEL_NAMES[address.label];
  if (quantity > 1) {
    return {
      caption: addressName,
      subtitle: `${formatCount(quantity, 'meal')} · ${price}`,
    };
  }
  return address.label === 'other'
    ? { caption: addressName, subtitle: price }
    : { subtitle: `${addressName} · ${price}` };
}

function getSummaryProps(order: Order | null): SummaryProps {
  if (order?.dish && !isSkippedOrCancelled(order)) {
    return {
      thumbnailUrl: order.dish.thumbnailUrl,
      title: order.dish.name,
      ...formatOrderDetails(order),
    };
  }
  const { icon, title } = order ? getNoMealLabel(order) : UNPLANNED_LABEL;
  const skippedSubtitle =
    order?.skipReason === 'day_off' || order?.hasAvailableDish
      ? 'Tap to add a meal'
      : 'No charge';
  return {
    thumbnailUrl: null,
    placeholderIcon: icon,
    title,
    subtitle: order ? skippedSubtitle : 'Check back soon',
  };
}

export function DaySummaryRow({
  day: { date, order },
  ...rowProps
}: { day: Day } & Partial<SummaryProps>): ReactElement {
  return (
    <DishSummaryRow
      {...getSummaryProps(order)}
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
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 30, alignItems: 'center' },
});

import type { Day } from '@noonplate/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Icon } from '@/components/base/Icon';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { DaySummaryRow } from './DaySummaryRow';
import { OrderStateBadge } from './OrderStateBadge';

export function DayRow({ day }: { day: Day }): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  return (
    <DaySummaryRow
      day={day}
      badge={day.order && <OrderStateBadge state={day.order.state} />}
      trailing={<Icon name="chevron-right" color="textSecondary" />}
      onPress={() => navigation.navigate('Day', { date: day.date })}
    />
  );
}

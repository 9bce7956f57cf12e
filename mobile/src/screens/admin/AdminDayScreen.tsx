import type { AdminOrderFilter } from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { DispatchOrderList } from '@/components/dispatch/DispatchOrderList';
import { ChipRow } from '@/components/forms/ChipRow';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import type { AdminScreenProps } from '@/navigation/adminRoutes';
import { formatLocalDate } from '@/utils/localDate';

const FILTER_CHIPS = [
  { value: undefined, label: 'All' },
  { value: 'failed', label: 'Failed' },
  { value: 'refunded', label: 'Refunded' },
  { value: 'complaint', label: 'Complaints' },
] as const;

export function AdminDayScreen({
  navigation,
  route,
}: AdminScreenProps<'AdminDay'>): ReactElement {
  const { metroId, date } = route.params;
  const [filter, setFilter] = useState<AdminOrderFilter>();
  return (
    <StackScreenLayout isScrollable={false} title={formatLocalDate(date)}>
      <ChipRow label="Show">
        {FILTER_CHIPS.map(({ value, label }) => (
          <ChoiceChip
            key={label}
            role="radio"
            label={label}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipRow>
      <DispatchOrderList
        metroId={metroId}
        query={{ date, filter }}
        onOpenOrder={orderId => navigation.navigate('AdminOrder', { orderId })}
      />
    </StackScreenLayout>
  );
}

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { CourierCard } from '@/components/dispatch/CourierCard';
import { DispatchOrderList } from '@/components/dispatch/DispatchOrderList';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { SearchField } from '@/components/forms/SearchField';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ChipRow } from '@/components/overview/ChipRow';
import { MetroLayout } from '@/components/overview/MetroLayout';
import { QueryScrollView } from '@/components/overview/QueryScrollView';
import { useDispatchSummary } from '@/hooks/useDispatch';
import type { AdminTabScreenProps } from '@/navigation/adminRoutes';
import { spacing } from '@/theme';

type DispatchScreenProps = AdminTabScreenProps<'Dispatch'>;

const SEARCH_DEBOUNCE_MS = 250;

function MetroDispatch({
  metroId,
  navigation,
  route,
}: DispatchScreenProps & { metroId: string }): ReactElement {
  const filter = route.params?.filter;
  const summaryQuery = useDispatchSummary(metroId);
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const chips = [
    { value: undefined, label: 'Couriers', count: undefined },
    {
      value: 'unassigned',
      label: 'Unassigned',
      count: summaryQuery.data?.unassignedCount,
    },
    { value: 'late', label: 'Late', count: summaryQuery.data?.lateCount },
  ] as const;

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Order code or customer"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {!search && (
        <ChipRow label="Show">
          {chips.map(({ value, label, count }) => (
            <ChoiceChip
              key={label}
              role="radio"
              label={
                count ? `${label} ${count.toLocaleString('en-US')}` : label
              }
              isSelected={value === filter}
              onPress={() => navigation.setParams({ filter: value })}
            />
          ))}
        </ChipRow>
      )}
      {search || filter ? (
        <DispatchOrderList
          metroId={metroId}
          query={search ? { search } : { filter }}
          onOpenOrder={orderId =>
            navigation.navigate('AdminOrder', { orderId })
          }
        />
      ) : (
        <QueryScrollView query={summaryQuery}>
          {({ couriers }) =>
            couriers.length === 0 ? (
              <EmptyView
                icon="truck"
                title="No couriers yet"
                message="Invite a courier to deliver this metro's orders."
                action={{
                  label: 'Go to Manage',
                  onPress: () => navigation.navigate('Manage'),
                }}
              />
            ) : (
              couriers.map(courier => (
                <CourierCard
                  key={courier.id}
                  courier={courier}
                  onOpenRun={() =>
                    navigation.navigate('AdminRun', {
                      courierId: courier.id,
                      courierName: courier.name,
                    })
                  }
                />
              ))
            )
          }
        </QueryScrollView>
      )}
    </>
  );
}

export function DispatchScreen({
  navigation,
  route,
}: DispatchScreenProps): ReactElement {
  return (
    <MetroLayout
      header={<ScreenHeader title="Dispatch" />}
      onCreateMetro={() =>
        navigation.navigate('ManageStack', { screen: 'NewMetro' })
      }>
      {metroId => (
        <MetroDispatch
          // Clears the search when another screen selects a filter.
          key={route.params?.filter}
          metroId={metroId}
          navigation={navigation}
          route={route}
        />
      )}
    </MetroLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

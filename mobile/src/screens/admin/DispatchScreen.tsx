import type { Metro } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CourierCard } from '@/components/dispatch/CourierCard';
import { DispatchOrderList } from '@/components/dispatch/DispatchOrderList';
import { StopDeliveriesButton } from '@/components/dispatch/StopDeliveriesButton';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ChipRow } from '@/components/forms/ChipRow';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { SearchField } from '@/components/forms/SearchField';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { MetroLayout } from '@/components/overview/MetroLayout';
import { QueryScrollView } from '@/components/overview/QueryScrollView';
import { useDispatchSummary } from '@/hooks/useDispatch';
import { useSearchText } from '@/hooks/useSearchText';
import type { AdminTabScreenProps } from '@/navigation/adminRoutes';
import { spacing } from '@/theme';

type DispatchScreenProps = AdminTabScreenProps<'Dispatch'>;

function MetroDispatch({
  metro,
  navigation,
  route,
}: DispatchScreenProps & { metro: Metro }): ReactElement {
  const metroId = metro.id;
  const filter = route.params?.filter;
  const summaryQuery = useDispatchSummary(metroId);
  const { search, fieldProps } = useSearchText(route.params);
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
        <SearchField label="Order code or customer" {...fieldProps} />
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
          {({ couriers, undeliveredCount }) => (
            <>
              {couriers.length === 0 ? (
                <EmptyView
                  icon="truck"
                  title="No couriers yet"
                  message="This metro's orders need someone to deliver them."
                  action={{
                    label: 'Invite a courier',
                    onPress: () =>
                      navigation.navigate('ManageStack', {
                        screen: 'InviteStaff',
                        params: { role: 'courier', metroId },
                      }),
                  }}
                />
              ) : (
                couriers.map(courier => (
                  <CourierCard
                    key={courier.id}
                    metroId={metroId}
                    courier={courier}
                    onOpenRun={() =>
                      navigation.navigate('AdminRun', {
                        metroId,
                        courier: { id: courier.id, name: courier.name },
                      })
                    }
                  />
                ))
              )}
              <StopDeliveriesButton
                metro={metro}
                undeliveredCount={undeliveredCount}
              />
            </>
          )}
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
      {metro => (
        <MetroDispatch metro={metro} navigation={navigation} route={route} />
      )}
    </MetroLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

import type { Metro } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TitledSection } from '@/components/layout/TitledSection';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { OrderStateBadge } from '@/components/order/OrderStateBadge';
import { AttentionList } from '@/components/overview/AttentionList';
import { MetroLayout } from '@/components/overview/MetroLayout';
import { OrderChart } from '@/components/overview/OrderChart';
import { QueryScrollView } from '@/components/overview/QueryScrollView';
import { TotalTiles } from '@/components/overview/TotalTiles';
import { WeekTotals } from '@/components/overview/WeekTotals';
import { ADMIN_STATE_LABELS } from '@/constants/dispatchLabels';
import { useOverview } from '@/hooks/useOverview';
import type { AdminTabScreenProps } from '@/navigation/adminRoutes';
import { spacing } from '@/theme';

type Navigation = AdminTabScreenProps<'Overview'>['navigation'];

function MetroOverview({
  metro,
  navigation,
}: {
  metro: Metro;
  navigation: Navigation;
}): ReactElement {
  const overviewQuery = useOverview(metro.id);
  return (
    <QueryScrollView query={overviewQuery}>
      {overview => (
        <>
          <AttentionList
            metro={metro}
            overview={overview}
            navigation={navigation}
          />
          <TitledSection title={`Today in ${metro.name}`} gap={spacing.gutter}>
            <TotalTiles days={overview.days.slice(-1)} />
            <View style={styles.states}>
              {overview.stateCounts.map(({ state, orderCount }) => (
                <OrderStateBadge
                  key={state}
                  state={state}
                  label={`${orderCount.toLocaleString('en-US')} ${ADMIN_STATE_LABELS[state].toLowerCase()}`}
                />
              ))}
            </View>
          </TitledSection>
          <TitledSection title="Orders by day">
            <OrderChart
              days={overview.days}
              onOpenDate={date =>
                navigation.navigate('AdminDay', { metroId: metro.id, date })
              }
            />
          </TitledSection>
          <WeekTotals days={overview.days} />
        </>
      )}
    </QueryScrollView>
  );
}

export function OverviewScreen({
  navigation,
}: AdminTabScreenProps<'Overview'>): ReactElement {
  return (
    <MetroLayout
      header={
        <ScreenHeader
          title="Overview"
          trailing={
            <NotificationBell
              onPress={() => navigation.navigate('Notifications')}
            />
          }
        />
      }
      onCreateMetro={() =>
        navigation.navigate('ManageStack', { screen: 'NewMetro' })
      }>
      {metro => <MetroOverview metro={metro} navigation={navigation} />}
    </MetroLayout>
  );
}

const styles = StyleSheet.create({
  states: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

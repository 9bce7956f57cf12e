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
import { ADMIN_STATE_LABELS } from '@/constants/dispatchLabels';
import { useOverview } from '@/hooks/useOverview';
import type { AdminTabScreenProps } from '@/navigation/adminRoutes';
import { spacing } from '@/theme';

type Navigation = AdminTabScreenProps<'Overview'>['navigation'];

function MetroOverview({
  metroId,
  navigation,
}: {
  metroId: string;
  navigation: Navigation;
}): ReactElement {
  const overviewQuery = useOverview(metroId);
  return (
    <QueryScrollView query={overviewQuery}>
      {overview => (
        <>
          <AttentionList
            metroId={metroId}
            overview={overview}
            navigation={navigation}
          />
          <TitledSection title="Today" gap={spacing.gutter}>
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
          <TitledSection
            title={`Last ${overview.days.length} days`}
            gap={spacing.sm}>
            <OrderChart days={overview.days} />
            <TotalTiles days={overview.days} />
          </TitledSection>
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
      {metro => <MetroOverview metroId={metro.id} navigation={navigation} />}
    </MetroLayout>
  );
}

const styles = StyleSheet.create({
  states: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

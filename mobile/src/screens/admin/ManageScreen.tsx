import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { SettingsRow } from '@/components/base/SettingsRow';
import { QueryView } from '@/components/feedback/QueryView';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { TitledSection } from '@/components/layout/TitledSection';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useMetros } from '@/hooks/useMetros';
import type { AdminTabScreenProps } from '@/navigation/adminRoutes';
import { formatTimeWindow } from '@/utils/localTime';
import { formatCount } from '@/utils/text';

const BUSINESS_ROWS = [
  {
    screen: 'Staff',
    icon: 'users',
    title: 'Staff',
    subtitle: 'Chefs, couriers and admins',
  },
  {
    screen: 'WaitlistDemand',
    icon: 'trending-up',
    title: 'Waitlist',
    subtitle: 'Where people want Noonplate next',
  },
  {
    screen: 'AdminLog',
    icon: 'file-text',
    title: 'Audit log',
    subtitle: 'What each admin did, and when',
  },
] as const;

export function ManageScreen({
  navigation,
}: AdminTabScreenProps<'Manage'>): ReactElement {
  const query = useMetros();
  const openNewMetro = (): void =>
    navigation.navigate('ManageStack', { screen: 'NewMetro' });

  return (
    <ScreenLayout
      header={<ScreenHeader title="Manage" />}
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {metros => (
          <>
            <TitledSection title="Business">
              {BUSINESS_ROWS.map(({ screen, ...rowProps }) => (
                <SettingsRow
                  key={screen}
                  {...rowProps}
                  onPress={() => navigation.navigate('ManageStack', { screen })}
                />
              ))}
            </TitledSection>
            <TitledSection
              title="Metros"
              action={{ label: 'New metro', onPress: openNewMetro }}>
              {metros.length === 0 && (
                <SettingsRow
                  icon="plus"
                  title="Open your first metro"
                  subtitle="Start from your kitchen's ZIP code, then invite a chef and a courier"
                  onPress={openNewMetro}
                />
              )}
              {metros.map(metro => (
                <SettingsRow
                  key={metro.id}
                  icon="map"
                  title={metro.name}
                  subtitle={`${formatCount(metro.zipCount, 'ZIP code')} · ${formatTimeWindow(metro.deliveryStart, metro.deliveryEnd)}`}
                  trailing={
                    metro.isActive ? undefined : (
                      <Badge label="Inactive" tone="warning" />
                    )
                  }
                  onPress={() =>
                    navigation.navigate('ManageStack', {
                      screen: 'Metro',
                      params: { metroId: metro.id },
                    })
                  }
                />
              ))}
            </TitledSection>
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

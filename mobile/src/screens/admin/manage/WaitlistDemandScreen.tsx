import type { WaitlistDemand } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { SettingsRow } from '@/components/base/SettingsRow';
import { EmptyView } from '@/components/feedback/EmptyView';
import { PagedList } from '@/components/layout/PagedList';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { WaitlistedZipSheet } from '@/components/manage/WaitlistedZipSheet';
import { useWaitlistDemand } from '@/hooks/useMetros';
import type { ManageScreenProps } from '@/navigation/manageRoutes';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

function describeDemand({
  waitingCount,
  nearestMetro,
}: WaitlistDemand): string {
  const peopleText = formatCount(waitingCount, 'person', 'people');
  return nearestMetro
    ? `${peopleText} · ${formatCount(nearestMetro.distanceMiles, 'mile')} from ${nearestMetro.name}`
    : peopleText;
}

export function WaitlistDemandScreen({
  navigation,
}: ManageScreenProps<'WaitlistDemand'>): ReactElement {
  const query = useWaitlistDemand();
  const [selectedDemand, setSelectedDemand] = useState<WaitlistDemand>();
  return (
    <StackScreenLayout isScrollable={false} title="Waitlist">
      <PagedList<WaitlistDemand>
        query={query}
        gap={0}
        getItemKey={demand => demand.zip}
        header={
          query.data?.length ? (
            <AppText color="textSecondary" style={styles.header}>
              Choose a ZIP code to start delivering there. Everyone waiting gets
              one email.
            </AppText>
          ) : undefined
        }
        renderItem={demand => (
          <SettingsRow
            icon="map-pin"
            title={`${demand.zip} · ${demand.locationName ?? 'Not a US ZIP code'}`}
            subtitle={describeDemand(demand)}
            onPress={
              demand.locationName ? () => setSelectedDemand(demand) : undefined
            }
          />
        )}
        emptyView={
          <EmptyView
            icon="trending-up"
            title="Nobody is waiting"
            message="People outside your metros can leave their email. Their ZIP codes show up here, busiest first."
          />
        }
      />
      {selectedDemand && (
        <WaitlistedZipSheet
          demand={selectedDemand}
          navigation={navigation}
          onClose={() => setSelectedDemand(undefined)}
        />
      )}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });

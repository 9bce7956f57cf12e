import type { WaitlistDemand } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { SettingsRow } from '@/components/base/SettingsRow';
import { EmptyView } from '@/components/feedback/EmptyView';
import { PagedList } from '@/components/layout/PagedList';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { useWaitlistDemand } from '@/hooks/useMetros';
import { formatCount } from '@/utils/text';

export function WaitlistDemandScreen(): ReactElement {
  const query = useWaitlistDemand();
  return (
    <StackScreenLayout isScrollable={false} title="Waitlist">
      <PagedList<WaitlistDemand>
        query={query}
        gap={0}
        getItemKey={demand => demand.zip}
        header={
          query.data?.length ? (
            <AppText color="textSecondary">
              Add a ZIP code to a metro, and everyone waiting there gets one
              email.
            </AppText>
          ) : undefined
        }
        renderItem={({ zip, locationName, waitingCount }) => (
          <SettingsRow
            icon="map-pin"
            title={zip}
            subtitle={locationName ?? 'Not a US ZIP code'}
            trailing={
              <AppText variant="bodyStrong">
                {formatCount(waitingCount, 'person', 'people')}
              </AppText>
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
    </StackScreenLayout>
  );
}

import type { MetroDetail } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { SettingsRow } from '@/components/base/SettingsRow';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { TitledSection } from '@/components/layout/TitledSection';
import { ZipGroups } from '@/components/manage/ZipGroups';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMetro, useSetMetroActive } from '@/hooks/useMetros';
import type { ManageScreenProps } from '@/navigation/manageRoutes';
import { formatTimeWindow } from '@/utils/localTime';
import { describeOpening, describeSuspension } from '@/utils/serviceEffects';
import { formatCount } from '@/utils/text';

function ActivationRow({ metro }: { metro: MetroDetail }): ReactElement {
  const setActive = useSetMetroActive(metro.id);
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const verb = metro.isActive ? 'Deactivate' : 'Reactivate';

  function closeSheet(): void {
    setIsConfirming(false);
    setActive.reset();
  }

  return (
    <>
      <SettingsRow
        icon="power"
        title={`${verb} metro`}
        subtitle={`${metro.isActive ? 'Stop' : 'Restart'} sign-ups and deliveries`}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        requiresConnection
        isVisible={isConfirming}
        title={`${verb} ${metro.name}?`}
        message={
          metro.isActive
            ? describeSuspension(metro.customerCount)
            : `Service returns for ${formatCount(metro.customerCount, 'customer')}. Paused deliveries stay paused until each customer resumes. ${describeOpening(metro.waitingCount)}`
        }
        confirmLabel={verb}
        cancelLabel="Not now"
        isLoading={setActive.isPending}
        error={setActive.error}
        onConfirm={() =>
          setActive.mutate(!metro.isActive, { onSuccess: closeSheet })
        }
        onClose={closeSheet}
      />
    </>
  );
}

export function MetroScreen({
  navigation,
  route,
}: ManageScreenProps<'Metro'>): ReactElement {
  const { metroId } = route.params;
  const query = useMetro(metroId);
  return (
    <StackScreenLayout
      title={query.data?.name ?? 'Metro'}
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {metro => (
          <>
            <Card variant="filled" padding="compact">
              <SettingsRow
                icon="map"
                title={formatCount(metro.customerCount, 'customer')}
                subtitle={`Kitchen in ${metro.kitchenZip}`}
                trailing={
                  metro.isActive ? (
                    <Badge label="Active" tone="success" />
                  ) : (
                    <Badge label="Inactive" tone="warning" />
                  )
                }
              />
            </Card>
            <TitledSection title="Service">
              <SettingsRow
                icon="clock"
                title="Name and hours"
                subtitle={`Delivers ${formatTimeWindow(metro.deliveryStart, metro.deliveryEnd)}`}
                onPress={() => navigation.navigate('EditMetro', { metro })}
              />
              <SettingsRow
                icon="plus"
                title="Add ZIP codes"
                subtitle="Type them or paste a list"
                onPress={() =>
                  navigation.navigate('ZipList', { metroId, change: 'add' })
                }
              />
              <SettingsRow
                icon="minus"
                title="Remove ZIP codes"
                subtitle="Stop delivering to an area"
                onPress={() =>
                  navigation.navigate('ZipList', { metroId, change: 'remove' })
                }
              />
              {/* The key closes an open confirmation when the state changes, so that its meaning cannot invert. */}
              <ActivationRow key={String(metro.isActive)} metro={metro} />
            </TitledSection>
            <TitledSection title={formatCount(metro.zipCount, 'ZIP code')}>
              {metro.zipCount > 0 ? (
                <ZipGroups zips={metro.zips} />
              ) : (
                <Notice message="Add ZIP codes so that customers can sign up." />
              )}
            </TitledSection>
          </>
        )}
      </QueryView>
    </StackScreenLayout>
  );
}

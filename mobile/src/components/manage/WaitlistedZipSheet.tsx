import type { WaitlistDemand } from '@noonplate/contracts';
import { LIMITS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SettingsRow } from '@/components/base/SettingsRow';
import { ModalSheet } from '@/components/modals/ModalSheet';
import type { ManageScreenProps } from '@/navigation/manageRoutes';
import { formatCount } from '@/utils/text';

interface WaitlistedZipSheetProps {
  demand: WaitlistDemand;
  navigation: ManageScreenProps<'WaitlistDemand'>['navigation'];
  onClose: () => void;
}

export function WaitlistedZipSheet({
  demand: { zip, locationName, nearestMetro },
  navigation,
  onClose,
}: WaitlistedZipSheetProps): ReactElement {
  return (
    <ModalSheet
      isVisible
      title={`Deliver to ${zip}`}
      subtitle={locationName ?? undefined}
      onClose={onClose}>
      <View>
        {nearestMetro && (
          <SettingsRow
            icon="plus"
            title={`Add to ${nearestMetro.name}`}
            subtitle={`${formatCount(nearestMetro.distanceMiles, 'mile')} from its kitchen`}
            onPress={() => {
              onClose();
              navigation.navigate('ZipList', {
                metroId: nearestMetro.id,
                change: 'add',
                initialText: zip,
              });
            }}
          />
        )}
        <SettingsRow
          icon="map"
          title="Open a metro there"
          subtitle={
            nearestMetro
              ? 'With its own kitchen and team'
              : `No kitchen is within ${LIMITS.radiusMiles.max} miles`
          }
          onPress={() => {
            onClose();
            navigation.navigate('NewMetro', { kitchenZip: zip });
          }}
        />
      </View>
    </ModalSheet>
  );
}

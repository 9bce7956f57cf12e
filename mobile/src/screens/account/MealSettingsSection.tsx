import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SettingsRow } from '@/components/base/SettingsRow';
import { PartialErrorNotice } from '@/components/feedback/PartialErrorNotice';
import { TitledSection } from '@/components/layout/TitledSection';
import { useAddresses } from '@/hooks/useAddresses';
import { useFavorites } from '@/hooks/useFavorites';
import { usePreferences } from '@/hooks/usePreferences';
import { useSchedule } from '@/hooks/useSchedule';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import {
  summarizeAddresses,
  summarizeDeliveryDays,
  summarizePreferences,
} from '@/utils/accountSummaries';
import { formatCount } from '@/utils/text';

export function MealSettingsSection(): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  const queries = [
    usePreferences(),
    useSchedule(),
    useAddresses(),
    useFavorites(),
  ] as const;
  const [
    { data: preferences },
    { data: schedule },
    { data: addresses },
    { data: favorites },
  ] = queries;

  return (
    <TitledSection title="Meals">
      <PartialErrorNotice
        queries={queries}
        message="We couldn't load your meal settings."
      />
      <SettingsRow
        icon="shield"
        title="Diet and allergies"
        subtitle={preferences ? summarizePreferences(preferences) : undefined}
        onPress={() => navigation.navigate('Preferences')}
      />
      <SettingsRow
        icon="calendar"
        title="Delivery days"
        subtitle={schedule && summarizeDeliveryDays(schedule)}
        onPress={() => navigation.navigate('DeliveryDays')}
      />
      <SettingsRow
        icon="map-pin"
        title="Addresses"
        subtitle={addresses && summarizeAddresses(addresses)}
        onPress={() => navigation.navigate('Addresses')}
      />
      <SettingsRow
        icon="heart"
        title="Favorites"
        subtitle={
          favorites &&
          (favorites.length > 0
            ? formatCount(favorites.length, 'meal')
            : 'None yet')
        }
        onPress={() => navigation.navigate('Favorites')}
      />
    </TitledSection>
  );
}

import type { NamedZip } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { spacing } from '@/theme';

/** Lists ZIPs by city. */
export function ZipGroups({ zips }: { zips: NamedZip[] }): ReactElement {
  const locationNames = [
    ...new Set(zips.map(item => item.locationName)),
  ].sort();
  return (
    <Card padding="compact">
      <View style={styles.groups}>
        {locationNames.map(locationName => (
          <View key={locationName ?? ''}>
            <AppText variant="bodyStrong">{locationName}</AppText>
            <AppText selectable color="textSecondary">
              {zips
                .filter(item => item.locationName === locationName)
                .map(item => item.zip)
                .join(', ')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ groups: { gap: spacing.gutter } });

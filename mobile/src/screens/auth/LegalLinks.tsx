import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextAction } from '@/components/base/TextAction';
import { useLegalLinks } from '@/hooks/useServerConfig';
import { spacing } from '@/theme';
import { openWebPage } from '@/utils/externalUrls';

export function LegalLinks(): ReactNode {
  const legalLinks = useLegalLinks();
  return (
    legalLinks.length > 0 && (
      <View style={styles.row}>
        {legalLinks.map(({ title, url }) => (
          <TextAction
            key={title}
            label={title}
            color="textSecondary"
            onPress={() => openWebPage(url)}
          />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the links' touch targets, and fit both on one line at a width of 320.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    margin: -spacing.sm,
  },
});

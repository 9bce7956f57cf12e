import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { Logo } from '@/components/base/Logo';
import { SettingsRow } from '@/components/base/SettingsRow';
import { PartialErrorNotice } from '@/components/feedback/PartialErrorNotice';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { TitledSection } from '@/components/layout/TitledSection';
import { useLegalLinks, useServerConfig } from '@/hooks/useServerConfig';
import { spacing } from '@/theme';
import { openWebPage } from '@/utils/externalUrls';
import { version } from '../../../package.json';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  url: string;
}

const CREDITS: LinkRowProps[] = [
  {
    icon: 'map-pin',
    title: 'GeoNames',
    subtitle: 'ZIP code locations · CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    icon: 'globe',
    title: '© OpenStreetMap contributors',
    subtitle: 'Time zone boundaries · ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'type',
    title: 'Inter',
    subtitle: 'Typeface · SIL Open Font License',
    url: 'https://rsms.me/inter',
  },
  {
    icon: 'feather',
    title: 'Feather',
    subtitle: 'Icons · MIT License',
    url: 'https://feathericons.com',
  },
  {
    icon: 'image',
    title: 'Fluent Emoji by Microsoft',
    subtitle: 'Food illustrations · MIT License',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
];

function LinkRow({ url, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <SettingsRow
      {...rowProps}
      trailing={<Icon name="external-link" color="textSecondary" />}
      onPress={() => openWebPage(url)}
    />
  );
}

export function AboutScreen(): ReactElement {
  const configQuery = useServerConfig();
  const legalLinks = useLegalLinks();

  return (
    <StackScreenLayout title="About" onRefresh={configQuery.refetch}>
      <View style={styles.brand}>
        <Logo size="large" />
        <AppText color="textSecondary">Version {version}</AppText>
      </View>
      <PartialErrorNotice
        queries={[configQuery]}
        message="We couldn't load the terms and privacy policy."
      />
      {legalLinks.length > 0 && (
        <TitledSection title="Legal">
          {legalLinks.map(link => (
            <LinkRow key={link.title} icon="file-text" {...link} />
          ))}
        </TitledSection>
      )}
      <TitledSection title="Credits">
        {CREDITS.map(credit => (
          <LinkRow key={credit.url} {...credit} />
        ))}
      </TitledSection>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});

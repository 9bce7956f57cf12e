import type { Overview } from '@noonplate/contracts';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { SettingsRow } from '@/components/base/SettingsRow';
import { Notice } from '@/components/feedback/Notice';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { spacing } from '@/theme';
import { openExternalUrl } from '@/utils/externalUrls';
import { formatLocalDate } from '@/utils/localDate';

interface AttentionSheetProps {
  overview: Overview;
  onClose: () => void;
}

/** "lock-orders" becomes "Lock orders". */
function formatJobName(name: string): string {
  return (
    name.charAt(0).toUpperCase() +
    name.slice(1).replace(/-/g, ' ').replace('sms', 'texts')
  );
}

export function LateJobsSheet({
  overview,
  onClose,
}: AttentionSheetProps): ReactElement {
  return (
    <ModalSheet isVisible title="Late background jobs" onClose={onClose}>
      <Notice
        tone="warning"
        message="Ask whoever runs the server to check the worker's log and restart it. Jobs then catch up by themselves."
      />
      {overview.attention.lateJobs.map(({ name, lagSeconds }) => (
        <View key={name} style={styles.job}>
          <AppText variant="label">{formatJobName(name)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {lagSeconds === null
              ? "Hasn't run yet"
              : `${formatDistanceStrict(lagSeconds * 1000, 0)} late`}
          </AppText>
        </View>
      ))}
    </ModalSheet>
  );
}

export function MissingMenusSheet({
  overview,
  onClose,
}: AttentionSheetProps): ReactElement {
  const dateList = overview.attention.missingMenuDates
    .map(date => formatLocalDate(date, 'monthDay'))
    .join(', ');
  const subject = encodeURIComponent(`Please publish the menu for ${dateList}`);
  return (
    <ModalSheet isVisible title="Missing menus" onClose={onClose}>
      <Notice
        tone="warning"
        title={dateList}
        message="No meals are planned until a chef publishes the menu."
      />
      {overview.chefs.map(({ name, email }) => (
        <SettingsRow
          key={email}
          icon="mail"
          title={`Email ${name}`}
          subtitle={email}
          onPress={() =>
            openExternalUrl(
              `mailto:${encodeURIComponent(email)}?subject=${subject}`,
              "We couldn't open a mail app on this phone.",
            )
          }
        />
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  job: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

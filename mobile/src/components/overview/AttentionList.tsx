import type { Overview } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/base/Card';
import { SettingsRow } from '@/components/base/SettingsRow';
import { Notice } from '@/components/feedback/Notice';
import { TitledSection } from '@/components/layout/TitledSection';
import type { AdminTabScreenProps } from '@/navigation/adminRoutes';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';
import { LateJobsSheet, MissingMenusSheet } from './AttentionSheets';

interface AttentionListProps {
  metroId: string;
  overview: Overview;
  navigation: AdminTabScreenProps<'Overview'>['navigation'];
}

export function AttentionList({
  metroId,
  overview,
  navigation,
}: AttentionListProps): ReactElement {
  const { attention, chefs } = overview;
  const [sheetName, setSheetName] = useState<'jobs' | 'menus'>();
  const openInbox = (): void =>
    navigation.navigate('Support', { status: 'waiting' });
  const rows = (
    [
      {
        count: attention.urgentThreadCount,
        noun: 'urgent conversation',
        icon: 'alert-triangle',
        subtitle: 'Possible allergic reaction',
        onPress: openInbox,
      },
      {
        count: attention.lateJobs.length,
        noun: 'late background job',
        icon: 'activity',
        subtitle: 'Charges, runs or messages may be waiting',
        onPress: () => setSheetName('jobs'),
      },
      {
        count: attention.unassignedCount,
        noun: 'unassigned order',
        icon: 'package',
        subtitle: 'Put a courier on duty',
        onPress: () =>
          navigation.navigate('Dispatch', { filter: 'unassigned' }),
      },
      {
        count: attention.lateCount,
        noun: 'late order',
        icon: 'clock',
        subtitle: 'Reassign or refund',
        onPress: () => navigation.navigate('Dispatch', { filter: 'late' }),
      },
      {
        count: attention.unknownPaymentCount,
        noun: 'unconfirmed payment',
        icon: 'credit-card',
        subtitle: "The card processor hasn't answered",
        onPress: () => navigation.navigate('UnknownPayments'),
      },
      {
        count: attention.nonUrgentThreadCount,
        noun: 'waiting conversation',
        icon: 'message-circle',
        subtitle: 'Reply in Support',
        onPress: openInbox,
      },
      {
        count: attention.missingMenuDates.length,
        noun: 'missing menu',
        icon: 'calendar',
        subtitle:
          chefs.length > 0 ? 'Remind a chef to publish' : 'Invite a chef first',
        onPress: () =>
          chefs.length > 0
            ? setSheetName('menus')
            : navigation.navigate('ManageStack', {
                screen: 'InviteStaff',
                params: { role: 'chef', metroId },
              }),
      },
      {
        count: attention.undeliverableMessageCount,
        noun: 'unsent message',
        icon: 'mail',
        subtitle: 'Retry or discard',
        onPress: () => navigation.navigate('UndeliverableMessages'),
      },
      {
        count: attention.manualRefundCount,
        noun: 'unpaid refund',
        icon: 'dollar-sign',
        subtitle: 'Pay by hand, then mark as paid',
        onPress: () => navigation.navigate('ManualRefunds'),
      },
    ] as const
  ).filter(row => row.count > 0);
  const sheetProps = { overview, onClose: () => setSheetName(undefined) };

  return (
    <>
      {rows.length === 0 ? (
        <Notice tone="success" message="Nothing needs your attention." />
      ) : (
        <TitledSection title="Needs attention">
          <Card variant="highlighted" padding="none">
            <View style={styles.rows}>
              {rows.map(({ count, noun, ...rowProps }) => (
                <SettingsRow
                  key={noun}
                  title={formatCount(count, noun)}
                  {...rowProps}
                />
              ))}
            </View>
          </Card>
        </TitledSection>
      )}
      {sheetName === 'jobs' && <LateJobsSheet {...sheetProps} />}
      {sheetName === 'menus' && <MissingMenusSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});

import type { AdminOrder } from '@noonplate/contracts';
import { DISPATCH_REPLY_TEXTS } from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { TextAction } from '@/components/base/TextAction';
import { DELIVERY_PROBLEM_LABELS } from '@/constants/courierLabels';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';
import { formatLocalTime } from '@/utils/localTime';
import { startPhoneCall } from '@/utils/phoneCalls';
import { EndDutySheet } from './EndDutySheet';
import { ReplySheet } from './ReplySheet';

export function CourierReports({ order }: { order: AdminOrder }): ReactElement {
  const { reports, canReply, courierId, courierName, courierPhone } = order;
  const isOnline = useIsOnline();
  const [isReplying, setIsReplying] = useState(false);
  // A handover changes the order's courier while its sheet is open.
  const [sourceCourier, setSourceCourier] = useState<{
    id: string;
    name: string;
  }>();
  const latestReport = reports.at(-1);
  return (
    <Card
      variant={canReply && !latestReport?.reply ? 'highlighted' : undefined}
      padding="compact"
      style={styles.card}>
      {reports.map(report => (
        <View key={report.id} style={styles.report}>
          <AppText variant="caption" color="textSecondary">
            {report.courierName} reported at {formatLocalTime(report.localTime)}
          </AppText>
          <AppText variant="subheading">
            “{DELIVERY_PROBLEM_LABELS[report.problem]}”
          </AppText>
          {report.reply && (
            <AppText>We replied: {DISPATCH_REPLY_TEXTS[report.reply]}</AppText>
          )}
        </View>
      ))}
      {canReply && courierId && !courierPhone && (
        <AppText variant="caption" color="textSecondary">
          You can't call this courier: their account has no phone number.
        </AppText>
      )}
      {canReply && courierId && courierName && (
        <View style={styles.actions}>
          <TextAction
            label="Reply"
            isDisabled={!isOnline}
            onPress={() => setIsReplying(true)}
          />
          {courierPhone && (
            <TextAction
              label="Call courier"
              onPress={() => startPhoneCall(courierPhone)}
            />
          )}
          {latestReport?.problem === 'cannot_continue' && (
            <TextAction
              label="Hand over"
              isDisabled={!isOnline}
              onPress={() =>
                setSourceCourier({ id: courierId, name: courierName })
              }
            />
          )}
        </View>
      )}
      {isReplying && (
        <ReplySheet order={order} onClose={() => setIsReplying(false)} />
      )}
      {sourceCourier && (
        <EndDutySheet
          metroId={order.metroId}
          courier={sourceCourier}
          onClose={() => setSourceCourier(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  report: { gap: spacing.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});

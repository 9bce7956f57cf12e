import type { CourierProgress } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { TextAction } from '@/components/base/TextAction';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { useUpdateCourierDuty } from '@/hooks/useDispatch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast } from '@/store/toasts';
import { spacing } from '@/theme';
import { startPhoneCall } from '@/utils/phoneCalls';
import { EndDutySheet } from './EndDutySheet';

interface CourierCardProps {
  metroId: string;
  courier: CourierProgress;
  onOpenRun: () => void;
}

export function CourierCard({
  metroId,
  courier,
  onOpenRun,
}: CourierCardProps): ReactElement {
  const {
    name,
    phone,
    isInvited,
    isOnDuty,
    orderCount,
    finishedCount,
    lateCount,
    isPickupOverdue,
  } = courier;
  const isOnline = useIsOnline();
  const updateDuty = useUpdateCourierDuty(courier.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const dutyLabel = isOnDuty ? 'On duty' : 'Off duty';
  const statusText = phone ? dutyLabel : `${dutyLabel} · No phone`;

  function toggleDuty(): void {
    if (isOnDuty && finishedCount < orderCount) {
      setIsConfirming(true);
    } else {
      updateDuty.mutate(!isOnDuty, { onError: showErrorToast });
    }
  }

  return (
    <Card padding="none">
      <View style={styles.content}>
        <SwitchRow
          icon="truck"
          title={name}
          subtitle={isInvited ? "Hasn't accepted the invitation" : statusText}
          value={isOnDuty}
          isDisabled={!isOnline || isInvited || updateDuty.isPending}
          onChange={toggleDuty}
        />
        {isPickupOverdue && (
          <View style={styles.pickup}>
            <Badge tone="warning" label="Pickup overdue" />
          </View>
        )}
        {orderCount > 0 && (
          <ProgressBar
            label={`Progress of ${name}`}
            value={finishedCount}
            max={orderCount}
          />
        )}
        {(orderCount > 0 || phone !== null) && (
          <View style={styles.footer}>
            <View style={styles.progress}>
              <AppText color="textSecondary">
                {orderCount > 0
                  ? `${finishedCount} of ${orderCount} done`
                  : 'No orders'}
              </AppText>
              {lateCount > 0 && (
                <Badge tone="error" label={`${lateCount} late`} />
              )}
            </View>
            {phone && (
              <TextAction label="Call" onPress={() => startPhoneCall(phone)} />
            )}
            {orderCount > 0 && (
              <TextAction label="View run" onPress={onOpenRun} />
            )}
          </View>
        )}
      </View>
      {isConfirming && (
        <EndDutySheet
          metroId={metroId}
          courier={courier}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  pickup: { flexDirection: 'row', paddingBottom: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progress: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});

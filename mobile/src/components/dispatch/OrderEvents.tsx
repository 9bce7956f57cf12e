import type { AdminOrder } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { ADMIN_STATE_LABELS } from '@/constants/dispatchLabels';
import { spacing } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';
import { formatLocalTime } from '@/utils/localTime';

export function OrderEvents({ order }: { order: AdminOrder }): ReactElement {
  return (
    <Card>
      <View role="list" aria-label="Timeline" style={styles.events}>
        {order.timeline.map(({ state, date, localTime, actorName }, index) => (
          <View key={index} accessible role="listitem" style={styles.event}>
            <Icon
              name={state === 'failed' ? 'x-circle' : 'check-circle'}
              color={state === 'failed' ? 'error' : 'success'}
            />
            <View style={styles.eventText}>
              <AppText variant="bodyStrong">
                {ADMIN_STATE_LABELS[state]}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {actorName ?? 'Automatic'}
                {date !== order.date && ` · ${formatLocalDate(date, 'short')}`}
              </AppText>
            </View>
            <AppText color="textSecondary">
              {formatLocalTime(localTime)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  events: { gap: spacing.gutter },
  event: { flexDirection: 'row', gap: spacing.gutter },
  eventText: { flex: 1 },
});

import type { Notification } from '@noonplate/contracts';
import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { IconCircle } from '@/components/base/IconCircle';
import { useServerNow } from '@/hooks/useServerNow';
import { colors, radii, spacing } from '@/theme';
import { getKindConfig } from '@/utils/notificationKinds';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

function formatAge(sentAtMs: number, nowMs: number): string {
  return nowMs - sentAtMs < millisecondsInMinute
    ? 'Just now'
    : formatDistanceStrict(sentAtMs, nowMs, {
        addSuffix: true,
        roundingMethod: 'floor',
      });
}

export function NotificationRow({
  notification: { kind, title, text, sentAt, read },
  onPress,
}: NotificationRowProps): ReactElement {
  const { icon, tone } = getKindConfig(kind);
  const nowMs = useServerNow(millisecondsInMinute);
  return (
    <Card padding="compact" onPress={onPress} style={styles.row}>
      <IconCircle icon={icon} color={tone} backgroundColor={`${tone}Tint`} />
      <View style={styles.text}>
        <AppText variant={read ? 'label' : 'bodyStrong'}>{title}</AppText>
        <AppText color={read ? 'textSecondary' : 'text'}>{text}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatAge(Date.parse(sentAt), nowMs)}
        </AppText>
      </View>
      <View style={styles.marker}>
        {!read && <View role="img" aria-label="Unread" style={styles.dot} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gutter },
  text: { flex: 1, gap: spacing.xxs },
  marker: { width: spacing.sm, height: 20, justifyContent: 'center' },
  dot: {
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});

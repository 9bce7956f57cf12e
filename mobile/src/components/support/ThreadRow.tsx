import type { SupportThreadSummary } from '@noonplate/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { IconCircle } from '@/components/base/IconCircle';
import { TOPIC_ICONS } from '@/constants/supportLabels';
import { spacing } from '@/theme';

interface ThreadRowProps {
  thread: SupportThreadSummary;
  title: string;
  subtitle: string;
  badges: ReactNode;
  onPress: () => void;
}

export function ThreadRow({
  thread,
  title,
  subtitle,
  badges,
  onPress,
}: ThreadRowProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconCircle icon={TOPIC_ICONS[thread.topic]} />
      <View style={styles.details}>
        <View>
          <AppText variant="subheading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {thread.orderCode
              ? `${subtitle} · Order ${thread.orderCode}`
              : subtitle}
          </AppText>
        </View>
        <AppText numberOfLines={2}>{thread.lastMessage.text}</AppText>
        <View style={styles.badges}>{badges}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gutter },
  details: { flex: 1, gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

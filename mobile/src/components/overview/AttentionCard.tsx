import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { spacing } from '@/theme';

interface AttentionCardProps {
  title: string;
  message: string;
  /** Selectable, so that a processor's reference can be copied. */
  caption: string;
  /** `TextAction`s. */
  children: ReactNode;
}

export function AttentionCard({
  title,
  message,
  caption,
  children,
}: AttentionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="subheading">{title}</AppText>
      <AppText>{message}</AppText>
      <AppText selectable variant="caption" color="textSecondary">
        {caption}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.lg,
    marginBottom: -spacing.sm,
  },
});

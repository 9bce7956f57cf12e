import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import type { IconName } from '@/components/base/Icon';
import { radii, spacing } from '@/theme';
import { DishPhoto } from './DishPhoto';

interface DishSummaryRowProps {
  thumbnailUrl: string | null;
  placeholderIcon?: IconName;
  title: string;
  /** Shown above the subtitle, truncated to one line. */
  caption?: string;
  subtitle?: string;
  /** Shown under the subtitle. */
  badge?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function DishSummaryRow({
  thumbnailUrl,
  placeholderIcon,
  title,
  caption,
  subtitle,
  badge,
  leading,
  trailing,
  onPress,
}: DishSummaryRowProps): ReactElement {
  return (
    <Card padding="compact" onPress={onPress} style={styles.row}>
      {leading}
      <DishPhoto
        url={thumbnailUrl}
        placeholderIcon={placeholderIcon}
        style={styles.thumbnail}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {!!caption && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </AppText>
        )}
        {!!subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {badge}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  thumbnail: { width: 56, height: 56, borderRadius: radii.tile },
  text: { flex: 1, gap: spacing.xxs },
});

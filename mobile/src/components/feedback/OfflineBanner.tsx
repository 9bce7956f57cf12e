import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { useIsOnline } from '@/hooks/useIsOnline';
import { colors, spacing } from '@/theme';

/** Renders nothing while online. */
export function OfflineBanner({
  message = "You're offline. Reconnect to make changes.",
}: {
  message?: string;
}): ReactNode {
  const isOnline = useIsOnline();
  return (
    !isOnline && (
      <View role="status" aria-live="polite" style={styles.banner}>
        <Icon name="wifi-off" size={16} color="white" />
        <AppText variant="caption" color="white" style={styles.message}>
          {message}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceInverse,
  },
  message: { flex: 1, paddingVertical: spacing.xxs },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { useUnreadCount } from '@/hooks/useNotifications';
import { colors, radii, spacing } from '@/theme';

const MAX_BADGE_COUNT = 9;

export function NotificationBell({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <AppPressable
      aria-label={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : 'Notifications'
      }
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name="bell" size={24} />
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="captionStrong"
            color="white"
            maxFontSizeMultiplier={1.2}>
            {unreadCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : unreadCount}
          </AppText>
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xxs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});

import type { Notification } from '@noonplate/contracts';
import type { Role } from '@noonplate/contracts/constants';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { TextAction } from '@/components/base/TextAction';
import { EmptyView } from '@/components/feedback/EmptyView';
import { PagedList } from '@/components/layout/PagedList';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '@/hooks/useNotifications';
import { openPath } from '@/store/links';
import { showErrorToast } from '@/store/toasts';
import { sizes, spacing } from '@/theme';
import { getNotificationPath } from '@/utils/notificationKinds';

const EMPTY_MESSAGES: Record<Role, string> = {
  customer:
    'Your morning reminder and every order and delivery update will show up here.',
  courier: 'Changes to your run and allergy alerts will show up here.',
  chef: 'Allergy alerts for your kitchen will show up here.',
  admin: 'Urgent support messages and allergy alerts will show up here.',
};

/** `maxId` is the newest listed notification, so that a later one stays unread. */
function UnreadSummary({ maxId }: { maxId: string }): ReactElement {
  const unreadCount = useUnreadCount();
  const isOnline = useIsOnline();
  const { mutate: markRead, isPending } = useMarkNotificationsRead();
  return (
    <View style={styles.summary}>
      <AppText color="textSecondary">
        {unreadCount > 0 ? `${unreadCount} unread` : "You're all caught up"}
      </AppText>
      {unreadCount > 0 && (
        <TextAction
          label="Mark all as read"
          isDisabled={!isOnline || isPending}
          onPress={() => markRead({ maxId }, { onError: showErrorToast })}
        />
      )}
    </View>
  );
}

export function NotificationsScreen(): ReactElement {
  const navigation =
    useNavigation<NavigationProp<{ NotificationSettings: undefined }>>();
  const { role } = useCurrentUser().data;
  const query = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();
  const newestNotification = query.data?.[0];

  function openNotification(notification: Notification): void {
    if (!notification.read) {
      markRead({ id: notification.id });
    }
    openPath(getNotificationPath(notification));
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          title="Notifications"
          onBack={() => navigation.goBack()}
          trailing={
            role === 'customer' && (
              <IconButton
                icon="settings"
                label="Notification settings"
                onPress={() => navigation.navigate('NotificationSettings')}
              />
            )
          }
        />
      }>
      <PagedList<Notification>
        query={query}
        getItemKey={notification => notification.id}
        header={
          newestNotification && <UnreadSummary maxId={newestNotification.id} />
        }
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyView={
          <EmptyView
            icon="bell"
            title="No notifications yet"
            message={EMPTY_MESSAGES[role]}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});

import {
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from '@noonplate/contracts/constants';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/base/AppText';
import type { IconName } from '@/components/base/Icon';
import { SettingsRow } from '@/components/base/SettingsRow';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { TitledSection } from '@/components/layout/TitledSection';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  useNotificationSettings,
  useSetCategoryEnabled,
} from '@/hooks/useNotificationSettings';
import { usePushRegistration } from '@/hooks/usePushNotifications';
import { usePlatform } from '@/platform/PlatformContext';

const CATEGORY_LABELS: Record<
  NotificationCategory,
  { icon: IconName; title: string; subtitle: string }
> = {
  reminders: {
    icon: 'clock',
    title: 'Morning reminder',
    subtitle: 'At 8:30 AM, with your dish and its price',
  },
  orderUpdates: {
    icon: 'shopping-bag',
    title: 'Orders and wallet',
    subtitle:
      'When a meal is paid, cooking, replaced or skipped, or you get coins or top up',
  },
  deliveryUpdates: {
    icon: 'truck',
    title: 'Delivery updates',
    subtitle: "When it's on the way, at your door or can't be delivered",
  },
};

function CategorySwitch({
  category,
  isEnabled,
}: {
  category: NotificationCategory;
  isEnabled: boolean;
}): ReactElement {
  const isOnline = useIsOnline();
  const mutation = useSetCategoryEnabled(category);
  return (
    <SwitchRow
      {...CATEGORY_LABELS[category]}
      value={mutation.isPending ? mutation.variables : isEnabled}
      onChange={value => mutation.mutate(value)}
      isDisabled={!isOnline}
    />
  );
}

function PermissionNotice(): ReactNode {
  const { openSystemSettings } = usePlatform();
  const { data: registration } = usePushRegistration();
  if (!registration || registration.permission === 'granted') {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="bell-off"
        title="Notifications are off on this phone"
        message="Allow them in your phone's settings. Until then, updates show on Today and under the bell."
      />
      <AppButton
        variant="outline"
        label="Open phone settings"
        onPress={() => void openSystemSettings()}
      />
    </>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const settingsQuery = useNotificationSettings();
  return (
    <StackScreenLayout title="Notification settings">
      <PermissionNotice />
      <QueryView query={settingsQuery}>
        {settings => (
          <>
            <TitledSection title="Push notifications">
              {NOTIFICATION_CATEGORIES.map(category => (
                <CategorySwitch
                  key={category}
                  category={category}
                  isEnabled={settings[category]}
                />
              ))}
            </TitledSection>
            <AppText variant="caption" color="textSecondary">
              Anything you turn off still shows under the bell on Today.
            </AppText>
            <TitledSection title="Always on">
              <SettingsRow
                icon="alert-triangle"
                title="Allergy alerts"
                subtitle="Also sent by email"
              />
              <SettingsRow
                icon="credit-card"
                title="Payment and plan problems"
                subtitle="Failed payments, card refunds and a paused plan. Also sent by email"
              />
              <SettingsRow icon="message-circle" title="Support replies" />
            </TitledSection>
          </>
        )}
      </QueryView>
    </StackScreenLayout>
  );
}

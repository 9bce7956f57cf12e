import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import {
  ONBOARDING_ROUTE_NAMES,
  type OnboardingRouteName,
  type OnboardingScreenProps,
} from '@/navigation/onboardingRoutes';
import { spacing } from '@/theme';
import { AccountMenu } from './AccountMenu';

const STEP_COUNT = ONBOARDING_ROUTE_NAMES.length;

type StepScreenProps = OnboardingScreenProps<OnboardingRouteName>;

interface StepLayoutProps {
  title: string;
  description?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  title,
  description,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  const navigation = useNavigation<StepScreenProps['navigation']>();
  const route = useRoute<StepScreenProps['route']>();
  const stepIndex = ONBOARDING_ROUTE_NAMES.indexOf(route.name);
  const previousRouteName = ONBOARDING_ROUTE_NAMES[stepIndex - 1];

  return (
    <ScreenLayout
      header={
        <>
          <ScreenHeader
            title={`Step ${stepIndex + 1} of ${STEP_COUNT}`}
            onBack={
              previousRouteName && (() => navigation.popTo(previousRouteName))
            }
            trailing={
              <AccountMenu
                onOpenSettings={() => navigation.navigate('Settings')}
              />
            }
          />
          <View style={styles.progress}>
            <ProgressBar
              label="Setup progress"
              value={stepIndex + 1}
              max={STEP_COUNT}
            />
          </View>
        </>
      }
      footer={footer}
      offlineMessage="You're offline. Reconnect to finish setup.">
      <View style={styles.intro}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {!!description && (
          <AppText color="textSecondary">{description}</AppText>
        )}
      </View>
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.md, paddingBottom: spacing.gutter },
  intro: { gap: spacing.sm },
});

import { type ReactElement, useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { ToastHost } from '@/components/feedback/ToastHost';
import { ReminderScheduler } from '@/components/notifications/ReminderScheduler';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useSession } from '@/hooks/useSession';
import { RootNavigator } from '@/navigation/RootNavigator';
import { PlatformContext } from '@/platform/PlatformContext';
import type { AppPlatform } from '@/platform/types';
import { SessionQueryProvider } from '@/SessionQueryProvider';
import { dismissToast } from '@/store/toasts';
import { colors, paperTheme } from '@/theme';

export function App({ platform }: { platform: AppPlatform }): ReactElement {
  const isReady = useAppStartup(platform);
  const session = useSession();
  // A toast can hold the previous user's data.
  useEffect(() => dismissToast, [session?.user.id]);
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar barStyle="dark-content" />
            <CrashBoundary crashReporter={platform.crashReporter}>
              {isReady && (
                <SessionQueryProvider key={session?.token} session={session}>
                  <RootNavigator />
                  <ReminderScheduler />
                  <ToastHost />
                </SessionQueryProvider>
              )}
            </CrashBoundary>
          </PaperProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

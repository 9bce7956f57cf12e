import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { FormScrollView } from '@/components/forms/FormScrollView';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { colors, spacing } from '@/theme';
import { ScreenFooter } from './ScreenFooter';

interface ScreenLayoutProps {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False gives an unpadded container, for content that scrolls itself. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  offlineMessage?: string;
  contentStyle?: StyleProp<ViewStyle>;
}

export function ScreenLayout({
  children,
  header,
  footer,
  isScrollable = true,
  onRefresh,
  offlineMessage,
  contentStyle,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = Boolean(useContext(TabBarLayoutContext));
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: hasTabBar ? 0 : insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {header}
      <OfflineBanner message={offlineMessage} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {isScrollable ? (
          <FormScrollView
            tabIndex={0}
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
            contentContainerStyle={[styles.content, contentStyle]}>
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {!!footer && (
          <ScreenFooter hasTabBar={hasTabBar}>{footer}</ScreenFooter>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.gutter,
    padding: spacing.md,
    paddingTop: spacing.sm,
  },
});

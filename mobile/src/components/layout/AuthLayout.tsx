import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { Logo } from '@/components/base/Logo';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { FormScrollView } from '@/components/forms/FormScrollView';
import { colors, fontFamilies, radii, spacing } from '@/theme';

interface AuthLayoutProps {
  title: string;
  /** Shown under the logo. */
  tagline?: string;
  /** Full-width artwork at the top of the card. */
  hero?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthLayout({
  title,
  tagline,
  hero,
  onBack,
  children,
}: AuthLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}>
      <StatusBar barStyle="light-content" />
      <OfflineBanner message="You're offline. Reconnect to continue." />
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <FormScrollView contentContainerStyle={styles.content}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              label="Back"
              color="white"
              onPress={onBack}
              style={styles.back}
            />
          )}
          <View style={styles.brand}>
            <Logo size="large" color="white" />
            {!!tagline && (
              <AppText
                variant="title"
                color="white"
                align="center"
                style={styles.tagline}>
                {tagline}
              </AppText>
            )}
          </View>
          <View style={styles.card}>
            {hero}
            <View style={styles.form}>
              <AppText role="heading" variant="title" align="center">
                {title}
              </AppText>
              {children}
            </View>
          </View>
        </FormScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.brand },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  back: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  brand: { alignItems: 'center', gap: spacing.sm },
  // White on the brand color passes WCAG AA only for large text.
  tagline: { fontFamily: fontFamilies.medium },
  card: {
    width: '100%',
    maxWidth: 344,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  form: { gap: spacing.md, padding: spacing.lg },
});

import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { TextAction } from '@/components/base/TextAction';
import {
  dismissToast,
  footerHeightAtom,
  isTabBarVisibleAtom,
  openSheetCountAtom,
  toastAtom,
} from '@/store/toasts';
import { colors, radii, sizes, spacing } from '@/theme';

const TOAST_DURATION_MS = 5_000;
const ACTION_TOAST_DURATION_MS = 8_000;
const TONE_ICONS = {
  info: 'info',
  success: 'check-circle',
  error: 'alert-circle',
} as const;

export function ToastHost({
  isInSheet = false,
}: {
  isInSheet?: boolean;
}): ReactNode {
  const toast = useAtomValue(toastAtom);
  const isSheetOpen = useAtomValue(openSheetCountAtom) > 0;
  const footerHeight = useAtomValue(footerHeightAtom);
  const isTabBarVisible = useAtomValue(isTabBarVisibleAtom);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast || isInSheet) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      dismissToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, isInSheet]);

  if (!toast || isSheetOpen !== isInSheet) {
    return null;
  }
  const { title, message, tone = 'info', action } = toast;
  const bottom =
    Math.max(footerHeight, spacing.sm) +
    (isTabBarVisible
      ? sizes.tabBar + Math.max(insets.bottom, spacing.sm)
      : insets.bottom);
  const position = isInSheet
    ? styles.aboveSheet
    : [styles.floating, { bottom }];

  return (
    <View
      role="alert"
      style={[styles.toast, tone === 'error' && styles.error, position]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={dismissToast}
        style={styles.content}>
        <Icon name={TONE_ICONS[tone]} color="white" />
        <View style={styles.text}>
          {!!title && (
            <AppText variant="bodyStrong" color="white">
              {title}
            </AppText>
          )}
          <AppText color="white">{message}</AppText>
        </View>
      </Pressable>
      {action && (
        <TextAction
          {...action}
          color="star"
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: spacing.md, right: spacing.md },
  aboveSheet: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceInverse,
  },
  error: { backgroundColor: colors.error },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
  },
  text: { flex: 1, paddingVertical: spacing.gutter },
});

import { useSetAtom } from 'jotai';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { ToastHost } from '@/components/feedback/ToastHost';
import { FormScrollView } from '@/components/forms/FormScrollView';
import { openSheetCountAtom } from '@/store/toasts';
import { colors, maxFontScales, radii, spacing } from '@/theme';
import { useSheetAnimation } from './useSheetAnimation';

interface OpenSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  isDismissible?: boolean;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** `children` are mounted only while `isVisible` is true. */
export function ModalSheet({
  isVisible,
  ...sheetProps
}: OpenSheetProps & { isVisible: boolean }): ReactNode {
  return isVisible && <OpenSheet {...sheetProps} />;
}

function OpenSheet({
  title,
  subtitle,
  onClose,
  isDismissible = true,
  footer,
  children,
}: OpenSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { translateY, backdropOpacity, dragHandlers, dismissSheet } =
    useSheetAnimation(onClose, isDismissible);
  const setOpenSheetCount = useSetAtom(openSheetCountAtom);

  useEffect(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismissSheet}>
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={dismissSheet}
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          { opacity: backdropOpacity },
        ]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}>
        <ToastHost isInSheet />
        <Animated.View
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.sheet,
            {
              paddingBottom: Math.max(insets.bottom, spacing.sm),
              transform: [{ translateY }],
            },
          ]}>
          <View {...dragHandlers}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText
                  role="heading"
                  variant="heading"
                  selectable={false}
                  maxFontSizeMultiplier={maxFontScales.control}>
                  {title}
                </AppText>
                {!!subtitle && (
                  <AppText
                    variant="caption"
                    color="textSecondary"
                    selectable={false}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton
                icon="x"
                label="Close"
                isDisabled={!isDismissible}
                onPress={dismissSheet}
              />
            </View>
          </View>
          <FormScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
          {!!footer && (
            <View style={[styles.content, styles.footer]}>{footer}</View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1 },
  content: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  footer: { gap: spacing.sm },
});

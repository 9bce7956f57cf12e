import { type ReactElement, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { colors, maxFontScales, radii, sizes, spacing } from '@/theme';

const ICON_SIZE = 18;
const VARIANTS = {
  filled: { textColor: 'white', rippleColor: colors.pressedOverlay },
  outline: { textColor: 'brandText', rippleColor: colors.brandOverlay },
  text: { textColor: 'brandText', rippleColor: colors.brandOverlay },
} as const;

interface AppButtonProps {
  label: string;
  /** Further presses are ignored until a returned promise settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Not Paper's `Button`, which truncates its label to one line. */
export function AppButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: AppButtonProps): ReactElement {
  // Covers the interval between a press and the render that sets isLoading.
  const isPressPendingRef = useRef(false);
  const { textColor, rippleColor } = VARIANTS[variant];
  const labelColor = isDisabled ? 'textSecondary' : textColor;

  async function handlePress(): Promise<void> {
    if (isLoading || isPressPendingRef.current) {
      return;
    }
    isPressPendingRef.current = true;
    try {
      await onPress();
    } finally {
      isPressPendingRef.current = false;
    }
  }

  return (
    <View
      style={[
        styles.button,
        (isDisabled ? disabledStyles : styles)[variant],
        style,
      ]}>
      <TouchableRipple
        role="button"
        aria-label={label}
        aria-busy={isLoading}
        disabled={isDisabled}
        rippleColor={rippleColor}
        underlayColor={rippleColor}
        onPress={() => void handlePress()}
        style={styles.target}>
        <View style={styles.content}>
          {isLoading ? (
            <ActivityIndicator size={ICON_SIZE} color={colors[labelColor]} />
          ) : (
            icon && <Icon name={icon} size={ICON_SIZE} color={labelColor} />
          )}
          <AppText
            variant="bodyStrong"
            color={labelColor}
            align="center"
            selectable={false}
            maxFontSizeMultiplier={maxFontScales.control}
            style={styles.label}>
            {label}
          </AppText>
        </View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.primary },
  text: {},
  // With `flexGrow`, Yoga would give a centered button the full height of its parent.
  target: {
    justifyContent: 'center',
    minWidth: sizes.control * 2,
    minHeight: sizes.control,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});

const disabledStyles = StyleSheet.create({
  filled: { backgroundColor: colors.border },
  outline: { borderWidth: 1, borderColor: colors.border },
  text: {},
});

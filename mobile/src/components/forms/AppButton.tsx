import { type ReactElement, useRef } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { Icon, type IconName } from '@/components/base/Icon';
import { colors, radii, sizes, typography } from '@/theme';

const PAPER_MODES = {
  filled: 'contained',
  outline: 'outlined',
  text: 'text',
} as const;

interface AppButtonProps {
  label: string;
  /** Further presses are ignored until a returned promise settles. */
  onPress: () => unknown;
  variant?: keyof typeof PAPER_MODES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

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
  const labelColor = variant === 'filled' ? 'white' : 'brandText';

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
    <Button
      mode={PAPER_MODES[variant]}
      accessibilityLabel={label}
      loading={isLoading}
      disabled={isDisabled}
      onPress={() => void handlePress()}
      icon={
        icon &&
        (() => (
          <Icon
            name={icon}
            size={18}
            color={isDisabled ? 'textSecondary' : labelColor}
          />
        ))
      }
      textColor={colors[labelColor]}
      rippleColor={variant === 'filled' ? colors.pressedOverlay : undefined}
      maxFontSizeMultiplier={1.5}
      style={[
        styles.button,
        variant === 'outline' && !isDisabled && styles.outline,
        style,
      ]}
      contentStyle={styles.content}
      labelStyle={styles.label}>
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  outline: { borderColor: colors.primary },
  content: { minHeight: sizes.control },
  // An explicit weight makes iOS select another face of the family.
  label: { ...typography.bodyStrong, fontWeight: undefined },
});

import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { opacities, sizes } from '@/theme';

interface AppPressableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  ref?: Ref<View>;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

// react-native-web delays the pressed state by default, so a short tap never shows it. Phones have no delay.
const PRESS_TIMING_PROPS = { delayPressIn: 0 };

/** A Pressable with the minimum touch target and the pressed and disabled states. */
export function AppPressable({
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}: AppPressableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        isDisabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...PRESS_TIMING_PROPS}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

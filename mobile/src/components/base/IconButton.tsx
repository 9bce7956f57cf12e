import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, radii } from '@/theme';
import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <AppPressable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});

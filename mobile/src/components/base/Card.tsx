import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '@/theme';
import { AppPressable } from './AppPressable';

const PADDINGS = { none: 0, compact: spacing.gutter, regular: spacing.md };

interface CardProps {
  children: ReactNode;
  variant?: 'outlined' | 'highlighted' | 'filled';
  padding?: keyof typeof PADDINGS;
  /** Makes the card a button that is named by its text. */
  onPress?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'outlined',
  padding = 'regular',
  onPress,
  isDisabled,
  style,
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    styles[variant],
    { padding: PADDINGS[padding] },
    style,
  ];
  return onPress ? (
    <AppPressable
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={cardStyle}>
      {children}
    </AppPressable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
  highlighted: { borderWidth: 1, borderColor: colors.primary },
  filled: { borderRadius: radii.tile, backgroundColor: colors.surface },
});

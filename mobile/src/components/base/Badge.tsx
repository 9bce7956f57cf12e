import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, spacing, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  shape?: 'square' | 'pill';
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  shape = 'square',
  style,
}: BadgeProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <View
        style={[
          styles.badge,
          shape === 'pill' && styles.pill,
          { backgroundColor: colors[`${tone}Tint`] },
        ]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <AppText variant="captionStrong" color={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content width inside a column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
  },
  pill: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});

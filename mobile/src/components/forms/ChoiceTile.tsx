import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { colors, radii, spacing } from '@/theme';
import type { LabeledAction } from '@/types/actions';

interface ChoiceTileProps extends LabeledAction {
  description?: string;
  isSelected: boolean;
  role?: 'checkbox' | 'radio';
  style?: StyleProp<ViewStyle>;
}

export function ChoiceTile({
  label,
  description,
  isSelected,
  onPress,
  isDisabled,
  role = 'checkbox',
  style,
}: ChoiceTileProps): ReactElement {
  return (
    <AppPressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={[styles.tile, isSelected && styles.selected, style]}>
      <View style={styles.text}>
        <AppText variant="label" color={isSelected ? 'brandText' : 'text'}>
          {label}
        </AppText>
        {!!description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle'}
        color={isSelected ? 'brandText' : 'controlBorder'}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.brandTint },
  text: { flex: 1 },
});

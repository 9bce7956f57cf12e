import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { colors, radii, spacing } from '@/theme';
import type { LabeledAction } from '@/types/actions';

interface ChoiceChipProps extends LabeledAction {
  isSelected: boolean;
  role?: 'checkbox' | 'radio';
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  isDisabled,
  role = 'checkbox',
}: ChoiceChipProps): ReactElement {
  return (
    <AppPressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={[styles.chip, isSelected && styles.selected]}>
      {isSelected && <Icon name="check" size={14} color="brandText" />}
      <AppText
        variant="label"
        color={isSelected ? 'brandText' : 'text'}
        style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
  },
  // The smaller padding offsets the check mark, so selection keeps the width.
  selected: {
    paddingHorizontal: spacing.sm,
    borderColor: colors.primary,
    backgroundColor: colors.brandTint,
  },
  label: { flexShrink: 1 },
});

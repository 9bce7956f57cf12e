import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { colors, radii, spacing } from '@/theme';

interface TermChipProps {
  term: string;
  /** A press removes an added term, and adds a suggested one. */
  isAdded: boolean;
  onPress: () => void;
}

export function TermChip({
  term,
  isAdded,
  onPress,
}: TermChipProps): ReactElement {
  const color = isAdded ? 'brandText' : 'text';
  return (
    <AppPressable
      aria-label={`${isAdded ? 'Remove' : 'Add'} ${term}`}
      onPress={onPress}
      style={[styles.chip, isAdded && styles.added]}>
      <AppText variant="label" color={color} style={styles.label}>
        {term}
      </AppText>
      <Icon name={isAdded ? 'x' : 'plus'} size={16} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingLeft: spacing.md,
    paddingRight: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
  },
  added: { borderColor: colors.primary, backgroundColor: colors.brandTint },
  label: { flexShrink: 1 },
});

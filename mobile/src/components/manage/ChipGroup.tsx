import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { FieldError } from '@/components/forms/FieldError';
import { spacing } from '@/theme';

interface ChipGroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  errorMessage?: string;
  children: ReactNode;
}

export function ChipGroup({
  label,
  role = 'radiogroup',
  errorMessage,
  children,
}: ChipGroupProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      <AppText variant="label">{label}</AppText>
      {/* Below many chips, the error would be outside the viewport. */}
      <FieldError message={errorMessage} />
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

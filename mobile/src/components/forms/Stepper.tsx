import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { colors, sizes } from '@/theme';

interface StepperProps {
  /** Completes the buttons' accessible names, as in "Increase meals per day". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  isDisabled = false,
}: StepperProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        size={20}
        color="brandText"
        isDisabled={isDisabled || value <= min}
        onPress={() => onChange(value - 1)}
        style={styles.button}
      />
      <AppText
        variant="title"
        align="center"
        aria-live="polite"
        style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        size={20}
        color="brandText"
        isDisabled={isDisabled || value >= max}
        onPress={() => onChange(value + 1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  button: { backgroundColor: colors.brandTint },
  value: { minWidth: sizes.control },
});

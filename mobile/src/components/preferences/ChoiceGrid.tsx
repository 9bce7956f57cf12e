import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { spacing } from '@/theme';

interface ChoiceGridProps {
  /** The group's accessible name. */
  label: string;
  choices: ComponentProps<typeof ChoiceTile>[];
}

export function ChoiceGrid({ label, choices }: ChoiceGridProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {choices.map(choice => (
        <ChoiceTile key={choice.label} {...choice} style={styles.tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%' },
});

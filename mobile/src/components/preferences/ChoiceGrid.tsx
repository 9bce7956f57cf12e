import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { spacing } from '@/theme';

interface ChoiceGridProps {
  /** The group's accessible name. */
  label: string;
  choices: ComponentProps<typeof ChoiceTile>[];
}

export function ChoiceGrid({ label, choices }: ChoiceGridProps): ReactElement {
  return (
    <FieldGrid role="group" aria-label={label} gap={spacing.sm}>
      {choices.map(choice => (
        <ChoiceTile key={choice.label} {...choice} style={styles.tile} />
      ))}
    </FieldGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});

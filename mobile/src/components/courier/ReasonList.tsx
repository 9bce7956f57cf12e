import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { sizes, spacing } from '@/theme';

interface ReasonListProps<Reason extends string> {
  reasons: readonly Reason[];
  labels: Record<NoInfer<Reason>, string>;
  selectedReason: Reason | undefined;
  onSelect: (reason: NoInfer<Reason>) => void;
}

export function ReasonList<Reason extends string>({
  reasons,
  labels,
  selectedReason,
  onSelect,
}: ReasonListProps<Reason>): ReactElement {
  return (
    <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
      {reasons.map(reason => (
        <ChoiceTile
          key={reason}
          role="radio"
          label={labels[reason]}
          isSelected={reason === selectedReason}
          onPress={() => onSelect(reason)}
          style={styles.reason}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.sm },
  reason: { minHeight: sizes.control },
});

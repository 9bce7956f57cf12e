import {
  Children,
  type ComponentProps,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScrollToSelection } from '@/hooks/useScrollToSelection';
import { spacing } from '@/theme';
import type { ChoiceChip } from './ChoiceChip';

/** Keeps the selected `ChoiceChip` of `children` in view. */
export function ChipRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const chips = Children.toArray(children).filter(
    isValidElement<ComponentProps<typeof ChoiceChip>>,
  );
  const selectedIndex = chips.findIndex(chip => chip.props.isSelected);
  const { scrollViewProps, contentRef, selectedItemRef } =
    useScrollToSelection(selectedIndex);

  return (
    <ScrollView
      {...scrollViewProps}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}>
      <View ref={contentRef} collapsable={false} style={styles.chips}>
        {chips.map((chip, index) => (
          <View
            key={chip.key}
            ref={index === selectedIndex ? selectedItemRef : undefined}
            collapsable={false}>
            {chip}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});

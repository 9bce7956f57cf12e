import {
  Children,
  type ComponentProps,
  isValidElement,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedChipRef = useRef<View>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const chips = Children.toArray(children).filter(
    isValidElement<ComponentProps<typeof ChoiceChip>>,
  );
  const selectedIndex = chips.findIndex(chip => chip.props.isSelected);
  const isScrollable = viewportWidth > 0 && contentWidth > viewportWidth;

  useEffect(() => {
    if (isScrollable && contentRef.current) {
      selectedChipRef.current?.measureLayout(
        contentRef.current,
        (left, _top, width) =>
          scrollRef.current?.scrollTo({
            x: Math.max(0, left - (viewportWidth - width) / 2),
          }),
      );
    }
  }, [isScrollable, selectedIndex, viewportWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={width => setContentWidth(width)}
      style={styles.row}>
      <View ref={contentRef} collapsable={false} style={styles.chips}>
        {chips.map((chip, index) => (
          <View
            key={chip.key}
            ref={index === selectedIndex ? selectedChipRef : undefined}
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

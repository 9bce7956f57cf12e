import { type RefObject, useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

interface SelectionScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the scroll view's only child, which needs `collapsable={false}`. */
  contentRef: RefObject<View | null>;
  selectedItemRef: RefObject<View | null>;
}

/** Centers the selected item of a horizontal `ScrollView` when `selectedIndex` or the viewport's width changes. */
export function useScrollToSelection(selectedIndex: number): SelectionScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedItemRef = useRef<View>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const isScrollable = viewportWidth > 0 && contentWidth > viewportWidth;

  useEffect(() => {
    if (isScrollable && contentRef.current) {
      selectedItemRef.current?.measureLayout(
        contentRef.current,
        (left, _top, width) =>
          scrollRef.current?.scrollTo({
            x: Math.max(0, left - (viewportWidth - width) / 2),
          }),
      );
    }
  }, [isScrollable, selectedIndex, viewportWidth]);

  return {
    scrollViewProps: {
      ref: scrollRef,
      onLayout: event => setViewportWidth(event.nativeEvent.layout.width),
      onContentSizeChange: width => setContentWidth(width),
    },
    contentRef,
    selectedItemRef,
  };
}

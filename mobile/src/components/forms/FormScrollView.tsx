import { type ReactElement, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { spacing } from '@/theme';
import {
  FormScrollContext,
  type ScrollFieldIntoView,
} from './FormScrollContext';

/** React Native's default type declarations omit `getInnerViewRef`. */
type ScrollViewInstance = ScrollView & { getInnerViewRef: () => View | null };

/** Scrolls to the error below the focused `TextField`. The platform scrolls only to the input. */
export function FormScrollView(
  scrollProps: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>,
): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const fieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToField = useCallback(() => {
    const content = scrollRef.current?.getInnerViewRef();
    if (content) {
      fieldRef.current?.measureLayout(content, (_left, top, _width, height) => {
        const minimumOffset =
          top + height + spacing.sm - viewportRef.current.height;
        if (minimumOffset > viewportRef.current.offset) {
          scrollRef.current?.scrollTo({ y: minimumOffset, animated: false });
        }
      });
    }
  }, []);
  const scrollFieldIntoView = useCallback<ScrollFieldIntoView>(
    field => {
      fieldRef.current = field;
      scrollToField();
      return () => {
        if (fieldRef.current === field) {
          fieldRef.current = null;
        }
      };
    },
    [scrollToField],
  );

  return (
    <FormScrollContext value={scrollFieldIntoView}>
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
        }}
        // The keyboard shrinks the viewport after the focus event.
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          scrollToField();
        }}
      />
    </FormScrollContext>
  );
}

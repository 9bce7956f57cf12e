import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import {
  Animated,
  Easing,
  type GestureResponderHandlers,
  PanResponder,
  Platform,
  useWindowDimensions,
} from 'react-native';

const SLIDE_DURATION_MS = 220;
const DISMISS_DISTANCE = 96;
/** Points per millisecond. */
const DISMISS_VELOCITY = 1;

interface SheetAnimation {
  translateY: Animated.Value;
  backdropOpacity: Animated.AnimatedInterpolation<number>;
  dragHandlers: GestureResponderHandlers;
  /** Slides the sheet out, then calls `onClose`. */
  dismissSheet: () => void;
}

function createSlideAnimation(
  translateY: Animated.Value,
  toValue: number,
): Animated.CompositeAnimation {
  return Animated.timing(translateY, {
    toValue,
    duration: SLIDE_DURATION_MS,
    easing: toValue === 0 ? Easing.out(Easing.cubic) : Easing.quad,
    useNativeDriver: Platform.OS !== 'web',
  });
}

export function useSheetAnimation(
  onClose: () => void,
  isDismissible: boolean,
): SheetAnimation {
  const { height } = useWindowDimensions();
  const [translateY] = useState(() => new Animated.Value(height));
  const [isClosing, setIsClosing] = useState(false);

  // If onClose leaves the sheet mounted, it slides back in.
  const finishClosing = useEffectEvent(() => {
    onClose();
    setIsClosing(false);
  });

  useEffect(() => {
    const animation = createSlideAnimation(translateY, isClosing ? height : 0);
    animation.start(({ finished }) => {
      if (finished && isClosing) {
        finishClosing();
      }
    });
    return () => animation.stop();
  }, [translateY, isClosing, height]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => isDismissible && !isClosing,
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_event, { dy }) =>
          translateY.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy, vy }) => {
          if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) {
            setIsClosing(true);
          } else {
            createSlideAnimation(translateY, 0).start();
          }
        },
        onPanResponderTerminate: () =>
          createSlideAnimation(translateY, 0).start(),
      }),
    [translateY, isDismissible, isClosing],
  );

  return {
    translateY,
    backdropOpacity: translateY.interpolate({
      inputRange: [0, height],
      outputRange: [1, 0],
    }),
    dragHandlers: panResponder.panHandlers,
    dismissSheet: () => setIsClosing(isDismissible),
  };
}

import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import type { LatLng } from 'react-native-maps';

/** Interpolates toward `target` in JavaScript: Google markers have no native animation on iOS. */
export function useAnimatedCoordinate(
  target: LatLng,
  durationMs: number,
): LatLng {
  const { longitude: x, latitude: y } = target;
  const [animatedPoint] = useState(() => new Animated.ValueXY({ x, y }));
  const [coordinate, setCoordinate] = useState(target);

  useEffect(() => {
    const listenerId = animatedPoint.addListener(point =>
      setCoordinate({ latitude: point.y, longitude: point.x }),
    );
    const animation = Animated.timing(animatedPoint, {
      toValue: { x, y },
      duration: durationMs,
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedPoint.removeListener(listenerId);
    };
  }, [animatedPoint, x, y, durationMs]);

  return coordinate;
}

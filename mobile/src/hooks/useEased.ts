import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

/** An animated value that glides to the target whenever that changes. */
export function useEased(
  target: number,
  start: number = target,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(start));

  useEffect(() => {
    const glide = Animated.timing(value, {
      toValue: target,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    glide.start();
    return () => glide.stop();
  }, [target, value]);

  return value;
}

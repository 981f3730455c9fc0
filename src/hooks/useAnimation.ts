import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { queryKeys } from '../services/queryKeys';

export function useIsMotionReduced(): boolean {
  const query = useQuery({
    queryKey: queryKeys.reduceMotion,
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
    networkMode: 'always',
  });
  return query.data ?? false;
}

/** A value that runs from 0 to 1 on mount, or jumps to 1 under the reduce-motion setting. */
export function useAnimation(
  duration: number,
  isLooping = false,
): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(1);
      return undefined;
    }
    const timing = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: isLooping ? Easing.linear : Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    const animation = isLooping ? Animated.loop(timing) : timing;
    animation.start();
    return () => animation.stop();
  }, [duration, isLooping, isMotionReduced, progress]);

  return progress;
}

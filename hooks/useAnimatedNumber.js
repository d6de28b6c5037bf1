import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsMotionReduced } from '../store/selectors';

const DURATION_MS = 700;

/** Returns a number that eases from 0 to `target`, or `target` itself under reduced motion. */
export function useAnimatedNumber(target) {
  const isMotionReduced = useSelector(selectIsMotionReduced);
  const [animatedValue] = useState(() => new Animated.Value(0));
  const [currentValue, setCurrentValue] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const listenerId = animatedValue.addListener(({ value }) => setCurrentValue(value));
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, isMotionReduced, target]);

  return isMotionReduced ? target : currentValue;
}

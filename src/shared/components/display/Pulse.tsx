import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Fades `children` in and out, unless the phone asks for reduced motion. */
export function Pulse({ children }: { children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.5, { duration: 850 }), -1, true));
  }, [isMotionReduced, opacity]);

  return <Animated.View style={opacityStyle}>{children}</Animated.View>;
}

import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, type ColorName } from '@/shared/theme';

const NEARLY_FULL_RATIO = 0.8;

export function getFillColor(value: number, max: number): ColorName {
  if (value >= max) return 'errorText';
  return value / max >= NEARLY_FULL_RATIO ? 'warning' : 'lime';
}

type FillBarProps = {
  value: number;
  max: number;
  /** Defaults to lime, yellow from 80% and red when full. */
  color?: ColorName;
};

/** Decorative: the figures stand beside it as text. */
export function FillBar({ value, max, color = getFillColor(value, max) }: FillBarProps) {
  const percent = max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0;
  const animatedPercent = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: 400 }));
  }, [animatedPercent, percent]);

  return (
    <View aria-hidden className="h-1 overflow-hidden rounded-full bg-control">
      <Animated.View
        style={[{ height: '100%', borderRadius: 2, backgroundColor: colors[color] }, widthStyle]}
      />
    </View>
  );
}

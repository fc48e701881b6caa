import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { SegmentedControl } from '@/shared/components';
import { colors, getTint, sizes } from '@/shared/theme';

const FADE_COLORS = [getTint('screen', 0), colors.screen] as const;
const FADE_STYLE = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  width: 56,
  pointerEvents: 'none',
} as const;

type ScrollingTabsProps<Value extends string> = Parameters<typeof SegmentedControl<Value>>[0];

/** A `SegmentedControl` wider than the screen. Its right edge fades while more tabs follow. */
export function ScrollingTabs<Value extends string>({
  options,
  value,
  onChange,
}: ScrollingTabsProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const [offset, setOffset] = useState(0);
  const [viewWidth, setViewWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const maxOffset = Math.max(0, contentWidth - viewWidth);

  function selectTab(newValue: Value) {
    const index = options.findIndex((option) => option.value === newValue);
    scrollRef.current?.scrollTo({ x: (maxOffset * index) / (options.length - 1) });
    onChange(newValue);
  }

  return (
    <View className="py-1" onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-gutter"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        <View className="grow">
          <SegmentedControl options={options} value={value} onChange={selectTab} />
        </View>
      </ScrollView>
      {offset < maxOffset - sizes.gutter && (
        <LinearGradient colors={FADE_COLORS} start={[0, 0]} end={[1, 0]} style={FADE_STYLE} />
      )}
    </View>
  );
}

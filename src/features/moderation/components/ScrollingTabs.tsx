import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Icon, SegmentedControl } from '@/shared/components';
import { colors, getTint, sizes } from '@/shared/theme';

const TRANSPARENT = getTint('screen', 0);
const EDGES = {
  left: {
    icon: 'chevron-back',
    className: 'left-0 items-start',
    colors: [colors.screen, TRANSPARENT],
    locations: [0.5, 1],
  },
  right: {
    icon: 'chevron-forward',
    className: 'right-0 items-end',
    colors: [TRANSPARENT, colors.screen],
    locations: [0, 0.5],
  },
} as const;

/** Hidden from screen readers, which scroll to each tab by themselves. */
function ScrollArrow({ edge, onPress }: { edge: keyof typeof EDGES; onPress: () => void }) {
  const { icon, className, ...gradientProps } = EDGES[edge];
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      className={`absolute inset-y-0 w-12 justify-center px-1.5 active:opacity-70 ${className}`}
    >
      <LinearGradient
        {...gradientProps}
        start={[0, 0]}
        end={[1, 0]}
        style={StyleSheet.absoluteFill}
      />
      <Icon name={icon} size={18} />
    </Pressable>
  );
}

type ScrollingTabsProps<Value extends string> = Parameters<typeof SegmentedControl<Value>>[0];

/** A `SegmentedControl` wider than the screen, with an arrow at each edge that hides more tabs. */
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
  const pageWidth = viewWidth / 2;

  function scrollToOffset(x: number) {
    scrollRef.current?.scrollTo({ x: Math.min(maxOffset, Math.max(0, x)) });
  }

  function selectTab(newValue: Value) {
    const index = options.findIndex((option) => option.value === newValue);
    const tabCenter = (contentWidth * (index + 0.5)) / options.length;
    scrollToOffset(tabCenter - viewWidth / 2);
    onChange(newValue);
  }

  return (
    <View className="py-1" onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-gutter"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        <View className="grow">
          <SegmentedControl options={options} value={value} onChange={selectTab} />
        </View>
      </ScrollView>
      {offset > sizes.gutter && (
        <ScrollArrow edge="left" onPress={() => scrollToOffset(offset - pageWidth)} />
      )}
      {offset < maxOffset - sizes.gutter && (
        <ScrollArrow edge="right" onPress={() => scrollToOffset(offset + pageWidth)} />
      )}
    </View>
  );
}

import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/shared/theme';

import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

const HEADER_FADE_RANGE = [20, 90];
const CONTENT_BOTTOM_PADDING = 24;

type ScreenProps = {
  children?: ReactNode;
  /** A `Header` or `LargeHeader`. It does not scroll. */
  header?: ReactNode;
  /** A `Hero`, drawn edge to edge under the header. */
  hero?: ReactNode;
  /** A `Footer`. It stays above the keyboard. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves; they then get no gutter. */
  isScrollable?: boolean;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
};

/** The frame of every screen: background, safe areas, keyboard avoidance and scrolling. */
export function Screen({
  children,
  header,
  hero,
  footer,
  isScrollable = true,
  onRefresh,
  scrollRef,
}: ScreenProps) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh, hero ? top : 0);
  const scrollOffset = useSharedValue(0);
  const headerBackgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), HEADER_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    // Android is edge-to-edge, so the window does not resize for the keyboard there either.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.screen }}>
      <View
        className={hero ? 'absolute left-0 right-0 top-0 z-10' : 'z-10'}
        style={{ paddingTop: top }}
      >
        {hero ? (
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: colors.screen },
              headerBackgroundStyle,
            ]}
          />
        ) : null}
        {header}
      </View>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          onScroll={
            hero ? (event) => scrollOffset.set(event.nativeEvent.contentOffset.y) : undefined
          }
          scrollEventThrottle={16}
          contentContainerStyle={{
            flexGrow: 1,
            paddingBottom: CONTENT_BOTTOM_PADDING + (footer ? 0 : bottomInset),
          }}
        >
          {hero}
          <View className="grow gap-3 px-gutter pt-1">{children}</View>
        </ScrollView>
      ) : (
        <View className="flex-1">
          {hero}
          {children}
        </View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTint } from '@/shared/theme';

const SCRIM_COLORS = [
  getTint('screen', 0.9),
  getTint('screen', 0.55),
  getTint('screen', 0),
] as const;

type MapHeaderProps = { children: ReactNode; notice: ReactNode };

/** The controls over the top of the map. The scrim keeps the status bar legible. */
export function MapHeader({ children, notice }: MapHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute left-0 right-0 top-0 gap-3 px-gutter"
      style={{ paddingTop: top + 8 }}
    >
      <LinearGradient
        colors={SCRIM_COLORS}
        style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
      />
      {children}
      <View className="rounded-control bg-screen">{notice}</View>
    </View>
  );
}

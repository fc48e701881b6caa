import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, getTint } from '@/shared/theme';

import { VenueImage, type VenueImageProps } from '../display/VenueImage';

const HEADER_HEIGHT = 68;
const SCRIM_COLORS = [
  getTint('screen', 0.2),
  getTint('screen', 0),
  getTint('screen', 0.75),
  colors.screen,
] as const;
const SCRIM_LOCATIONS = [0, 0.3, 0.72, 1] as const;

type HeroProps = Omit<VenueImageProps, 'className'> & {
  /** The least height below the status bar. */
  height?: number;
  /** Drawn along the bottom edge, such as badges and a title. */
  children?: ReactNode;
};

/** A venue's picture under the status bar, fading into the screen. Pass it as `Screen`'s `hero`. */
export function Hero({ surface, photoUrl, height = 190, children }: HeroProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className="justify-end gap-2 px-gutter pb-2"
      style={{ minHeight: top + height, paddingTop: top + HEADER_HEIGHT }}
    >
      <VenueImage surface={surface} photoUrl={photoUrl} className="absolute inset-0" />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, getTint } from '@/shared/theme';

import { VenueImage, type VenueImageProps } from '../display/VenueImage';

const HEADER_HEIGHT = 68;
const FADE_COLORS = [getTint('screen', 0), getTint('screen', 0.72)] as const;
const SCRIM_COLORS = [getTint('screen', 0.72), colors.screen] as const;
const FADE_STYLE = { position: 'absolute', left: 0, right: 0, top: -96, height: 96 } as const;

type HeroProps = Omit<VenueImageProps, 'className'> & {
  /** The least height below the status bar. */
  height?: number;
  /** Covers the picture, such as a swipeable gallery. It also gets the touches on `children`. */
  backdrop?: ReactNode;
  /** Drawn along the bottom edge, such as badges and a title. */
  children?: ReactNode;
};

/** A venue's picture under the status bar, fading into the screen. Pass it as `Screen`'s `hero`. */
export function Hero({ surface, photoUrl, height = 190, backdrop, children }: HeroProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className="justify-end overflow-hidden"
      style={{ minHeight: top + height, paddingTop: top + HEADER_HEIGHT }}
    >
      <VenueImage surface={surface} photoUrl={photoUrl} className="absolute inset-0" />
      {backdrop}
      {/* The scrim grows with `children`, so that their contrast does not depend on the picture. */}
      <View
        className="gap-2 px-gutter pb-2"
        style={backdrop ? { pointerEvents: 'none' } : undefined}
      >
        <LinearGradient colors={FADE_COLORS} style={FADE_STYLE} />
        <LinearGradient colors={SCRIM_COLORS} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </View>
  );
}

import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors, surfaceColors } from '@/shared/theme';

export type PitchSurface = keyof typeof surfaceColors;

const STRIPE_OFFSETS = [-85, -5, 75, 155, 235, 315, 395, 475];
const MARKINGS_PATH =
  'M-25 5H415V255H-25Z M195 5V255 M-25 65H45V195H-25 M415 65H345V195H415 M45 100a36 36 0 0 1 0 60 M345 100a36 36 0 0 0 0 60';

/** A floodlit pitch in the colors of `surface`. It fills its parent. */
export function PitchArt({ surface }: { surface?: PitchSurface | null }) {
  const id = useId();
  const [baseColor, stripeColor] = surfaceColors[surface ?? 'artificial'];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 260" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <RadialGradient
            id={`${id}light`}
            cx={350}
            cy={-10}
            r={220}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={colors.white} stopOpacity={0.4} />
            <Stop offset={1} stopColor={colors.white} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`${id}shade`} cx={250} cy={60} r={330} gradientUnits="userSpaceOnUse">
            <Stop offset={0.3} stopColor={colors.screen} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.screen} stopOpacity={0.55} />
          </RadialGradient>
        </Defs>
        <Rect width={390} height={260} fill={baseColor} />
        <G transform="rotate(-16 195 130)">
          {STRIPE_OFFSETS.map((x) => (
            <Rect key={x} x={x} y={-80} width={40} height={420} fill={stripeColor} />
          ))}
          <G fill="none" stroke={colors.white} strokeOpacity={0.45} strokeWidth={2.5}>
            <Path d={MARKINGS_PATH} />
            <Circle cx={195} cy={130} r={42} />
          </G>
        </G>
        <Rect width={390} height={260} fill={`url(#${id}light)`} />
        <Rect width={390} height={260} fill={`url(#${id}shade)`} />
      </Svg>
    </View>
  );
}

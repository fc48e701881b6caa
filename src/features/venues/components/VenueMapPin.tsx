import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { colors, getTint, type ColorName } from '@/shared/theme';

export const MAP_PIN_SIZE = { width: 30, height: 42 };

/** A drop-shaped pin whose tip is at the middle of its bottom edge. */
export function VenueMapPin({ color }: { color: ColorName }) {
  return (
    <Svg {...MAP_PIN_SIZE} viewBox="0 0 30 42">
      <Ellipse cx={15} cy={39.5} rx={6} ry={2.5} fill={getTint('black', 0.6)} />
      <Path
        d="M15 1a13 13 0 0 0-13 13c0 9 13 26 13 26s13-17 13-26A13 13 0 0 0 15 1Z"
        fill={colors[color]}
      />
      <Circle cx={15} cy={14} r={4.5} fill="none" stroke={colors.onAccent} strokeWidth={2.5} />
    </Svg>
  );
}

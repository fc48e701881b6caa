import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/shared/theme';

export function Logo({ size = 64 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.lime} />
      <Path d="M32 55C22 44 15 37 15 27a17 17 0 0 1 34 0c0 10-7 17-17 28z" fill={colors.onAccent} />
      <G fill="none" stroke={colors.lime} strokeWidth={2.4}>
        <Circle cx={32} cy={27} r={7.5} />
        <Path d="M14 27h36" />
      </G>
    </Svg>
  );
}

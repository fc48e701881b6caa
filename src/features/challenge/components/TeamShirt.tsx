import { View } from 'react-native';

import type { TeamColor } from '@/shared/api/generated';
import { Icon } from '@/shared/components';
import { colors, getTint } from '@/shared/theme';

/** A team's emblem. Show its name beside it: the color alone does not identify it to everyone. */
export function TeamShirt({ color, size = 36 }: { color: TeamColor; size?: number }) {
  return (
    <View
      className="items-center justify-center rounded-full border"
      style={{
        width: size,
        height: size,
        borderColor: colors[color],
        backgroundColor: getTint(color),
      }}
    >
      <Icon name="shirt" size={size * 0.5} color={color} />
    </View>
  );
}

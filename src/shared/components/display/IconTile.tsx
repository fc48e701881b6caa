import { View } from 'react-native';

import type { ColorName } from '@/shared/theme';

import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; color?: ColorName; size?: number };

export function IconTile({ icon, color = 'lime', size = 40 }: IconTileProps) {
  return (
    <View
      className="items-center justify-center rounded-control bg-control"
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

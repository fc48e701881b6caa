import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTint, type ColorName } from '@/shared/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type BadgeProps = { label: string; color?: ColorName; icon?: IconName };

export function Badge({ label, color = 'secondary', icon }: BadgeProps) {
  const textColor = color === 'error' ? 'errorText' : color;
  return (
    <View
      className="min-h-6 max-w-full flex-row items-center gap-1 rounded-badge px-2"
      style={{ backgroundColor: getTint(color) }}
    >
      {icon && <Icon name={icon} size={13} color={textColor} />}
      <Text
        variant="caption"
        weight="semibold"
        color={textColor}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

/** Badges at their own width, wrapping onto further lines. */
export function BadgeGroup({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap items-center gap-1.5">{children}</View>;
}

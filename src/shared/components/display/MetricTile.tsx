import { View } from 'react-native';

import { useIsCompact } from '@/shared/hooks';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type MetricTileProps = { icon: IconName; label: string; value: string };

/** Tiles share a `flex-row` in proportion to their content. */
export function MetricTile({ icon, label, value }: MetricTileProps) {
  const isCompact = useIsCompact();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="min-w-[28%] shrink grow rounded-card bg-card p-3"
    >
      <IconTile icon={icon} size={32} />
      <Text variant="caption" color="secondary" className="mt-2 grow">
        {label}
      </Text>
      <Text
        variant={isCompact ? 'heading' : 'title'}
        weight="bold"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </View>
  );
}

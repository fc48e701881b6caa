import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { MapPoint } from '@/adapters/map';
import { Text } from '@/shared/components';
import { getTint } from '@/shared/theme';

const BASE_DIAMETER = 42;
const DIAMETER_PER_CHARACTER = 4;

type ClusterMarkerProps = MapPoint & { count: number; onPress: (point: MapPoint) => void };

export const ClusterMarker = memo(function ClusterMarker({
  lat,
  lng,
  count,
  onPress,
}: ClusterMarkerProps) {
  const { t } = useTranslation('map');
  const { Marker } = useAdapters().map;
  const label = count < 1000 ? String(count) : `${Math.round(count / 1000)}k`;
  const diameter = BASE_DIAMETER + label.length * DIAMETER_PER_CHARACTER;
  return (
    <Marker
      key={label}
      lat={lat}
      lng={lng}
      width={diameter}
      height={diameter}
      zIndex={4}
      accessibilityLabel={t('cluster', { count })}
      onPress={() => onPress({ lat, lng })}
    >
      <View className="flex-1 rounded-full p-1" style={{ backgroundColor: getTint('lime') }}>
        <View className="flex-1 items-center justify-center rounded-full border-2 border-lime bg-card">
          <Text variant="small" weight="bold" allowFontScaling={false} isTabular>
            {label}
          </Text>
        </View>
      </View>
    </Marker>
  );
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { createRegion } from '@/features/map';
import type { VenueSummary } from '@/shared/api/generated';

import { NeighborMarkers } from './NeighborMarkers';
import { MAP_PIN_SIZE, VenueMapPin } from './VenueMapPin';

const SPAN_METERS = 180;

type VenueMapSnapshotProps = { venue: VenueSummary; neighbors?: VenueSummary[] };

/** A small map of one venue that does not move. */
export function VenueMapSnapshot({ venue, neighbors = [] }: VenueMapSnapshotProps) {
  const { t } = useTranslation('venues');
  const { MapView, Marker } = useAdapters().map;
  const { name, lat, lng } = venue;
  const color = venue.status === 'pending' ? 'warning' : 'lime';
  return (
    <View className="h-32 overflow-hidden rounded-control">
      <MapView
        key={`${lat},${lng}`}
        isInteractive={false}
        initialRegion={createRegion(venue, SPAN_METERS)}
        accessibilityLabel={t('mapLabel', { name })}
      >
        <NeighborMarkers venues={neighbors} />
        <Marker
          key={color}
          lat={lat}
          lng={lng}
          {...MAP_PIN_SIZE}
          anchor="bottom"
          zIndex={3}
          accessibilityLabel={name}
        >
          <VenueMapPin color={color} />
        </Marker>
      </MapView>
    </View>
  );
}

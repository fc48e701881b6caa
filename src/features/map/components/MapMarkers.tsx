import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { MapPoint } from '@/adapters/map';

import { getFullShape, type MarkerLayout } from '../declutterMarkers';
import { useDevicePosition } from '../origin/useSearchOrigin';
import { ClusterMarker } from './ClusterMarker';
import { markerImages } from './markerImages';
import { VenueMarker } from './VenueMarker';

type MapMarkersProps = {
  layout: MarkerLayout;
  selectedVenueId: string | undefined;
  onVenuePress: (venueId: string) => void;
  onClusterPress: (point: MapPoint) => void;
};

export function MapMarkers({
  layout,
  selectedVenueId,
  onVenuePress,
  onClusterPress,
}: MapMarkersProps) {
  return (
    <>
      {layout.clusters.map(({ lat, lng, count }) => (
        <ClusterMarker
          key={`${lat},${lng}`}
          lat={lat}
          lng={lng}
          count={count}
          onPress={onClusterPress}
        />
      ))}
      {layout.shapedPins.map(({ pin, shape }) => (
        <VenueMarker
          key={pin.id}
          venueId={pin.id}
          name={pin.name}
          lat={pin.lat}
          lng={pin.lng}
          nextGameStart={pin.nextGameStart}
          shape={pin.id === selectedVenueId ? getFullShape(pin) : shape}
          isPending={pin.status === 'pending'}
          isSelected={pin.id === selectedVenueId}
          onPress={onVenuePress}
        />
      ))}
    </>
  );
}

export const DevicePositionMarker = memo(function DevicePositionMarker() {
  const { t } = useTranslation('map');
  const { Marker } = useAdapters().map;
  const position = useDevicePosition();
  return (
    position && (
      <Marker {...position} {...markerImages.user} accessibilityLabel={t('location.you')} />
    )
  );
});

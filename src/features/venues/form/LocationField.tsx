import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { MapHandle, MapPoint, MapRegion } from '@/adapters/map';
import {
  CityPickerSheet,
  createRegion,
  PositionFailureNotice,
  useDevicePositionRequest,
  WORLD_REGION,
} from '@/features/map';
import type { VenueSummary } from '@/shared/api/generated';
import { IconButton, Text } from '@/shared/components';
import { getDistanceMeters } from '@/shared/geography';
import { getTint } from '@/shared/theme';

import { NeighborMarkers } from '../components/NeighborMarkers';
import { MAP_PIN_SIZE, VenueMapPin } from '../components/VenueMapPin';

const PITCH_SPAN_METERS = 250;
// About 5 km. On a wider map the pin covers several streets.
const MAX_PRECISE_LAT_SPAN = 0.045;
// A map reports its center rounded to a pixel, which is not a move.
const MIN_MOVE_METERS = 2;

type LocationFieldProps = {
  initialPoint: MapPoint | null;
  /** Called with null while the map is zoomed out too far to mark a pitch. */
  onChange: (point: MapPoint | null) => void;
  neighbors?: VenueSummary[];
  error?: string;
};

/** A map that moves under a fixed pin. */
export function LocationField({
  initialPoint,
  onChange,
  neighbors = [],
  error,
}: LocationFieldProps) {
  const { t } = useTranslation(['venues', 'map']);
  const { MapView } = useAdapters().map;
  const { requestPosition, failure: positionFailure } = useDevicePositionRequest();
  const mapRef = useRef<MapHandle>(null);
  const [isPrecise, setIsPrecise] = useState(initialPoint !== null);
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);

  function handleRegionChange({ lat, lng, latSpan }: MapRegion) {
    const isZoomedIn = latSpan <= MAX_PRECISE_LAT_SPAN;
    const isUnmoved =
      initialPoint && getDistanceMeters(initialPoint, { lat, lng }) < MIN_MOVE_METERS;
    const point = isUnmoved ? initialPoint : { lat, lng };
    setIsPrecise(isZoomedIn);
    onChange(isZoomedIn ? point : null);
  }

  async function centerOnDevice() {
    const position = await requestPosition();
    if (position) mapRef.current?.animateToRegion(createRegion(position, PITCH_SPAN_METERS));
  }

  return (
    <View className="gap-1.5">
      <View
        className={`h-56 overflow-hidden rounded-card border ${error ? 'border-errorText' : 'border-border'}`}
      >
        <MapView
          ref={mapRef}
          accessibilityLabel={t('form.mapLabel')}
          initialRegion={
            initialPoint ? createRegion(initialPoint, PITCH_SPAN_METERS) : WORLD_REGION
          }
          onRegionChange={handleRegionChange}
        >
          <NeighborMarkers venues={neighbors} />
        </MapView>
        <View
          pointerEvents="none"
          className="absolute inset-0 items-center justify-center"
          style={{ paddingBottom: MAP_PIN_SIZE.height }}
        >
          <VenueMapPin color={isPrecise ? 'lime' : 'secondary'} />
          <View
            className="absolute bottom-7 rounded-full px-3 py-1"
            style={{ backgroundColor: getTint('screen', 0.85) }}
          >
            <Text variant="caption">{t(isPrecise ? 'form.moveMap' : 'form.zoomIn')}</Text>
          </View>
        </View>
        <View className="absolute right-2 top-2 gap-2">
          <IconButton
            icon="navigate"
            color="lime"
            variant="control"
            label={t('map:location.use')}
            onPress={centerOnDevice}
          />
          <IconButton
            icon="search-outline"
            variant="control"
            label={t('map:city.search')}
            onPress={() => setIsCitySheetOpen(true)}
          />
        </View>
      </View>
      {error && (
        <Text role="alert" variant="small" color="errorText">
          {error}
        </Text>
      )}
      {positionFailure && <PositionFailureNotice failure={positionFailure} />}
      <CityPickerSheet
        isOpen={isCitySheetOpen}
        onClose={() => setIsCitySheetOpen(false)}
        onSelect={(city) => mapRef.current?.animateToRegion(createRegion(city))}
      />
    </View>
  );
}

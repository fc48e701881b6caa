import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAdapters } from '@/adapters';
import { StaleDataNotice } from '@/shared/components';
import { useAppDispatch, useIsOnline } from '@/state';

import { MapFilterChips } from '../components/MapFilterChips';
import { MapFooter, type MapStatus } from '../components/MapFooter';
import { MapHeader } from '../components/MapHeader';
import { DevicePositionMarker, MapMarkers } from '../components/MapMarkers';
import { MapSearchBar } from '../components/MapSearchBar';
import { VenueCarousel } from '../components/VenueCarousel';
import { declutterMarkers, getMapScale } from '../declutterMarkers';
import { useMapCamera } from '../hooks/useMapCamera';
import { useVenuePins, type MapFilters } from '../hooks/useVenuePins';
import { devicePositionSelected } from '../origin/originSlices';
import { PositionFailureNotice } from '../origin/PositionFailureNotice';
import { SearchOriginSheet } from '../origin/SearchOriginSheet';
import { useDevicePositionRequest } from '../origin/useDevicePositionRequest';
import { useSearchOrigin } from '../origin/useSearchOrigin';
import { isInRegion } from '../regions';

const MIN_BOTTOM_INSET = 168;
const MAX_CITY_SPAN_DEGREES = 1;

export function MapScreen() {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { MapView } = useAdapters().map;
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [filters, setFilters] = useState<MapFilters>({});
  const [swipedVenueId, setSwipedVenueId] = useState<string>();
  const [isOriginSheetOpen, setIsOriginSheetOpen] = useState(false);
  const [bottomInset, setBottomInset] = useState(MIN_BOTTOM_INSET);

  const { origin, isLoading: isOriginLoading } = useSearchOrigin();
  const { requestPosition, failure: positionFailure, clearFailure } = useDevicePositionRequest();
  const { mapRef, initialRegion, region, handleRegionChange, centerOnPoint, zoomInOnPoint } =
    useMapCamera(origin);
  const pinsQuery = useVenuePins(region, filters);
  const { data } = pinsQuery;

  const scale = getMapScale(width, (region ?? initialRegion).lngSpan);
  const layout = useMemo(() => data && declutterMarkers(data, scale), [data, scale]);
  const visiblePins = (layout?.shapedPins ?? [])
    .map(({ pin }) => pin)
    .filter((pin) => region && isInRegion(pin, region));
  const selectedIndex = Math.max(
    0,
    visiblePins.findIndex((pin) => pin.id === swipedVenueId),
  );

  const openVenue = useCallback(
    (venueId: string) => navigation.navigate('VenueDetail', { venueId }),
    [navigation],
  );

  async function locateDevice() {
    const position = await requestPosition();
    if (!position) return;
    dispatch(devicePositionSelected());
    centerOnPoint(position);
  }

  function getStatus(): MapStatus {
    const isCityInView = region !== null && region.lngSpan <= MAX_CITY_SPAN_DEGREES;
    if (!origin && !isOriginLoading && !isCityInView) return 'noOrigin';
    if (visiblePins.length > 0) return 'ready';
    const { currentData } = pinsQuery;
    if (!currentData) return pinsQuery.isError ? 'failed' : 'ready';
    if (currentData.pins.length + currentData.clusters.length > 0) return 'ready';
    return Object.values(filters).some(Boolean) ? 'noMatches' : 'empty';
  }
  const status = getStatus();

  return (
    <View
      className="flex-1 bg-screen"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {!isOriginLoading && (
        <MapView
          ref={mapRef}
          accessibilityLabel={t('label')}
          initialRegion={initialRegion}
          bottomInset={bottomInset}
          onRegionChange={handleRegionChange}
        >
          <DevicePositionMarker />
          {layout && (
            <MapMarkers
              layout={layout}
              selectedVenueId={status === 'ready' ? visiblePins[selectedIndex]?.id : undefined}
              onVenuePress={openVenue}
              onClusterPress={zoomInOnPoint}
            />
          )}
        </MapView>
      )}

      <MapHeader
        notice={
          positionFailure ? (
            <PositionFailureNotice failure={positionFailure} />
          ) : (
            (status !== 'failed' || !isOnline) && (
              <StaleDataNotice query={pinsQuery} isOnline={isOnline} />
            )
          )
        }
      >
        <MapSearchBar
          cityName={origin?.name ?? null}
          isLoading={isOriginLoading || (pinsQuery.isFetching && !pinsQuery.currentData)}
          onPress={() => {
            clearFailure();
            setIsOriginSheetOpen(true);
          }}
        />
        <MapFilterChips filters={filters} onChange={setFilters} />
      </MapHeader>

      <MapFooter
        status={status}
        error={pinsQuery.error}
        onAddVenue={() => navigation.navigate('AddVenue', { lat: region?.lat, lng: region?.lng })}
        onLocate={locateDevice}
        onChooseCity={() => setIsOriginSheetOpen(true)}
        onClearFilters={() => setFilters({})}
        onRetry={pinsQuery.refetch}
        // The inset never shrinks: it sets the region, which sets the footer, so it could oscillate.
        onInsetChange={(inset) => setBottomInset(Math.max(bottomInset, inset))}
      >
        {visiblePins.length > 0 && (
          <VenueCarousel
            pins={visiblePins}
            width={width}
            selectedIndex={selectedIndex}
            onSelect={setSwipedVenueId}
            onPress={openVenue}
          />
        )}
      </MapFooter>

      <SearchOriginSheet
        isOpen={isOriginSheetOpen}
        onClose={() => setIsOriginSheetOpen(false)}
        onSelect={centerOnPoint}
      />
    </View>
  );
}

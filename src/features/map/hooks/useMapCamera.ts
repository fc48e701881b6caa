import { useCallback, useEffect, useRef, useState } from 'react';

import type { MapHandle, MapPoint, MapRegion } from '@/adapters/map';

import { createRegion, isInRegion, WORLD_REGION, zoomToPoint } from '../regions';
import type { SearchOrigin } from '../origin/useSearchOrigin';

/** Track the visible region, and move the map when another search origin is chosen. */
export function useMapCamera(origin: SearchOrigin | null) {
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const regionRef = useRef(region);
  const centeredOriginRef = useRef(origin);

  const handleRegionChange = useCallback((newRegion: MapRegion) => {
    regionRef.current = newRegion;
    setRegion(newRegion);
  }, []);

  const centerOnPoint = useCallback((point: MapPoint) => {
    mapRef.current?.animateToRegion(createRegion(point));
  }, []);

  // Stable, so that a pan does not re-render the cluster markers.
  const zoomInOnPoint = useCallback((point: MapPoint) => {
    if (regionRef.current) mapRef.current?.animateToRegion(zoomToPoint(regionRef.current, point));
  }, []);

  const isMapReady = region !== null;
  useEffect(() => {
    const previousOrigin = centeredOriginRef.current;
    if (!isMapReady || !origin || origin === previousOrigin) return;
    centeredOriginRef.current = origin;
    // A new fix does not pull the map back from an area that the user has panned to.
    const isNewFix = origin.name === null && previousOrigin?.name === null;
    if (isNewFix && regionRef.current && !isInRegion(previousOrigin, regionRef.current)) return;
    centerOnPoint(origin);
  }, [isMapReady, origin, centerOnPoint]);

  const initialRegion = origin ? createRegion(origin) : WORLD_REGION;
  return { mapRef, initialRegion, region, handleRegionChange, centerOnPoint, zoomInOnPoint };
}

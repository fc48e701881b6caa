import type { MapPoint, MapRegion } from '@/adapters/map';
import { getLongitudeScale, wrapLongitude } from '@/shared/geography';

export type Bounds = { west: number; south: number; east: number; north: number };

const METERS_PER_DEGREE = 111_195;
const CITY_SPAN_METERS = 6500;
const CLUSTER_ZOOM_FACTOR = 3;
const SNAP_STEPS_PER_SPAN = 5;
// The region leaves out the parts of the map that lie under the controls.
const COVERED_HEIGHT_FACTOR = 1.6;
const USABLE_WIDTH_FACTOR = 0.8;

export const WORLD_REGION: MapRegion = { lat: 30, lng: -20, latSpan: 60, lngSpan: 120 };

/** Return a square region, `spanMeters` across. */
export function createRegion({ lat, lng }: MapPoint, spanMeters = CITY_SPAN_METERS): MapRegion {
  const latSpan = spanMeters / METERS_PER_DEGREE;
  return { lat, lng, latSpan, lngSpan: Math.min(90, latSpan / getLongitudeScale(lat)) };
}

export function zoomToPoint(region: MapRegion, { lat, lng }: MapPoint): MapRegion {
  const [latSpan, lngSpan] = [region.latSpan, region.lngSpan];
  return {
    lat,
    lng,
    latSpan: latSpan / CLUSTER_ZOOM_FACTOR,
    lngSpan: lngSpan / CLUSTER_ZOOM_FACTOR,
  };
}

/** A point so near the side that its pin would be cut off counts as outside. */
export function isInRegion(point: MapPoint, region: MapRegion): boolean {
  return (
    Math.abs(point.lat - region.lat) <= region.latSpan / 2 &&
    Math.abs(wrapLongitude(point.lng - region.lng)) <= (region.lngSpan * USABLE_WIDTH_FACTOR) / 2
  );
}

/**
 * Return bounds that cover `region`, snapped to a grid. A small pan gives the same bounds, and so
 * the same cached response.
 */
export function getSnappedBounds(region: MapRegion): Bounds {
  const step = 2 ** Math.round(Math.log2(region.lngSpan / SNAP_STEPS_PER_SPAN));
  const snapInterval = (center: number, span: number) => {
    const snappedCenter = Math.round(center / step) * step;
    const radius = Math.ceil((span + step) / 2 / step) * step;
    return [snappedCenter - radius, snappedCenter + radius] as const;
  };
  const [west, east] = snapInterval(region.lng, region.lngSpan);
  const [south, north] = snapInterval(region.lat, region.latSpan * COVERED_HEIGHT_FACTOR);
  const isWholeWorld = east - west >= 360;
  return {
    west: isWholeWorld ? -180 : wrapLongitude(west),
    south: Math.max(-90, south),
    east: isWholeWorld ? 180 : wrapLongitude(east),
    north: Math.min(90, north),
  };
}

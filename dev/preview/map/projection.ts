import type { MapPoint, MapRegion } from '@/adapters/map';

export type Size = { width: number; height: number };

/** Web Mercator coordinates from 0 to 1, eastward and southward. */
export type WorldPoint = { x: number; y: number };

/** The center of the view, and the world's width in pixels. */
export type Camera = WorldPoint & { scale: number };

const MIN_SCALE = 2 ** 10;
const MAX_SCALE = 2 ** 27;
const MAX_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function projectPoint({ lat, lng }: MapPoint): WorldPoint {
  const radians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

function getLatitude(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Wrap `camera` round the antimeridian and keep it within the zoom and latitude limits. */
export function constrainCamera({ x, y, scale }: Camera): Camera {
  return { x: x - Math.floor(x), y: clamp(y, 0.1, 0.9), scale: clamp(scale, MIN_SCALE, MAX_SCALE) };
}

/** Return the closest camera that shows all of `region` in a view of `size`. */
export function fitCamera(region: MapRegion, size: Size): Camera {
  const north = projectPoint({ lat: region.lat + region.latSpan / 2, lng: region.lng });
  const south = projectPoint({ lat: region.lat - region.latSpan / 2, lng: region.lng });
  const scale = Math.min(size.width / (region.lngSpan / 360), size.height / (south.y - north.y));
  return constrainCamera({ ...projectPoint(region), scale });
}

export function getVisibleRegion({ x, y, scale }: Camera, size: Size): MapRegion {
  const halfHeight = size.height / 2 / scale;
  return {
    lat: getLatitude(y),
    lng: (x - 0.5) * 360,
    latSpan: getLatitude(y - halfHeight) - getLatitude(y + halfHeight),
    lngSpan: (size.width / scale) * 360,
  };
}

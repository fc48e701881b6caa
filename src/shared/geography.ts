import type { MapPoint } from '@/adapters/map';

const EARTH_RADIUS_METERS = 6_371_009;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Return the great-circle distance. */
export function getDistanceMeters(from: MapPoint, to: MapPoint): number {
  const getHaversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    getHaversine(to.lat - from.lat) +
    getLongitudeScale(from.lat) * getLongitudeScale(to.lat) * getHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Return the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Return the equivalent of `lng` from -180 up to 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

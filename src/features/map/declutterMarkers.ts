import type { MapPoint } from '@/adapters/map';
import type { VenueCluster, VenuePin, VenuePins } from '@/shared/api/generated';
import { getDaysFromToday } from '@/shared/format';
import { getLongitudeScale, wrapLongitude } from '@/shared/geography';

/** `today` and `week` are pills with the next game's time; `dot` stands in where there is no room. */
export type PinShape = 'today' | 'week' | 'ball' | 'dot';

export type MarkerLayout = {
  clusters: VenueCluster[];
  shapedPins: { pin: VenuePin; shape: PinShape }[];
};

type FullShape = Exclude<PinShape, 'dot'>;
type MarkerBox = MapPoint & { width: number; height: number };

const DAYS_PER_WEEK = 7;
const ZOOM_STEPS_PER_LEVEL = 4;
const CLUSTER_SIZE = { width: 48, height: 48 };
const PIN_SIZES = {
  today: { width: 84, height: 36 },
  week: { width: 68, height: 34 },
  ball: { width: 32, height: 32 },
};

export function getFullShape({ nextGameStart }: VenuePin): FullShape {
  if (nextGameStart === null) return 'ball';
  const dayCount = getDaysFromToday(nextGameStart);
  if (dayCount === 0) return 'today';
  return dayCount > 0 && dayCount < DAYS_PER_WEEK ? 'week' : 'ball';
}

/** Order the viewer's pending venues first, then venues by their next game, then by name. */
function comparePins(first: VenuePin, second: VenuePin): number {
  const getRank = ({ status, nextGameStart }: VenuePin) => {
    if (status === 'pending') return 0;
    return nextGameStart === null ? Number.MAX_SAFE_INTEGER : Date.parse(nextGameStart);
  };
  return getRank(first) - getRank(second) || first.name.localeCompare(second.name);
}

/** Return the map's scale in points per degree of longitude, rounded so that a pan keeps it. */
export function getMapScale(mapWidth: number, lngSpan: number): number {
  const zoomStep = Math.round(Math.log2(mapWidth / lngSpan) * ZOOM_STEPS_PER_LEVEL);
  return 2 ** (zoomStep / ZOOM_STEPS_PER_LEVEL);
}

function isOverlapping(first: MarkerBox, second: MarkerBox, scale: number): boolean {
  const distanceX = Math.abs(wrapLongitude(first.lng - second.lng)) * scale;
  const distanceY = (Math.abs(first.lat - second.lat) * scale) / getLongitudeScale(first.lat);
  return (
    distanceX < (first.width + second.width) / 2 && distanceY < (first.height + second.height) / 2
  );
}

/**
 * Fit the markers to the screen: a cluster absorbs the clusters and pins that it would overlap,
 * and a pin shrinks when one earlier in `comparePins` order takes its room.
 */
export function declutterMarkers({ pins, clusters }: VenuePins, scale: number): MarkerLayout {
  const mergedClusters: (VenueCluster & MarkerBox)[] = [];
  const findCluster = (markerBox: MarkerBox) =>
    mergedClusters.find((cluster) => isOverlapping(cluster, markerBox, scale));
  for (const cluster of [...clusters].sort((first, second) => second.count - first.count)) {
    const markerBox = { ...cluster, ...CLUSTER_SIZE };
    const neighbor = findCluster(markerBox);
    if (neighbor) neighbor.count += cluster.count;
    else mergedClusters.push(markerBox);
  }

  const markerBoxes: MarkerBox[] = [...mergedClusters];
  const shapedPins: MarkerLayout['shapedPins'] = [];
  for (const pin of [...pins].sort(comparePins)) {
    const getMarkerBox = (shape: FullShape) => ({
      lat: pin.lat,
      lng: pin.lng,
      ...PIN_SIZES[shape],
    });
    const cluster = findCluster(getMarkerBox('ball'));
    if (cluster && pin.status !== 'pending') {
      cluster.count += 1;
      continue;
    }
    const shape = [getFullShape(pin), 'ball' as const].find(
      (candidate) =>
        !markerBoxes.some((other) => isOverlapping(other, getMarkerBox(candidate), scale)),
    );
    if (shape) markerBoxes.push(getMarkerBox(shape));
    shapedPins.push({ pin, shape: shape ?? 'dot' });
  }

  return { clusters: mergedClusters, shapedPins };
}

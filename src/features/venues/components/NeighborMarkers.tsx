import { useAdapters } from '@/adapters';
import { markerImages } from '@/features/map';
import type { VenueSummary } from '@/shared/api/generated';

/** The venues around one that is being added or reviewed. */
export function NeighborMarkers({ venues }: { venues: VenueSummary[] }) {
  const { Marker } = useAdapters().map;
  return venues.map(({ id, name, lat, lng }) => (
    <Marker key={id} lat={lat} lng={lng} accessibilityLabel={name} {...markerImages.ball} />
  ));
}

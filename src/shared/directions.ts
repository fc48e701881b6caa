import { Platform } from 'react-native';

import type { MapPoint } from '@/adapters/map';

/** Return a link that opens the platform's maps app with a route to the point. */
export function getDirectionsUrl({ lat, lng }: MapPoint): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

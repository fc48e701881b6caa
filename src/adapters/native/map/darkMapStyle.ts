import type { MapStyleElement } from 'react-native-maps';

import { colors } from '@/shared/theme';

/** A quiet Google Maps style: parks and pitches stay visible, businesses and transit do not. */
export const darkMapStyle: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: colors.screen }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.secondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.screen }] },
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{ color: colors.track }],
  },
  { featureType: 'administrative.land_parcel', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.turf }] },
  { featureType: 'poi.park', elementType: 'labels.text', stylers: [{ visibility: 'on' }] },
  { featureType: 'poi.sports_complex', elementType: 'geometry', stylers: [{ color: colors.turf }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.card }] },
  { featureType: 'road.arterial', elementType: 'geometry', stylers: [{ color: colors.control }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.control }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
];

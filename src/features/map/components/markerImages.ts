import type { MapMarkerProps } from '@/adapters/map';

type MarkerImage = Pick<MapMarkerProps, 'image' | 'width' | 'height' | 'zIndex'>;

/** Markers without text are bitmaps, which Android draws faster than views. */
export const markerImages = {
  ball: { image: require('../../../../assets/map/ball.png'), width: 44, height: 44, zIndex: 2 },
  dot: { image: require('../../../../assets/map/dot.png'), width: 28, height: 28, zIndex: 1 },
  user: { image: require('../../../../assets/map/user.png'), width: 44, height: 44, zIndex: 0 },
} satisfies Record<string, MarkerImage>;

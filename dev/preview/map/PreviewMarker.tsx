import { createContext, use } from 'react';
import { Image, Pressable, View } from 'react-native';

import type { MapMarkerProps } from '@/adapters/map';

import { projectPoint, type Camera } from './projection';

export const CameraContext = createContext<Camera | null>(null);

export function PreviewMarker({
  lat,
  lng,
  width,
  height,
  accessibilityLabel,
  anchor = 'center',
  zIndex,
  image,
  onPress,
  children,
}: MapMarkerProps) {
  const camera = use(CameraContext);
  if (!camera) return null;

  const point = projectPoint({ lat, lng });
  const offsetX = point.x - camera.x;
  const style = {
    position: 'absolute',
    left: (offsetX - Math.round(offsetX)) * camera.scale - width / 2,
    top: (point.y - camera.y) * camera.scale - (anchor === 'center' ? height / 2 : height),
    width,
    height,
    zIndex,
  } as const;
  const content = image ? <Image source={image} style={{ width, height }} /> : children;

  return onPress ? (
    <Pressable role="button" aria-label={accessibilityLabel} style={style} onPress={onPress}>
      {content}
    </Pressable>
  ) : (
    <View role="img" aria-label={accessibilityLabel} style={style}>
      {content}
    </View>
  );
}

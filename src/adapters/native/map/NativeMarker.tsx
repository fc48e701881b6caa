import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarkerProps } from '../../map';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

// Glyphs are drawn a few frames after layout, so tracking must outlast it.
const TRACKING_DURATION_MS = 300;

export function NativeMarker({
  lat,
  lng,
  width,
  height,
  anchor = 'center',
  image,
  onPress,
  children,
  ...markerProps
}: MapMarkerProps) {
  const [hasLayout, setHasLayout] = useState(false);
  const [isTracking, setIsTracking] = useState(image === undefined);

  useEffect(() => {
    if (!hasLayout) return;
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasLayout]);

  return (
    <Marker
      {...markerProps}
      accessibilityRole={onPress ? 'button' : 'image'}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={ANCHORS[anchor]}
      // Apple Maps, in a development build without a Google key, ignores `anchor`.
      centerOffset={{ x: 0, y: (0.5 - ANCHORS[anchor].y) * height }}
      image={image}
      tracksViewChanges={isTracking}
      onPress={() => onPress?.()}
    >
      {image === undefined ? (
        <View collapsable={false} style={{ width, height }} onLayout={() => setHasLayout(true)}>
          {children}
        </View>
      ) : null}
    </Marker>
  );
}

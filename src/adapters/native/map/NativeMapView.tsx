import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_DEFAULT, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/shared/theme';

import type { MapRegion, MapViewProps } from '../../map';
import { getBuildConfig } from '../buildConfig';
import { darkMapStyle } from './darkMapStyle';

const ANIMATION_DURATION_MS = 400;

/** An iOS build made without a Maps key does not contain the Google provider. */
function getProvider() {
  const hasGoogleMaps = Platform.OS === 'android' || getBuildConfig().hasIosGoogleMapsKey;
  return hasGoogleMaps ? PROVIDER_GOOGLE : PROVIDER_DEFAULT;
}

function convertToNativeRegion({ lat, lng, latSpan, lngSpan }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function convertFromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latSpan: region.latitudeDelta,
    // Google Maps reports east - west, which is negative across the antimeridian.
    lngSpan: region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta,
  };
}

export function NativeMapView({
  ref,
  initialRegion,
  accessibilityLabel,
  isInteractive = true,
  bottomInset = 0,
  onRegionChange,
  children,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) =>
      mapRef.current?.animateToRegion(
        convertToNativeRegion(region),
        isMotionReduced ? 0 : ANIMATION_DURATION_MS,
      ),
  }));

  function handleMapReady() {
    setIsReady(true);
    onRegionChange?.(initialRegion);
  }

  // Equal top padding keeps the region's center in the middle of the view.
  const mapPadding = { top: bottomInset, right: 0, bottom: bottomInset, left: 0 };

  return (
    // Android's map ignores pointerEvents of its own.
    <View style={StyleSheet.absoluteFill} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        provider={getProvider()}
        initialRegion={convertToNativeRegion(initialRegion)}
        customMapStyle={darkMapStyle}
        userInterfaceStyle="dark"
        // No loadingEnabled: on Android its cover waits for the tiles, and so hides the pins offline.
        loadingBackgroundColor={colors.screen}
        // Android throws when padding is set before the map exists.
        mapPadding={isReady ? mapPadding : undefined}
        liteMode={!isInteractive}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={(region) => onRegionChange?.(convertFromNativeRegion(region))}
      >
        {children}
      </MapView>
    </View>
  );
}

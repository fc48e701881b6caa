import type { ComponentType, ReactNode, Ref } from 'react';
import type { ImageRequireSource } from 'react-native';

export type MapPoint = { lat: number; lng: number };

/** A center and the visible span around it, in degrees. */
export type MapRegion = MapPoint & { latSpan: number; lngSpan: number };

export type MapHandle = { animateToRegion: (region: MapRegion) => void };

export type MapViewProps = {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  accessibilityLabel: string;
  /** False draws a static map that lets touches through. Defaults to true. */
  isInteractive?: boolean;
  /** The height that controls cover at the bottom. The provider's logo stays above it. */
  bottomInset?: number;
  /** Called with the visible region after the first layout and after each pan or zoom. */
  onRegionChange?: (region: MapRegion) => void;
  children?: ReactNode;
};

export type MapMarkerProps = MapPoint & {
  width: number;
  height: number;
  accessibilityLabel: string;
  /** The part of the marker that sits on the coordinate. Defaults to the center. */
  anchor?: 'center' | 'bottom';
  zIndex?: number;
  onPress?: () => void;
  /** A bitmap of `width` × `height` points. Cheaper than `children`. */
  image?: ImageRequireSource;
  /** Rasterized once, after layout: change the marker's `key` to draw other content. */
  children?: ReactNode;
};

export type MapAdapter = {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
};

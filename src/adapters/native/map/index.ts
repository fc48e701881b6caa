import type { MapAdapter } from '../../map';
import { NativeMapView } from './NativeMapView';
import { NativeMarker } from './NativeMarker';

export const nativeMapAdapter: MapAdapter = { MapView: NativeMapView, Marker: NativeMarker };

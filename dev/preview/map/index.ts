import type { MapAdapter } from '@/adapters/map';

import { PreviewMapView } from './PreviewMapView';
import { PreviewMarker } from './PreviewMarker';

export const previewMapAdapter: MapAdapter = { MapView: PreviewMapView, Marker: PreviewMarker };

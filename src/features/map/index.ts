import type { Feature } from '@/shared/navigation';

import { MapScreen } from './screens/MapScreen';

export { markerImages } from './components/markerImages';
export { createRegion, WORLD_REGION } from './regions';
export { CityPickerSheet } from './origin/CityPickerSheet';
export { PositionFailureNotice } from './origin/PositionFailureNotice';
export { SearchOriginSheet } from './origin/SearchOriginSheet';
export { useDevicePositionRequest } from './origin/useDevicePositionRequest';
export { useDevicePosition, useSearchOrigin, type SearchOrigin } from './origin/useSearchOrigin';

export const mapFeature: Feature = { tabs: { Map: MapScreen } };

import * as Location from 'expo-location';

import type { LocationAdapter } from '../types';

const MAX_FIX_AGE_MS = 5 * 60_000;
const FIX_TIMEOUT_MS = 10_000;

/** getCurrentPositionAsync has no timeout, and indoors it may never settle. */
function requestFix(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationAdapter = {
  getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getCurrentPosition() {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const recentFix = await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS }).catch(
      () => null,
    );
    const fix = recentFix ?? (await requestFix());
    return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  },
};

import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/adapters';
import type { MapPoint } from '@/adapters/map';
import { useGetMeQuery } from '@/shared/api/generated';
import { useAppSelector, useAppStore } from '@/state';

import { refreshDevicePosition, selectOriginStatus, selectStoredOrigin } from './originSlices';

/** `name` is the city's, or null for the device's position. */
export type SearchOrigin = MapPoint & { name: string | null };

/** Return the device's last known position. It never prompts. */
export function useDevicePosition(): MapPoint | null {
  return useAppSelector((state) => selectStoredOrigin(state).devicePosition);
}

/** Read the position on first use, with one permission prompt, and on return to the foreground. */
function useDevicePositionRefresh(): void {
  const { location } = useAdapters();
  const store = useAppStore();
  useEffect(() => {
    const refreshPosition = () => {
      const shouldPrompt = !selectStoredOrigin(store.getState()).hasPrompted;
      void store.dispatch(refreshDevicePosition({ location, shouldPrompt }));
    };
    if (selectOriginStatus(store.getState()).permission === null) refreshPosition();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshPosition();
    });
    return () => subscription.remove();
  }, [location, store]);
}

/**
 * Return where searches start: a city chosen since the app started, else the device's position,
 * else the last searched city, else the home city. With none, the screen asks for a city.
 */
export function useSearchOrigin(): { origin: SearchOrigin | null; isLoading: boolean } {
  useDevicePositionRefresh();
  const { devicePosition, searchedCity } = useAppSelector(selectStoredOrigin);
  const { permission, isCityPreferred } = useAppSelector(selectOriginStatus);
  const { data: me, isLoading: isMeLoading } = useGetMeQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const homeCity = me?.homeCity;

  const origin = useMemo(() => {
    if (devicePosition && !isCityPreferred) return { ...devicePosition, name: null };
    return searchedCity ?? homeCity ?? null;
  }, [devicePosition, isCityPreferred, searchedCity, homeCity]);

  return { origin, isLoading: origin === null && (permission === null || isMeLoading) };
}

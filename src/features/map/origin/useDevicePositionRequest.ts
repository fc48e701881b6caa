import { useAdapters } from '@/adapters';
import type { MapPoint } from '@/adapters/map';
import { useAppDispatch } from '@/state';

import { refreshDevicePosition } from './originSlices';

export type PositionFailure = 'denied' | 'unavailable';

/** Return a function that prompts if needed and resolves to the exact position. */
export function useRequestDevicePosition(): () => Promise<MapPoint | PositionFailure> {
  const { location } = useAdapters();
  const dispatch = useAppDispatch();
  return async () => {
    const action = await dispatch(refreshDevicePosition({ location, shouldPrompt: true }));
    if (!refreshDevicePosition.fulfilled.match(action)) return 'unavailable';
    const { permission, position } = action.payload;
    return position ?? (permission === 'granted' ? 'unavailable' : 'denied');
  };
}

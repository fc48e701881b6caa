import { useState } from 'react';

import { useAdapters } from '@/adapters';
import type { MapPoint } from '@/adapters/map';
import { useAppDispatch, useAppSelector } from '@/state';

import { refreshDevicePosition, selectOriginStatus } from './originSlices';

export type PositionFailure = 'denied' | 'unavailable';

/** `requestPosition` prompts if needed. It resolves to the position, or sets `failure`. */
export function useDevicePositionRequest() {
  const { location } = useAdapters();
  const dispatch = useAppDispatch();
  const { permission } = useAppSelector(selectOriginStatus);
  const [failure, setFailure] = useState<PositionFailure | null>(null);
  // The user has granted the permission in the system settings since the request.
  if (failure === 'denied' && permission === 'granted') setFailure(null);

  async function requestPosition(): Promise<MapPoint | null> {
    const result = await dispatch(refreshDevicePosition({ location, shouldPrompt: true }))
      .unwrap()
      .catch(() => null);
    const reason = result && result.permission !== 'granted' ? 'denied' : 'unavailable';
    setFailure(result?.position ? null : reason);
    return result?.position ?? null;
  }

  return { requestPosition, failure, clearFailure: () => setFailure(null) };
}

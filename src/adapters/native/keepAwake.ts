import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeAdapter } from '../types';

let lockCount = 0;

export const keepAwake: KeepAwakeAdapter = {
  acquireWakeLock() {
    const tag = `floodlit-${++lockCount}`;
    // Both calls reject on Android once the activity is gone, which also ends the lock.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};

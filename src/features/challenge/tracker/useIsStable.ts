import { useEffect, useState } from 'react';

/** Return whether `key` has been unchanged for `delayMilliseconds`, counted from the mount too. */
export function useIsStable(key: string | boolean, delayMilliseconds: number): boolean {
  const [stableKey, setStableKey] = useState<typeof key>();
  useEffect(() => {
    const timer = setTimeout(() => setStableKey(key), delayMilliseconds);
    return () => {
      clearTimeout(timer);
      setStableKey(undefined);
    };
  }, [key, delayMilliseconds]);
  return stableKey === key;
}

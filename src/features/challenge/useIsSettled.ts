import { useEffect, useState } from 'react';

/** Return whether `key` has been unchanged for `delayMilliseconds`, counted from the mount too. */
export function useIsSettled(key: string | boolean, delayMilliseconds: number): boolean {
  const [settledKey, setSettledKey] = useState<typeof key>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), delayMilliseconds);
    return () => {
      clearTimeout(timer);
      setSettledKey(undefined);
    };
  }, [key, delayMilliseconds]);
  return settledKey === key;
}

import { useEffect, useState } from 'react';

/** Return the time in epoch milliseconds, and re-render the caller every `intervalMilliseconds`. */
export function useNow(intervalMilliseconds = 1000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMilliseconds);
    return () => clearInterval(timer);
  }, [intervalMilliseconds]);
  return now;
}

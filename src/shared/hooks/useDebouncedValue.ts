import { useEffect, useState } from 'react';

/** Return `value` once it has not changed for `delayMilliseconds`. */
export function useDebouncedValue<Value>(value: Value, delayMilliseconds = 300): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMilliseconds);
    return () => clearTimeout(timer);
  }, [value, delayMilliseconds]);
  return debouncedValue;
}

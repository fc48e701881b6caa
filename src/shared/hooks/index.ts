export { useDebouncedValue } from './useDebouncedValue';
export { useIsCompact } from './useIsCompact';
export { useNow } from './useNow';

export { useDebouncedValue } from './useDebouncedValue';
export { useNow } from './useNow';

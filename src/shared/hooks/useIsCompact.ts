import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Return whether text has little room: on a narrow phone, or with large system text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

import { act, renderHook } from '@testing-library/react-native';

import type { SearchOrigin } from '../origin/useSearchOrigin';
import { createRegion } from '../regions';
import { useMapCamera } from './useMapCamera';

const FIRST_FIX = { lat: 51.53, lng: -0.07, name: null };
const SECOND_FIX = { lat: 51.54, lng: -0.08, name: null };
const MADRID = { lat: 40.42, lng: -3.7, name: 'Madrid' };
const PARIS = { lat: 48.85, lng: 2.35 };

it.each([
  ['follows a new fix while the last one is in view', FIRST_FIX, SECOND_FIX, 1],
  ['ignores a new fix after a pan to another area', PARIS, SECOND_FIX, 0],
  ['moves to a chosen city from any area', PARIS, MADRID, 1],
])('%s', (_title, visibleCenter, newOrigin, expectedMoveCount) => {
  const animateToRegion = jest.fn();
  const { result, rerender } = renderHook((origin: SearchOrigin) => useMapCamera(origin), {
    initialProps: FIRST_FIX,
  });
  result.current.mapRef.current = { animateToRegion };
  act(() => result.current.handleRegionChange(createRegion(visibleCenter)));

  rerender(newOrigin);

  expect(animateToRegion).toHaveBeenCalledTimes(expectedMoveCount);
});

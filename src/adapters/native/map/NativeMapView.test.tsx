import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';

import { NativeMapView } from './NativeMapView';
import { NativeMarker } from './NativeMarker';

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: View };
});

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

const REGION = { lat: 51.5, lng: -0.1, latSpan: 0.05, lngSpan: 0.08 };
const MARKER_PROPS = { lat: 51.5, lng: -0.1, width: 44, height: 44, accessibilityLabel: 'Pin' };

function renderMap() {
  const onRegionChange = jest.fn();
  const mapRef = createRef();
  render(
    <NativeMapView
      ref={mapRef}
      accessibilityLabel="Map"
      initialRegion={REGION}
      onRegionChange={onRegionChange}
    />,
  );
  return { mapRef, onRegionChange, map: screen.getByLabelText('Map') };
}

it('reports the initial region once the map is ready', () => {
  const { map, onRegionChange } = renderMap();

  fireEvent(map, 'mapReady');

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

it('reports a positive span across the antimeridian', () => {
  const { map, onRegionChange } = renderMap();

  fireEvent(map, 'regionChangeComplete', {
    latitude: -17,
    longitude: 180,
    latitudeDelta: 4,
    longitudeDelta: -356,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ lat: -17, lng: 180, latSpan: 4, lngSpan: 4 });
});

it('moves with a duration of 0 under reduced motion, the only one that iOS does not animate', () => {
  const { mapRef } = renderMap();
  const animateToRegion = jest.fn();
  Object.assign(
    screen.UNSAFE_getByProps({ accessibilityLabel: 'Map', zoomEnabled: true }).instance,
    { animateToRegion },
  );

  mapRef.current.animateToRegion(REGION);

  expect(animateToRegion).toHaveBeenCalledWith(expect.anything(), 0);
});

it('does not cover the pins while the tiles load', () => {
  expect(renderMap().map).not.toHaveProp('loadingEnabled');
});

it('never tracks an image marker', () => {
  render(<NativeMarker {...MARKER_PROPS} image={1} />);

  expect(screen.getByLabelText('Pin')).toHaveProp('tracksViewChanges', false);
});

it('stops tracking a view marker after its layout', () => {
  jest.useFakeTimers();
  render(
    <NativeMarker {...MARKER_PROPS}>
      <Text>19:00</Text>
    </NativeMarker>,
  );
  expect(screen.getByLabelText('Pin')).toHaveProp('tracksViewChanges', true);

  fireEvent(screen.getByText('19:00'), 'layout');
  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Pin')).toHaveProp('tracksViewChanges', false);
  jest.useRealTimers();
});

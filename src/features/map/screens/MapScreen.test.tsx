import { createFakeAdapters, renderWithProviders, stubEndpoint, stubEndpointError } from '@test';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { MapMarkerProps } from '@/adapters/map';
import type { VenuePins } from '@/shared/api/generated';
import { sizes } from '@/shared/theme';

import { buildVenuePin } from '../../../../test/builders/venue';
import { refreshDevicePosition } from '../origin/originSlices';
import { createRegion } from '../regions';
import { MapScreen } from './MapScreen';

const SAO_PAULO = {
  id: 3448439,
  name: 'São Paulo',
  regionName: null,
  countryName: 'Brazil',
  lat: -23.55,
  lng: -46.64,
  timeZone: 'America/Sao_Paulo',
};

function stubPins(response: Partial<VenuePins> = {}) {
  return stubEndpoint('getVenuePins', { pins: [], clusters: [], ...response });
}

async function findMarker(name: string | RegExp) {
  return within(await screen.findByLabelText('Map of venues')).findByRole('button', { name });
}

function createAdaptersWithoutLocation() {
  const adapters = createFakeAdapters();
  adapters.location.getPermissionStatus.mockResolvedValue('denied');
  adapters.location.requestPermission.mockResolvedValue('denied');
  return adapters;
}

it('opens a venue from its pin', async () => {
  stubPins({ pins: [buildVenuePin()] });
  const { navigate } = renderWithProviders(<MapScreen />);

  fireEvent.press(await findMarker('Haggerston Park'));

  expect(navigate).toHaveBeenCalledWith('VenueDetail', { venueId: 'venue-1' });
});

it('offers to add a venue at the center of an empty area', async () => {
  stubPins();
  const { navigate } = renderWithProviders(<MapScreen />);
  await screen.findByText('No venues yet, add one');

  fireEvent.press(screen.getByRole('button', { name: 'Add venue' }));

  expect(navigate).toHaveBeenCalledWith('AddVenue', { lat: 51.5332, lng: -0.0686 });
});

it('does not call an area empty when a filter hides its venues', async () => {
  stubEndpoint('getVenuePins', ({ params }) => ({
    pins: params.hasSlotsToday ? [] : [buildVenuePin()],
    clusters: [],
  }));
  renderWithProviders(<MapScreen />);
  await findMarker('Haggerston Park');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Games today' }));

  expect(await screen.findByText('Nothing here matches')).toBeOnTheScreen();
});

it('offers a retry after a server error', async () => {
  stubEndpointError('getVenuePins', 503, { code: 'service_unavailable' });
  renderWithProviders(<MapScreen />);
  await screen.findByText('We couldn’t load this area');
  stubPins({ pins: [buildVenuePin()] });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await findMarker('Haggerston Park')).toBeOnTheScreen();
});

it('loads the area of a searched city when location is denied', async () => {
  const request = stubPins();
  stubEndpoint('searchCities', { items: [SAO_PAULO], nextCursor: null });
  renderWithProviders(<MapScreen />, { adapters: createAdaptersWithoutLocation() });

  fireEvent.press(await screen.findByRole('button', { name: 'Choose a city' }));
  fireEvent.changeText(await screen.findByRole('searchbox'), 'sao paulo');
  fireEvent.press(await screen.findByText('São Paulo'));

  await waitFor(() => expect(request.mock.lastCall?.[0].params.north).toBeCloseTo(-23.5, 0));
});

it('links to the settings when locating is denied', async () => {
  stubPins();
  const adapters = createAdaptersWithoutLocation();
  renderWithProviders(<MapScreen />, { adapters });

  fireEvent.press(await screen.findByRole('button', { name: 'Use my location' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(adapters.linking.openSettings).toHaveBeenCalled();
});

it('drops the location notice once the permission is granted in the settings', async () => {
  stubPins();
  const adapters = createAdaptersWithoutLocation();
  const { store } = renderWithProviders(<MapScreen />, { adapters });
  fireEvent.press(await screen.findByRole('button', { name: 'Use my location' }));
  await screen.findByText('Location is off for Floodlit.');

  const { location } = createFakeAdapters();
  await act(() => store.dispatch(refreshDevicePosition({ location, shouldPrompt: false })));

  await screen.findByText('No venues yet, add one');
  expect(screen.queryByText('Location is off for Floodlit.')).toBeNull();
});

it('keeps the map’s logo above a tall message card', async () => {
  stubPins();
  const { adapters } = renderWithProviders(<MapScreen />);
  const message = await screen.findByText('No venues yet, add one');

  fireEvent(message, 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(screen.UNSAFE_getByType(adapters.map.MapView).props.bottomInset).toBe(300 - sizes.touch);
});

it('draws cached pins before the server responds', async () => {
  stubPins({ pins: [buildVenuePin()] });
  const { store, unmount } = renderWithProviders(<MapScreen />);
  await findMarker('Haggerston Park');
  unmount();
  stubEndpoint('getVenuePins', () => new Promise(() => undefined));

  renderWithProviders(<MapScreen />, { store });

  expect(await findMarker('Haggerston Park')).toBeOnTheScreen();
});

it('re-renders no unchanged marker after a pan that loads new pins', async () => {
  const adapters = createFakeAdapters();
  const FakeMarker = adapters.map.Marker;
  const renderedLabels: string[] = [];
  adapters.map.Marker = function CountingMarker(props: MapMarkerProps) {
    renderedLabels.push(props.accessibilityLabel);
    return <FakeMarker {...props} />;
  } as typeof FakeMarker;
  const buildResponse = () => ({
    pins: [buildVenuePin(), buildVenuePin({ id: 'venue-2', name: 'Mabley Green', lat: 51.545 })],
    clusters: [{ lat: 51.515, lng: -0.07, count: 12 }],
  });
  stubPins(buildResponse());
  renderWithProviders(<MapScreen />, { adapters });
  await screen.findByLabelText('Venues in view');
  const newPin = buildVenuePin({ id: 'venue-3', name: 'Victoria Park', lng: -0.039 });
  stubPins({ ...buildResponse(), pins: [newPin, ...buildResponse().pins] });
  renderedLabels.length = 0;

  const pannedRegion = createRegion({ lat: 51.5332, lng: -0.05 });
  fireEvent(screen.getByLabelText('Map of venues'), 'regionChange', pannedRegion);
  await findMarker('Victoria Park');

  expect(renderedLabels).toEqual(['Victoria Park']);
});

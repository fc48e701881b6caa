import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSearchOrigin } from '@/features/map';
import { baseApi } from '@/shared/api';
import { renderWithProviders, stubEndpoint, stubEndpointError } from '@test';

import {
  buildInstant,
  buildTimeslotCard,
  buildTimeslotPage,
} from '../../../../test/builders/games';
import { GamesScreen } from './GamesScreen';

jest.mock('@/features/map', () => ({
  useDevicePosition: () => null,
  useSearchOrigin: jest.fn(),
  SearchOriginSheet: () => null,
}));

const pickup = buildTimeslotCard({ id: 'pickup', title: 'Evening 7s' });
const tournament = buildTimeslotCard({ id: 'cup', title: 'Winter cup', kind: 'tournament' });

function setOrigin(origin) {
  jest.mocked(useSearchOrigin).mockReturnValue({ origin, isLoading: false });
}

async function renderLoadedScreen() {
  stubEndpoint('searchTimeslots', buildTimeslotPage(pickup, tournament));
  const renderResult = renderWithProviders(GamesScreen);
  await screen.findByText('Evening 7s');
  return renderResult;
}

function typeSearch(text) {
  fireEvent.changeText(screen.getByLabelText('Search games or venues'), text);
}

beforeEach(() => setOrigin({ name: 'London', lat: 51.5, lng: -0.12 }));

it('lists games under one heading for their day', async () => {
  await renderLoadedScreen();

  expect(screen.getAllByRole('heading', { name: 'Tomorrow' })).toHaveLength(1);
});

it('asks for a city when there is no origin', async () => {
  setOrigin(null);
  renderWithProviders(GamesScreen);

  expect(await screen.findByText('Where do you want to play?')).toBeOnTheScreen();
});

it('searches with the filters of the sheet', async () => {
  await renderLoadedScreen();
  const request = stubEndpoint(
    'searchTimeslots',
    buildTimeslotPage(buildTimeslotCard({ title: 'Spring cup' })),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Tournament' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Has spots left' }));
  fireEvent.press(screen.getByRole('button', { name: 'Show games' }));

  await screen.findByText('Spring cup');
  expect(request.mock.lastCall[0].params).toMatchObject({ kind: ['tournament'], hasSpots: true });
});

it('sends one search for a burst of typing', async () => {
  await renderLoadedScreen();
  const request = stubEndpoint('searchTimeslots', buildTimeslotPage());

  ['v', 'vi', 'victoria'].forEach(typeSearch);

  await screen.findByText('No games match');
  expect(request.mock.calls.map(([{ params }]) => params.query)).toEqual(['victoria']);
});

it('ignores the late response to an earlier search', async () => {
  const { store } = await renderLoadedScreen();
  let resolveEarlierSearch;
  const request = stubEndpoint('searchTimeslots', ({ params }) =>
    params.query === 'spring'
      ? new Promise((resolve) => (resolveEarlierSearch = resolve))
      : buildTimeslotPage(buildTimeslotCard({ title: 'Summer cup' })),
  );
  typeSearch('spring');
  await waitFor(() => expect(request).toHaveBeenCalled());
  typeSearch('summer');
  await screen.findByText('Summer cup');

  await act(async () => {
    resolveEarlierSearch(buildTimeslotPage(buildTimeslotCard({ title: 'Spring cup' })));
    await Promise.all(store.dispatch(baseApi.util.getRunningQueriesThunk()));
  });

  expect(screen.getByText('Summer cup')).toBeOnTheScreen();
  expect(screen.queryByText('Spring cup')).toBeNull();
});

it('draws cached games before the server responds', async () => {
  const { store, unmount } = await renderLoadedScreen();
  unmount();
  stubEndpoint('searchTimeslots', () => new Promise(() => undefined));

  renderWithProviders(GamesScreen, { store });

  expect(await screen.findByText('Evening 7s')).toBeOnTheScreen();
});

it('recovers from a failed load', async () => {
  stubEndpointError('searchTimeslots', 503);
  renderWithProviders(GamesScreen);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  stubEndpoint('searchTimeslots', buildTimeslotPage(pickup));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Evening 7s')).toBeOnTheScreen();
});

it('keeps matching games and offers a retry when a search fails', async () => {
  await renderLoadedScreen();
  stubEndpointError('searchTimeslots', 503);

  typeSearch('winter');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByText('Winter cup')).toBeOnTheScreen();
  expect(screen.queryByText('Evening 7s')).toBeNull();
});

it('shows the last loaded area after a restart offline at another position', async () => {
  const { store, unmount } = await renderLoadedScreen();
  unmount();
  stubEndpointError('searchTimeslots', 0);
  setOrigin({ name: null, lat: 51.51, lng: -0.13 });

  renderWithProviders(GamesScreen, { store, isOnline: false });

  expect(await screen.findByText('Evening 7s')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

it('hides a cached game that has ended', async () => {
  const endedGame = buildTimeslotCard({
    id: 'ended',
    title: 'Old game',
    start: buildInstant(-1),
    end: buildInstant(-1, '20:00'),
  });
  stubEndpoint('searchTimeslots', buildTimeslotPage(endedGame, pickup));
  renderWithProviders(GamesScreen);

  await screen.findByText('Evening 7s');
  expect(screen.queryByText('Old game')).toBeNull();
});

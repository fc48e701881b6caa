import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text as MockText } from 'react-native';

import { baseApi } from '@/shared/api';
import { renderWithProviders, stubEndpoint } from '@test';

import { buildTimeslotCard, buildTimeslotPage } from '../../../../test/builders/games';
import * as gameTitle from '../useGameTitle';
import { MyGamesScreen } from './MyGamesScreen';

jest.mock('@/features/challenge', () => ({
  useLiveChallengeIds: () => ['live-game'],
  LiveChallengeCard: () => <MockText>Live score</MockText>,
}));

it('leaves another organizer’s live game out of Organizing', async () => {
  stubEndpoint('listMyGames', buildTimeslotPage());
  renderWithProviders(MyGamesScreen);
  await screen.findByText('Live score');

  fireEvent.press(screen.getByRole('tab', { name: 'Organizing' }));

  await screen.findByText('You’re not organizing a game');
  expect(screen.queryByText('Live score')).toBeNull();
});

it('loads the games of the selected tab', async () => {
  stubEndpoint('listMyGames', ({ params }) =>
    buildTimeslotPage(buildTimeslotCard({ title: `A ${params.scope} game` })),
  );
  renderWithProviders(MyGamesScreen);

  fireEvent.press(await screen.findByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('A past game')).toBeOnTheScreen();
});

it('shows how far an upcoming game is from the phone', async () => {
  const game = buildTimeslotCard({ distanceMeters: null });
  stubEndpoint('listMyGames', buildTimeslotPage(game));
  const { store } = renderWithProviders(MyGamesScreen);
  const position = { lat: game.venue.lat + 0.029, lng: game.venue.lng };

  act(() => {
    store.dispatch({
      type: 'origin/refreshDevicePosition/fulfilled',
      payload: { permission: 'granted', position },
    });
  });

  expect(await screen.findByText(/ · (3\.2\skm|2(\.0)?\smi)$/)).toBeOnTheScreen();
});

it('leads from an empty list to the search', async () => {
  stubEndpoint('listMyGames', buildTimeslotPage());
  const { navigate } = renderWithProviders(MyGamesScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Find a game' }));

  expect(navigate).toHaveBeenCalledWith('Tabs', { screen: 'Games' });
});

it('re-renders only the card whose game changed', async () => {
  const buildPage = (goingCount) =>
    buildTimeslotPage(
      buildTimeslotCard({ id: 'unchanged' }),
      buildTimeslotCard({ id: 'joined', goingCount }),
    );
  stubEndpoint('listMyGames', buildPage(5));
  const { store } = renderWithProviders(MyGamesScreen);
  await screen.findByText('5/14');
  const cardRender = jest.spyOn(gameTitle, 'useGameTitle');
  stubEndpoint('listMyGames', buildPage(6));

  act(() => void store.dispatch(baseApi.util.invalidateTags(['TimeslotList'])));

  await screen.findByText('6/14');
  expect(cardRender.mock.calls.map(([game]) => game.id)).toEqual(['joined']);
});

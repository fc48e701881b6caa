import { screen } from '@testing-library/react-native';

import type { PlayerProfile } from '@/shared/api/generated';
import { renderWithProviders, stubEndpoint, stubEndpointError, TEST_SESSION } from '@test';

import { PlayerProfileScreen } from './PlayerProfileScreen';

async function renderProfile(overrides: Partial<PlayerProfile> = {}) {
  const player: PlayerProfile = {
    id: 'player-id',
    displayName: 'Maya Okafor',
    photoUrl: null,
    position: 'MID',
    skill: 4,
    gameCount: 38,
    bestTeamCount: 11,
    turnUpRate: 0.97,
    checkInGameCount: 33,
    recentForm: ['win', 'draw', 'loss'],
    isBlocked: false,
    ...overrides,
  };
  stubEndpoint('getPlayer', player);
  renderWithProviders(PlayerProfileScreen, { params: { userId: player.id } });
  await screen.findByText('Maya Okafor');
}

it('reads the record out', async () => {
  await renderProfile();

  for (const label of ['Games: 38', 'Turned up: 97%', 'Recent form: win, draw, loss']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('explains a missing turn-up rate', async () => {
  await renderProfile({ turnUpRate: null, checkInGameCount: 0 });

  expect(screen.getByText(/Turn-up rate appears after a game/)).toBeOnTheScreen();
});

it('does not offer to report yourself', async () => {
  await renderProfile({ id: TEST_SESSION.userId });

  expect(screen.queryByRole('button', { name: 'Report or block' })).toBeNull();
});

it('says that a deleted player has left', async () => {
  stubEndpointError('getPlayer', 404, { code: 'player_not_found' });

  renderWithProviders(PlayerProfileScreen, { params: { userId: 'player-id' } });

  expect(await screen.findByText('This player has left Floodlit')).toBeOnTheScreen();
});

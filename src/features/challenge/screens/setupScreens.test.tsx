import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders, stubEndpoint } from '@test';

import { buildAttendee, buildTimeslotDetail } from '../../../../test/builders/timeslot';
import { ChallengeSetupScreen } from './ChallengeSetupScreen';
import { ChallengeTeamsScreen } from './ChallengeTeamsScreen';

const params = { timeslotId: 'game' };

function buildAttendees(skills) {
  return skills.map((skill, index) =>
    buildAttendee({ userId: `user-${index}`, displayName: `Player ${index}`, skill }),
  );
}

function renderSetup(attendees, { canWrite = true } = {}) {
  stubEndpoint('getTimeslot', buildTimeslotDetail({ id: 'game', attendees }));
  stubEndpoint('getChallenge', {
    snapshot: { challengeId: 'game', version: 0, state: null, sequenceNumbers: {} },
    canWrite,
  });
  return renderWithProviders(ChallengeSetupScreen, { params });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function renderBalancedTeams(skills) {
  const { store, unmount } = renderSetup(buildAttendees(skills));
  await pressButton('Check in all');
  await pressButton('Auto-balance teams');
  unmount();
  renderWithProviders(ChallengeTeamsScreen, { params, store });
  await screen.findByRole('button', { name: 'Kick off' });
}

it('says why teams cannot be made before check-in', async () => {
  renderSetup(buildAttendees([3, 3]));

  expect(await screen.findByRole('button', { name: 'Auto-balance teams' })).toBeDisabled();
  expect(screen.getByText('Check in at least 2 players to make 2 teams.')).toBeOnTheScreen();
});

it('lists guests for check-in', async () => {
  renderSetup([
    buildAttendee({ guests: [{ id: 'guest', name: 'Cousin Rui', position: 'GK', skill: 2 }] }),
  ]);

  expect(await screen.findByRole('checkbox', { name: /Cousin Rui/ })).not.toBeChecked();
});

it('counts a walk-in as present', async () => {
  renderSetup(buildAttendees([3]));

  await pressButton('Add a walk-in player');
  fireEvent.changeText(await screen.findByLabelText('Name'), '  Sofia   Lind ');
  await pressButton('Add player');

  expect(screen.getByRole('button', { name: 'Remove Sofia Lind' })).toBeOnTheScreen();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

it('refuses a walk-in without a name', async () => {
  renderSetup([]);

  await pressButton('Add a walk-in player');
  await pressButton('Add player');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

it('keeps a player out of the set-up', async () => {
  renderSetup([], { canWrite: false });

  expect(await screen.findByText('Only the organizer sets up the challenge')).toBeOnTheScreen();
});

it('says so when no closer teams are possible', async () => {
  await renderBalancedTeams([4, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1]);

  expect(screen.getByText(/closest teams possible/)).toBeOnTheScreen();
});

it('moves a player by tapping, and updates the skill sums', async () => {
  await renderBalancedTeams([5, 3, 3, 1]);

  await pressButton('Move Player 3');
  await pressButton(/^Blue/);

  expect(screen.getByLabelText('Lime, skill 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Blue, skill 7')).toBeOnTheScreen();
});

it('does not kick off with an empty team', async () => {
  await renderBalancedTeams([5, 3]);

  await pressButton('Move Player 0');
  await pressButton(/^Blue/);

  expect(screen.getByRole('button', { name: 'Kick off' })).toBeDisabled();
});

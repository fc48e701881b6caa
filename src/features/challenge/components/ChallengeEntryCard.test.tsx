import { screen } from '@testing-library/react-native';

import { renderWithProviders, stubEndpoint } from '@test';
import { buildTimeslotDetail } from '../../../../test/builders/timeslot';

import { ChallengeEntryCard } from './ChallengeEntryCard';

it('offers the challenge to a venue manager who is not the organizer', async () => {
  const timeslot = buildTimeslotDetail();
  const viewer = { ...timeslot.viewer, isOrganizer: false, canCancel: false, canManage: true };
  stubEndpoint('getChallenge', {
    snapshot: { challengeId: timeslot.id, version: 0, state: null, sequenceNumbers: {} },
    canWrite: true,
  });

  renderWithProviders(<ChallengeEntryCard timeslot={{ ...timeslot, viewer }} />);

  expect(await screen.findByText('Start challenge')).toBeOnTheScreen();
});

import { renderWithProviders, stubEndpoint, stubEndpointError } from '@test';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildVenueDetail } from '../../../../test/builders/venue';
import { ModerationScreen } from './ModerationScreen';

const EXISTING_VENUE = { ...buildVenueDetail(), distanceMeters: 50, isDuplicate: true };
const PENDING_VENUE = {
  ...buildVenueDetail({ id: 'pending-1', name: 'Haggerston pitch', status: 'pending' }),
  createdAt: '2030-05-01T10:00:00Z',
  creatorName: 'Maya Okafor',
  nearbyVenues: [EXISTING_VENUE],
};

const COUNTS = {
  pendingVenueCount: 1,
  openReportCount: 100,
  openClaimCount: 0,
  openSafetyReportCount: 2,
  payoutRequestCount: 3,
};

function renderQueue() {
  stubEndpoint('getModerationCounts', COUNTS);
  stubEndpoint('listPendingVenues', { items: [PENDING_VENUE], nextCursor: null });
  renderWithProviders(ModerationScreen);
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('shows a capped count on a tab', async () => {
  renderQueue();

  expect(await screen.findByRole('tab', { name: 'Reports · 99+' })).toBeOnTheScreen();
});

it.each(['Safety · 2', 'Payouts · 3'])('shows the tab %s', async (name) => {
  renderQueue();

  expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
});

it('refreshes the counts when a tab is selected', async () => {
  stubEndpoint('listVenueClaims', { items: [], nextCursor: null });
  renderQueue();
  await screen.findByRole('tab', { name: 'New · 1' });
  stubEndpoint('getModerationCounts', { ...COUNTS, openClaimCount: 4 });

  fireEvent.press(screen.getByRole('tab', { name: 'Verify' }));

  expect(await screen.findByRole('tab', { name: 'Verify · 4' })).toBeOnTheScreen();
});

it('names a likely duplicate', async () => {
  renderQueue();

  expect(await screen.findByText(/from Haggerston Park$/)).toBeOnTheScreen();
});

it('removes an approved venue from the queue', async () => {
  stubEndpoint('approveVenue', buildVenueDetail());
  renderQueue();
  await screen.findByText('Haggerston pitch');
  stubEndpoint('listPendingVenues', { items: [], nextCursor: null });

  await pressButton('Approve');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

it('rejects with the reason and the status that it showed', async () => {
  const request = stubEndpoint('rejectVenue', buildVenueDetail({ status: 'rejected' }));
  renderQueue();
  await pressButton('Reject');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Private garden');

  await pressButton('Reject venue');

  await screen.findByText('Haggerston pitch was rejected.');
  expect(request.mock.lastCall?.[0].body).toEqual({
    reason: 'Private garden',
    expectedStatus: 'pending',
  });
});

it('merges into the chosen venue after a confirmation', async () => {
  const request = stubEndpoint('mergeVenue', buildVenueDetail());
  stubEndpoint('searchVenues', { items: [EXISTING_VENUE], nextCursor: null });
  renderQueue();
  await pressButton('Merge');
  fireEvent.press(await screen.findByText('Haggerston Park'));

  await pressButton('Merge venues');

  await screen.findByText('Merged into Haggerston Park.');
  expect(request.mock.lastCall?.[0].body).toMatchObject({ targetVenueId: 'venue-1' });
});

it('tells a player that the screen is for moderators', async () => {
  stubEndpointError('getModerationCounts', 403, { code: 'moderator_required' });
  renderWithProviders(ModerationScreen);

  expect(await screen.findByText('Only moderators can do this.')).toBeOnTheScreen();
});

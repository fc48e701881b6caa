import { renderWithProviders, stubEndpoint, stubEndpointError } from '@test';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildVenueDetail } from '../../../../test/builders/venue';
import { VenueDetailScreen } from './VenueDetailScreen';

function renderVenueDetail(venue = buildVenueDetail(), options = {}) {
  stubEndpoint('getVenue', venue);
  const gamesRequest = stubEndpoint('searchTimeslots', { items: [], nextCursor: null });
  const params = { venueId: 'venue-1' };
  return { gamesRequest, ...renderWithProviders(VenueDetailScreen, { params, ...options }) };
}

it('creates a game at the venue', async () => {
  const { navigate } = renderVenueDetail();

  fireEvent.press(await screen.findByRole('button', { name: 'Create a game here' }));

  expect(navigate).toHaveBeenCalledWith('CreateTimeslot', { venueId: 'venue-1' });
});

it('disables creating a game while offline', async () => {
  renderVenueDetail(buildVenueDetail(), { isOnline: false });

  expect(await screen.findByRole('button', { name: 'Create a game here' })).toBeDisabled();
});

it('says why a pending venue takes no games', async () => {
  renderVenueDetail(buildVenueDetail({ status: 'pending', viewer: { canCreateTimeslot: false } }));

  expect(await screen.findByText(/once a venue is approved/)).toBeOnTheScreen();
});

it('opens directions to the venue', async () => {
  const { adapters } = renderVenueDetail();

  await userEvent.press(await screen.findByRole('button', { name: 'Directions' }));

  expect(adapters.linking.openUrl).toHaveBeenCalledWith(expect.stringContaining('51.533,-0.067'));
});

it('leaves out the unknown facts of an imported venue', async () => {
  renderVenueDetail(buildVenueDetail({ isImported: true, lit: null, paid: null }));

  await screen.findByText('Artificial');

  expect(screen.queryByText(/lights|Paid|Free to use/)).not.toBeOnTheScreen();
});

it('lists the games of the surviving venue after a merge', async () => {
  const { gamesRequest } = renderVenueDetail(buildVenueDetail({ id: 'survivor' }));

  await screen.findByText('No games here yet');

  expect(gamesRequest.mock.lastCall?.[0].params.venueId).toBe('survivor');
});

it.each([
  [404, 'venue_not_found'],
  [422, 'validation_failed'],
])('explains a link to no venue, answered with %i', async (status, code) => {
  stubEndpointError('getVenue', status, { code });
  renderWithProviders(VenueDetailScreen, { params: { venueId: 'venue-1' } });

  expect(await screen.findByText('This venue isn’t on the map')).toBeOnTheScreen();
});

it('shows the venue as followed after a press on the heart', async () => {
  renderVenueDetail();
  const followButton = await screen.findByRole('button', { name: 'Follow this venue' });
  stubEndpoint('followVenue', null);
  stubEndpoint('getVenue', buildVenueDetail({ viewer: { isFollowing: true } }));

  fireEvent.press(followButton);

  expect(
    await screen.findByRole('button', { name: 'Stop following this venue' }),
  ).toBeOnTheScreen();
});

it('sends a report with its category and details', async () => {
  const request = stubEndpoint('reportVenue', null);
  renderVenueDetail();
  fireEvent.press(await screen.findByRole('button', { name: 'Report a problem' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Wrong location' }));
  fireEvent.changeText(screen.getByLabelText('Details'), 'One street north');

  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));

  await screen.findByText('Thanks. A moderator will take a look.');
  expect(request.mock.lastCall?.[0].body).toEqual({
    category: 'wrong_location',
    reason: 'One street north',
  });
});

it('credits the data of an imported venue', async () => {
  renderVenueDetail(buildVenueDetail({ credit: '© OpenStreetMap contributors' }));

  expect(await screen.findByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
});

it('counts the photos of a merged venue without the limit that they exceed', async () => {
  const url = 'https://photos.example/1.jpg';
  const photos = Array.from({ length: 9 }, (_, index) => ({
    id: `${index}`,
    url,
    thumbnailUrl: url,
  }));
  renderVenueDetail(buildVenueDetail({ photos, viewer: { canEditPhotos: true } }));

  fireEvent.press(await screen.findByRole('button', { name: 'Manage photos' }));

  expect(await screen.findByText('9')).toBeOnTheScreen();
});

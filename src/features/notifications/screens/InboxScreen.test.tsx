import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { InboxItem } from '@/shared/api/generated';
import { renderWithProviders, stubEndpoint } from '@test';

import { buildInboxItem } from '../../../../test/builders/notifications';
import { InboxScreen } from './InboxScreen';

function renderInbox(items: InboxItem[]) {
  stubEndpoint('listNotifications', { items, nextCursor: null });
  return renderWithProviders(InboxScreen);
}

it.each([
  ['timeslot', 'TimeslotDetail', { timeslotId: 'timeslot-id' }],
  ['venue', 'VenueDetail', { venueId: 'venue-id' }],
  ['payments', 'Payments', undefined],
  ['manager_dashboard', 'ManagerDashboard', { venueId: 'venue-id' }],
] as const)('opens the destination %s', async (destination, routeName, params) => {
  const { navigate } = renderInbox([buildInboxItem({ destination, isRead: true })]);

  fireEvent.press(await screen.findByText('You’re in!'));

  expect(navigate).toHaveBeenCalledWith(routeName, params);
});

it('marks what it shows as read', async () => {
  const markInboxRead = stubEndpoint('markInboxRead', '');

  renderInbox([buildInboxItem({ createdAt: '2027-01-10T12:00:00Z' })]);

  await waitFor(() =>
    expect(markInboxRead.mock.lastCall?.[0].body).toEqual({ until: '2027-01-10T12:00:00Z' }),
  );
});

it('suggests finding a game when it is empty', async () => {
  renderInbox([]);

  expect(await screen.findByRole('button', { name: 'Find a game' })).toBeOnTheScreen();
});

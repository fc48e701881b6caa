import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders, stubEndpoint } from '@test';
import { buildTimeslotDetail, type TimeslotOverrides } from '../../../../test/builders/timeslot';

import { OrganizerActions } from './OrganizerActions';

function renderActions(viewer: TimeslotOverrides['viewer']) {
  stubEndpoint('getTimeslotManagement', {
    series: null,
    isPricingLocked: true,
    takingsMinor: 1300,
  });
  return renderWithProviders(<OrganizerActions timeslot={buildTimeslotDetail({ viewer })} />);
}

it('shows nothing to another player', () => {
  renderActions({});

  expect(screen.queryByRole('button')).toBeNull();
});

it('offers a copy of a past game, and no edit', async () => {
  const { navigate } = renderActions({ canManage: true });

  fireEvent.press(await screen.findByRole('button', { name: 'Copy to a new date' }));

  expect(navigate).toHaveBeenCalledWith('CreateTimeslot', { copyFromTimeslotId: 'timeslot-id' });
  expect(screen.queryByRole('button', { name: 'Edit game' })).toBeNull();
});

it('states the refund before cancelling', async () => {
  renderActions({ canManage: true, canCancel: true });

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel game' }));

  expect(await screen.findByText(/refund the £13.00/)).toBeOnTheScreen();
});
